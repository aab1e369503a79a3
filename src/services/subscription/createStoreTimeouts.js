import { REQUEST_TIMEOUT_MS } from '../../utils/RequestError.js';

/** Timeouts that report a slow store without abandoning the call. `stop` clears them all. */
export function createStoreTimeouts() {
  const timers = new Set();

  /**
   * Calls `onTimeout` when the store is slow, and keeps waiting. The user may still be entering a
   * card number, and a payment that completes late must count.
   */
  async function awaitStore(promise, onTimeout) {
    const timer = setTimeout(onTimeout, REQUEST_TIMEOUT_MS);
    timers.add(timer);
    try {
      return await promise;
    } finally {
      clearTimeout(timer);
      timers.delete(timer);
    }
  }

  function stop() {
    timers.forEach((timer) => clearTimeout(timer));
  }

  return { awaitStore, stop };
}
