import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { MoodFace, Text, Touchable } from '../ui/index.js';

const BOUNCE_SPRING = { duration: 400, dampingRatio: 0.45 };
const SHRUNK_SCALE = 0.8;

/** Awful is acknowledged without a bounce. */
function createSelectionAnimation(face) {
  if (face === 'awful') return withSpring(1, SPRING);
  return withSequence(withTiming(1.25, { duration: 110 }), withSpring(1, BOUNCE_SPRING));
}

/** One face of a FacePicker. `isShrunk` means that another face is selected. */
export function FaceOption({ face, size, isSelected, isShrunk, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  useEffect(() => {
    const restingScale = isShrunk ? SHRUNK_SCALE : 1;
    scale.set(isSelected ? createSelectionAnimation(face) : withSpring(restingScale, SPRING));
  }, [scale, face, isSelected, isShrunk]);
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const ring = { boxShadow: `0 0 0 2px ${colors.surface}, 0 0 0 4px ${colors.primary}` };
  const label = t(`common.faces.${face}`);

  return (
    <Touchable aria-label={label} pressedScale={0.9} style={styles.option} {...props}>
      <Animated.View style={[{ borderRadius: size / 2 }, isSelected && ring, faceStyle]}>
        <MoodFace face={face} size={size} />
      </Animated.View>
      <Text
        variant="caption"
        typography={{ maxScale: 1.25 }}
        color={isSelected ? 'primary' : 'textSecondary'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: 6 },
});
