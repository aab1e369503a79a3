import { countCharacters, MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { getInstant, getLocalTime } from 'afterword-functions/domain/localDates';
import { useState } from 'react';
import { useNow } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';
import { useServices } from '../useServices.js';

/**
 * The state of a mood form that starts from `initialEntry` (`{ face, note, at, localDate }`).
 * `fields` is the edited entry, and `changes` holds only the fields that differ.
 * `draft` is `{ id, text, baseRecord, missedDate }`. Its `text`, if any, is the restored note, and
 * the note is stored in it as the user types.
 */
export function useMoodForm(initialEntry, draft) {
  const { clock, drafts, logger } = useServices();
  const timeZone = useTimeZone();
  const now = Math.max(useNow(), clock.now());
  const [initialValues] = useState({
    face: initialEntry.face,
    note: initialEntry.note ?? '',
    localDate: initialEntry.localDate,
    localTime: getLocalTime(initialEntry.at, timeZone),
  });
  const [values, setValues] = useState({
    ...initialValues,
    note: draft.text ?? initialValues.note,
  });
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
  const hasUnsavedNote = 'note' in changes;
  const isNoteTooLong = hasUnsavedNote && countCharacters(note) > MAX_NOTES_LENGTH;

  function setValue(field, value) {
    setValues((current) => ({ ...current, [field]: value }));
  }

  function removeDraft() {
    return drafts.remove(draft.id).catch(logger.error);
  }

  function setNote(text) {
    setValue('note', text);
    const isUnsaved = text.trim() !== '' && text.trim() !== initialValues.note;
    if (isUnsaved) drafts.put({ ...draft, kind: 'moodNote', text });
    else removeDraft();
  }

  return {
    values,
    setValue,
    setNote,
    fields,
    changes,
    isInFuture,
    hasUnsavedNote,
    removeDraft,
    canSave: face !== null && !isInFuture && !isNoteTooLong,
  };
}
