import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AllowanceCard } from '../../../src/components/subscription/AllowanceCard.js';
import { BillingDetails } from '../../../src/components/subscription/BillingDetails.js';
import { PaymentProblemNotice } from '../../../src/components/subscription/PaymentProblemNotice.js';
import { PlanHero } from '../../../src/components/subscription/PlanHero.js';
import { Button, Screen, ScreenHeader, Text } from '../../../src/components/ui/index.js';
import { usePlan } from '../../../src/hooks/usePlan.js';
import { useServices } from '../../../src/hooks/useServices.js';

export default function PlanRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { subscription } = useServices();
  const { isPlus, isUnverified, isRenewing } = usePlan();
  useEffect(() => subscription.watchPlan(), [subscription]);

  const canSubscribe = !isPlus && !isUnverified && !isRenewing;
  return (
    <Screen
      header={<ScreenHeader title={t('subscription.plan.title')} />}
      footer={
        canSubscribe && (
          <Button label={t('subscription.plan.getPlus')} onPress={() => router.push('/paywall')} />
        )
      }
    >
      <PlanHero />
      <PaymentProblemNotice />
      <AllowanceCard hasLink={false} />
      <BillingDetails />
      <Text variant="caption" color="textSecondary" align="center">
        {t('subscription.staysYours')}
      </Text>
    </Screen>
  );
}
