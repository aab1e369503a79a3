import { useLocalSearchParams } from 'expo-router';
import { PaywallOffers } from '../../src/components/subscription/PaywallOffers.js';
import { PaywallOutcome } from '../../src/components/subscription/PaywallOutcome.js';
import { useCheckout } from '../../src/hooks/useCheckout.js';
import { usePlan } from '../../src/hooks/usePlan.js';

/** Returns what to show in place of the plans, or null while there is something to buy. */
function getOutcome({ isPlus, isUnverified }, status) {
  if (isUnverified) return status === 'verifying' ? 'verifying' : 'unverified';
  if (!isPlus) return null;
  if (status === 'verifying') return 'verifying';
  if (status === 'restored') return 'restored';
  return status === 'alreadyOwned' || status === 'idle' ? 'alreadyOwned' : 'subscribed';
}

/** With `next=record` the paywall stands in for Record, and leads there after a purchase. */
export default function PaywallRoute() {
  const { next } = useLocalSearchParams();
  const checkoutState = useCheckout();
  const outcome = getOutcome(usePlan(), checkoutState.status);
  if (outcome === null) return <PaywallOffers {...checkoutState} />;
  return <PaywallOutcome outcome={outcome} isRecordingNext={next === 'record'} />;
}
