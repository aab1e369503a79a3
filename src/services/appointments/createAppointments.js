import { findNearestOccurrence, findNextOccurrence } from 'afterword-functions/domain/appointments';
import { getLocalDate, getNextWeekdayDate } from 'afterword-functions/domain/localDates';
import { createScheduleEditor } from './createScheduleEditor.js';

/** The user's schedule. An `occurrence` is described in functions/domain/appointments.js. */
export function createAppointments({ records, clock, getTimeZone }) {
  async function findOccurrence(find, instant) {
    const appointments = await records.getAll('appointments');
    return find({ appointments, now: new Date(instant), timeZone: getTimeZone() });
  }

  /** Resolves to the first occurrence after `instant`, a Date or ISO string, or null. */
  function findNext(instant = clock.now()) {
    return findOccurrence(findNextOccurrence, instant);
  }

  /** Resolves to the occurrence to which a session at `instant` belongs, or null. */
  function findNearest(instant = clock.now()) {
    return findOccurrence(findNearestOccurrence, instant);
  }

  /** Resolves to the date of the appointment that follows the session recorded at `recordedAt`. */
  async function findFollowingDate(recordedAt) {
    const nearest = await findNearest(recordedAt);
    const isSameDay = nearest?.date === getLocalDate(recordedAt, getTimeZone());
    const isEarly = isSameDay && nearest.startsAt > new Date(recordedAt);
    return (await findNext(isEarly ? nearest.startsAt : recordedAt))?.date ?? null;
  }

  function create(fields) {
    return records.create('appointments', { ...fields, createdAt: clock.now().toISOString() });
  }

  /** Creates a schedule that starts on the next `weekday` (0 is Sunday), today included. */
  function createSchedule({ therapistLabel, weekday, time, recurrence = 'weekly' }) {
    const startDate = getNextWeekdayDate(getLocalDate(clock.now(), getTimeZone()), weekday);
    return create({ therapistLabel, startDate, startTime: time, recurrence });
  }

  const editor = createScheduleEditor({ records, clock, getTimeZone, create });
  return { findNext, findNearest, findFollowingDate, create, createSchedule, ...editor };
}
