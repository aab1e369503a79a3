import { getFakeStorePath } from '../../test/fakes/fakePurchases.js';

const OWNED_STATUSES = ['active', 'cancelled', 'gracePeriod'];

// Each control takes the signed-in user's `services` and the emulator `admin`.

export async function setFreeSecondsUsed({ services, admin }, freeSecondsUsed) {
  await admin.writeRecords(services.uid, 'profile', [{ freeSecondsUsed }]);
  await services.sync.pull(['profile']);
}

function writeStoreAccount({ services, admin }, fields) {
  return admin.writeDocument(getFakeStorePath(services.getProfile().billingAccountToken), fields);
}

/** Gives the store account a purchase that this phone has not seen, for Restore to find. */
export function addPurchaseFromOtherPhone({ services }) {
  const accountToken = services.getProfile().billingAccountToken;
  services.billing.grantPurchase({ accountToken, isNewPhone: true });
}

/** Gives the store account a purchase that belongs to another, existing Afterword account. */
export async function addPurchaseOfOtherAccount({ services, admin }) {
  const accountToken = services.crypto.createId();
  await admin.writeRecords(services.crypto.createId(), 'profile', [
    { billingAccountToken: accountToken },
  ]);
  services.billing.grantPurchase({ accountToken, isNewPhone: true });
}

/** Changes the status of the user's purchase in the store, buying one first if there is none. */
export async function setSubscriptionStatus(context, status) {
  const { billing, subscription, getProfile } = context.services;
  if (!getProfile().subscription) {
    const accountToken = getProfile().billingAccountToken;
    await subscription.verifyPurchase(billing.grantPurchase({ accountToken }));
  }
  await writeStoreAccount(context, { status, changedAtMs: Date.now() });
  if (!OWNED_STATUSES.includes(status)) billing.revokePurchase();
  await subscription.refreshPlan();
}

/** Makes the store unreachable for the server only, so a payment succeeds and stays unverified. */
export function setStoreOutage(context, isUnavailable) {
  return writeStoreAccount(context, { isUnavailable });
}
