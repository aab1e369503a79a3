import { Platform } from 'react-native';
import { createBilling } from '../../src/platform/createBilling.js';

const ACCOUNT_TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const EXPECTED_STORE = { ios: 'appStore', android: 'playStore' }[Platform.OS];

const mockNativeModule = {
  getProducts: jest.fn(),
  getPurchases: jest.fn(),
  purchase: jest.fn(),
  syncPurchases: jest.fn(),
  addListener: jest.fn(),
};
jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ StoreBilling: mockNativeModule })[name],
}));

const billing = createBilling();

afterEach(() => jest.resetAllMocks());

test("plans carry the store's own prices", async () => {
  const prices = { displayPrice: '59,99 €', price: 59.99, currencyCode: 'EUR' };
  mockNativeModule.getProducts.mockResolvedValue([
    { productId: 'afterword_plus_yearly', ...prices },
  ]);

  expect(await billing.getPlans()).toEqual([{ id: 'yearly', ...prices }]);
});

test("a purchase sends the plan's product and the account token", async () => {
  mockNativeModule.purchase.mockResolvedValue({ outcome: 'cancelled' });

  const result = await billing.purchase('monthly', { accountToken: ACCOUNT_TOKEN });

  expect(mockNativeModule.purchase).toHaveBeenCalledWith('afterword_plus_monthly', ACCOUNT_TOKEN);
  expect(result).toEqual({ outcome: 'cancelled', purchase: null });
});

test('a completed purchase has the form that verifyPurchase takes', async () => {
  const purchase = {
    productId: 'afterword_plus_yearly',
    purchaseToken: '2000000123',
    accountToken: ACCOUNT_TOKEN.toUpperCase(),
  };
  mockNativeModule.purchase.mockResolvedValue({ outcome: 'purchased', purchase });

  const result = await billing.purchase('yearly', { accountToken: ACCOUNT_TOKEN });

  expect(result.purchase).toEqual({
    store: EXPECTED_STORE,
    purchaseToken: '2000000123',
    accountToken: ACCOUNT_TOKEN,
  });
});

test.each([
  [{ expiresAtMs: 1_800_000_000_000 }, '2027-01-15T08:00:00.000Z'],
  [{}, null],
])('an owned subscription with %j is Plus, renewing at %s', async (fields, renewsAt) => {
  mockNativeModule.getPurchases.mockResolvedValue([
    { productId: 'afterword_plus_yearly', purchaseToken: 'token', ...fields },
  ]);

  expect(await billing.getEntitlement()).toEqual({
    plan: 'plus',
    renewsAt,
    purchase: { store: EXPECTED_STORE, purchaseToken: 'token', accountToken: null },
  });
});

test('another product is no entitlement', async () => {
  mockNativeModule.getPurchases.mockResolvedValue([{ productId: 'other', purchaseToken: 'token' }]);

  expect((await billing.getEntitlement()).plan).toBe('free');
});

test('restore syncs only with the App Store', async () => {
  mockNativeModule.getPurchases.mockResolvedValue([]);

  await billing.restore();

  expect(mockNativeModule.syncPurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  mockNativeModule.addListener.mockReturnValue({ remove });

  billing.subscribe(() => {})();

  expect(remove).toHaveBeenCalled();
});
