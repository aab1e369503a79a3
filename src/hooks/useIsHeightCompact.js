import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_REGULAR_HEIGHT = 480;

/** Returns whether the keyboard or a split screen leaves a form only part of the phone's height. */
export function useIsHeightCompact() {
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  return isKeyboardOpen || height < MIN_REGULAR_HEIGHT;
}
