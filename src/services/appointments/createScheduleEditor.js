import { findPreviousOccurrence } from 'afterword-functions/domain/appointments';
import { addLocalDays, getLocalDate } from 'afterword-functions/domain/localDates';
import { pickOwnerFields } from '../records/ownerFields.js';

/**
 * Changes to an existing appointment. None of them rewrites a date that has passed, because recaps
 * begin at the last occurrence and past sessions take their therapist from it.
 */
export function createScheduleEditor({ records, clock, getTimeZone, create }) {
  const update = (id, changes) => records.update('appointments', id, changes);

  function findLastDate(appointment) {
    const parameters = { appointments: [appointment], now: clock.now(), timeZone: getTimeZone() };
    return findPreviousOccurrence(parameters)?.date ?? null;
  }

  async function endSchedule(appointment) {
    const endDate = findLastDate(appointment);
    if (endDate === null) await records.remove('appointments', appointment.id);
    else await update(appointment.id, { endDate });
  }

  async function listMovedOccurrences(id) {
    const appointments = await records.getAll('appointments');
    return appointments.filter((other) => other.movedFromId === id && findLastDate(other) === null);
  }

  /** With a `startDate` in `changes`, a schedule that has begun ends and another follows. */
  async function updateSchedule(id, changes) {
    const appointment = await records.get('appointments', id);
    const endDate = findLastDate(appointment);
    if (endDate === null || changes.startDate === undefined) {
      await update(id, changes);
      return;
    }
    const successor = await create({ ...pickOwnerFields('appointments', appointment), ...changes });
    await update(id, { endDate });
    for (const moved of await listMovedOccurrences(id)) {
      await update(moved.id, { movedFromId: successor.id });
    }
  }

  /** Removes every future occurrence, also those that were moved. */
  async function removeSchedule(id) {
    for (const moved of await listMovedOccurrences(id)) {
      await records.remove('appointments', moved.id);
    }
    await endSchedule(await records.get('appointments', id));
  }

  async function skipOccurrence({ appointmentId, date }) {
    const { skippedDates } = await records.get('appointments', appointmentId);
    await update(appointmentId, { skippedDates: [...new Set([...skippedDates, date])] });
  }

  async function restoreOccurrence({ appointmentId, date }) {
    const { skippedDates } = await records.get('appointments', appointmentId);
    await update(appointmentId, { skippedDates: skippedDates.filter((other) => other !== date) });
  }

  /** The replacement is created first, so an interruption cannot lose the appointment. */
  async function moveOccurrence({ appointmentId, date }, { startDate, startTime }) {
    const { therapistLabel, recurrence } = await records.get('appointments', appointmentId);
    if (recurrence === 'none') {
      await update(appointmentId, { startDate, startTime });
      return;
    }
    const origin = { movedFromId: appointmentId, movedFromDate: date };
    await create({ therapistLabel, startDate, startTime, recurrence: 'none', ...origin });
    await skipOccurrence({ appointmentId, date });
  }

  /** With a null `breakEndDate` the break lasts until `endBreak`. */
  function saveBreak(id, { breakStartDate, breakEndDate }) {
    return update(id, { breakStartDate, breakEndDate });
  }

  async function endBreak(id) {
    const { breakStartDate } = await records.get('appointments', id);
    const today = getLocalDate(clock.now(), getTimeZone());
    if (breakStartDate < today) await update(id, { breakEndDate: addLocalDays(today, -1) });
    else await update(id, { breakStartDate: null, breakEndDate: null });
  }

  return {
    updateSchedule,
    removeSchedule,
    skipOccurrence,
    restoreOccurrence,
    moveOccurrence,
    saveBreak,
    endBreak,
  };
}
