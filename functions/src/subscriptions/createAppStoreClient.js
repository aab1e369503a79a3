import { decodeJwt } from 'jose/jwt/decode';
import { SignJWT } from 'jose/jwt/sign';
import { importPKCS8 } from 'jose/key/import';
import { findPlanId } from '../../domain/subscription.js';
import { createStoreError, requestStore } from './storeRequests.js';

const STORE_NAME = 'App Store';
const BASE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
const STATUSES = { 1: 'active', 2: 'expired', 3: 'billingRetry', 4: 'gracePeriod', 5: 'refunded' };
const AUTO_RENEW_OFF = 0;
/** InvalidTransactionId, OriginalTransactionIdNotFound and TransactionIdNotFound. */
const UNKNOWN_TRANSACTION_CODES = [4000006, 4040005, 4040010];

/** The signed fields come from Apple over TLS, so their signatures add no assurance. */
function parseItem(item) {
  const transaction = decodeJwt(item.signedTransactionInfo);
  const renewal = decodeJwt(item.signedRenewalInfo);
  const status = STATUSES[item.status];
  if (!status) throw createStoreError(STORE_NAME, `unknown subscription status ${item.status}`);
  const expiresAtMs =
    status === 'gracePeriod' ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return {
    purchaseToken: item.originalTransactionId,
    planId: findPlanId(transaction.productId),
    status:
      status === 'active' && renewal.autoRenewStatus === AUTO_RENEW_OFF ? 'cancelled' : status,
    expiresAt: new Date(expiresAtMs).toISOString(),
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    previousPurchaseToken: null,
    needsAcknowledgement: false,
  };
}

/**
 * A client of the App Store Server API. `getSettings()` returns `{ bundleId, issuerId, keyId,
 * privateKey, isSandboxAllowed }`; it is a function because secrets exist only during a request.
 */
export function createAppStoreClient({ getSettings, baseUrls = BASE_URLS }) {
  async function createBearerToken() {
    const { bundleId, issuerId, keyId, privateKey } = getSettings();
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
  }

  function requestStatuses(baseUrl, transactionId) {
    return requestStore({
      storeName: STORE_NAME,
      url: `${baseUrl}/inApps/v1/subscriptions/${transactionId}`,
      getBearerToken: createBearerToken,
    });
  }

  function isUnknownTransaction({ body }) {
    return UNKNOWN_TRANSACTION_CODES.includes(body?.errorCode);
  }

  /** Production answers 401 until the app's first release, which includes its first review. */
  async function requestEitherEnvironment(transactionId) {
    const production = await requestStatuses(baseUrls.production, transactionId);
    const mayBeSandbox = isUnknownTransaction(production) || production.status === 401;
    if (!mayBeSandbox || !getSettings().isSandboxAllowed) return production;
    const sandbox = await requestStatuses(baseUrls.sandbox, transactionId);
    return isUnknownTransaction(sandbox) ? production : sandbox;
  }

  async function getPurchase(transactionId) {
    if (!/^\d+$/.test(transactionId)) return null;
    const response = await requestEitherEnvironment(transactionId);
    if (isUnknownTransaction(response)) return null;
    const { status, body } = response;
    if (status !== 200 || body === null) throw createStoreError(STORE_NAME, `status ${status}`);
    if (body.bundleId !== getSettings().bundleId) return null;

    // The response lists every subscription of the customer, shared ones included.
    const purchase = body.data
      .flatMap((group) => group.lastTransactions)
      .filter((item) => item.originalTransactionId === transactionId)
      .map(parseItem)
      .find(({ planId }) => planId !== null);
    return purchase ?? null;
  }

  return { getPurchase };
}
