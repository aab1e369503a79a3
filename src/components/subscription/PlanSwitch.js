import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCheckout } from '../../hooks/useCheckout.js';
import { useServices } from '../../hooks/useServices.js';
import { isCheckoutBusy } from '../../services/subscription/createCheckout.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { ListGroup, ListRow } from '../ui/index.js';
import { CheckoutNotice } from './CheckoutNotice.js';

/** Offers the plan other than `currentPlanId` once the store has given its price. */
export function PlanSwitch({ currentPlanId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { checkout } = useServices();
  const { offers, status } = useCheckout();
  const offer = offers.find(({ id }) => id !== currentPlanId);
  if (!offer) return null;

  const details = [
    t(`subscription.plan.prices.${offer.id}`, { price: offer.displayPrice }),
    offer.savingPercent && t('subscription.paywall.saving', { percent: offer.savingPercent }),
  ];
  return (
    <>
      <ListGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t(`subscription.plan.switchTo.${offer.id}`)}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={
            isCheckoutBusy(status) ? <ActivityIndicator color={colors.primary} /> : undefined
          }
          onPress={() => checkout.switchPlan(offer.id)}
        />
      </ListGroup>
      <CheckoutNotice status={status} />
    </>
  );
}
