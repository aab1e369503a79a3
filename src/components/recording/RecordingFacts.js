import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import { formatOffset } from '../../utils/formatting.js';
import { Icon, Text } from '../ui/index.js';

function Fact({ icon, color, text }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Where the audio is, and which moments are marked. */
export function RecordingFacts({ state: { status, sessionId, hasSaveFailed } }) {
  const { t } = useTranslation();
  const { localRecordings } = useServices();
  const liveKey = useIsOnline() ? 'online' : 'offline';
  const offsetsSec = useStore(
    localRecordings.store,
    ({ recordings }) => recordings.find(({ id }) => id === sessionId)?.markerOffsetsSec,
  );
  const savedText = t(`recording.saved.${status === 'recording' ? liveKey : status}`);
  return (
    <View aria-live="polite" style={styles.facts}>
      {!hasSaveFailed && <Fact icon="shield-checkmark" color="success" text={savedText} />}
      {offsetsSec?.length > 0 && (
        <Fact
          icon="bookmark"
          color="primary"
          text={t('recording.markCount', {
            count: offsetsSec.length,
            offset: formatOffset(offsetsSec.at(-1)),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the first mark does not move the timer.
  facts: { minHeight: 44, alignItems: 'center', gap: SPACING.sm },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
