import { getUserRef } from '../firestore/userRecords.js';
import { HttpError } from '../http/HttpError.js';
import { getDeletionMarkerRef } from './deletionMarkers.js';
import { eraseAccount } from './eraseAccount.js';

const MAX_SIGN_IN_AGE_SEC = 300;

/** Longer than any function's timeout, so the final sweep follows every write that was in flight. */
const SWEEP_DELAY_MS = 15 * 60_000;

/** The status is 409, because the app treats 401 and 403 as the end of its session. */
function assertRecentSignIn(token, now) {
  const ageSec = Math.floor(now.getTime() / 1_000) - token.auth_time;
  if (ageSec <= MAX_SIGN_IN_AGE_SEC) return;
  throw new HttpError(
    409,
    'recent-sign-in-required',
    `ID token claim auth_time must be at most ${MAX_SIGN_IN_AGE_SEC} s old, received ${ageSec} s`,
  );
}

/**
 * Resolves to whether Sign in with Apple stays linked. `code` is undefined until the phone has
 * asked Apple, and null on a phone that cannot. A failure at Apple never blocks the deletion.
 */
async function revokeAppleSignIn({ auth, appleRevoker, logger }, { uid, idToken, code }) {
  const { providerData } = await auth.getUser(uid);
  if (!providerData.some(({ providerId }) => providerId === 'apple.com')) return false;
  if (code === undefined) {
    const message = 'appleAuthorizationCode is required for an account linked to apple.com';
    throw new HttpError(409, 'apple-authorization-required', message);
  }
  if (code === null) return true;
  try {
    await appleRevoker.revokeCode({ code, idToken });
    return false;
  } catch (error) {
    logger.error(error);
    return true;
  }
}

export async function deleteAccount(dependencies, { uid, token, idToken, appleAuthorizationCode }) {
  const { firestore, clock } = dependencies;
  assertRecentSignIn(token, clock.now());
  const isAppleLinked = await revokeAppleSignIn(dependencies, {
    uid,
    idToken,
    code: appleAuthorizationCode,
  });

  // The commit point: every write requires the user document, and the marker blocks a new one.
  const sweepAt = new Date(clock.now().getTime() + SWEEP_DELAY_MS).toISOString();
  await firestore
    .batch()
    .set(getDeletionMarkerRef(firestore, uid), { uid, sweepAt })
    .delete(getUserRef(firestore, uid))
    .commit();

  await eraseAccount(dependencies, uid);
  return { isAppleLinked };
}
