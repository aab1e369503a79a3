import { onMessagePublished } from 'firebase-functions/pubsub';
import { decodeJwt } from 'jose/jwt/decode';
import { z } from 'zod';
import { STORE_IDS } from '../../domain/subscription.js';
import { getUserRef, toRecord } from '../firestore/userRecords.js';
import { createPublicEndpoint, createUserEndpoint } from '../http/endpoints.js';
import { HttpError } from '../http/HttpError.js';

/** The topic that Play Console must name under "Real-time developer notifications". */
const PLAY_TOPIC = 'play-billing';

const purchaseSchema = z.strictObject({
  store: z.enum(STORE_IDS),
  purchaseToken: z.string().regex(/^\w[\w.:-]{0,2047}$/, 'must be a purchase token'),
  accountToken: z.uuid().nullable(),
});

/** Returns the transaction ID of a notification, or null for one that has none, such as TEST. */
function readTransactionId(signedPayload) {
  try {
    const signedTransaction = decodeJwt(signedPayload).data?.signedTransactionInfo;
    return signedTransaction ? decodeJwt(signedTransaction).originalTransactionId : null;
  } catch (error) {
    throw new HttpError(400, 'invalid-parameter', `signedPayload: ${error.message}`);
  }
}

/** `plans` is the result of `createPlans`. `secrets` are those that its store clients read. */
export function createSubscriptionFunctions({ auth, firestore, plans, secrets = [] }) {
  const options = { secrets };

  /** Creates an endpoint that runs `updatePlan(uid, params)` and returns the resulting profile. */
  function createPlanEndpoint(schema, updatePlan) {
    async function handle({ uid, params }) {
      const userRef = getUserRef(firestore, uid);
      if (!(await userRef.get()).exists) {
        throw new HttpError(403, 'account-missing', `users/${uid} does not exist`);
      }
      await updatePlan(uid, params);
      return { profile: toRecord(await userRef.get()) };
    }
    return createUserEndpoint({ auth, schema, handle, options });
  }

  async function handleAppStoreNotification({ params }) {
    const transactionId = readTransactionId(params.signedPayload);
    if (transactionId) await plans.checkPurchase('appStore', transactionId);
  }

  async function handlePlayNotification(event) {
    const { subscriptionNotification, voidedPurchaseNotification } = event.data.message.json;
    const notification = subscriptionNotification ?? voidedPurchaseNotification;
    if (notification) await plans.checkPurchase('playStore', notification.purchaseToken);
  }

  return {
    verifyPurchase: createPlanEndpoint(purchaseSchema, plans.claimPurchase),
    refreshPlan: createPlanEndpoint(z.strictObject({}), plans.refreshPlan),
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
