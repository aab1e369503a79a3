import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { usePlan } from '../../hooks/usePlan.js';
import { useServices } from '../../hooks/useServices.js';
import { Icon, ListGroup, ListRow, SectionHeader } from '../ui/index.js';
import { PlanSwitch } from './PlanSwitch.js';
import { useStoreName } from './useStoreName.js';

/** The period and date of a store subscription, and the ways to manage and change it. */
export function BillingDetails() {
  const { t } = useTranslation();
  const { subscription, billing } = useServices();
  const { formatDate } = useDateFormat();
  const { isPlus, status, planId, store, expiresAt } = usePlan();
  const storeName = useStoreName(store);
  const [openStoreSettings] = useAction(subscription.openStoreSettings);
  if (store === null) return null;

  return (
    <>
      <SectionHeader title={t('subscription.plan.billing')} />
      <ListGroup>
        {isPlus && (
          <ListRow
            icon="repeat-outline"
            title={t('subscription.plan.period')}
            value={t(`subscription.planNames.${planId}`)}
          />
        )}
        {isPlus && (
          <ListRow
            icon="calendar-outline"
            title={t(status === 'active' ? 'subscription.plan.renews' : 'subscription.plan.ends')}
            subtitle={status === 'cancelled' && t('subscription.plan.wontRenew')}
            value={formatDate(expiresAt)}
          />
        )}
        <ListRow
          role="link"
          icon="card-outline"
          title={t('subscription.plan.manage', { store: storeName })}
          subtitle={t('subscription.plan.manageHint')}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={openStoreSettings}
        />
      </ListGroup>
      {status === 'active' && store === billing.store && <PlanSwitch currentPlanId={planId} />}
    </>
  );
}
