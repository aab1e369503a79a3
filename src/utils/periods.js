import { addLocalDays, getInstant } from 'afterword-functions/domain/localDates';

/** Returns the first day of the calendar `period` (`month` or `year`) that contains `today`. */
export function getPeriodStartDate(period, today) {
  return period === 'month' ? `${today.slice(0, 7)}-01` : `${today.slice(0, 4)}-01-01`;
}

/**
 * Returns the calendar month or year to date in `timeZone` as ISO instants, so that records are
 * selected by string comparison: `startAt <= record.at && record.at < endAt`.
 */
export function getPeriodBounds({ period, today, timeZone }) {
  const getMidnight = (localDate) => getInstant({ localDate, timeZone }).toISOString();
  return {
    startAt: getMidnight(getPeriodStartDate(period, today)),
    endAt: getMidnight(addLocalDays(today, 1)),
  };
}
