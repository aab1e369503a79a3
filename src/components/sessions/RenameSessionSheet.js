import { countCharacters, MAX_LABEL_LENGTH } from 'afterword-functions/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionTitles } from '../../hooks/sessions/useSessionTitles.js';
import { useServices } from '../../hooks/useServices.js';
import { EditSheet, TextField } from '../ui/index.js';

export function RenameSessionSheet({ session }) {
  const { t } = useTranslation();
  const { records } = useServices();
  const getTitle = useSessionTitles();
  const [baseRecord] = useState(session);
  const [editedTitle, setEditedTitle] = useState(null);
  const title = editedTitle ?? getTitle(session);
  const isEmpty = title.trim() === '';
  return (
    <EditSheet
      title={t('sessions.rename.title')}
      isEdited={title !== getTitle(session)}
      isValid={!isEmpty && countCharacters(title) <= MAX_LABEL_LENGTH}
      onSave={() => records.update('sessions', session.id, { title: title.trim() }, { baseRecord })}
    >
      <TextField
        label={t('sessions.rename.label')}
        value={title}
        error={isEmpty ? t('sessions.rename.empty') : undefined}
        characterLimit={MAX_LABEL_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setEditedTitle}
      />
    </EditSheet>
  );
}
