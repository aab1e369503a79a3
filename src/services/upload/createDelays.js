import { getBackoffDelayMs } from '../../utils/backoff.js';

/** Exponential backoff by key. `onElapsed` runs whenever the delay of a key ends. */
export function createDelays(onElapsed) {
  const failureCounts = new Map();
  const timers = new Map();

  /** Requests that fail during a delay share its cause, so they do not lengthen it. */
  function extend(key) {
    if (timers.has(key)) return;
    const failureCount = (failureCounts.get(key) ?? 0) + 1;
    failureCounts.set(key, failureCount);
    const timer = setTimeout(() => {
      timers.delete(key);
      onElapsed();
    }, getBackoffDelayMs(failureCount));
    timers.set(key, timer);
  }

  function clear() {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
    failureCounts.clear();
  }

  return {
    extend,
    clear,
    reset: (key) => failureCounts.delete(key),
    isActive: (key) => timers.has(key),
  };
}
