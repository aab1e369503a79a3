import { iterateDates } from 'afterword-functions/domain/appointments';

/** Returns whether `appointment` has a break that includes `today` or is still to come. */
export function hasPendingBreak({ recurrence, breakStartDate, breakEndDate }, today) {
  if (recurrence === 'none' || breakStartDate === null) return false;
  return breakEndDate === null || breakEndDate >= today;
}

/** Returns the first date of the pattern from `fromDate` on, whether or not it is cancelled. */
export function getNextRegularDate(appointment, fromDate) {
  const pattern = { ...appointment, skippedDates: [], breakStartDate: null };
  return iterateDates(pattern, fromDate).next().value ?? null;
}

/** Returns the appointments that the user can still edit, oldest first. */
export function listActiveSchedules(appointments, today) {
  return appointments
    .filter(({ endDate, movedFromId }) => endDate === null && movedFromId === null)
    .filter((appointment) => getNextRegularDate(appointment, today) !== null)
    .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
}

/** Returns the dates from `today` on that were skipped and not moved, soonest first. */
export function listSkippedOccurrences(appointments, today) {
  const isMoved = (id, date) =>
    appointments.some((other) => other.movedFromId === id && other.movedFromDate === date);
  return appointments
    .filter(({ endDate }) => endDate === null)
    .flatMap((appointment) =>
      appointment.skippedDates
        .filter((date) => date >= today && getNextRegularDate(appointment, date) === date)
        .filter((date) => !isMoved(appointment.id, date))
        .map((date) => ({ appointmentId: appointment.id, date, time: appointment.startTime })),
    )
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}
