import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider.js';
import { MoodFace } from '../ui/index.js';

const WIDTH = 320;
const HEIGHT = 226;
const STAGGER_MS = 60;

const CIRCLES = [
  { face: 'good', x: 155, y: 102, radius: 75 },
  { face: 'great', x: 266, y: 43, radius: 42 },
  { face: 'okay', x: 41, y: 146, radius: 35 },
  { face: 'low', x: 257, y: 164, radius: 27 },
  { pastel: 'lavender', x: 50, y: 49, radius: 22 },
  { pastel: 'aqua', x: 105, y: 208, radius: 15 },
  { pastel: 'blue', x: 199, y: 208, radius: 13 },
  { pastel: 'pink', x: 307, y: 118, radius: 9 },
];

/** The faces and circles of the welcome screen, scaled down on a small phone. */
export function WelcomeIllustration() {
  const { colors } = useTheme();
  const scale = useWindowDimensions().height < 760 ? 0.62 : 1;
  return (
    <View aria-hidden style={{ width: WIDTH * scale, height: HEIGHT * scale }}>
      {CIRCLES.map(({ face, pastel, x, y, radius }, index) => {
        const size = radius * 2 * scale;
        const position = { left: (x - radius) * scale, top: (y - radius) * scale };
        const fill = { backgroundColor: colors.pastel[pastel], borderRadius: radius };
        return (
          <Animated.View
            key={face ?? pastel}
            entering={ZoomIn.delay(index * STAGGER_MS)}
            style={[styles.circle, position, fill, { width: size, height: size }]}
          >
            {face && <MoodFace face={face} size={size} />}
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute' },
});
