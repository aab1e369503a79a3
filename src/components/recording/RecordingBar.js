import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordingState } from '../../hooks/recording/useRecordingState.js';
import { MIN_TARGET_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';
import { Card, Icon, Text } from '../ui/index.js';
import { STATUS_APPEARANCES } from './RecordingStatus.js';
import { RecordingTimer } from './RecordingTimer.js';

const TYPOGRAPHY = { maxScale: 1.3 };

function getWarningKey({ status, isSilent, isNearLimit }) {
  if (status !== 'recording') return null;
  if (isSilent) return 'recording.bar.silent';
  return isNearLimit ? 'recording.bar.nearLimit' : null;
}

/** Leads back to the open recording from any other screen, and keeps one in the history. */
export function RecordingBar() {
  const { t } = useTranslation();
  const router = useRouter();
  const state = useRecordingState();
  if (state.status === 'idle') return null;

  const warningKey = getWarningKey(state);
  const status = t(warningKey ?? `recording.status.${state.status}`);
  const { icon, iconSize, color } = STATUS_APPEARANCES[warningKey ? 'interrupted' : state.status];
  return (
    <Card
      aria-label={t('recording.bar.label', { status })}
      onPress={() => router.push('/record', { dangerouslySingular: true })}
      style={styles.bar}
    >
      <Icon name={icon} size={iconSize} color={color} />
      <Text
        variant="label"
        typography={TYPOGRAPHY}
        color={color}
        numberOfLines={1}
        style={styles.status}
      >
        {status}
      </Text>
      <RecordingTimer variant="label" typography={TYPOGRAPHY} />
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
    paddingVertical: 0,
  },
  status: { flex: 1 },
});
