import { useStore } from 'zustand';
import { summarizePlan } from '../services/subscription/planSummary.js';
import { useNow } from './useNow.js';
import { useProfile } from './useProfile.js';
import { useServices } from './useServices.js';

/** Returns the result of `summarizePlan`: `isPlus`, `canRecord`, `remainingFreeMinutes` and more. */
export function usePlan() {
  const { subscription, uploads, localRecordings } = useServices();
  const profile = useProfile();
  const now = useNow();
  const unverifiedPurchase = useStore(subscription.store, (state) => state.unverifiedPurchase);
  // The unuploaded audio grows with the first store and shrinks with the second.
  useStore(localRecordings.store, uploads.getUnuploadedSec);
  const pendingSec = useStore(uploads.store, uploads.getUnuploadedSec);
  const hasUnverifiedPurchase = unverifiedPurchase !== null;
  return summarizePlan({ profile, pendingSec, hasUnverifiedPurchase, now });
}
