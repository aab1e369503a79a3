import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { usePlan } from '../../hooks/usePlan.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/index.js';
import { useStoreName } from './useStoreName.js';

/** Shown while the store cannot collect a renewal. */
export function PaymentProblemNotice() {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const { hasPaymentProblem, status, store } = usePlan();
  const storeName = useStoreName(store);
  const [openStoreSettings] = useAction(subscription.openStoreSettings);
  if (!hasPaymentProblem) return null;
  return (
    <Banner
      icon="card-outline"
      title={t(`subscription.notices.${status}.title`)}
      message={t(`subscription.notices.${status}.message`, { store: storeName })}
      action={{ label: t('subscription.notices.updatePayment'), onPress: openStoreSettings }}
    />
  );
}
