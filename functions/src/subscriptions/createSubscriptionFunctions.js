import { onMessagePublished } from 'firebase-functions/pubsub';
import { decodeJwt } from 'jose/jwt/decode';
import { z } from 'zod';
import { STORE_IDS } from '../../domain/subscription.js';
import { getUserRef, toRecord } from '../firestore/userRecords.js';
import { createPublicEndpoint, createUserEndpoint } from '../http/endpoints.js';
import { HttpError } from '../http/HttpError.js';
import { countStoreRequest } from './countStoreRequest.js';
import { findPurchaseUid } from './subscriptionQueries.js';

/** The topic that Play Console must name under "Real-time developer notifications". */
const PLAY_TOPIC = 'play-billing';

const purchaseSchema = z.strictObject({
  store: z.enum(STORE_IDS),
  purchaseToken: z.string().regex(/^\w[\w.:-]{0,2047}$/, 'must be a purchase token'),
  accountToken: z.string().uuid().nullable(),
});

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  appAccountToken: z.string().toLowerCase().nullable().default(null),
});

/** Returns the purchase that an App Store notification names, or null for one such as TEST. */
function parseNotifiedPurchase(signedPayload) {
  try {
    const signedTransaction = decodeJwt(signedPayload).data?.signedTransactionInfo;
    if (!signedTransaction) return null;
    const transaction = transactionSchema.parse(decodeJwt(signedTransaction));
    return {
      store: 'appStore',
      purchaseToken: transaction.originalTransactionId,
      accountToken: transaction.appAccountToken,
    };
  } catch (error) {
    throw new HttpError(400, 'invalid-parameter', `signedPayload: ${error.message}`);
  }
}

/** `plans` is the result of `createPlans`. `secrets` are those that its store clients read. */
export function createSubscriptionFunctions({ auth, firestore, clock, plans, secrets = [] }) {
  const options = { secrets };

  /** Creates an endpoint that runs `updatePlan(uid, params)` and returns the resulting profile. */
  function createPlanEndpoint(functionName, schema, updatePlan) {
    async function handle({ uid, params }) {
      const userRef = getUserRef(firestore, uid);
      if (!(await userRef.get()).exists) {
        throw new HttpError(403, 'account-missing', `users/${uid} does not exist`);
      }
      await countStoreRequest({ firestore, clock }, { functionName, uid });
      await updatePlan(uid, params);
      return { profile: toRecord(await userRef.get()) };
    }
    return createUserEndpoint({ auth, schema, handle, options });
  }

  /** Anyone can post here, so the store is asked only about a purchase of a known account. */
  async function handleAppStoreNotification({ params }) {
    const purchase = parseNotifiedPurchase(params.signedPayload);
    const uid = purchase && (await findPurchaseUid(firestore, purchase));
    if (uid === null) return;
    const functionName = 'receiveAppStoreNotification';
    await countStoreRequest({ firestore, clock }, { functionName, uid });
    await plans.checkPurchase(purchase.store, purchase.purchaseToken);
  }

  /** Only Google Play can publish to the topic, so these calls need no limit. */
  async function handlePlayNotification(event) {
    const { subscriptionNotification, voidedPurchaseNotification } = event.data.message.json;
    const notification = subscriptionNotification ?? voidedPurchaseNotification;
    if (notification) await plans.checkPurchase('playStore', notification.purchaseToken);
  }

  return {
    verifyPurchase: createPlanEndpoint('verifyPurchase', purchaseSchema, plans.claimPurchase),
    refreshPlan: createPlanEndpoint('refreshPlan', z.strictObject({}), plans.refreshPlan),
    receiveAppStoreNotification: createPublicEndpoint({
      schema: z.object({ signedPayload: z.string() }),
      handle: handleAppStoreNotification,
      options,
    }),
    receivePlayNotification: onMessagePublished(
      { topic: PLAY_TOPIC, retry: true },
      handlePlayNotification,
    ),
  };
}
