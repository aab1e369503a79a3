import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatDuration, formatLocalDate } from '../../utils/formatting.js';
import { MoodFace, Text } from '../ui/index.js';

const TRACK_HEIGHT = 96;
const BAR_WIDTH = 22;
const FACE_SIZE = 28;
const AXIS_TYPE = { fontSize: 12, lineHeight: 16, maxScale: 1.1 };

/** One night and the face of the day after it. `minutesAsleep` and `face` may be null. */
export function SleepBar({ night: { date, minutesAsleep, face }, maxMinutes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const muted = { backgroundColor: colors.surfaceMuted };
  const label = [
    formatLocalDate(date, 'EEEE'),
    minutesAsleep ? formatDuration(minutesAsleep * 60) : t('sleep.card.noSleep'),
    face ? t(`common.faces.${face}`) : t('mood.calendar.noEntry'),
  ].join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <Text variant="caption" typography={AXIS_TYPE} numberOfLines={1}>
        {minutesAsleep ? t('sleep.card.hours', { hours: Math.round(minutesAsleep / 6) / 10 }) : '–'}
      </Text>
      <View style={[styles.track, muted]}>
        <LinearGradient
          colors={[colors.pastel.lavender, colors.pastel.blue]}
          style={[styles.bar, { height: ((minutesAsleep ?? 0) / maxMinutes) * TRACK_HEIGHT }]}
        />
      </View>
      {face ? <MoodFace face={face} size={FACE_SIZE} /> : <View style={[styles.noFace, muted]} />}
      <Text variant="caption" typography={AXIS_TYPE} color="textSecondary">
        {formatLocalDate(date, 'EEE')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 6 },
  track: {
    width: BAR_WIDTH,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  bar: { borderRadius: RADIUS.pill },
  noFace: { width: FACE_SIZE, height: FACE_SIZE, borderRadius: RADIUS.pill },
});
