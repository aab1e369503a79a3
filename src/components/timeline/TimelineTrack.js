import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { IconBadge } from '../ui/index.js';

const BADGES = {
  session: { icon: 'mic', pastel: 'blue' },
  insight: { icon: 'sparkles', pastel: 'lavender' },
  homework: { icon: 'checkmark', pastel: 'mint' },
  milestone: { icon: 'flag', pastel: 'yellow' },
};

/** Places `children` beside the badge of an entry `type` and the line to the next entry. */
export function TimelineTrack({ type, children }) {
  const { colors, isLargeText } = useTheme();
  return (
    <View style={[styles.row, isLargeText && styles.narrowRow]}>
      <View style={styles.track}>
        <IconBadge {...BADGES[type]} size={isLargeText ? 28 : 40} />
        <View style={[styles.line, { backgroundColor: colors.controlBorder }]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  narrowRow: { gap: SPACING.sm },
  track: { alignItems: 'center', gap: SPACING.xs },
  // The line continues into the gap below the row.
  line: { flex: 1, width: 2, marginBottom: -SPACING.sm, borderRadius: RADIUS.pill, opacity: 0.35 },
  content: { flex: 1 },
});
