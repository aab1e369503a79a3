import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePlan } from '../../hooks/usePlan.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/index.js';
import { PaymentProblemNotice } from './PaymentProblemNotice.js';

/** Warns on Home, so that nobody first meets the paywall in front of their therapist. */
export function AllowanceNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const { recording } = useServices();
  const isRecording = useStore(recording.store, (state) => state.status !== 'idle');
  const { canRecord, hasPaymentProblem, status } = usePlan();
  // The allowance never ends a running recording, and a warning would suggest that it does.
  if (isRecording) return null;
  if (hasPaymentProblem) return <PaymentProblemNotice />;
  if (canRecord) return null;

  const reason = status === null ? 'spent' : 'ended';
  return (
    <Banner
      icon="hourglass-outline"
      title={t(`subscription.notices.${reason}.title`)}
      message={t(`subscription.notices.${reason}.message`)}
      action={{ label: t('subscription.seePlus'), onPress: () => router.push('/paywall') }}
    />
  );
}
