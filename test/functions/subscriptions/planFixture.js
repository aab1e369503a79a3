import { randomInt, randomUUID } from 'node:crypto';
import { getUserRef } from 'afterword-functions/src/firestore/userRecords';
import { countStoreRequest } from 'afterword-functions/src/subscriptions/countStoreRequest';
import { createPlans } from 'afterword-functions/src/subscriptions/createPlans';
import { admin } from '../../support/adminEmulators.js';
import { startStoreServers } from './storeServers.js';

export const PAST = '2027-04-07T12:00:00.000Z';
const NOW = '2027-05-07T12:00:00.000Z';
export const NEXT_MONTH = '2027-06-07T12:00:00.000Z';
export const NEXT_YEAR = '2028-05-07T12:00:00.000Z';

export async function createAccount() {
  const uid = randomUUID();
  const accountToken = randomUUID();
  const userRef = getUserRef(admin.firestore, uid);
  await userRef.set({ plan: 'free', planRenewsAt: null, billingAccountToken: accountToken });
  return { uid, accountToken, userRef, getProfile: async () => (await userRef.get()).data() };
}

/** Counts the 60 calls of `functionName` that the account `uid` may make in an hour. */
export async function exhaustStoreRequests(functionName, uid) {
  for (let count = 0; count < 60; count += 1) await countStoreRequest(admin, { functionName, uid });
}

/** The production plan logic and store clients, against local store servers and Firestore. */
export async function startPlanFixture() {
  const servers = await startStoreServers();
  let now = new Date(NOW);
  const plans = createPlans({ ...admin, clock: { now: () => now }, stores: servers.stores });

  /** Adds a purchase to a store. `state` is the store's record, which a test may change later. */
  function addApplePurchase({ accountToken }, fields = {}, server = servers.appStore) {
    const purchaseToken = String(randomInt(2 ** 47));
    const expiresDate = Date.parse(NEXT_MONTH);
    const state = { status: 1, expiresDate, appAccountToken: accountToken ?? undefined, ...fields };
    server.purchases.set(purchaseToken, state);
    return { store: 'appStore', purchaseToken, accountToken, state };
  }

  function addPlayPurchase({ accountToken }, options = {}) {
    const { productId = 'afterword_plus_monthly', expiryTime = NEXT_MONTH, ...fields } = options;
    const purchaseToken = `play.${randomUUID()}`;
    const state = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId, expiryTime }],
      ...(accountToken && {
        externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
      }),
      ...fields,
    };
    servers.play.purchases.set(purchaseToken, state);
    return { store: 'playStore', purchaseToken, accountToken, state };
  }

  function setNow(instant) {
    now = new Date(instant);
  }

  return { ...servers, plans, addApplePurchase, addPlayPurchase, setNow };
}
