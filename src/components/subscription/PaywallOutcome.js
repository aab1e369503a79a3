import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Button, HaloIcon, Screen, ScreenHeader, Text } from '../ui/index.js';
import { usePlanText } from './usePlanText.js';

const OUTCOMES = {
  subscribed: { icon: 'sparkles', pastel: 'mint', isPlus: true },
  restored: { icon: 'checkmark-done', pastel: 'mint', isPlus: true },
  alreadyOwned: { icon: 'checkmark-done', pastel: 'mint', isPlus: true },
  verifying: { icon: 'hourglass', pastel: 'blue', isPlus: false },
  unverified: { icon: 'receipt', pastel: 'yellow', isPlus: false },
};

/** The paywall after payment. `outcome` is a key of OUTCOMES. */
export function PaywallOutcome({ outcome, isRecordingNext }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { checkout, haptics } = useServices();
  const { detail } = usePlanText();
  const { icon, pastel, isPlus } = OUTCOMES[outcome];
  const title = t(`subscription.outcomes.${outcome}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (isPlus) haptics.play('success');
  }, [title, isPlus, haptics]);

  const footer = (
    <>
      {!isPlus && (
        <Button
          variant="secondary"
          label={t(
            outcome === 'verifying'
              ? 'subscription.paywall.busy.verifying'
              : 'subscription.outcomes.checkAgain',
          )}
          isLoading={outcome === 'verifying'}
          onPress={checkout.retryVerification}
        />
      )}
      {isRecordingNext ? (
        <Button
          icon="mic"
          label={t('subscription.outcomes.toRecord')}
          onPress={() => router.replace('/record')}
        />
      ) : (
        <Button label={t('common.continue')} onPress={goBack} />
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader exit="close" />} footer={footer} contentStyle={styles.content}>
      <HaloIcon icon={icon} pastel={pastel} size={160} />
      <Text variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`subscription.outcomes.${outcome}.message`)}
      </Text>
      {isPlus && (
        <Text variant="label" align="center">
          {detail}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  title: { marginTop: SPACING.sm },
});
