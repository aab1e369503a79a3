import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { usePlan } from '../../hooks/usePlan.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/index.js';

/** The store can still bill an account that shows as free, as after a failed payment. */
export function SubscriptionReminder() {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const { isRenewing } = usePlan();
  const [openStoreSettings] = useAction(() => subscription.openStoreSettings());
  if (!isRenewing) {
    return (
      <Banner tone="info" icon="card-outline" message={t('privacy.deletion.noSubscription')} />
    );
  }
  return (
    <Banner
      icon="card-outline"
      title={t('privacy.deletion.subscriptionTitle')}
      message={t('privacy.deletion.subscription')}
      action={{ label: t('privacy.deletion.manageSubscription'), onPress: openStoreSettings }}
    />
  );
}
