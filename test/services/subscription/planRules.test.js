import { buildOffers } from '../../../src/services/subscription/planOffers.js';
import { summarizePlan } from '../../../src/services/subscription/planSummary.js';

const NOW = new Date('2027-05-07T12:00:00.000Z');
const YESTERDAY = '2027-05-06T12:00:00.000Z';
const TOMORROW = '2027-05-08T12:00:00.000Z';

function summarize({ pendingSec = 0, hasUnverifiedPurchase = false, ...fields }) {
  const profile = { plan: 'free', planRenewsAt: null, freeSecondsUsed: 7_200, ...fields };
  return summarizePlan({ profile, pendingSec, hasUnverifiedPurchase, now: NOW });
}

function createPlan(id, price, currencyCode = 'USD') {
  return { id, price, currencyCode, displayPrice: `${price} ${currencyCode}` };
}

describe('summarizePlan', () => {
  test('the last free second shows as one minute and allows a recording', () => {
    expect(summarize({ freeSecondsUsed: 7_199 })).toMatchObject({
      remainingFreeMinutes: 1,
      canRecord: true,
    });
  });

  test('audio that is not uploaded counts as used', () => {
    expect(summarize({ freeSecondsUsed: 7_000, pendingSec: 200 }).canRecord).toBe(false);
  });

  test('a paid purchase that is not verified allows a recording', () => {
    expect(summarize({ hasUnverifiedPurchase: true })).toMatchObject({
      isPlus: false,
      canRecord: true,
    });
  });

  test.each([
    ['active', YESTERDAY, true],
    ['gracePeriod', YESTERDAY, true],
    ['cancelled', TOMORROW, true],
    ['cancelled', YESTERDAY, false],
  ])(
    'a cached %s subscription expiring at %s gives canRecord %s',
    (status, expiresAt, expected) => {
      expect(summarize({ plan: 'plus', subscription: { status, expiresAt } }).canRecord).toBe(
        expected,
      );
    },
  );

  test.each([
    ['playStore', 'billingRetry', true],
    ['playStore', 'paused', true],
    ['playStore', 'expired', false],
    ['appStore', 'billingRetry', false],
  ])('a %s subscription in %s gives isSuspendedOnPlay %s', (store, status, expected) => {
    const subscription = { store, status, expiresAt: YESTERDAY };

    expect(summarize({ subscription }).isSuspendedOnPlay).toBe(expected);
  });

  test('free time that was left before subscribing is still there after Plus ends', () => {
    const subscription = { status: 'expired', expiresAt: YESTERDAY };

    expect(summarize({ freeSecondsUsed: 3_600, subscription }).remainingFreeMinutes).toBe(60);
  });
});

describe('buildOffers', () => {
  test('the yearly plan comes first, with its saving rounded down', () => {
    const offers = buildOffers([createPlan('monthly', 9.99), createPlan('yearly', 69.99)]);

    expect(offers.map(({ id, savingPercent }) => [id, savingPercent])).toEqual([
      ['yearly', 41],
      ['monthly', null],
    ]);
  });

  test('the price per month follows the decimals of the currency', () => {
    expect(buildOffers([createPlan('yearly', 10_000, 'JPY')])[0].monthlyPrice).toMatch(
      /^\D*833\D*$/,
    );
  });

  test.each([
    ['costs as much as twelve months', [createPlan('monthly', 10), createPlan('yearly', 120)]],
    ['is the only plan', [createPlan('yearly', 60)]],
  ])('no saving is claimed when the yearly plan %s', (_name, plans) => {
    expect(buildOffers(plans)[0].savingPercent).toBeNull();
  });
});
