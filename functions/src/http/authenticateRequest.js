import { HttpError } from './HttpError.js';

const REJECTED_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
]);

async function verifyToken(auth, idToken) {
  try {
    const checkRevoked = true;
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    // Any other failure is an outage, which must not send the user to sign in again.
    if (!REJECTED_TOKEN_CODES.has(error.code)) throw error;
    throw new HttpError(401, 'unauthenticated', `Authorization token rejected: ${error.code}`);
  }
}

/** Returns the decoded ID token of the request's bearer header. */
export async function authenticateRequest(auth, request) {
  const [, idToken] = /^Bearer (\S+)$/.exec(request.get('Authorization') ?? '') ?? [];
  if (!idToken) {
    throw new HttpError(401, 'unauthenticated', 'Authorization header must be "Bearer <ID token>"');
  }
  const token = await verifyToken(auth, idToken);
  if (!token.email_verified) {
    throw new HttpError(403, 'email-unverified', 'ID token claim email_verified must be true');
  }
  return token;
}
