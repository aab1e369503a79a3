import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

const UPDATE_INTERVAL_MS = 50;

/** iOS reports gravity and Android the force that opposes it. Both point `y` up the screen. */
function toScreenGravity({ x, y }) {
  return Platform.OS === 'ios' ? { x, y: -y } : { x: -x, y };
}

export const accelerometer = {
  /**
   * Runs the sensor until the returned function is called. `listener` receives gravity in g, with
   * `x` to the right and `y` down the screen. A phone without the sensor never calls it.
   */
  subscribe(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener((sample) => listener(toScreenGravity(sample)));
    return () => subscription.remove();
  },
};
