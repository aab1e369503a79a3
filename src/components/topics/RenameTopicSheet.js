import { countCharacters, MAX_LABEL_LENGTH } from 'afterword-functions/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.js';
import { useServices } from '../../hooks/useServices.js';
import { findNameProblem } from '../../services/topics/topicNames.js';
import { EditSheet, TextField } from '../ui/index.js';

export function RenameTopicSheet({ topic }) {
  const { t } = useTranslation();
  const { records } = useServices();
  const topics = useRecords('topics');
  const [name, setName] = useState(topic.name);
  const problem = findNameProblem({ name, topicId: topic.id, topics });
  return (
    <EditSheet
      title={t('explore.rename.title')}
      isEdited={name !== topic.name}
      isValid={problem === null && countCharacters(name) <= MAX_LABEL_LENGTH}
      onSave={() => records.update('topics', topic.id, { name: name.trim() })}
    >
      <TextField
        label={t('explore.rename.label')}
        hint={t('explore.rename.hint')}
        error={problem && t(`explore.rename.${problem}`)}
        value={name}
        onChangeText={setName}
        characterLimit={MAX_LABEL_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
      />
    </EditSheet>
  );
}
