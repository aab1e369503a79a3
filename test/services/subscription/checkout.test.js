import { jest } from '@jest/globals';
import {
  addPurchaseFromOtherPhone,
  addPurchaseOfOtherAccount,
  setFreeSecondsUsed,
  setStoreOutage,
  setSubscriptionStatus,
} from '../../../dev/subscriptions/fakeStoreControls.js';
import {
  emulatorAdmin,
  launchSignedInPhone,
  stopPhones,
  waitForState,
} from '../../support/phones.js';
import { recordSession, waitForReady, waitForUpload } from '../../support/sessions.js';

let phone;

beforeEach(async () => {
  phone = await launchSignedInPhone({ profile: { freeSecondsUsed: 7_200 } });
});
afterEach(async () => {
  jest.useRealTimers();
  await stopPhones();
});

function getContext() {
  return { services: phone.services, admin: emulatorAdmin };
}

function getResult() {
  const { checkout, getProfile } = phone.services;
  return { status: checkout.store.getState().status, plan: getProfile().plan };
}

function waitForPlan(plan) {
  const { records, getProfile } = phone.services;
  return waitForState(records.getStore('profile'), () => getProfile().plan === plan);
}

/** Starts `action` and lets 30 s pass. Resolves to `{ completion }`, the action's own promise. */
async function runUntilTimeout(action) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date'] });
  const completion = action();
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
  return { completion };
}

