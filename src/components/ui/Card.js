import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Touchable } from './Touchable.js';

/** A white surface. With `onPress` the whole card is a button. */
export function Card({ onPress, isSelected = false, style, ...props }) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    {
      backgroundColor: colors.surface,
      boxShadow: isSelected ? `0 0 0 2px ${colors.primary}` : `0 6px 16px ${colors.shadow}`,
    },
    style,
  ];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return <Touchable onPress={onPress} pressedScale={0.985} style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.large, padding: SPACING.lg, gap: SPACING.sm },
});
