import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { createSubscriptionFunctions } from 'afterword-functions/src/subscriptions/createSubscriptionFunctions';
import { savePurchase } from 'afterword-functions/src/subscriptions/savePurchase';
import { logger } from 'firebase-functions';
import { admin } from '../../support/adminEmulators.js';
import {
  createAccount,
  exhaustStoreRequests,
  NEXT_MONTH,
  NEXT_YEAR,
  PAST,
  startPlanFixture,
} from './planFixture.js';
import { signPayload } from './storeServers.js';

const AFTER_EXPIRY = '2027-06-07T12:00:01.000Z';

// Each outage is logged, which would fill the test output.
jest.spyOn(logger, 'warn').mockImplementation(() => {});

let fixture;
let plans;
let account;

beforeEach(async () => {
  [fixture, account] = await Promise.all([startPlanFixture(), createAccount()]);
  ({ plans } = fixture);
});
afterEach(() => fixture.close());

async function subscribe(purchase) {
  await plans.claimPurchase(account.uid, purchase);
  return purchase;
}

/** Calls the HTTP handler in this process, and resolves to the response status. */
async function postAppleNotification(signedPayload) {
  const { receiveAppStoreNotification } = createSubscriptionFunctions({ ...admin, plans });
  const request = { method: 'POST', headers: {}, body: { signedPayload }, is: () => false };
  const response = { statusCode: 200, set() {}, json() {}, on() {} };
  response.status = (statusCode) => Object.assign(response, { statusCode });
  await receiveAppStoreNotification(request, response);
  return response.statusCode;
}

async function notifyApple({ purchaseToken, accountToken }, notificationType) {
  const signedTransactionInfo = await signPayload({
    originalTransactionId: purchaseToken,
    appAccountToken: accountToken,
  });
  return postAppleNotification(
    await signPayload({ notificationType, data: { signedTransactionInfo } }),
  );
}

function notifyPlay(notification) {
  const { receivePlayNotification } = createSubscriptionFunctions({ ...admin, plans });
  return receivePlayNotification.run({ data: { message: { json: notification } } });
}

