import { addLocalDays, getInstant } from 'afterword-functions/domain/localDates';

const MINUTE_MS = 60_000;

/** Health Connect serves at most 30 days from before the permission was granted. */
const NIGHT_COUNT = 28;

/** Sleep counts toward the day of waking, from this time on the evening before. */
const NIGHT_START_TIME = '18:00';

/** Returns `[{ date, startMs, endMs }]` for the recent nights, up to the one that ended `today`. */
export function getNightRanges({ today, timeZone }) {
  const getBoundaryMs = (localDate) =>
    getInstant({ localDate, localTime: NIGHT_START_TIME, timeZone }).getTime();
  return Array.from({ length: NIGHT_COUNT }, (_, index) => {
    const date = addLocalDays(today, index + 1 - NIGHT_COUNT);
    return { date, startMs: getBoundaryMs(addLocalDays(date, -1)), endMs: getBoundaryMs(date) };
  });
}

function measureCoveredMs(sortedIntervals, range) {
  let coveredMs = 0;
  let coveredUntilMs = range.startMs;
  for (const interval of sortedIntervals) {
    const startMs = Math.max(interval.startMs, coveredUntilMs);
    const endMs = Math.min(interval.endMs, range.endMs);
    if (endMs <= startMs) continue;
    coveredMs += endMs - startMs;
    coveredUntilMs = endMs;
  }
  return coveredMs;
}

/**
 * Returns `[{ date, minutesAsleep }]` for each of `nightRanges` that has sleep. Time that several
 * `intervals` cover, as from a watch and a phone, counts once.
 */
export function buildSleepDays({ intervals, nightRanges }) {
  const sortedIntervals = [...intervals].sort((a, b) => a.startMs - b.startMs);
  return nightRanges
    .map((range) => ({
      date: range.date,
      minutesAsleep: Math.round(measureCoveredMs(sortedIntervals, range) / MINUTE_MS),
    }))
    .filter((day) => day.minutesAsleep > 0);
}
