import { useTranslation } from 'react-i18next';
import { useEntryDeletion } from '../../hooks/mood/useEntryDeletion.js';
import { useNoteDraft } from '../../hooks/mood/useNoteDraft.js';
import { useOpenedRecord } from '../../hooks/useOpenedRecord.js';
import { useServices } from '../../hooks/useServices.js';
import { getNoteDraftId } from '../../services/mood/noteDraftIds.js';
import { NotFoundSheet } from '../shell/NotFoundSheet.js';
import { DeleteRow } from '../ui/index.js';
import { MoodFormSheet } from './MoodFormSheet.js';

function DeleteEntryRow({ entry }) {
  const { t } = useTranslation();
  const deleteEntry = useEntryDeletion(entry);
  return <DeleteRow title={t('mood.form.delete')} onPress={deleteEntry} />;
}

/** Edits the entry `entryId`. `isNoteOnly` leaves out the day, the time and Delete. */
export function EditEntrySheet({ entryId, isNoteOnly }) {
  const { t } = useTranslation();
  const { mood } = useServices();
  const draftId = getNoteDraftId({ entryId });
  const draft = useNoteDraft(draftId);
  const storedEntry = useOpenedRecord('moodEntries', entryId);
  if (draft === undefined || storedEntry === undefined) return null;

  // A draft outlives its entry, which a later check-in or another phone may have removed.
  const entry = draft?.baseRecord ?? storedEntry;
  if (entry === null) {
    return (
      <NotFoundSheet
        icon="happy"
        title={t('mood.form.missing.title')}
        message={t('mood.form.missing.message')}
      />
    );
  }
  return (
    <MoodFormSheet
      title={t(isNoteOnly ? 'mood.form.noteTitle' : 'mood.form.editTitle')}
      initialEntry={entry}
      draft={{ id: draftId, text: draft?.text, baseRecord: entry, missedDate: null }}
      hasTimeFields={!isNoteOnly}
      isNoteFocused={isNoteOnly}
      onSave={({ changes }) => mood.updateEntry(entry, changes)}
    >
      {!isNoteOnly && <DeleteEntryRow entry={entry} />}
    </MoodFormSheet>
  );
}
