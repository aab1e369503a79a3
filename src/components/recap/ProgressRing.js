import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.js';

const SIZE = 56;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** A decorative ring, filled clockwise from the top to `fraction`, from 0 to 1. */
export function ProgressRing({ fraction }) {
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} style={{ transform: [{ rotate: '-90deg' }] }}>
      <Circle {...circle} stroke={colors.border} />
      {fraction > 0 && (
        <Circle
          {...circle}
          stroke={colors.success}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      )}
    </Svg>
  );
}
