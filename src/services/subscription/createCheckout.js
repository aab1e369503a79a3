import { createStore } from 'zustand/vanilla';
import { createStoreTimeouts } from './createStoreTimeouts.js';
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
 *   `notConfirmed`, `ownedByAnotherAccount`, `nothingToRestore` or `restoreFailed`. A change of plan
 *   can also end in `switched`, `switchPending` or `otherStoreAccount`.
 */
export function createCheckout({ billing, subscription, getProfile, network, logger }) {
  const store = createStore(() => ({ offersStatus: 'loading', offers: [], status: 'idle' }));
  const { awaitStore, stop } = createStoreTimeouts();
  let attemptId = 0;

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

  function openStoreSheet({ askStore, setStatus }, planId) {
    setStatus('purchasing');
    return askStore(billing.purchase(planId, { accountToken: getProfile().billingAccountToken }));
  }

  async function purchasePlan(attempt, planId) {
    const { askStore } = attempt;
    const ownedStatuses = { verified: 'alreadyOwned', unverified: 'restoreFailed' };

    // Buying the other plan would take the subscription away from the account that holds it.
    const entitlement = await askStore(billing.getEntitlement());
    const ownedStatus = await verifyEntitlement(attempt, entitlement, {
      ...ownedStatuses,
      notFound: 'purchasing',
    });
    if (ownedStatus !== 'purchasing') return ownedStatus;
    // The user has been told to try again, so the store's sheet must not open by itself later.
    if (attempt.hasStalled) return 'idle';

    const { outcome, purchase } = await openStoreSheet(attempt, planId);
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

  /** The store replaces the subscription of its own account, which must be this user's. */
  async function replacePlan(attempt, planId) {
    const { askStore } = attempt;
    const ownedStatus = await verifyEntitlement(attempt, await askStore(billing.getEntitlement()), {
      unverified: 'failed',
      notFound: 'otherStoreAccount',
      ownedByAnotherAccount: 'otherStoreAccount',
    });
    if (ownedStatus !== 'verified') return ownedStatus;
    if (attempt.hasStalled) return 'idle';

    const { outcome, purchase } = await openStoreSheet(attempt, planId);
    if (outcome === 'cancelled') return 'cancelled';
    if (outcome === 'purchased') await confirmPayment(attempt, purchase);
    // The App Store can defer the change until the current period ends.
    return getProfile().subscription.planId === planId ? 'switched' : 'switchPending';
  }

  function switchPlan(planId) {
    const statuses = { busyStatus: 'purchasing', failureStatus: 'failed' };
    return runAttempt(statuses, (attempt) => replacePlan(attempt, planId));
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

  return { store, loadOffers, purchase, switchPlan, restore, retryVerification, clearStatus, stop };
}
