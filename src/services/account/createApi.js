/**
 * Calls Cloud Functions as the user `uid`. A refusal is retried once with a fresh token, and is
 * then reported to `onRefusal`. Every failure rejects with a RequestError.
 */
export function createApi({ uid, auth, functions, onRefusal }) {
  /** Runs `request(idToken)` while `uid` is the signed-in user. */
  async function runAuthorized(request) {
    try {
      return await request(await auth.getIdToken(uid));
    } catch (error) {
      if (!error.isRefusal) throw error;
    }
    try {
      return await request(await auth.getIdToken(uid, { shouldRefresh: true }));
    } catch (error) {
      if (error.isRefusal) onRefusal();
      throw error;
    }
  }

  /** Resolves to the function's JSON result. `bytes` is sent as the body. */
  function call(name, params = {}, { bytes } = {}) {
    return runAuthorized((idToken) => functions.call(name, { params, bytes, idToken }));
  }

  return { runAuthorized, call };
}
