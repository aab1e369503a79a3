import { connectAdmin } from 'afterword-functions/src/firestore/connectAdmin';
import { createPlans } from 'afterword-functions/src/subscriptions/createPlans';
import { createFakeStoreClient } from '../../test/fakes/createFakeStoreClient.js';

const admin = connectAdmin();
const fakeStore = createFakeStoreClient(admin.firestore);

/** The production plan logic, with the fake store in place of both real ones. */
export const plans = createPlans({
  ...admin,
  stores: { appStore: fakeStore, playStore: fakeStore },
});
