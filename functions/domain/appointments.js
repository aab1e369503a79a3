import { addLocalDays, countDaysBetween, getInstant, getLocalDate } from './localDates.js';

const INTERVAL_DAYS = { weekly: 7, biweekly: 14 };

/** Half of the longest interval, so every day of a running schedule has an occurrence in range. */
const MAX_ATTACHMENT_DISTANCE_MS = 7 * 86_400_000;

/** An occurrence stays the current one while it may still be going on. */
const OCCURRENCE_DURATION_MS = 3_600_000;

/**
 * One date of an appointment's schedule. `date` and `time` are wall-clock values in the user's
 * time zone, so they survive daylight-saving changes and travel.
 *
 * @typedef {{ appointmentId: string, therapistLabel: string, date: string, time: string,
 *   startsAt: Date }} Occurrence
 */

/** A break pauses a repeating schedule on both of its dates, or without `breakEndDate` for good. */
function isInBreak({ recurrence, breakStartDate, breakEndDate }, date) {
  if (recurrence === 'none' || breakStartDate === null || date < breakStartDate) return false;
  return breakEndDate === null || date <= breakEndDate;
}

/** Returns the last date on which a repeating appointment can occur, or null without one. */
function getFinalDate({ endDate, breakStartDate, breakEndDate }) {
  if (breakStartDate === null || breakEndDate !== null) return endDate;
  const dateBeforeBreak = addLocalDays(breakStartDate, -1);
  return endDate !== null && endDate < dateBeforeBreak ? endDate : dateBeforeBreak;
}

function isCancelled(appointment, date) {
  return appointment.skippedDates.includes(date) || isInBreak(appointment, date);
}

/** Yields the dates that take place, from `fromDate` on. A schedule without an end never ends. */
export function* iterateDates(appointment, fromDate) {
  const { startDate, recurrence } = appointment;
  if (recurrence === 'none') {
    if (startDate >= fromDate && !isCancelled(appointment, startDate)) yield startDate;
    return;
  }
  const intervalDays = INTERVAL_DAYS[recurrence];
  const finalDate = getFinalDate(appointment);
  const firstIndex = Math.max(0, Math.ceil(countDaysBetween(startDate, fromDate) / intervalDays));
  let date = addLocalDays(startDate, firstIndex * intervalDays);
  while (finalDate === null || date <= finalDate) {
    if (!isCancelled(appointment, date)) yield date;
    date = addLocalDays(date, intervalDays);
  }
}

/** Yields the dates that take place, from `toDate` back to the first. */
function* iterateDatesBackward(appointment, toDate) {
  const { startDate, recurrence } = appointment;
  if (recurrence === 'none') {
    if (startDate <= toDate && !isCancelled(appointment, startDate)) yield startDate;
    return;
  }
  const intervalDays = INTERVAL_DAYS[recurrence];
  const finalDate = getFinalDate(appointment);
  const lastDate = finalDate !== null && finalDate < toDate ? finalDate : toDate;
  const lastIndex = Math.floor(countDaysBetween(startDate, lastDate) / intervalDays);
  for (let index = lastIndex; index >= 0; index -= 1) {
    const date = addLocalDays(startDate, index * intervalDays);
    if (!isCancelled(appointment, date)) yield date;
  }
}

/** Returns whether `appointment` takes place on `date`. */
export function isScheduledOn(appointment, date) {
  return iterateDates(appointment, date).next().value === date;
}

/** @returns {Occurrence} */
export function createOccurrence({ appointment, date, timeZone }) {
  const { id, therapistLabel, startTime } = appointment;
  const startsAt = getInstant({ localDate: date, localTime: startTime, timeZone });
  return { appointmentId: id, therapistLabel, date, time: startTime, startsAt };
}

/** Ties are ordered by ID, so that every phone and the server choose the same occurrence. */
function compareOccurrences(first, second) {
  return first.startsAt - second.startsAt || (first.appointmentId < second.appointmentId ? -1 : 1);
}

function takeOccurrences({ appointment, dates, timeZone, count, predicate }) {
  const occurrences = [];
  for (const date of dates) {
    const occurrence = createOccurrence({ appointment, date, timeZone });
    if (predicate(occurrence)) occurrences.push(occurrence);
    if (occurrences.length === count) break;
  }
  return occurrences;
}

/** Returns up to `count` occurrences that start after the Date `now`, soonest first. */
export function listNextOccurrences({ appointments, now, timeZone, count }) {
  const today = getLocalDate(now, timeZone);
  const predicate = ({ startsAt }) => startsAt > now;
  return appointments
    .flatMap((appointment) => {
      const dates = iterateDates(appointment, today);
      return takeOccurrences({ appointment, dates, timeZone, count, predicate });
    })
    .sort(compareOccurrences)
    .slice(0, count);
}

/** Returns the first occurrence that starts after the Date `now`, or null. */
export function findNextOccurrence({ appointments, now, timeZone }) {
  return listNextOccurrences({ appointments, now, timeZone, count: 1 })[0] ?? null;
}

/** Returns the occurrence that began within the last hour, else the next one, else null. */
export function findCurrentOccurrence({ appointments, now, timeZone }) {
  const earliestStart = new Date(now - OCCURRENCE_DURATION_MS);
  return findNextOccurrence({ appointments, now: earliestStart, timeZone });
}

/** Returns the last occurrence that started at or before the Date `now`, or null. */
export function findPreviousOccurrence({ appointments, now, timeZone }) {
  const today = getLocalDate(now, timeZone);
  const predicate = ({ startsAt }) => startsAt <= now;
  const occurrences = appointments.flatMap((appointment) => {
    const dates = iterateDatesBackward(appointment, today);
    return takeOccurrences({ appointment, dates, timeZone, count: 1, predicate });
  });
  return occurrences.sort(compareOccurrences).at(-1) ?? null;
}

/** Returns the occurrence whose start is closest to the Date `now`, or null beyond seven days. */
export function findNearestOccurrence({ appointments, now, timeZone }) {
  const getDistanceMs = ({ startsAt }) => Math.abs(startsAt - now);
  const candidates = [
    findPreviousOccurrence({ appointments, now, timeZone }),
    findNextOccurrence({ appointments, now, timeZone }),
  ].filter((occurrence) => occurrence && getDistanceMs(occurrence) <= MAX_ATTACHMENT_DISTANCE_MS);
  return (
    candidates.sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0] ?? null
  );
}
