import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Text } from '../ui/index.js';

const MONTH_TYPE = { fontSize: 11, lineHeight: 14, maxScale: 1 };
const DAY_TYPE = { lineHeight: 22, maxScale: 1 };

/** A decorative calendar page. Large text needs its room, so it is left out then. */
export function DateTile({ date, isHighlighted = false }) {
  const { colors, isLargeText } = useTheme();
  if (isLargeText) return null;
  const color = isHighlighted ? 'onPrimary' : 'primary';
  const backgroundColor = isHighlighted ? colors.primary : colors.surfaceMuted;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text variant="label" typography={MONTH_TYPE} color={color}>
        {formatLocalDate(date, 'MMM').toUpperCase()}
      </Text>
      <Text variant="heading" typography={DAY_TYPE} color={color}>
        {formatLocalDate(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
