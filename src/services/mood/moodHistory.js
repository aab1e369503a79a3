import { addLocalDays, getWeekday } from 'afterword-functions/domain/localDates';
import { getPeriodStartDate } from '../../utils/periods.js';
import { compareEntries } from './replacementRule.js';

const DAYS_PER_WEEK = 7;

/** Returns the entries of `period`: `month`, `year` or `all`. Each counts on its stored day. */
export function selectPeriodEntries({ entries, period, today }) {
  if (period === 'all') return entries;
  const startDate = getPeriodStartDate(period, today);
  return entries.filter((entry) => entry.localDate >= startDate);
}

/** Returns the shortest period that has an entry, so that a new month does not open empty. */
export function getDefaultPeriod({ entries, today }) {
  const hasEntries = (period) => selectPeriodEntries({ entries, period, today }).length > 0;
  return ['month', 'year', 'all'].find(hasEntries) ?? 'month';
}

/** Returns a map from each day of `entries` to the face of its latest entry. */
export function getFacesByDate(entries) {
  return new Map([...entries].sort(compareEntries).map(({ localDate, face }) => [localDate, face]));
}

/** Adds `monthCount` to `month`, which is `YYYY-MM`. */
export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return new Date(Date.UTC(year, monthNumber - 1 + monthCount)).toISOString().slice(0, 7);
}

/** Returns the weeks that cover `month`, each as seven dates from Monday. */
export function getMonthWeeks(month) {
  const firstDate = `${month}-01`;
  const daysSinceMonday = (getWeekday(firstDate) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weeks = [];
  let monday = addLocalDays(firstDate, -daysSinceMonday);
  while (monday.slice(0, 7) <= month) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(monday, index)));
    monday = addLocalDays(monday, DAYS_PER_WEEK);
  }
  return weeks;
}
