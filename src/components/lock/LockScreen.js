import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { CrisisHelp } from '../crisis/CrisisHelp.js';
import { CircleMotif } from '../ui/CircleMotif.js';
import { Banner, Button, Chip, PageIntro, Screen } from '../ui/index.js';

/** A hidden field can hold or take the focus, and the keyboard's suggestions would quote it. */
function useDismissedKeyboard() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { lock, recording, backButton } = useServices();
  const failure = useStore(lock.store, (state) => state.failure);
  const isRecording = useStore(recording.store, (state) => state.status === 'recording');
  const [isCrisisHelpOpen, setIsCrisisHelpOpen] = useState(false);
  const [unlock] = useAction(() => lock.unlock());
  const [turnOff] = useAction(() => lock.setEnabled(false));
  useDismissedKeyboard();
  // Back must not reach the hidden screens.
  useEffect(() => backButton.intercept(() => setIsCrisisHelpOpen(false)), [backButton]);

  if (isCrisisHelpOpen) return <CrisisHelp onClose={() => setIsCrisisHelpOpen(false)} />;

  const footer = (
    <>
      {failure === 'unavailable' ? (
        <Button label={t('lock.turnOff')} onPress={turnOff} />
      ) : (
        <Button label={t('lock.unlock')} icon="scan-outline" onPress={unlock} />
      )}
      <Button
        label={t('common.crisisHelp')}
        icon="help-buoy-outline"
        variant="secondary"
        onPress={() => setIsCrisisHelpOpen(true)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.message}>
        {!isLargeText && <CircleMotif icon="lock-closed" />}
        <PageIntro
          align="center"
          title={t('lock.title')}
          message={failure === null && t('lock.message')}
        />
        {isRecording && (
          <Chip icon="mic" label={t('lock.recording')} pastelColor={colors.pastel.peach} />
        )}
      </View>
      {failure && <Banner tone="info" icon="lock-closed-outline" message={t(`lock.${failure}`)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
