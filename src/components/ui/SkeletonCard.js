import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Card } from './Card.js';

const PULSE_DURATION_MS = 900;
const DEFAULT_LINE_WIDTHS = ['100%', '72%', '24%'];

/** Stands in for a card while it loads. `blockHeight` adds a block, as for a chart. */
export function SkeletonCard({ lineWidths = DEFAULT_LINE_WIDTHS, blockHeight }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const fill = { backgroundColor: colors.surfaceMuted };
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.content, pulseStyle]}>
        {lineWidths.map((width, index) => (
          <View key={index} style={[styles.line, fill, { width }]} />
        ))}
        {blockHeight && <View style={[styles.block, fill, { height: blockHeight }]} />}
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  line: { height: 14, borderRadius: RADIUS.pill },
  block: { borderRadius: RADIUS.medium },
});
