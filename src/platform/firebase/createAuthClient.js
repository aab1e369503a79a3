import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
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

  return {
    getIdToken: (uid, { shouldRefresh = false } = {}) =>
      runRequest(async () => (await getCurrentUser(uid)).getIdToken(shouldRefresh)),

    signInWithPassword: (email, password) =>
      runRequest(async () => toUser(await signInWithEmailAndPassword(auth, email, password))),

    signOut: () => signOut(auth),
  };
}