describe('purchase', () => {
  test('the server grants the plan that was bought', async () => {
    await phone.services.checkout.purchase('monthly');

    expect(getResult()).toEqual({ status: 'subscribed', plan: 'plus' });
    expect(phone.services.getProfile().subscription.planId).toBe('monthly');
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['failed', 'failed'],
    ['unavailable', 'failed'],
    ['pending', 'awaitingApproval'],
  ])('the store answer %s leaves the plan as it was', async (mode, status) => {
    phone.adapters.billing.setMode(mode);

    await phone.services.checkout.purchase('yearly');

    expect(getResult()).toEqual({ status, plan: 'free' });
  });

  test('a second press does not open the store again', async () => {
    const purchaseSpy = jest.spyOn(phone.adapters.billing, 'purchase');
    const { purchase } = phone.services.checkout;

    await Promise.all([purchase('yearly'), purchase('yearly')]);

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('an approval that arrives later turns Plus on', async () => {
    phone.adapters.billing.setMode('pending');
    await phone.services.checkout.purchase('yearly');

    phone.adapters.billing.approvePendingPurchase();

    await expect(waitForPlan('plus')).resolves.toBeDefined();
  });

  test('a payment that completes after the timeout still counts', async () => {
    phone.adapters.billing.setMode('stalled');
    const { completion } = await runUntilTimeout(() => phone.services.checkout.purchase('yearly'));
    expect(getResult()).toEqual({ status: 'stalled', plan: 'free' });

    phone.adapters.billing.setMode('normal');
    await completion;

    expect(getResult()).toEqual({ status: 'subscribed', plan: 'plus' });
  });

  test('a store that answers after the timeout does not open its sheet by itself', async () => {
    phone.adapters.billing.setMode('unresponsive');
    const { completion } = await runUntilTimeout(() => phone.services.checkout.purchase('yearly'));

    phone.adapters.billing.setMode('normal');
    await completion;

    expect(getResult()).toEqual({ status: 'idle', plan: 'free' });
  });

  test("another account's subscription is not bought over", async () => {
    await addPurchaseOfOtherAccount(getContext());
    await phone.adapters.billing.restore();
    const purchaseSpy = jest.spyOn(phone.adapters.billing, 'purchase');

    await phone.services.checkout.purchase('monthly');

    expect(getResult()).toEqual({ status: 'ownedByAnotherAccount', plan: 'free' });
    expect(purchaseSpy).not.toHaveBeenCalled();
  });

  test('a paid purchase that could not be verified is retried at the next launch', async () => {
    await setStoreOutage(getContext(), true);
    await phone.services.checkout.purchase('yearly');
    expect(getResult()).toEqual({ status: 'unverified', plan: 'free' });
    await setStoreOutage(getContext(), false);
    // The retry must not depend on the phone's store answering.
    phone.adapters.billing.setMode('unresponsive');

    await phone.restart();

    await expect(waitForPlan('plus')).resolves.toBeDefined();
  });
});

describe('switchPlan', () => {
  test.each([
    ['monthly', 'yearly'],
    ['yearly', 'monthly'],
  ])('%s is replaced by %s', async (currentPlanId, newPlanId) => {
    await phone.services.checkout.purchase(currentPlanId);

    await phone.services.checkout.switchPlan(newPlanId);

    expect(getResult()).toEqual({ status: 'switched', plan: 'plus' });
    expect(phone.services.getProfile().subscription.planId).toBe(newPlanId);
  });

  test('a change that the store defers keeps the current plan', async () => {
    await phone.services.checkout.purchase('yearly');
    const { purchase } = await phone.adapters.billing.getEntitlement();
    jest
      .spyOn(phone.adapters.billing, 'purchase')
      .mockResolvedValue({ outcome: 'purchased', purchase });

    await phone.services.checkout.switchPlan('monthly');

    expect(getResult()).toEqual({ status: 'switchPending', plan: 'plus' });
  });

  test('another store account is not sold a second subscription', async () => {
    await phone.services.checkout.purchase('monthly');
    phone.adapters.billing.revokePurchase();
    const purchaseSpy = jest.spyOn(phone.adapters.billing, 'purchase');

    await phone.services.checkout.switchPlan('yearly');

    expect(getResult().status).toBe('otherStoreAccount');
    expect(purchaseSpy).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('a purchase from another phone is restored', async () => {
    addPurchaseFromOtherPhone(getContext());

    await phone.services.checkout.restore();

    expect(getResult()).toEqual({ status: 'restored', plan: 'plus' });
  });

  test('a store account with no purchase has nothing to restore', async () => {
    await phone.services.checkout.restore();

    expect(getResult()).toEqual({ status: 'nothingToRestore', plan: 'free' });
  });

  test('offline, the store is not asked', async () => {
    phone.adapters.network.setOnline(false);

    await phone.services.checkout.restore();

    expect(getResult().status).toBe('offline');
  });
});

test('prices that never arrive time out', async () => {
  phone.adapters.billing.setMode('unresponsive');

  await runUntilTimeout(phone.services.checkout.loadOffers);

  expect(phone.services.checkout.store.getState().offersStatus).toBe('unavailable');
});

describe('renewal day', () => {
  const THIRTY_TWO_DAYS_MS = 32 * 24 * 3_600_000;

  beforeEach(async () => {
    await phone.services.checkout.purchase('monthly');
    phone.adapters.network.setOnline(false);
    phone.adapters.clock.advance(THIRTY_TWO_DAYS_MS);
  });

  test('a subscriber who is offline can record', async () => {
    await phone.restart();

    expect(phone.services.subscription.getPlan().canRecord).toBe(true);
  });

  test('reconnecting finds an expiry that no notification reported', async () => {
    await setSubscriptionStatus(getContext(), 'expired');

    phone.adapters.network.setOnline(true);

    await expect(waitForPlan('free')).resolves.toBeDefined();
  });
});

test('a recording made offline uses up the allowance before it is uploaded', async () => {
  await setFreeSecondsUsed(getContext(), 7_170);
  phone.adapters.network.setOnline(false);

  await recordSession(phone, 60);

  expect(phone.services.subscription.getPlan().canRecord).toBe(false);
});

async function recordRefusedSession() {
  const sessionId = await recordSession(phone, 60);
  await waitForUpload(phone, sessionId, (upload) => upload.refusedProfileRevision !== null);
  return sessionId;
}

test('a refused recording is processed after an upgrade', async () => {
  const sessionId = await recordRefusedSession();

  await phone.services.checkout.purchase('yearly');

  await waitForReady(phone, sessionId);
  expect(phone.services.getProfile().freeSecondsUsed).toBe(7_200);
});

test('a recording made while a payment is unverified is processed after the next launch', async () => {
  await setStoreOutage(getContext(), true);
  await phone.services.checkout.purchase('yearly');
  const sessionId = await recordRefusedSession();
  await setStoreOutage(getContext(), false);

  await phone.restart();

  expect(await waitForReady(phone, sessionId)).toMatchObject({ status: 'ready', freeSec: 0 });
});
