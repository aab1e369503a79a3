import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryDeletion } from '../../hooks/mood/useEntryDeletion.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useServices } from '../../hooks/useServices.js';
import { Button, EmptyState, Sheet } from '../ui/index.js';
import { MoodFormSheet } from './MoodFormSheet.js';

/**
 * Edits `entry` as it was on opening, so that a sync cannot take the form away. `entry` is null
 * when it does not exist. `isNoteOnly` leaves out the day, the time and Delete.
 */
export function EditEntrySheet({ entry, isNoteOnly }) {
  const { t } = useTranslation();
  const { mood } = useServices();
  const goBack = useGoBack();
  const [openedEntry] = useState(entry);
  const deleteEntry = useEntryDeletion(openedEntry);

  if (openedEntry === null) {
    return (
      <Sheet onClose={goBack}>
        <EmptyState
          icon="happy"
          title={t('mood.form.missing.title')}
          message={t('mood.form.missing.message')}
          action={{ label: t('common.close'), onPress: goBack }}
        />
      </Sheet>
    );
  }
  return (
    <MoodFormSheet
      title={t(isNoteOnly ? 'mood.form.noteTitle' : 'mood.form.editTitle')}
      initialEntry={openedEntry}
      draftId={openedEntry.id}
      hasTimeFields={!isNoteOnly}
      isNoteFocused={isNoteOnly}
      onSave={({ changes }) => mood.updateEntry(openedEntry, changes)}
    >
      {!isNoteOnly && (
        <Button
          variant="text"
          icon="trash-outline"
          label={t('mood.form.delete')}
          onPress={deleteEntry}
        />
      )}
    </MoodFormSheet>
  );
}
