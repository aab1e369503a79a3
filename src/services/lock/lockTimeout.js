export const DEFAULT_LOCK_TIMEOUT_MS = 5 * 60_000;

const MAX_CLOCK_DRIFT_MS = 2_000;

export function readClocks(clock) {
  return { wallMs: clock.now().getTime(), monotonicMs: clock.getMonotonicMs() };
}

/**
 * Whether `timeoutMs` may have passed between two results of `readClocks`. The user can change the
 * wall clock, and the monotonic clock can stop while the phone sleeps, so the elapsed time is known
 * only while they agree. An unknown time counts as expired.
 */
export function isTimeoutExpired({ start, end, timeoutMs }) {
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const driftMs = Math.abs(end.wallMs - start.wallMs - monotonicElapsedMs);
  return monotonicElapsedMs >= timeoutMs || driftMs > MAX_CLOCK_DRIFT_MS;
}
