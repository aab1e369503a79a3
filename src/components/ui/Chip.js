import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A pill. `pastelColor` is a colour value such as a topic's; without it the chip is muted. */
export function Chip({ label, icon, pastelColor, onPress, ...props }) {
  const { colors } = useTheme();
  const foreground = pastelColor ? 'onPastel' : 'primary';
  const pill = (
    <View style={[styles.pill, { backgroundColor: pastelColor ?? colors.surfaceMuted }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="label"
        typography={CHIP_TYPE}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target} {...props}>
      {pill}
    </Touchable>
  );
}

const CHIP_TYPE = { fontSize: 13, lineHeight: 18, maxScale: 1.7 };

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
});
