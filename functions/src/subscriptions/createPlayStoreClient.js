import { findPlanId, PRODUCT_IDS } from '../../domain/subscription.js';
import { createStoreError, requestStore } from './storeRequests.js';

const STORE_NAME = 'Google Play';
const BASE_URL = 'https://androidpublisher.googleapis.com';
const STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'billingRetry',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
};
/** A plan change in one of these states was never paid for, so the previous purchase continues. */
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

/** Status 410 is a purchase that expired over 60 days ago. A wrong package name is also a 404. */
function isUnknownToken({ status, body }) {
  const isMisconfigured = body?.error?.errors?.[0]?.reason === 'applicationNotFound';
  return [400, 404, 410].includes(status) && body !== null && !isMisconfigured;
}

/** A deferred plan change lists both products, and the future one has no `expiryTime` yet. */
function findCurrentItem(lineItems) {
  return lineItems
    .filter((item) => findPlanId(item.productId) !== null)
    .sort((first, second) => (second.expiryTime ?? '').localeCompare(first.expiryTime ?? ''))[0];
}

function parsePurchase(purchaseToken, body) {
  const status = STATUSES[body.subscriptionState];
  if (!status) {
    throw createStoreError(STORE_NAME, `unknown subscriptionState ${body.subscriptionState}`);
  }
  const item = findCurrentItem(body.lineItems);
  if (!item) return null;
  const isPaid = !UNPAID_STATES.includes(body.subscriptionState);
  const previousToken =
    body.linkedPurchaseToken ?? body.outOfAppPurchaseContext?.expiredPurchaseToken ?? null;
  return {
    purchaseToken,
    planId: findPlanId(item.productId),
    status,
    expiresAt: item.expiryTime ? new Date(item.expiryTime).toISOString() : null,
    accountToken: body.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    previousPurchaseToken: isPaid ? previousToken : null,
    needsAcknowledgement: body.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/**
 * A client of the Google Play Developer API. `getSettings()` returns `{ packageName,
 * isSandboxAllowed }`, and `getAccessToken()` resolves to an OAuth token for that API.
 */
export function createPlayStoreClient({ getSettings, getAccessToken, baseUrl = BASE_URL }) {
  function requestPurchases(method, path) {
    const { packageName } = getSettings();
    return requestStore({
      storeName: STORE_NAME,
      url: `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      method,
      getBearerToken: getAccessToken,
    });
  }

  async function getPurchase(purchaseToken) {
    const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await requestPurchases('GET', path);
    if (isUnknownToken(response)) return null;
    const { status, body } = response;
    if (status !== 200 || body === null) throw createStoreError(STORE_NAME, `status ${status}`);
    if (body.testPurchase && !getSettings().isSandboxAllowed) return null;
    return parsePurchase(purchaseToken, body);
  }

  /** Google Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchase({ planId, purchaseToken }) {
    const token = encodeURIComponent(purchaseToken);
    const path = `subscriptions/${PRODUCT_IDS[planId]}/tokens/${token}:acknowledge`;
    const { status } = await requestPurchases('POST', path);
    if (status >= 300) throw createStoreError(STORE_NAME, `acknowledgement status ${status}`);
  }

  return { getPurchase, acknowledgePurchase };
}
