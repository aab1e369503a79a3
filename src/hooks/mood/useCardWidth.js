import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics.js';

/** Returns the width inside a full-width Card, so that circles are packed before the first paint. */
export function useCardWidth() {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + SPACING.lg);
}
