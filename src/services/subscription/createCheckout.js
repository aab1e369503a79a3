import { createStore } from 'zustand/vanilla';
import { REQUEST_TIMEOUT_MS } from '../../utils/RequestError.js';
import { buildOffers } from './planOffers.js';

const BUSY_STATUSES = ['purchasing', 'restoring', 'verifying'];

export function isCheckoutBusy(status) {
  return BUSY_STATUSES.includes(status);
}

/**
 * The paywall's dialogue with the store. `store` holds:
 *
 * - `offersStatus`: `loading`, `ready`, `offline` or `unavailable`, and `offers` when ready.
 * - `status`: `idle`; one of BUSY_STATUSES; `subscribed`, `alreadyOwned` or `restored` on success;
 *   otherwise `offline`, `cancelled`, `failed`, `stalled`, `awaitingApproval`, `unverified`,
 *   `notConfirmed`, `ownedByAnotherAccount`, `nothingToRestore` or `restoreFailed`.
 */
export function createCheckout({ billing, subscription, getProfile, network, logger }) {
  const store = createStore(() => ({ offersStatus: 'loading', offers: [], status: 'idle' }));
  const timers = new Set();
  let attemptId = 0;

  /**
   * Calls `onTimeout` when the store is slow, and keeps waiting. The user may still be entering a
   * card number, and a payment that completes late must count.
   */
  async function awaitStore(promise, onTimeout) {
    const timer = setTimeout(onTimeout, REQUEST_TIMEOUT_MS);
    timers.add(timer);
    try {
      return await promise;
    } finally {
      clearTimeout(timer);
      timers.delete(timer);
    }
  }

  function failLoading() {
    if (store.getState().offersStatus === 'loading')
      store.setState({ offersStatus: 'unavailable' });
  }

  async function loadOffers() {
    if (!network.isOnline()) {
      store.setState({ offersStatus: 'offline' });
      return;
    }
    store.setState({ offersStatus: 'loading' });
    try {
      const offers = buildOffers(await awaitStore(billing.getPlans(), failLoading));
      store.setState({ offers, offersStatus: offers.length > 0 ? 'ready' : 'unavailable' });
    } catch (error) {
      logger.error(error);
      failLoading();
    }
  }

  /** Runs `getFinalStatus(attempt)`. An attempt that a newer one has replaced shows no status. */
  async function runAttempt({ busyStatus, failureStatus }, getFinalStatus) {
    if (isCheckoutBusy(store.getState().status)) return;
    attemptId += 1;
    const id = attemptId;
    const setStatus = (status) => id === attemptId && store.setState({ status });
    if (!network.isOnline()) {
      setStatus('offline');
      return;
    }
    const attempt = { setStatus, askStore, hasStalled: false };
    function askStore(promise) {
      return awaitStore(promise, () => {
        attempt.hasStalled = true;
        setStatus('stalled');
      });
    }
    setStatus(busyStatus);
    try {
      setStatus(await getFinalStatus(attempt));
    } catch (error) {
      logger.error(error);
      setStatus(failureStatus);
    }
  }

  async function verifyEntitlement({ setStatus }, { purchase }, statuses) {
    if (purchase === null) return statuses.notFound;
    setStatus('verifying');
    const verdict = await subscription.verifyPurchase(purchase);
    return statuses[verdict] ?? verdict;
  }

  async function purchasePlan(attempt, planId) {
    const { askStore, setStatus } = attempt;
    const ownedStatuses = { verified: 'alreadyOwned', unverified: 'restoreFailed' };

    // Buying the other plan would bill twice on Google Play, and on the App Store would move the
    // subscription away from the account that holds it.
    const entitlement = await askStore(billing.getEntitlement());
    const ownedStatus = await verifyEntitlement(attempt, entitlement, {
      ...ownedStatuses,
      notFound: 'purchasing',
    });
    if (ownedStatus !== 'purchasing') return ownedStatus;
    // The user has been told to try again, so the store's sheet must not open by itself later.
    if (attempt.hasStalled) return 'idle';

    setStatus('purchasing');
    const accountToken = getProfile().billingAccountToken;
    const { outcome, purchase } = await askStore(billing.purchase(planId, { accountToken }));
    if (outcome === 'cancelled') return 'cancelled';
    if (outcome === 'pending') return 'awaitingApproval';
    if (outcome === 'alreadyOwned') {
      const restored = await askStore(billing.restore());
      return verifyEntitlement(attempt, restored, { ...ownedStatuses, notFound: 'notConfirmed' });
    }
    return confirmPayment(attempt, purchase);
  }

  async function confirmPayment({ setStatus }, purchase) {
    setStatus('verifying');
    const verdict = await subscription.verifyNewPurchase(purchase);
    return { verified: 'subscribed', notFound: 'notConfirmed' }[verdict] ?? verdict;
  }

  function purchase(planId) {
    const statuses = { busyStatus: 'purchasing', failureStatus: 'failed' };
    return runAttempt(statuses, (attempt) => purchasePlan(attempt, planId));
  }

  function restore() {
    const statuses = { busyStatus: 'restoring', failureStatus: 'restoreFailed' };
    return runAttempt(statuses, async (attempt) =>
      verifyEntitlement(attempt, await attempt.askStore(billing.restore()), {
        verified: 'restored',
        unverified: 'restoreFailed',
        notFound: 'nothingToRestore',
      }),
    );
  }

  /** Asks the server again about the purchase that is paid for and unverified. */
  function retryVerification() {
    const { unverifiedPurchase } = subscription.store.getState();
    const statuses = { busyStatus: 'verifying', failureStatus: 'unverified' };
    return runAttempt(statuses, (attempt) => confirmPayment(attempt, unverifiedPurchase));
  }

  /** Forgets the last result when the paywall closes. A purchase in progress continues. */
  function clearStatus() {
    if (!isCheckoutBusy(store.getState().status)) store.setState({ status: 'idle' });
  }

  function stop() {
    timers.forEach(clearTimeout);
  }

  return { store, loadOffers, purchase, restore, retryVerification, clearStatus, stop };
}
