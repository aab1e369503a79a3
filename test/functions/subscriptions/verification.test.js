import { createAccount, NEXT_MONTH, NEXT_YEAR, PAST, startPlanFixture } from './planFixture.js';

let fixture;
let plans;
let account;

beforeEach(async () => {
  [fixture, account] = await Promise.all([startPlanFixture(), createAccount()]);
  ({ plans } = fixture);
});
afterEach(() => fixture.close());

describe('App Store', () => {
  test.each([
    [1, 'plus', 'active', NEXT_MONTH],
    [2, 'free', 'expired', null],
    [3, 'free', 'billingRetry', null],
    [4, 'plus', 'gracePeriod', NEXT_YEAR],
    [5, 'free', 'refunded', null],
  ])('status %i gives the plan %s', async (appleStatus, plan, status, planRenewsAt) => {
    const fields = { status: appleStatus, gracePeriodExpiresDate: Date.parse(NEXT_YEAR) };

    await plans.claimPurchase(account.uid, fixture.addApplePurchase(account, fields));

    expect(await account.getProfile()).toMatchObject({
      plan,
      planRenewsAt,
      subscription: { status },
    });
  });

  test('a cancellation with time left keeps Plus', async () => {
    await plans.claimPurchase(
      account.uid,
      fixture.addApplePurchase(account, { autoRenewStatus: 0 }),
    );

    expect(await account.getProfile()).toMatchObject({
      plan: 'plus',
      subscription: {
        store: 'appStore',
        planId: 'yearly',
        status: 'cancelled',
        expiresAt: NEXT_MONTH,
      },
    });
  });

  test.each([
    ['app', { bundleId: 'com.example.other' }],
    ['product', { productId: 'other_product' }],
  ])('a purchase of another %s is rejected', async (_name, fields) => {
    const claim = plans.claimPurchase(account.uid, fixture.addApplePurchase(account, fields));

    await expect(claim).rejects.toMatchObject({ status: 404, code: 'purchase-not-found' });
  });

  test('a sandbox purchase is rejected by default', async () => {
    const purchase = fixture.addApplePurchase(account, {}, fixture.sandbox);

    await expect(plans.claimPurchase(account.uid, purchase)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['knows no such transaction', null],
    ['is closed before the first release', [401]],
  ])('an allowed sandbox purchase counts when production %s', async (_name, failure) => {
    fixture.settings.isSandboxAllowed = true;
    fixture.appStore.failure = failure;

    await plans.claimPurchase(account.uid, fixture.addApplePurchase(account, {}, fixture.sandbox));

    expect((await account.getProfile()).plan).toBe('plus');
  });
});

describe('Google Play', () => {
  test.each([
    ['ACTIVE', NEXT_MONTH, 'plus', 'active'],
    ['IN_GRACE_PERIOD', NEXT_MONTH, 'plus', 'gracePeriod'],
    ['CANCELED', NEXT_MONTH, 'plus', 'cancelled'],
    ['CANCELED', PAST, 'free', 'cancelled'],
    ['PENDING', null, 'free', 'pending'],
    ['ON_HOLD', PAST, 'free', 'billingRetry'],
    ['PAUSED', PAST, 'free', 'paused'],
    ['EXPIRED', PAST, 'free', 'expired'],
    ['PENDING_PURCHASE_CANCELED', null, 'free', 'expired'],
  ])('state %s expiring at %s gives the plan %s', async (state, expiryTime, plan, status) => {
    const fields = { subscriptionState: `SUBSCRIPTION_STATE_${state}`, expiryTime };

    await plans.claimPurchase(account.uid, fixture.addPlayPurchase(account, fields));

    expect(await account.getProfile()).toMatchObject({ plan, subscription: { status } });
  });

  test.each([
    ['ACTIVE', 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'],
    ['PENDING', 'ACKNOWLEDGEMENT_STATE_PENDING'],
  ])('a purchase in state %s ends as %s', async (state, expected) => {
    const purchase = fixture.addPlayPurchase(account, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    await plans.claimPurchase(account.uid, purchase);

    expect(purchase.state.acknowledgementState).toBe(expected);
  });

  test('a failed acknowledgement asks the caller to retry', async () => {
    fixture.play.isAcknowledgementFailing = true;

    const claim = plans.claimPurchase(account.uid, fixture.addPlayPurchase(account));

    await expect(claim).rejects.toMatchObject({ status: 503 });
  });

  test.each([
    ['a test purchase', { testPurchase: {} }],
    ['another product', { productId: 'other_product' }],
  ])('%s is rejected', async (_name, fields) => {
    const claim = plans.claimPurchase(account.uid, fixture.addPlayPurchase(account, fields));

    await expect(claim).rejects.toMatchObject({ status: 404 });
  });

  test('a deferred plan change keeps the product that is running', async () => {
    const lineItems = [
      { productId: 'afterword_plus_monthly' },
      { productId: 'afterword_plus_yearly', expiryTime: '2028-05-07T12:00:00Z' },
    ];
    const acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

    await plans.claimPurchase(
      account.uid,
      fixture.addPlayPurchase(account, { lineItems, acknowledgementState }),
    );

    expect(await account.getProfile()).toMatchObject({
      planRenewsAt: NEXT_YEAR,
      subscription: { planId: 'yearly' },
    });
  });

  test('the token that a plan change replaced grants nothing', async () => {
    const monthly = fixture.addPlayPurchase(account);
    await plans.claimPurchase(account.uid, monthly);
    const yearly = fixture.addPlayPurchase(account, { linkedPurchaseToken: monthly.purchaseToken });
    await plans.claimPurchase(account.uid, yearly);
    yearly.state.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await plans.refreshPlan(account.uid);

    await plans.claimPurchase(account.uid, monthly);

    expect((await account.getProfile()).plan).toBe('free');
  });

  test('a plan change that is not paid yet leaves the current plan running', async () => {
    const monthly = fixture.addPlayPurchase(account);
    await plans.claimPurchase(account.uid, monthly);
    const fields = {
      linkedPurchaseToken: monthly.purchaseToken,
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    };

    await plans.claimPurchase(account.uid, fixture.addPlayPurchase(account, fields));

    expect((await account.getProfile()).plan).toBe('plus');
  });

  test('a resubscription in the Play Store app returns to the same account', async () => {
    const expired = fixture.addPlayPurchase(account, {
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    });
    await plans.claimPurchase(account.uid, expired);
    const outOfAppPurchaseContext = { expiredPurchaseToken: expired.purchaseToken };
    const renewed = fixture.addPlayPurchase({ accountToken: null }, { outOfAppPurchaseContext });

    await plans.checkPurchase('playStore', renewed.purchaseToken);

    expect((await account.getProfile()).plan).toBe('plus');
  });
});

describe('ownership', () => {
  const OWNED_ERROR = { status: 409, code: 'owned-by-another-account' };

  test("another account cannot claim a purchase made with the buyer's account token", async () => {
    const other = await createAccount();

    const claim = plans.claimPurchase(other.uid, fixture.addApplePurchase(account));

    await expect(claim).rejects.toMatchObject(OWNED_ERROR);
    expect((await other.getProfile()).plan).toBe('free');
  });

  test('of two accounts that claim an unowned purchase at once, one gets Plus', async () => {
    const accounts = [account, await createAccount()];
    const purchase = fixture.addApplePurchase({ accountToken: null });

    await Promise.allSettled(accounts.map(({ uid }) => plans.claimPurchase(uid, purchase)));

    const profiles = await Promise.all(accounts.map(({ getProfile }) => getProfile()));
    expect(profiles.map(({ plan }) => plan).sort()).toEqual(['free', 'plus']);
  });

  test('a purchase is restored to a new account once the old one is deleted', async () => {
    const purchase = fixture.addApplePurchase(account);
    await plans.claimPurchase(account.uid, purchase);
    await account.userRef.delete();
    const newAccount = await createAccount();

    await plans.claimPurchase(newAccount.uid, purchase);

    expect((await newAccount.getProfile()).plan).toBe('plus');
  });

  test("a transaction ID alone does not claim a deleted account's purchase", async () => {
    const purchase = fixture.addApplePurchase(account);
    await account.userRef.delete();
    const other = await createAccount();

    const claim = plans.claimPurchase(other.uid, { ...purchase, accountToken: other.accountToken });

    await expect(claim).rejects.toMatchObject(OWNED_ERROR);
  });

  test('subscribing again from another account moves Plus to it', async () => {
    const purchase = fixture.addApplePurchase(account);
    await plans.claimPurchase(account.uid, purchase);
    const other = await createAccount();
    purchase.state.appAccountToken = other.accountToken;

    await plans.checkPurchase('appStore', purchase.purchaseToken);

    expect([(await account.getProfile()).plan, (await other.getProfile()).plan]).toEqual([
      'free',
      'plus',
    ]);
  });

  test('an expired purchase in one store does not end Plus from the other', async () => {
    await plans.claimPurchase(account.uid, fixture.addPlayPurchase(account));

    await plans.claimPurchase(account.uid, fixture.addApplePurchase(account, { status: 2 }));

    expect(await account.getProfile()).toMatchObject({
      plan: 'plus',
      subscription: { store: 'playStore' },
    });
  });
});
