import { useEffect } from 'react';
import { useServices } from './useServices.js';

/** Runs `handler` in place of Android's Back, for a view that is not a route. Null leaves Back alone. */
export function useBackButton(handler) {
  const { backButton } = useServices();
  useEffect(() => (handler ? backButton.intercept(handler) : undefined), [backButton, handler]);
}