describe('notifications', () => {
  test('a renewal moves the date', async () => {
    const purchase = await subscribe(fixture.addApplePurchase(account));
    purchase.state.expiresDate = Date.parse(NEXT_YEAR);

    await notifyApple(purchase, 'DID_RENEW');

    expect((await account.getProfile()).planRenewsAt).toBe(NEXT_YEAR);
  });

  test('a plan change shows the new plan', async () => {
    const purchase = await subscribe(fixture.addApplePurchase(account));
    purchase.state.productId = 'afterword_plus_monthly';

    await notifyApple(purchase, 'DID_CHANGE_RENEWAL_PREF');

    expect((await account.getProfile()).subscription.planId).toBe('monthly');
  });

  test('an App Store refund ends Plus', async () => {
    const purchase = await subscribe(fixture.addApplePurchase(account));
    purchase.state.status = 5;

    await notifyApple(purchase, 'REFUND');

    expect((await account.getProfile()).plan).toBe('free');
  });

  test('a voided Play purchase ends Plus', async () => {
    const { purchaseToken, state } = await subscribe(fixture.addPlayPurchase(account));
    state.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await notifyPlay({ voidedPurchaseNotification: { purchaseToken, productType: 1 } });

    expect((await account.getProfile()).plan).toBe('free');
  });

  test('a purchase that the phone never reported is granted and acknowledged', async () => {
    const { purchaseToken, state } = fixture.addPlayPurchase(account);

    await notifyPlay({ subscriptionNotification: { notificationType: 4, purchaseToken } });

    expect((await account.getProfile()).plan).toBe('plus');
    expect(state.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test.each([
    ['EXPIRED', 1, 'plus'],
    ['DID_RENEW', 2, 'free'],
  ])('a late or forged %s yields to store status %i', async (type, status, expectedPlan) => {
    const purchase = await subscribe(fixture.addApplePurchase(account, { status }));

    await notifyApple(purchase, type);

    expect((await account.getProfile()).plan).toBe(expectedPlan);
  });

  test('a repeated notification does not write the profile again', async () => {
    const purchase = await subscribe(fixture.addApplePurchase(account));

    await notifyApple(purchase, 'SUBSCRIBED');

    expect((await account.getProfile()).revision).toBe(1);
  });

  test('a slow store answer does not overwrite a newer one', async () => {
    const { purchaseToken, state } = fixture.addApplePurchase(account);
    const purchase = await fixture.stores.appStore.getPurchase(purchaseToken);
    state.status = 5;
    await plans.checkPurchase('appStore', purchaseToken);

    await savePurchase(admin, { store: 'appStore', purchase, checkedAt: PAST });

    expect((await account.getProfile()).plan).toBe('free');
  });

  test('a notification does not recreate a deleted account', async () => {
    const purchase = await subscribe(fixture.addApplePurchase(account));
    await account.userRef.delete();

    await notifyApple(purchase, 'DID_RENEW');

    expect(await account.getProfile()).toBeUndefined();
  });

  test("each store's test notification is accepted", async () => {
    const signedPayload = await signPayload({ notificationType: 'TEST', data: {} });

    expect(await postAppleNotification(signedPayload)).toBe(200);
    await expect(notifyPlay({ testNotification: { version: '1.0' } })).resolves.toBeUndefined();
  });

  test('an App Store purchase that the phone never reported is granted', async () => {
    await notifyApple(fixture.addApplePurchase(account), 'SUBSCRIBED');

    expect((await account.getProfile()).plan).toBe('plus');
  });

  test('a notification about no known account causes no store request', async () => {
    const status = await notifyApple({ purchaseToken: '123', accountToken: randomUUID() });

    expect([status, fixture.appStore.requestCount]).toEqual([200, 0]);
  });

  test("an account's 61st notification in an hour causes no store request", async () => {
    await exhaustStoreRequests('receiveAppStoreNotification', account.uid);

    const status = await notifyApple(fixture.addApplePurchase(account), 'SUBSCRIBED');

    expect([status, fixture.appStore.requestCount]).toEqual([429, 0]);
  });

  test('a malformed payload is answered with 400', async () => {
    expect(await postAppleNotification('not a JWS')).toBe(400);
  });

  test('an outage is answered with 503, so that the App Store sends it again', async () => {
    const purchase = await subscribe(fixture.addApplePurchase(account));
    fixture.appStore.failure = [500, { errorCode: 5000000 }];

    expect(await notifyApple(purchase, 'EXPIRED')).toBe(503);
  });
});

describe('getCurrentPlan', () => {
  test('a subscription checked today needs no store request', async () => {
    await subscribe(fixture.addApplePurchase(account));

    expect(await plans.getCurrentPlan(account.uid)).toBe('plus');
    expect(fixture.appStore.requestCount).toBe(1);
  });

  test.each([
    ['renewal', { expiresDate: Date.parse(NEXT_YEAR) }, AFTER_EXPIRY, 'plus'],
    ['expiry', { status: 2 }, AFTER_EXPIRY, 'free'],
    ['refund', { status: 5 }, '2027-05-08T12:00:00.000Z', 'free'],
  ])('a missed %s notification is made up for', async (_name, changes, now, expectedPlan) => {
    const { state } = await subscribe(fixture.addApplePurchase(account));
    Object.assign(state, changes);
    fixture.setNow(now);

    expect(await plans.getCurrentPlan(account.uid)).toBe(expectedPlan);
  });

  test('a payment recovered without a notification brings Plus back', async () => {
    const { state } = await subscribe(
      fixture.addApplePurchase(account, { status: 3, expiresDate: Date.parse(PAST) }),
    );
    Object.assign(state, { status: 1, expiresDate: Date.parse(NEXT_MONTH) });
    fixture.setNow('2027-05-07T12:01:00.000Z');

    expect(await plans.getCurrentPlan(account.uid)).toBe('plus');
  });

  test('a purchase that Google Play no longer keeps has expired', async () => {
    await subscribe(fixture.addPlayPurchase(account));
    fixture.play.failure = [410, { error: { code: 410 } }];
    fixture.setNow(NEXT_YEAR);

    expect(await plans.getCurrentPlan(account.uid)).toBe('free');
  });

  test.each([
    ['appStore', [401]],
    ['appStore', [404]],
    ['appStore', [429, { errorCode: 4290000 }]],
    ['appStore', [500, { errorCode: 5000000 }]],
    ['play', [403, { error: { code: 403 } }]],
    ['play', [404, { error: { errors: [{ reason: 'applicationNotFound' }] } }]],
    ['play', [200, { subscriptionState: 'SUBSCRIPTION_STATE_UNSPECIFIED' }]],
    ['play', [503]],
  ])('the %s answer %j changes nothing', async (serverName, failure) => {
    const addPurchase = serverName === 'play' ? fixture.addPlayPurchase : fixture.addApplePurchase;
    await subscribe(addPurchase(account));
    fixture[serverName].failure = failure;
    fixture.setNow(AFTER_EXPIRY);

    expect(await plans.getCurrentPlan(account.uid)).toBe('plus');
  });

  test('a store that refuses the connection changes nothing', async () => {
    await subscribe(fixture.addApplePurchase(account));
    fixture.appStore.close();
    fixture.setNow(AFTER_EXPIRY);

    expect(await plans.getCurrentPlan(account.uid)).toBe('plus');
  });
});
