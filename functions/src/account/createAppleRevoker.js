const IDENTITY_TOOLKIT_URL = 'https://identitytoolkit.googleapis.com';
const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Revokes Sign in with Apple through Firebase, which holds the Apple key. The request is the one
 * that Firebase's iOS SDK sends: the JavaScript SDK accepts only an access token, and an iPhone
 * returns an authorization code. `getSettings()` returns `{ apiKey, bundleId }`.
 */
export function createAppleRevoker({ getSettings, baseUrl = IDENTITY_TOOLKIT_URL }) {
  async function revokeCode({ code, idToken }) {
    const { apiKey, bundleId } = getSettings();
    const query = new URLSearchParams({ key: apiKey });
    const response = await fetch(`${baseUrl}/v2/accounts:revokeToken?${query}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
      body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`accounts:revokeToken answered status ${response.status}`);
  }

  return { revokeCode };
}
