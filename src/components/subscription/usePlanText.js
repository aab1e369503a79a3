import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { usePlan } from '../../hooks/usePlan.js';

/** Returns the plan's `name` and one line of `detail`, such as its renewal date. */
export function usePlanText() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { isPlus, isUnverified, status, expiresAt, remainingFreeMinutes } = usePlan();

  function getDetail() {
    if (isUnverified) return t('subscription.plan.statuses.unverified');
    if (expiresAt !== null && status !== null) {
      return t(`subscription.plan.statuses.${status}`, { date: formatDate(expiresAt) });
    }
    if (isPlus) return t('subscription.plan.statuses.unlimited');
    if (status === 'pending') return t('subscription.plan.statuses.pending');
    return t('subscription.allowance.minutesLeft', { count: remainingFreeMinutes });
  }

  const name = t(isPlus || isUnverified ? 'subscription.plusName' : 'subscription.plan.freeName');
  return { name, detail: getDetail() };
}
