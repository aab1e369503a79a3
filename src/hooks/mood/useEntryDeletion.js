import { countCharacters, MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { useTranslation } from 'react-i18next';
import { useAction } from '../useAction.js';
import { useFeedback } from '../useFeedback.js';
import { useGoBack } from '../useGoBack.js';
import { useServices } from '../useServices.js';

/** Returns a handler that deletes `entry`, leaves the sheet and offers Undo. */
export function useEntryDeletion(entry) {
  const { t } = useTranslation();
  const { mood } = useServices();
  const { showToast, confirm } = useFeedback();
  const goBack = useGoBack();
  const [restoreEntry] = useAction(mood.restoreEntry);

  function confirmDeletion() {
    return confirm({
      title: t('mood.form.confirmDelete.title'),
      message: t('mood.form.confirmDelete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  const [deleteEntry] = useAction(async () => {
    // A note joined from two phones can exceed the limit, and then cannot be written again.
    const canUndo = countCharacters(entry.note ?? '') <= MAX_NOTES_LENGTH;
    if (!canUndo && !(await confirmDeletion())) return;
    const deletedEntry = (await mood.deleteEntry(entry.id)) ?? entry;
    goBack();
    const undoAction = { label: t('common.undo'), onPress: () => restoreEntry(deletedEntry) };
    showToast({ message: t('mood.form.deleted'), action: canUndo ? undoAction : undefined });
  });
  return deleteEntry;
}
