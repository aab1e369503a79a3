import { createFakePurchaseToken, parseFakePurchaseToken } from './fakePurchases.js';

const PLANS = [
  { id: 'monthly', displayPrice: '$9.99', price: 9.99, currencyCode: 'USD' },
  { id: 'yearly', displayPrice: '$69.99', price: 69.99, currencyCode: 'USD' },
];

/**
 * The phone's side of the fake store, with the interface of src/platform/createBilling.js.
 *
 * `setMode(mode)` selects how it answers:
 * - `normal`
 * - `unavailable`, `unresponsive`: every call rejects, or waits until the mode changes.
 * - `cancelled`, `pending`, `failed`, `stalled`: the same for the purchase sheet alone.
 */
export function createFakeBilling({ store = 'appStore' } = {}) {
  const listeners = new Set();
  let mode = 'normal';
  let modeWaiters = [];
  let ownedPurchase = null;
  let pendingOrder = null;
  let isCached = true;

  function waitForModeChange() {
    return new Promise((resolve) => modeWaiters.push(resolve));
  }

  function setMode(newMode) {
    mode = newMode;
    modeWaiters.forEach((resolve) => resolve());
    modeWaiters = [];
  }

  async function connectStore() {
    if (mode === 'unresponsive') await waitForModeChange();
    if (mode === 'unavailable') throw new Error('Fake store mode is unavailable');
  }

  /** Gives the store account a subscription. A new phone has not cached it until a restore. */
  function grantPurchase({ planId = 'yearly', isNewPhone = false, ...order }) {
    const { accountToken } = order;
    const purchaseToken = createFakePurchaseToken({ planId, ...order });
    ownedPurchase = { store, purchaseToken, accountToken };
    isCached = !isNewPhone;
    return ownedPurchase;
  }

  async function getPlans() {
    await connectStore();
    return PLANS;
  }

  async function purchase(planId, { accountToken }) {
    await connectStore();
    if (mode === 'stalled') await waitForModeChange();
    if (mode === 'failed') throw new Error('Fake store mode is failed');
    if (mode === 'pending') pendingOrder = { planId, accountToken };
    if (mode === 'cancelled' || mode === 'pending') return { outcome: mode, purchase: null };
    const previousPurchaseToken = ownedPurchase?.purchaseToken;
    const isOwned =
      ownedPurchase && parseFakePurchaseToken(previousPurchaseToken).planId === planId;
    if (isOwned || (ownedPurchase && !isCached)) return { outcome: 'alreadyOwned', purchase: null };
    const order = { planId, accountToken, previousPurchaseToken };
    return { outcome: 'purchased', purchase: grantPurchase(order) };
  }

  async function getEntitlement() {
    await connectStore();
    if (ownedPurchase === null || !isCached)
      return { plan: 'free', renewsAt: null, purchase: null };
    const { expiresAt } = parseFakePurchaseToken(ownedPurchase.purchaseToken);
    return { plan: 'plus', renewsAt: expiresAt, purchase: ownedPurchase };
  }

  async function restore() {
    await connectStore();
    isCached = true;
    return getEntitlement();
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function approvePendingPurchase() {
    if (pendingOrder === null) return;
    grantPurchase(pendingOrder);
    pendingOrder = null;
    listeners.forEach((listener) => listener());
  }

  function revokePurchase() {
    ownedPurchase = null;
  }

  return {
    store,
    getPlans,
    purchase,
    restore,
    getEntitlement,
    subscribe,
    setMode,
    grantPurchase,
    approvePendingPurchase,
    revokePurchase,
  };
}
