import {
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import pTimeout from 'p-timeout';
import {
  createTimeoutError,
  createUnreachableError,
  REQUEST_TIMEOUT_MS,
  RequestError,
} from '../../utils/RequestError.js';

const STATUS_BY_AUTH_CODE = {
  'auth/invalid-credential': 401,
  'auth/invalid-refresh-token': 401,
  'auth/invalid-user-token': 401,
  'auth/user-disabled': 401,
  'auth/user-not-found': 401,
  'auth/user-token-expired': 401,
  'auth/wrong-password': 401,
  'auth/too-many-requests': 429,
  'auth/account-exists-with-different-credential': 400,
  'auth/password-does-not-meet-requirements': 400,
  'auth/requires-recent-login': 400,
  'auth/weak-password': 400,
};

async function runRequest(request) {
  try {
    const message = createTimeoutError('Firebase Auth');
    return await pTimeout(request(), { milliseconds: REQUEST_TIMEOUT_MS, message });
  } catch (error) {
    if (error.name !== 'FirebaseError') throw error;
    const status = STATUS_BY_AUTH_CODE[error.code];
    if (!status) throw createUnreachableError('Firebase Auth', error);
    throw new RequestError({ status, code: error.code, message: error.message });
  }
}

function toUser({ user }) {
  return { uid: user.uid, email: user.email };
}

/** Firebase Authentication. A sign-in resolves to `{ uid, email }`; a failure is a RequestError. */
export function createAuthClient(auth) {
  async function getCurrentUser(uid) {
    await auth.authStateReady();
    if (auth.currentUser?.uid === uid) return auth.currentUser;
    const message = `uid ${uid} is not signed in`;
    throw new RequestError({ status: 401, code: 'signed-out', message });
  }

  function signInWithProvider(credential) {
    return runRequest(async () => toUser(await signInWithCredential(auth, credential)));
  }

  return {
    getIdToken: (uid, { shouldRefresh = false } = {}) =>
      runRequest(async () => (await getCurrentUser(uid)).getIdToken(shouldRefresh)),

    signInWithPassword: (email, password) =>
      runRequest(async () => toUser(await signInWithEmailAndPassword(auth, email, password))),

    signInWithToken: (customToken) =>
      runRequest(async () => toUser(await signInWithCustomToken(auth, customToken))),

    signInWithApple: ({ idToken, rawNonce }) =>
      signInWithProvider(new OAuthProvider('apple.com').credential({ idToken, rawNonce })),

    signInWithGoogle: ({ idToken }) => signInWithProvider(GoogleAuthProvider.credential(idToken)),

    setPassword: (uid, password) =>
      runRequest(async () => updatePassword(await getCurrentUser(uid), password)),

    signOut: () => signOut(auth),
  };
}
