import { createStoreError } from 'afterword-functions/src/subscriptions/storeRequests';
import { getFakeStorePath, parseFakePurchaseToken } from './fakePurchases.js';

const RUNNING_STATUSES = ['active', 'cancelled', 'gracePeriod'];

/** The server's side of the fake store. It reports the purchases of createFakeBilling. */
export function createFakeStoreClient(firestore) {
  async function getPurchase(purchaseToken) {
    const purchase = parseFakePurchaseToken(purchaseToken);
    if (purchase === null) return null;
    const { planId, accountToken, purchasedAtMs, expiresAt, previousPurchaseToken } = purchase;
    const account = (await firestore.doc(getFakeStorePath(accountToken)).get()).data() ?? {};
    if (account.isUnavailable) throw createStoreError('Fake store', 'isUnavailable is true');

    const status = account.changedAtMs >= purchasedAtMs ? account.status : 'active';
    const isRunning = RUNNING_STATUSES.includes(status);
    return {
      purchaseToken,
      planId,
      status,
      expiresAt: isRunning ? expiresAt : new Date(account.changedAtMs).toISOString(),
      accountToken,
      previousPurchaseToken,
      needsAcknowledgement: false,
    };
  }

  return { getPurchase };
}
