import { countCharacters, MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { getInstant, getLocalTime } from 'afterword-functions/domain/localDates';
import { useEffect, useState } from 'react';
import { useNow } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';
import { useServices } from '../useServices.js';

/**
 * The state of a mood form that starts from `initialEntry` (`{ face, note, at, localDate }`).
 * `fields` is the edited entry, and `changes` holds only the fields that differ.
 * An unsaved note is stored under `draftId` when the app leaves the foreground.
 */
export function useMoodForm(initialEntry, draftId) {
  const { clock, appState, mood, logger } = useServices();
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
    note: mood.noteDrafts.get(draftId) ?? initialValues.note,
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

  useEffect(() => {
    if (!hasUnsavedNote) {
      mood.noteDrafts.remove(draftId).catch(logger.error);
      return;
    }
    return appState.subscribe((state) => {
      if (state !== 'active') mood.noteDrafts.put(draftId, note).catch(logger.error);
    });
  }, [appState, mood, logger, draftId, hasUnsavedNote, note]);

  return {
    values,
    setValue: (field, value) => setValues((current) => ({ ...current, [field]: value })),
    fields,
    changes,
    isInFuture,
    hasUnsavedNote,
    removeDraft: () => mood.noteDrafts.remove(draftId).catch(logger.error),
    canSave: face !== null && !isInFuture && !isNoteTooLong,
  };
}
