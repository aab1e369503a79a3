import { createHash } from 'node:crypto';

export function getSubscriptionRef(firestore, store, purchaseToken) {
  const tokenHash = createHash('sha256').update(purchaseToken).digest('hex');
  return firestore.collection('subscriptions').doc(`${store}_${tokenHash}`);
}

export function queryUserSubscriptions(firestore, uid) {
  return firestore.collection('subscriptions').where('uid', '==', uid);
}

export function queryAccountTokenUser(firestore, accountToken) {
  return firestore.collection('users').where('billingAccountToken', '==', accountToken).limit(1);
}

/** Resolves to the uid that a purchase is bound to or was made for, or to null when there is none. */
export async function findPurchaseUid(firestore, { store, purchaseToken, accountToken }) {
  const subscription = await getSubscriptionRef(firestore, store, purchaseToken).get();
  if (subscription.exists) return subscription.get('uid');
  if (accountToken === null) return null;
  return (await queryAccountTokenUser(firestore, accountToken).get()).docs[0]?.id ?? null;
}
