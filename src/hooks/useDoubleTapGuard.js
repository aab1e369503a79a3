import { useRef } from 'react';
import { useServices } from './useServices.js';

const DOUBLE_TAP_MS = 400;

/**
 * Returns `handler` ignoring the second tap of a double tap. In a list whose tapped row is removed,
 * that tap would otherwise act on the next row.
 */
export function useDoubleTapGuard(handler) {
  const { clock } = useServices();
  const lastTapMsRef = useRef(-Infinity);
  return (...args) => {
    const tapMs = clock.getMonotonicMs();
    if (tapMs - lastTapMsRef.current < DOUBLE_TAP_MS) return;
    lastTapMsRef.current = tapMs;
    handler(...args);
  };
}
