import { getLocalDate } from './localDates.js';

/** Returns whether the day `dueDate` has ended in `timeZone`. Without a due date nothing is late. */
export function isHomeworkLate({ dueDate, now, timeZone }) {
  return dueDate !== null && getLocalDate(now, timeZone) > dueDate;
}
