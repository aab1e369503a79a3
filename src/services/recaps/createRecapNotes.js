import { isScheduledOn } from 'afterword-functions/domain/appointments';
import { countCharacters, MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { getRecapId } from 'afterword-functions/domain/recap';
import pLimit from 'p-limit';

/** Stands for a recap that has no record yet. Saving notes to it creates the record. */
export function createEmptyRecap(occurrence) {
  const { appointmentId, date } = occurrence;
  return { id: getRecapId(occurrence), appointmentId, occurrenceDate: date, userNotes: '' };
}

/** The user's own notes for the next appointment. All of it works offline. */
export function createRecapNotes({ records }) {
  const runExclusively = pLimit(1);

  /** `baseRecap` is the version that the user edited. Resolves to the saved recap. */
  function saveNotes(baseRecap, userNotes) {
    return records.update('recaps', baseRecap.id, { userNotes }, { baseRecord: baseRecap });
  }

  /** Notes that would exceed the limit stay where they are. */
  async function transferNotes(sourceId, occurrence) {
    const source = await records.get('recaps', sourceId);
    const target =
      (await records.get('recaps', getRecapId(occurrence))) ?? createEmptyRecap(occurrence);
    const userNotes = [target.userNotes, source.userNotes].filter(Boolean).join('\n\n');
    if (countCharacters(userNotes) > MAX_NOTES_LENGTH) return;
    await saveNotes(target, userNotes);
    await saveNotes(source, '');
  }

  /** Appends the notes of the recap `sourceId` to those of `occurrence`, and clears them there. */
  function moveNotes(sourceId, occurrence) {
    return runExclusively(transferNotes, sourceId, occurrence);
  }

  /** Gives the next `occurrence` the notes of every date that was cancelled or comes after it. */
  async function carryNotesForward(occurrence) {
    const appointments = await records.getAll('appointments');
    function isUnused({ appointmentId, occurrenceDate }) {
      const appointment = appointments.find(({ id }) => id === appointmentId);
      const isCancelled = !appointment || !isScheduledOn(appointment, occurrenceDate);
      return isCancelled || occurrenceDate > occurrence.date;
    }
    const sources = (await records.getAll('recaps')).filter(
      (recap) => recap.userNotes && recap.id !== getRecapId(occurrence) && isUnused(recap),
    );
    for (const source of sources) await moveNotes(source.id, occurrence);
  }

  return { saveNotes, moveNotes, carryNotesForward };
}
