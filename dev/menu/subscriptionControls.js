import {
  addPurchaseFromOtherPhone,
  addPurchaseOfOtherAccount,
  setFreeSecondsUsed,
  setStoreOutage,
  setSubscriptionStatus,
} from '../subscriptions/fakeStoreControls.js';

function createStatusControl(label, status) {
  return { label, run: (context) => setSubscriptionStatus(context, status) };
}

function createModeControl(label, mode) {
  return { label, run: ({ services }) => services.billing.setMode(mode) };
}

export const PLAN_CONTROLS = [
  { label: 'Reach the free limit', run: (context) => setFreeSecondsUsed(context, 7_200) },
  { label: 'Leave 1 free minute', run: (context) => setFreeSecondsUsed(context, 7_140) },
  { label: 'Reset free time', run: (context) => setFreeSecondsUsed(context, 0) },
  createStatusControl('Cancel Plus', 'cancelled'),
  createStatusControl('Enter the grace period', 'gracePeriod'),
  createStatusControl('Enter billing retry', 'billingRetry'),
  createStatusControl('Recover the payment', 'active'),
  createStatusControl('Expire Plus', 'expired'),
  createStatusControl('Refund Plus', 'refunded'),
];

export const STORE_CONTROLS = [
  { label: 'Add a purchase to restore', run: addPurchaseFromOtherPhone },
  { label: "Add another account's purchase", run: addPurchaseOfOtherAccount },
  createModeControl('Store answers normally', 'normal'),
  createModeControl('Store is unavailable', 'unavailable'),
  createModeControl('Store never answers', 'unresponsive'),
  createModeControl('Purchase is cancelled', 'cancelled'),
  createModeControl('Purchase fails', 'failed'),
  createModeControl('Purchase stalls', 'stalled'),
  createModeControl('Purchase needs approval', 'pending'),
  {
    label: 'Approve the purchase',
    run: ({ services }) => services.billing.approvePendingPurchase(),
  },
  { label: 'Verification fails', run: (context) => setStoreOutage(context, true) },
  { label: 'Verification works', run: (context) => setStoreOutage(context, false) },
];
