import { TZDate } from '@date-fns/tz';

const DAY_MS = 86_400_000;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function toZonedDate(instant, timeZone) {
  const zonedDate = new TZDate(new Date(instant).getTime(), timeZone);
  if (Number.isNaN(zonedDate.getTime())) {
    throw new RangeError(`instant ${instant} or timeZone ${timeZone} is invalid`);
  }
  return zonedDate;
}

/** Returns the calendar day, `YYYY-MM-DD`, of a Date or ISO string in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  const date = toZonedDate(instant, timeZone);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Returns the wall-clock time, `HH:mm`, of a Date or ISO string in `timeZone`. */
export function getLocalTime(instant, timeZone) {
  const date = toZonedDate(instant, timeZone);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/**
 * Returns the Date at which clocks in `timeZone` show `localDate` and `localTime`.
 * A time inside a daylight-saving gap moves forward by the length of the gap.
 */
export function getInstant({ localDate, localTime = '00:00', timeZone }) {
  const [year, month, day] = localDate.split('-').map(Number);
  const [hours, minutes] = localTime.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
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
