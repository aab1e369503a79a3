import { getOffsetMs } from './timeZoneOffsets.js';

const DAY_MS = 86_400_000;

/** Returns `YYYY-MM-DDTHH:mm…` as shown by clocks in `timeZone`. */
function formatWallClock(instant, timeZone) {
  const timeMs = new Date(instant).getTime();
  return new Date(timeMs + getOffsetMs(timeMs, timeZone)).toISOString();
}

/** Returns the calendar day, `YYYY-MM-DD`, of a Date or ISO string in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return formatWallClock(instant, timeZone).slice(0, 10);
}

/** Returns the wall-clock time, `HH:mm`, of a Date or ISO string in `timeZone`. */
export function getLocalTime(instant, timeZone) {
  return formatWallClock(instant, timeZone).slice(11, 16);
}

/**
 * Returns the Date at which clocks in `timeZone` show `localDate` and `localTime`.
 * A time inside a daylight-saving gap moves forward by the length of the gap, and a repeated time
 * is its first occurrence.
 */
export function getInstant({ localDate, localTime = '00:00', timeZone }) {
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
  );
  return new Date(wallClockMs - (offsetMs ?? earlierOffsetMs));
}

// Date.parse reads `YYYY-MM-DD` as midnight UTC, where every day has 24 hours.

export function addLocalDays(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** Returns the first date on or after `localDate` that falls on `weekday`. */
export function getNextWeekdayDate(localDate, weekday) {
  return addLocalDays(localDate, (weekday - getWeekday(localDate) + 7) % 7);
}
