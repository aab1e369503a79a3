import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSimulation } from '../../hooks/topics/useSimulation.js';
import { SimulatedCircle } from './SimulatedCircle.js';

function SimulatedCanvas({ circles, width, height, getLabel, onPress, renderContent }) {
  const isMovable = !useReducedMotion();
  const { simulation, positions } = useSimulation({ circles, width, height }, isMovable);
  return (
    <View style={{ width, height }}>
      {circles.map((circle, index) => (
        <SimulatedCircle
          key={circle.id}
          circle={circle}
          index={index}
          simulation={simulation}
          positions={positions}
          isMovable={isMovable}
          label={getLabel?.(circle)}
          onPress={onPress}
        >
          {renderContent(circle)}
        </SimulatedCircle>
      ))}
    </View>
  );
}

/**
 * `circles` (`{ id, color, x, y, radius }`, largest first) that follow tilt and drags, and are
 * static with reduced motion. With `onPress` and `getLabel` each is a button.
 */
export function CircleCanvas(props) {
  const { circles, width, height } = props;
  // Only a change of geometry restarts the simulation, so a sync or a rename moves nothing.
  const geometryKey = [width, height, ...circles.flatMap(({ id, radius }) => [id, radius])].join();
  return <SimulatedCanvas key={geometryKey} {...props} />;
}
