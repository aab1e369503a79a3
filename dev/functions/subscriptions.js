import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { createSubscriptionFunctions } from 'afterword-functions/src/subscriptions/createSubscriptionFunctions';
import { plans } from '../subscriptions/fakeStorePlans.js';

// The fake store sends no notifications, so their handlers are not served.
export const { verifyPurchase, refreshPlan } = createSubscriptionFunctions({
  ...connectAdmin(),
  plans,
});
