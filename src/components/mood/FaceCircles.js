import { useMemo } from 'react';
import { View } from 'react-native';
import { layOutCircles } from '../../utils/circleLayout.js';
import { FaceCircle } from './FaceCircle.js';

const ABSENT_RADIUS = 24;

/** The logged faces, packed and sized by count. With `onPress` each face is a button. */
export function FaceCircles({ faceCounts, width, height, selectedFace = null, onPress }) {
  const circles = useMemo(
    () => layOutCircles({ items: faceCounts, width, height }),
    [faceCounts, width, height],
  );
  const absentCircle = { count: 0, x: width / 2, y: height / 2, radius: ABSENT_RADIUS };
  return (
    <View style={{ width, height }}>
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
