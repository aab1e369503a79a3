import { logger } from 'firebase-functions';
import { isEntitled } from '../../domain/subscription.js';
import { getUserRef } from '../firestore/userRecords.js';
import { HttpError } from '../http/HttpError.js';
import { savePurchase } from './savePurchase.js';
import { STORE_UNAVAILABLE_CODE } from './storeRequests.js';
import { queryUserSubscriptions } from './subscriptionQueries.js';

const ENDED_STATUSES = ['expired', 'refunded', 'replaced'];
/** Bounds the requests for a subscription that stays lapsed, as it does during billing retry. */
const LAPSED_CHECK_INTERVAL_MS = 60_000;
/** Bounds how long a refund goes unnoticed when its notification is lost. */
const ROUTINE_CHECK_INTERVAL_MS = 24 * 3_600_000;

function isCheckDue({ expiresAt, checkedAt }, now) {
  const hasLapsed = expiresAt === null || expiresAt <= now.toISOString();
  const intervalMs = hasLapsed ? LAPSED_CHECK_INTERVAL_MS : ROUTINE_CHECK_INTERVAL_MS;
  return now - new Date(checkedAt) >= intervalMs;
}

/**
 * The only writer of `plan`. A token from a phone or a notification is just a reason to ask the
 * store, so forged, repeated and reordered input all end in the store's current state.
 *
 * `stores` holds a client for `appStore` and for `playStore`:
 * - `getPurchase(purchaseToken)` resolves to `{ purchaseToken, planId, status, expiresAt,
 *   accountToken, previousPurchaseToken, needsAcknowledgement }`, or to null when the token is not
 *   a purchase of Plus in this app. It rejects with `store-unavailable` when the store cannot say.
 * - `acknowledgePurchase(purchase)` is called for a purchase with `needsAcknowledgement`.
 */
export function createPlans({ firestore, clock, stores }) {
  async function fetchPurchase(store, purchaseToken) {
    const checkedAt = clock.now().toISOString();
    return { store, checkedAt, purchase: await stores[store].getPurchase(purchaseToken) };
  }

  async function applyPurchase(answer, claimantUid) {
    const { store, purchase } = answer;
    const ownerUid = await savePurchase({ firestore, clock }, { ...answer, claimantUid });
    if (ownerUid !== null && purchase.needsAcknowledgement && isEntitled(purchase, clock.now())) {
      await stores[store].acknowledgePurchase(purchase);
    }
    return ownerUid;
  }

  /**
   * Binds a purchase to `uid`. App Store transaction IDs can be guessed, so claiming a purchase
   * takes the `accountToken` that it was made with, which only the buyer's phone can read.
   */
  async function claimPurchase(uid, { store, purchaseToken, accountToken }) {
    const answer = await fetchPurchase(store, purchaseToken);
    if (answer.purchase === null) {
      throw new HttpError(404, 'purchase-not-found', `purchaseToken is not a purchase in ${store}`);
    }
    const claimantUid = answer.purchase.accountToken === accountToken ? uid : undefined;
    if ((await applyPurchase(answer, claimantUid)) !== uid) {
      throw new HttpError(409, 'owned-by-another-account', 'purchaseToken has another owner');
    }
  }

  /** Applies the current state of the purchase that a notification names. */
  async function checkPurchase(store, purchaseToken) {
    const answer = await fetchPurchase(store, purchaseToken);
    if (answer.purchase !== null) await applyPurchase(answer);
  }

  /** A stored purchase that the store no longer reports is long expired, or a sandbox purchase. */
  async function recheckSubscription({ store, purchaseToken, planId, expiresAt }) {
    const answer = await fetchPurchase(store, purchaseToken);
    const purchase = answer.purchase ?? {
      purchaseToken,
      planId,
      status: 'expired',
      expiresAt,
      accountToken: null,
    };
    await applyPurchase({ ...answer, purchase });
  }

  async function getOpenSubscriptions(uid) {
    const { docs } = await queryUserSubscriptions(firestore, uid).get();
    return docs.map((doc) => doc.data()).filter(({ status }) => !ENDED_STATUSES.includes(status));
  }

  /** Asks the stores about every subscription of `uid` that has not ended. */
  async function refreshPlan(uid) {
    for (const subscription of await getOpenSubscriptions(uid)) {
      await recheckSubscription(subscription);
    }
  }

  /** Resolves to `free` or `plus`, after any check that is due. An outage keeps the stored plan. */
  async function getCurrentPlan(uid) {
    const subscriptions = await getOpenSubscriptions(uid);
    for (const subscription of subscriptions.filter((item) => isCheckDue(item, clock.now()))) {
      try {
        await recheckSubscription(subscription);
      } catch (error) {
        if (error.code !== STORE_UNAVAILABLE_CODE) throw error;
        logger.warn(error.message);
      }
    }
    return (await getUserRef(firestore, uid).get()).get('plan') ?? 'free';
  }

  return { claimPurchase, checkPurchase, refreshPlan, getCurrentPlan };
}
