import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { Chip } from '../ui/index.js';

export const SKIP_SEC = 15;
const RATES = [1, 1.25, 1.5, 2, 0.75];

/** Skip and speed. `onSkip` receives 1 or -1. */
export function PlayerControls({ onSkip }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const rate = useStore(playback.store, (state) => state.rate);
  const skipLabel = t('sessions.player.skip', { seconds: SKIP_SEC });
  return (
    <View style={styles.controls}>
      <Chip
        icon="play-back"
        label={skipLabel}
        aria-label={t('sessions.player.skipBack', { seconds: SKIP_SEC })}
        onPress={() => onSkip(-1)}
      />
      <Chip
        label={t('sessions.player.rate', { rate })}
        aria-label={t('sessions.player.rateLabel', { rate })}
        onPress={() => playback.setRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length])}
      />
      <Chip
        icon="play-forward"
        label={skipLabel}
        aria-label={t('sessions.player.skipForward', { seconds: SKIP_SEC })}
        onPress={() => onSkip(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
