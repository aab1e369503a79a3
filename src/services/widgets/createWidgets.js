import pLimit from 'p-limit';
import { summarizeWeek } from './summarizeWeek.js';

/** Record changes come in bursts, and counting must not delay launch or the save that caused it. */
const REFRESH_DELAY_MS = 1_000;

/** The profile holds the time zone. */
const OBSERVED_COLLECTIONS = ['profile', 'reflections', 'homework'];

/** Keeps the home-screen widgets in step with the journal. */
export function createWidgets({ homeScreen, records, getTimeZone, appState, clock, logger }) {
  const runExclusively = pLimit(1);
  let shownWeekJson = null;
  let refreshTimer = null;
  let unsubscribers = [];

  async function showCurrentWeek() {
    const week = summarizeWeek({
      reflections: await records.getAll('reflections'),
      homework: await records.getAll('homework'),
      now: clock.now(),
      timeZone: getTimeZone(),
    });
    const weekJson = JSON.stringify(week);
    if (weekJson === shownWeekJson) return;
    await homeScreen.showWeek(week);
    shownWeekJson = weekJson;
  }

  /** Updates at once. A failure is logged, and the next change or foreground retries. */
  function refresh() {
    clearTimeout(refreshTimer);
    return runExclusively(showCurrentWeek).catch(logger.error);
  }

  function scheduleRefresh() {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(refresh, REFRESH_DELAY_MS);
  }

  function start() {
    unsubscribers = [
      ...OBSERVED_COLLECTIONS.map((name) => records.getStore(name).subscribe(scheduleRefresh)),
      // Timers stop in the background, so leaving the app also applies a delayed change.
      appState.subscribe(refresh),
    ];
    scheduleRefresh();
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    clearTimeout(refreshTimer);
    return runExclusively(() => {});
  }

  return { refresh, start, stop, erase: () => homeScreen.showWeek(null) };
}
