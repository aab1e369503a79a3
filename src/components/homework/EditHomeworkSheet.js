import { countCharacters, MAX_SHORT_TEXT_LENGTH } from 'afterword-functions/domain/limits';
import { addLocalDays } from 'afterword-functions/domain/localDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUndoableRemoval } from '../../hooks/sessions/useUndoableRemoval.js';
import { useAction } from '../../hooks/useAction.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useToday } from '../../hooks/useNow.js';
import { useServices } from '../../hooks/useServices.js';
import { DateTimeRow, DeleteRow, EditSheet, SheetTextArea, SwitchRow } from '../ui/index.js';

const DEFAULT_DUE_DAY_COUNT = 7;

/** Edits `item`, or without one adds homework, due on `nextAppointmentDate` or else in a week. */
export function EditHomeworkSheet({ item, nextAppointmentDate }) {
  const { t } = useTranslation();
  const { homework } = useServices();
  const goBack = useGoBack();
  const today = useToday();
  const removeRecord = useUndoableRemoval('homework');
  const defaultDueDate = nextAppointmentDate ?? addLocalDays(today, DEFAULT_DUE_DAY_COUNT);
  const [baseItem] = useState(item ?? { text: '', dueDate: defaultDueDate });
  const [text, setText] = useState(baseItem.text);
  const [dueDate, setDueDate] = useState(baseItem.dueDate);
  const isEmpty = text.trim() === '';
  const [removeItem] = useAction(async () => {
    goBack();
    await removeRecord(item.id, t('homework.form.removed'));
  });

  return (
    <EditSheet
      title={t(item ? 'homework.form.editTitle' : 'homework.form.addTitle')}
      isEdited={text !== baseItem.text || dueDate !== baseItem.dueDate}
      hasUnsavedText={text.trim() !== baseItem.text}
      isValid={!isEmpty && countCharacters(text) <= MAX_SHORT_TEXT_LENGTH}
      onSave={() =>
        item ? homework.edit(baseItem, { text, dueDate }) : homework.create({ text, dueDate })
      }
    >
      <SheetTextArea
        label={t('homework.form.text')}
        placeholder={t('homework.form.placeholder')}
        value={text}
        error={item && isEmpty ? t('homework.form.textMissing') : undefined}
        characterLimit={MAX_SHORT_TEXT_LENGTH}
        autoFocus={!item}
        onChangeText={setText}
      />
      <View>
        <SwitchRow
          icon="flag-outline"
          title={t('homework.form.hasDueDate')}
          isOn={dueDate !== null}
          onChange={(isOn) => setDueDate(isOn ? defaultDueDate : null)}
        />
        {dueDate !== null && (
          <DateTimeRow
            mode="date"
            title={t('homework.due.title')}
            value={dueDate}
            minimumDate={dueDate < today ? dueDate : today}
            onChange={setDueDate}
          />
        )}
        {item && <DeleteRow title={t('homework.form.remove')} onPress={removeItem} />}
      </View>
    </EditSheet>
  );
}
