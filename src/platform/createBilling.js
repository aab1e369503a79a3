import { findPlanId, PRODUCT_IDS } from 'afterword-functions/domain/subscription';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

// Resolved on use, so that a build which replaces this adapter needs no native module.
function getNativeModule() {
  return requireNativeModule('StoreBilling');
}

/**
 * The store's own billing, through modules/store-billing. Any call may reject or never settle.
 * Nothing here grants Plus: a `purchase` (`{ store, purchaseToken, accountToken }`) is what the
 * server needs in order to ask the store.
 *
 * - `getPlans()` resolves to `[{ id, displayPrice, price, currencyCode }]`.
 * - `purchase(planId, { accountToken })` resolves to `{ outcome, purchase }`. `outcome` is
 *   `purchased`, `pending`, `cancelled` or `alreadyOwned`, and only the first has a purchase.
 *   It replaces a subscription to the other plan.
 * - `getEntitlement()` resolves to `{ plan, renewsAt, purchase }` from the phone's cache of the
 *   store account. Google Play does not tell the phone a renewal date, so there it is null.
 * - `restore()` refreshes that cache, which may prompt for a password, and resolves to the same.
 * - `subscribe(listener)` reports purchases that complete or change outside a `purchase` call.
 */
export function createBilling() {
  const store = Platform.OS === 'ios' ? 'appStore' : 'playStore';

  // Swift prints a UUID in upper case, and the server stores it in lower case.
  function toPurchase({ purchaseToken, accountToken }) {
    return { store, purchaseToken, accountToken: accountToken?.toLowerCase() ?? null };
  }

  async function getPlans() {
    const products = await getNativeModule().getProducts(Object.values(PRODUCT_IDS));
    return products.map(({ productId, ...prices }) => ({ id: findPlanId(productId), ...prices }));
  }

  async function purchase(planId, { accountToken }) {
    const result = await getNativeModule().purchase(PRODUCT_IDS[planId], accountToken);
    return {
      outcome: result.outcome,
      purchase: result.purchase ? toPurchase(result.purchase) : null,
    };
  }

  async function getEntitlement() {
    const purchases = await getNativeModule().getPurchases();
    const owned = purchases.find(({ productId }) => findPlanId(productId) !== null);
    if (!owned) return { plan: 'free', renewsAt: null, purchase: null };
    const renewsAt = owned.expiresAtMs ? new Date(owned.expiresAtMs).toISOString() : null;
    return { plan: 'plus', renewsAt, purchase: toPurchase(owned) };
  }

  // Google Play refreshes its cache by itself and has no equivalent call.
  async function restore() {
    if (store === 'appStore') await getNativeModule().syncPurchases();
    return getEntitlement();
  }

  function subscribe(listener) {
    const subscription = getNativeModule().addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  }

  return { store, getPlans, purchase, restore, getEntitlement, subscribe };
}
