import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from '../../domain/signInInput.js';
import { HttpError } from '../http/HttpError.js';
import { addRequestTime } from '../http/rateLimits.js';
import { ADDRESS_LIMITS, CALLER_LIMITS, LONGEST_WINDOW_MS, RESEND_LIMIT } from './sendLimits.js';

const MAX_ATTEMPT_COUNT = 5;

const FAILURE_MESSAGES = {
  'code-expired': 'code has expired, was used or was never sent',
  'code-incorrect': 'code does not match',
  'too-many-attempts': `code was entered incorrectly ${MAX_ATTEMPT_COUNT} times`,
};

/**
 * Issues and redeems emailed codes. `signInCodes` holds only keyed hashes of codes, addresses and
 * callers: a plain hash of six digits could be reversed by trying them all.
 */
export function createSignInCodes({ firestore, clock, getHashKey, callerLimits = CALLER_LIMITS }) {
  function computeHash(...parts) {
    return createHmac('sha256', getHashKey()).update(JSON.stringify(parts)).digest('hex');
  }

  function getRef(kind, value) {
    return firestore.collection('signInCodes').doc(computeHash(kind, value));
  }

  /** Resolves to a new code, which replaces any earlier one for `email`. */
  async function issueCode({ email, callerId }) {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const nowMs = clock.now().getTime();
    const deleteAt = new Date(nowMs + LONGEST_WINDOW_MS);
    await firestore.runTransaction(async (transaction) => {
      const [address, caller] = await transaction.getAll(
        getRef('address', email),
        getRef('caller', callerId),
      );
      const countSend = (snapshot, limits) =>
        addRequestTime({ timesMs: snapshot.get('sentTimesMs'), nowMs, limits });
      const addressLimits = address.get('codeHash')
        ? [RESEND_LIMIT, ...ADDRESS_LIMITS]
        : ADDRESS_LIMITS;
      transaction.set(caller.ref, { sentTimesMs: countSend(caller, callerLimits), deleteAt });
      transaction.set(address.ref, {
        sentTimesMs: countSend(address, addressLimits),
        codeHash: computeHash('code', email, code),
        expiresAtMs: nowMs + CODE_LIFETIME_MINUTES * 60_000,
        attemptCount: 0,
        deleteAt,
      });
    });
    return code;
  }

  /** Invalidates the code of `email`. It still counts towards the hourly and daily limits. */
  async function revokeCode(email) {
    await getRef('address', email).update({ codeHash: null });
  }

  /** Resolves to a failure code, or null. It does not throw, so that the attempt is committed. */
  async function attemptCode(transaction, { email, code }) {
    const snapshot = await transaction.get(getRef('address', email));
    const { codeHash, expiresAtMs, attemptCount } = snapshot.data() ?? {};
    if (!codeHash || clock.now().getTime() >= expiresAtMs) return 'code-expired';
    if (attemptCount >= MAX_ATTEMPT_COUNT) return 'too-many-attempts';
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(computeHash('code', email, code)))) {
      transaction.update(snapshot.ref, { codeHash: null });
      return null;
    }
    transaction.update(snapshot.ref, { attemptCount: attemptCount + 1 });
    return attemptCount + 1 === MAX_ATTEMPT_COUNT ? 'too-many-attempts' : 'code-incorrect';
  }

  /** Uses up the code, or throws 400. */
  async function redeemCode(params) {
    const failure = await firestore.runTransaction((transaction) =>
      attemptCode(transaction, params),
    );
    if (failure) throw new HttpError(400, failure, FAILURE_MESSAGES[failure]);
  }

  return { issueCode, revokeCode, redeemCode };
}
