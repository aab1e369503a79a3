import { useTranslation } from 'react-i18next';
import { pickOwnerFields } from '../../services/records/ownerFields.js';
import { useAction } from '../useAction.js';
import { useFeedback } from '../useFeedback.js';
import { useServices } from '../useServices.js';

/** Returns `removeRecord(id, message)`, which shows `message` with an Undo action. */
export function useUndoableRemoval(collection) {
  const { t } = useTranslation();
  const { records } = useServices();
  const { showToast } = useFeedback();
  const [restoreRecord] = useAction((record) =>
    records.create(collection, pickOwnerFields(collection, record)),
  );
  return async (id, message) => {
    const record = await records.remove(collection, id);
    const undoAction = { label: t('common.undo'), onPress: () => restoreRecord(record) };
    // `record` is null when another phone removed it first.
    showToast({ message, action: record ? undoAction : undefined });
  };
}
