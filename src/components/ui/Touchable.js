import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../../theme/metrics.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;

/** The base of every control: a button that springs and dims while pressed. */
export function Touchable({ isDisabled = false, pressedScale = 0.97, style, ...props }) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
