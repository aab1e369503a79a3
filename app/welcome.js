import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LostUserNotice } from '../src/components/recovery/LostUserNotice.js';
import { ProviderButtons } from '../src/components/signIn/ProviderButtons.js';
import { WelcomeIllustration } from '../src/components/signIn/WelcomeIllustration.js';
import { Button, CheckboxCard, Screen, Text } from '../src/components/ui/index.js';
import { useServices } from '../src/hooks/useServices.js';
import { SPACING } from '../src/theme/metrics.js';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { signIn } = useServices();
  const isAcknowledged = useStore(signIn.store, (state) => state.isDisclaimerAcknowledged);
  const [hasTriedToStart, setHasTriedToStart] = useState(false);
  const needsAcknowledgement = hasTriedToStart && !isAcknowledged;

  function confirmStart() {
    setHasTriedToStart(true);
    return isAcknowledged;
  }

  return (
    <Screen>
      <LostUserNotice />
      <View style={styles.brand}>
        <WelcomeIllustration />
        <Text variant="display" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.tagline}>
          {t('signIn.tagline')}
        </Text>
      </View>
      <CheckboxCard
        label={t('signIn.disclaimer')}
        textVariant="caption"
        isChecked={isAcknowledged}
        isSelected={needsAcknowledgement}
        onChange={signIn.setDisclaimerAcknowledged}
      />
      {needsAcknowledgement && (
        <Text role="alert" variant="label" color="warning" align="center">
          {t('signIn.disclaimerRequired')}
        </Text>
      )}
      <ProviderButtons confirmStart={confirmStart} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('signIn.email')}
        onPress={() => confirmStart() && router.push('/sign-in')}
      />
      <View style={styles.links}>
        <Button
          variant="text"
          isCompact
          label={t('signIn.crisis')}
          onPress={() => router.push('/crisis')}
        />
        <Button
          variant="text"
          isCompact
          label={t('legal.terms.short')}
          onPress={() => router.push('/legal/terms')}
        />
        <Button
          variant="text"
          isCompact
          label={t('legal.privacy.short')}
          onPress={() => router.push('/legal/privacy')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.xl },
  name: { marginTop: SPACING.xl, marginBottom: SPACING.xs },
  tagline: { maxWidth: 260 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
