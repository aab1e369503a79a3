import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider.js';

const PIECE_COUNT = 70;
const FALL_DURATION_MS = 2_400;

/** Covers its parent with confetti each time `completionCount` grows, unless motion is reduced. */
export function Confetti({ completionCount }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [finishedCount, setFinishedCount] = useState(0);
  const pieceColors = useMemo(() => Object.values(colors.pastel), [colors]);
  if (isMotionReduced || completionCount === finishedCount) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.overlay}>
      <ConfettiCannon
        key={completionCount}
        count={PIECE_COUNT}
        colors={pieceColors}
        origin={{ x: width / 2, y: 0 }}
        fallSpeed={FALL_DURATION_MS}
        fadeOut
        onAnimationEnd={() => setFinishedCount(completionCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
