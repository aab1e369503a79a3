import { createStore } from 'zustand/vanilla';
import { getBackoffDelayMs } from '../../utils/backoff.js';
import { RequestError } from '../../utils/RequestError.js';
import { summarizePlan } from './planSummary.js';

const STORE_SETTINGS_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};
const REJECTION_RESULTS = {
  'owned-by-another-account': 'ownedByAnotherAccount',
  'purchase-not-found': 'notFound',
};

/**
 * Keeps the server's plan in step with the store: on launch, foreground, reconnect and a store
 * event, it submits a purchase that the server has not granted and rechecks a lapsed date.
 *
 * `store` holds `unverifiedPurchase`: one that was paid for on this phone and has no verdict yet.
 */
export async function createSubscription(dependencies) {
  const { billing, api, records, localStore, getProfile, uploads } = dependencies;
  const { network, appState, accountStore, linking, clock, logger } = dependencies;
  const unverifiedPurchase = await localStore.get('unverifiedPurchase');
  const store = createStore(() => ({ unverifiedPurchase }));
  let failureCount = 0;
  let retryTimer = null;
  let unsubscribers = [];
  let isStopped = false;

  function getPlan() {
    return summarizePlan({
      profile: getProfile(),
      pendingSec: uploads.getUnuploadedSec(),
      hasUnverifiedPurchase: store.getState().unverifiedPurchase !== null,
      now: clock.now(),
    });
  }

  // An answer can arrive after sign-out, when nothing more may be written for this user.
  async function setUnverifiedPurchase(purchase) {
    if (isStopped) return;
    store.setState({ unverifiedPurchase: purchase });
    await localStore.set('unverifiedPurchase', purchase);
  }

  async function callPlanFunction(name, params) {
    const { profile } = await api.call(name, params);
    if (!isStopped) await records.applyServerRecords('profile', [profile]);
    return profile;
  }

  function scheduleRetry(error) {
    if (!(error instanceof RequestError)) logger.error(error);
    if (isStopped || !error.isTransient) return;
    failureCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(checkPlan, getBackoffDelayMs(failureCount));
  }

  async function requestVerdict(purchase) {
    try {
      const { plan } = await callPlanFunction('verifyPurchase', purchase);
      return plan === 'plus' ? 'verified' : 'notFound';
    } catch (error) {
      if (error.code in REJECTION_RESULTS) return REJECTION_RESULTS[error.code];
      scheduleRetry(error);
      return 'unverified';
    }
  }

  /** Resolves to `verified`, `ownedByAnotherAccount`, `notFound` or, to be retried, `unverified`. */
  async function verifyPurchase(purchase) {
    const verdict = await requestVerdict(purchase);
    if (verdict === 'unverified') return verdict;
    failureCount = 0;
    if (store.getState().unverifiedPurchase !== null) await setUnverifiedPurchase(null);
    return verdict;
  }

  /** Like `verifyPurchase`, for a purchase just paid for, which is stored before the request. */
  async function verifyNewPurchase(purchase) {
    await setUnverifiedPurchase(purchase);
    return verifyPurchase(purchase);
  }

  async function submitStorePurchase() {
    const { unverifiedPurchase: paidPurchase } = store.getState();
    if (paidPurchase !== null) {
      await verifyPurchase(paidPurchase);
    } else if (!getPlan().isPlus) {
      const { purchase } = await billing.getEntitlement();
      if (purchase !== null && !isStopped) await verifyPurchase(purchase);
    }
  }

  /** Asks the server to check the store now. A failure leaves the plan as it was. */
  async function refreshPlan() {
    if (!network.isOnline() || !getProfile()?.subscription) return;
    await callPlanFunction('refreshPlan').catch(scheduleRetry);
  }

  /**
   * Refreshes the plan now and on each return to the app, since the user may come back from the
   * store before its notification reaches the server. Returns a function that stops it.
   */
  function watchPlan() {
    refreshPlan();
    return appState.subscribe((state) => state === 'active' && refreshPlan());
  }

  async function refreshLapsedPlan() {
    const { plan, subscription } = getProfile();
    const hasLapsed = plan === 'plus' && subscription?.expiresAt <= clock.now().toISOString();
    const { hasPaymentProblem, isSuspendedOnPlay } = getPlan();
    if (hasLapsed || hasPaymentProblem || isSuspendedOnPlay) await refreshPlan();
  }

  /** The two checks are independent, so a store that never answers does not block the server's. */
  async function checkPlan() {
    if (isStopped || !network.isOnline() || getProfile() === null) return;
    clearTimeout(retryTimer);
    await Promise.all([submitStorePurchase().catch(logger.error), refreshLapsedPlan()]);
  }

  /** Opens the page on which the store lets the user cancel, change or pay. */
  function openStoreSettings() {
    return linking.openUrl(STORE_SETTINGS_URLS[getPlan().store ?? billing.store]);
  }

  function start() {
    unsubscribers = [
      billing.subscribe(checkPlan),
      network.subscribe(checkPlan),
      accountStore.subscribe((state, previous) => {
        if (previous.isSignInRequired && !state.isSignInRequired) checkPlan();
      }),
      appState.subscribe((state) => state === 'active' && checkPlan()),
    ];
    checkPlan();
  }

  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retryTimer);
  }

  return {
    store,
    getPlan,
    verifyPurchase,
    verifyNewPurchase,
    refreshPlan,
    watchPlan,
    openStoreSettings,
    start,
    stop,
  };
}
