const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** Returns the delay after `failureCount` consecutive failures: 2 s, doubling up to 5 min. */
export function getBackoffDelayMs(failureCount) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
