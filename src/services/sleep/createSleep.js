import { getLocalDate } from 'afterword-functions/domain/localDates';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { buildSleepDays, getNightRanges } from './sleepDays.js';

/**
 * The phone's health store. It has no method that writes.
 *
 * @typedef {'granted' | 'denied' | 'unreadable' | 'unavailable'} HealthAccess `unreadable` means
 *   denied or empty, where the platform does not say which.
 *
 * @typedef {object} HealthStore
 * @property {'appleHealth' | 'healthConnect'} provider
 * @property {() => Promise<HealthAccess>} requestAccess Shows the system prompt if needed.
 * @property {() => Promise<HealthAccess>} getAccess Never shows a prompt.
 * @property {(range: { startMs: number, endMs: number }) => Promise<object[]>} readAsleepIntervals
 *   Resolves to `[{ startMs, endMs }]`, which may overlap.
 * @property {() => Promise<void>} openSettings
 */

const CACHE_NAME = 'sleepDays';

/**
 * Reads sleep while the switch is on, and caches it on this phone only.
 *
 * `store` holds `isEnabled`, `accessProblem` (the HealthAccess that turned the switch off, or
 * null), `days` (null until read) and `hasFailed` (the last read failed).
 */
export function createSleep(dependencies) {
  const { healthStore, localStore, userPreferences, appState, clock, getTimeZone, logger } =
    dependencies;
  const { sleepEnabled = false, sleepAccessProblem = null } = userPreferences.store.getState();
  const store = createStore(() => ({
    isEnabled: sleepEnabled,
    accessProblem: sleepAccessProblem,
    days: null,
    hasFailed: false,
  }));
  const runExclusively = pLimit(1);
  let unsubscribe = null;

  async function saveSwitch(isEnabled, accessProblem) {
    await userPreferences.update({ sleepEnabled: isEnabled, sleepAccessProblem: accessProblem });
    store.setState({ isEnabled, accessProblem });
  }

  async function disableSleep(accessProblem) {
    await localStore.remove(CACHE_NAME);
    await saveSwitch(false, accessProblem);
    store.setState({ days: null, hasFailed: false });
  }

  async function readDays() {
    if (store.getState().days === null) store.setState({ days: await localStore.get(CACHE_NAME) });
    const access = await healthStore.getAccess();
    if (access !== 'granted') return disableSleep(access);

    const timeZone = getTimeZone();
    const nightRanges = getNightRanges({ today: getLocalDate(clock.now(), timeZone), timeZone });
    const intervals = await healthStore.readAsleepIntervals({
      startMs: nightRanges[0].startMs,
      endMs: nightRanges.at(-1).endMs,
    });
    const days = buildSleepDays({ intervals, nightRanges });
    await localStore.set(CACHE_NAME, days);
    store.setState({ days, hasFailed: false });
  }

  /** Never rejects: a failed read keeps the cached days and sets `hasFailed`. */
  function refreshDays() {
    return runExclusively(() => store.getState().isEnabled && readDays()).catch((error) => {
      logger.error(error);
      store.setState({ hasFailed: true });
    });
  }

  async function setEnabled(isEnabled) {
    if (!isEnabled) return runExclusively(disableSleep, null);
    const access = await healthStore.requestAccess();
    if (access !== 'granted') return runExclusively(disableSleep, access);
    await runExclusively(saveSwitch, true, null);
    await refreshDays();
  }

  function start() {
    unsubscribe = appState.subscribe((state) => state === 'active' && refreshDays());
    // Neither health store can be read in the background, as when a widget starts the app.
    if (appState.getState() === 'active') refreshDays();
  }

  /** Resolves once the running read has ended. */
  function stop() {
    unsubscribe?.();
    return runExclusively(() => {});
  }

  return { store, setEnabled, refreshDays, start, stop };
}
