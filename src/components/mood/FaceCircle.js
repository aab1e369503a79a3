import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { MoodFace, Touchable } from '../ui/index.js';

const LAYOUT_SPRING = { duration: 400, dampingRatio: 0.8 };
const STAGGER_DELAY_MS = 45;
const DIMMED_OPACITY = 0.3;

/** One face of FaceCircles. It springs to each new position, and shrinks away at a count of 0. */
export function FaceCircle({ circle, rank, isSelected, isDimmed, onPress }) {
  const { t } = useTranslation();
  const { face, count, x, y, radius } = circle;
  const isVisible = count > 0;
  const scale = useSharedValue(0);
  useEffect(() => {
    const entrance = withDelay(rank * STAGGER_DELAY_MS, withSpring(1, LAYOUT_SPRING));
    scale.set(isVisible ? entrance : withTiming(0));
  }, [scale, isVisible, rank]);
  const circleStyle = useAnimatedStyle(() => ({
    left: withSpring(x - radius, LAYOUT_SPRING),
    top: withSpring(y - radius, LAYOUT_SPRING),
    width: withSpring(2 * radius, LAYOUT_SPRING),
    height: withSpring(2 * radius, LAYOUT_SPRING),
    opacity: withTiming(isDimmed ? DIMMED_OPACITY : 1),
    transform: [{ scale: scale.get() }],
  }));
  const drawing = <MoodFace face={face} size="100%" />;

  return (
    // A smaller circle lies on top, so the corner of a larger one cannot take its taps.
    <Animated.View testID={`${face}-circle`} style={[styles.circle, { zIndex: rank }, circleStyle]}>
      {onPress && isVisible ? (
        <Touchable
          aria-label={t('mood.faceCount', { face: t(`common.faces.${face}`), count })}
          aria-selected={isSelected}
          pressedScale={0.93}
          onPress={() => onPress(face)}
          style={StyleSheet.absoluteFill}
        >
          {drawing}
        </Touchable>
      ) : (
        drawing
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute' },
});
