import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.js';
import { layOutCircles } from '../../utils/circleLayout.js';
import { FaceCircle } from './FaceCircle.js';

const ABSENT_RADIUS = 24;

const HALO_STEPS = [1 / 3, 2 / 3, 1];

/** Rings around a face that is alone, out to the edge of the canvas in which it is centred. */
function FaceHalo({ circle: { face, x, y, radius } }) {
  const { colors } = useTheme();
  const margin = Math.min(x, y) - radius;
  return (
    <Svg aria-hidden width={2 * x} height={2 * y} style={StyleSheet.absoluteFill}>
      {HALO_STEPS.map((step) => (
        <Circle
          key={step}
          cx={x}
          cy={y}
          r={radius + step * margin}
          fill={colors.mood[face]}
          opacity={0.12}
        />
      ))}
    </Svg>
  );
}

/** The logged faces, packed and sized by count. With `onPress` each face is a button. */
export function FaceCircles({ faceCounts, width, height, selectedFace = null, onPress }) {
  const circles = useMemo(
    () => layOutCircles({ items: faceCounts, width, height }),
    [faceCounts, width, height],
  );
  const absentCircle = { count: 0, x: width / 2, y: height / 2, radius: ABSENT_RADIUS };
  return (
    <View style={{ width, height }}>
      {circles.length === 1 && <FaceHalo circle={circles[0]} />}
      {faceCounts.map(({ face }) => {
        const rank = circles.findIndex((circle) => circle.face === face);
        return (
          <FaceCircle
            key={face}
            circle={circles[rank] ?? { ...absentCircle, face }}
            rank={Math.max(rank, 0)}
            isSelected={face === selectedFace}
            isDimmed={selectedFace !== null && face !== selectedFace}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
}
