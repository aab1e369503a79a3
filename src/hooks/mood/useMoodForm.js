import { countCharacters, MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { getInstant, getLocalTime } from 'afterword-functions/domain/localDates';
import { useState } from 'react';
import { useNow } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';
import { useServices } from '../useServices.js';

/**
 * The state of a mood form that starts from `initialEntry` (`{ face, note, at, localDate }`).
 * `fields` is the edited entry, and `changes` holds only the fields that differ.
 */
export function useMoodForm(initialEntry) {
  const { clock } = useServices();
  const timeZone = useTimeZone();
  const now = Math.max(useNow(), clock.now());
  const [initialValues] = useState({
    face: initialEntry.face,
    note: initialEntry.note ?? '',
    localDate: initialEntry.localDate,
    localTime: getLocalTime(initialEntry.at, timeZone),
  });
  const [values, setValues] = useState(initialValues);
  const { face, note, localDate, localTime } = values;

  // An unchanged time keeps its instant, which after travel may lie on another day of this zone.
  const isMoved = localDate !== initialValues.localDate || localTime !== initialValues.localTime;
  const movedDate = getInstant({ localDate, localTime, timeZone });
  const at = isMoved ? movedDate.toISOString() : initialEntry.at;
  const fields = { face, note: note.trim() || null, at, localDate };
  const changes = Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== initialEntry[field]),
  );
  const isInFuture = isMoved && movedDate > now;
  const isNoteTooLong = 'note' in changes && countCharacters(note) > MAX_NOTES_LENGTH;

  return {
    values,
    setValue: (field, value) => setValues((current) => ({ ...current, [field]: value })),
    fields,
    changes,
    isInFuture,
    hasUnsavedNote: 'note' in changes,
    canSave: face !== null && !isInFuture && !isNoteTooLong,
  };
}
