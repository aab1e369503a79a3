/** The product of each plan. Both stores use the same IDs. */
export const PRODUCT_IDS = { yearly: 'afterword_plus_yearly', monthly: 'afterword_plus_monthly' };

export const STORE_IDS = ['appStore', 'playStore'];

/** Returns `yearly` or `monthly`, or null for a product that is not Plus. */
export function findPlanId(productId) {
  return Object.keys(PRODUCT_IDS).find((planId) => PRODUCT_IDS[planId] === productId) ?? null;
}

/**
 * Returns whether a subscription grants Plus at `now`. `status` is one of:
 *
 * - `active`, `gracePeriod`: Plus. A lapsed `expiresAt` does not end it, because the store may have
 *   renewed it since the last check.
 * - `cancelled`: Plus until `expiresAt`, with no renewal.
 * - `pending`, `billingRetry`, `paused`: free until the store collects a payment.
 * - `expired`, `refunded`, `replaced`: free.
 */
export function isEntitled({ status, expiresAt }, now) {
  if (status === 'cancelled') return expiresAt > now.toISOString();
  return status === 'active' || status === 'gracePeriod';
}
