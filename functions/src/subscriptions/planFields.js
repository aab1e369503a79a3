import { isEntitled } from '../../domain/subscription.js';

/**
 * Returns the profile fields that follow from all `subscriptions` of a user. The one shown is the
 * one that grants Plus for longest, or else the one that ended last.
 */
export function buildPlanFields(subscriptions, now) {
  const [current] = subscriptions
    .filter(({ status }) => status !== 'replaced')
    .sort(
      (first, second) =>
        isEntitled(second, now) - isEntitled(first, now) ||
        (second.expiresAt ?? '').localeCompare(first.expiresAt ?? ''),
    );
  if (!current) return { plan: 'free', planRenewsAt: null, subscription: null };

  const { store, planId, status, expiresAt } = current;
  const isPlus = isEntitled(current, now);
  return {
    plan: isPlus ? 'plus' : 'free',
    planRenewsAt: isPlus ? expiresAt : null,
    subscription: { store, planId, status, expiresAt },
  };
}
