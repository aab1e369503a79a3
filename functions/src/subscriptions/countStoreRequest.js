import { createHash } from 'node:crypto';
import { addRequestTime } from '../http/rateLimits.js';

const WINDOW_MS = 3_600_000;
const LIMITS = [{ windowMs: WINDOW_MS, maxCount: 60, errorCode: 'too-many-store-requests' }];

/**
 * Counts a call that queries a store about the account `uid`, or throws 429, which phones and the
 * App Store retry. All accounts share the stores' quotas. Each `functionName` is counted apart, so
 * forged notifications cannot block a purchase.
 */
export function countStoreRequest({ firestore, clock }, { functionName, uid }) {
  const id = createHash('sha256').update(`${functionName}:${uid}`).digest('hex');
  const ref = firestore.collection('storeRequestCounts').doc(id);
  return firestore.runTransaction(async (transaction) => {
    const nowMs = clock.now().getTime();
    const timesMs = (await transaction.get(ref)).get('timesMs');
    transaction.set(ref, {
      timesMs: addRequestTime({ timesMs, nowMs, limits: LIMITS }),
      deleteAt: new Date(nowMs + WINDOW_MS),
    });
  });
}
