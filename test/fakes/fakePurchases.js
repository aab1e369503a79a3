import { addMonths } from 'date-fns/addMonths';

/**
 * The phone's fake store and the server's share no memory, so a fake purchase token describes its
 * purchase. Later events are fields of the document at `getFakeStorePath(accountToken)`.
 */
export function createFakePurchaseToken({ planId, accountToken, previousPurchaseToken }) {
  const fields = ['fake', planId, accountToken, Date.now()];
  return (previousPurchaseToken ? [...fields, previousPurchaseToken] : fields).join(':');
}

/** Returns null for a token that the fake store did not issue. */
export function parseFakePurchaseToken(purchaseToken) {
  const [prefix, planId, accountToken, timestamp, ...previousFields] = purchaseToken.split(':');
  if (prefix !== 'fake') return null;
  const purchasedAtMs = Number(timestamp);
  const expiresAt = addMonths(purchasedAtMs, planId === 'yearly' ? 12 : 1).toISOString();
  const previousPurchaseToken = previousFields.join(':') || null;
  return { planId, accountToken, purchasedAtMs, expiresAt, previousPurchaseToken };
}

/** The document holds `isUnavailable`, and the `status` of purchases made up to `changedAtMs`. */
export function getFakeStorePath(accountToken) {
  return `fakeStoreAccounts/${accountToken}`;
}
