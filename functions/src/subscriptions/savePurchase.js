import { isDeepStrictEqual } from 'node:util';
import { addSyncFields, getUserRef } from '../firestore/userRecords.js';
import { buildPlanFields } from './planFields.js';
import {
  getSubscriptionRef,
  queryAccountTokenUser,
  queryUserSubscriptions,
} from './subscriptionQueries.js';

async function findAccountTokenUid({ firestore, transaction }, accountToken) {
  if (accountToken === null) return undefined;
  return (await transaction.get(queryAccountTokenUser(firestore, accountToken))).docs[0]?.id;
}

/** Resolves to the user documents of `uids` that exist, in order and without repeats. */
async function readUsers({ firestore, transaction }, uids) {
  const refs = [...new Set(uids.filter(Boolean))].map((uid) => getUserRef(firestore, uid));
  const users = refs.length > 0 ? await transaction.getAll(...refs) : [];
  return users.filter((user) => user.exists);
}

/** Resolves to the plan fields of `user` once `changes`, documents by ID, are written. */
async function readPlanFields({ firestore, transaction, now }, user, changes) {
  const { docs } = await transaction.get(queryUserSubscriptions(firestore, user.id));
  const stored = Object.fromEntries(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
  const subscriptions = Object.values({ ...stored, ...changes });
  return buildPlanFields(
    subscriptions.filter(({ uid }) => uid === user.id),
    now,
  );
}

async function writeChanges(context, users, changes) {
  const { firestore, transaction } = context;
  const planFields = await Promise.all(users.map((user) => readPlanFields(context, user, changes)));
  for (const [id, fields] of Object.entries(changes)) {
    transaction.set(firestore.collection('subscriptions').doc(id), fields);
  }
  users.forEach((user, index) => {
    const fields = planFields[index];
    const isChanged = Object.keys(fields).some(
      (key) => !isDeepStrictEqual(user.get(key), fields[key]),
    );
    if (isChanged) transaction.update(user.ref, addSyncFields(fields));
  });
}

/**
 * Stores what the store said about `purchase` at `checkedAt`, and updates the plan of every account
 * that it affects. Resolves to the owner's uid, or to null when no existing account owns it.
 *
 * The owner is the first of these accounts that exists: the one whose account token the store
 * holds, the one that the purchase is bound to, the one that the previous purchase is bound to, and
 * `claimantUid`. So a claim succeeds only for a purchase that no existing account owns.
 */
export function savePurchase({ firestore, clock }, { store, purchase, checkedAt, claimantUid }) {
  const { purchaseToken, previousPurchaseToken, accountToken, planId, status, expiresAt } =
    purchase;
  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction, now: clock.now() };
    const readSubscription = (token) =>
      transaction.get(getSubscriptionRef(firestore, store, token));
    const stored = await readSubscription(purchaseToken);
    const previous = previousPurchaseToken ? await readSubscription(previousPurchaseToken) : null;
    const isOutdated = stored.get('status') === 'replaced' || stored.get('checkedAt') > checkedAt;
    if (isOutdated) return stored.get('uid');

    const tokenUid = await findAccountTokenUid(context, accountToken);
    const boundUsers = await readUsers(context, [
      tokenUid,
      stored.get('uid'),
      previous?.get('uid'),
    ]);
    const users = boundUsers.length > 0 ? boundUsers : await readUsers(context, [claimantUid]);
    if (users.length === 0) return null;

    const uid = users[0].id;
    await writeChanges(context, users, {
      [stored.id]: { uid, store, purchaseToken, planId, status, expiresAt, checkedAt },
      ...(previous && { [previous.id]: { uid, store, status: 'replaced' } }),
    });
    return uid;
  });
}
