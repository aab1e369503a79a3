import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING } from '../../theme/metrics.js';
import { useServices } from '../useServices.js';

const HOLD_DURATION_MS = 250;
const DRAG_THRESHOLD = 8;
const DRAGGED_SCALE = 1.06;

/**
 * Returns the `gesture` that drags the circle at `index`. A sideways move or a hold starts it, and
 * a vertical swipe is left to the scroll view. `scale` and `hasDragged` are shared values; the
 * latter tells whether the latest touch became a drag.
 */
export function useCircleDrag({ simulation, index, isEnabled }) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const hasDragged = useSharedValue(false);

  const gesture = useMemo(() => {
    const createPan = () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .runOnJS(true)
        .onBegin(() => hasDragged.set(false))
        .onStart(() => {
          hasDragged.set(true);
          scale.set(withSpring(DRAGGED_SCALE, SPRING));
          haptics.play('selection');
          simulation.startDrag(index);
        })
        .onUpdate(({ translationX: x, translationY: y }) => simulation.moveDrag(index, { x, y }))
        .onEnd(() => {
          scale.set(withSpring(1, SPRING));
          simulation.endDrag();
        });
    const thresholds = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
    return Gesture.Race(
      createPan().activeOffsetX(thresholds).failOffsetY(thresholds),
      createPan().activateAfterLongPress(HOLD_DURATION_MS),
    );
  }, [simulation, index, isEnabled, haptics, scale, hasDragged]);

  return { gesture, scale, hasDragged };
}
