import { canStartRecording, getRemainingFreeSec } from 'afterword-functions/domain/allowance';
import { isEntitled } from 'afterword-functions/domain/subscription';

const SUSPENDED_STATUSES = ['billingRetry', 'paused'];
const RENEWING_STATUSES = ['active', 'gracePeriod', ...SUSPENDED_STATUSES];
const UNLOADED_PROFILE = { plan: 'free', planRenewsAt: null, freeSecondsUsed: 0 };

/** Returns the subscription's status at `now`, or null for an account that never had one. */
function getStatus({ plan, subscription }, now) {
  if (!subscription) return plan === 'plus' ? 'active' : null;
  const hasRunOut = subscription.status === 'cancelled' && !isEntitled(subscription, now);
  return hasRunOut ? 'expired' : subscription.status;
}

/**
 * Describes the plan as the phone knows it. Only the server ends a subscription that renews, so a
 * subscriber who is offline on the renewal day can record. So can one whose payment the server has
 * yet to confirm: that recording stays on the phone until it has.
 *
 * `pendingSec` is audio on this phone that the server has not measured.
 */
export function summarizePlan({ profile: loadedProfile, pendingSec, hasUnverifiedPurchase, now }) {
  const profile = loadedProfile ?? UNLOADED_PROFILE;
  const { subscription, freeSecondsUsed } = profile;
  const status = getStatus(profile, now);
  const isPlus = profile.plan === 'plus' && status !== 'expired';
  const usage = { plan: isPlus ? 'plus' : 'free', freeSecondsUsed, pendingSec };
  const isUnverified = hasUnverifiedPurchase && !isPlus;
  return {
    isPlus,
    isUnverified,
    status,
    planId: subscription?.planId ?? null,
    store: subscription?.store ?? null,
    expiresAt: subscription?.expiresAt ?? profile.planRenewsAt,
    isRenewing: RENEWING_STATUSES.includes(status),
    // Google Play would sell a second subscription, and bill both once the first one resumes.
    isSuspendedOnPlay: subscription?.store === 'playStore' && SUSPENDED_STATUSES.includes(status),
    hasPaymentProblem: status === 'gracePeriod' || status === 'billingRetry',
    remainingFreeMinutes: Math.ceil(getRemainingFreeSec(usage) / 60),
    canRecord: isUnverified || canStartRecording(usage),
  };
}
