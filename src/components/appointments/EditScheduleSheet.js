import { RECURRENCES } from 'afterword-functions/domain/collections';
import { countCharacters, MAX_LABEL_LENGTH } from 'afterword-functions/domain/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScheduleForm } from '../../hooks/appointments/useScheduleForm.js';
import { DeleteRow, EditSheet, SegmentedControl, TextField } from '../ui/index.js';
import { StartFields } from './StartFields.js';

/** Edits `appointment`, or without one adds an appointment. */
export function EditScheduleSheet({ appointment, defaultLabel }) {
  const { t } = useTranslation();
  const { fields, isEdited, changeFields, saveSchedule, removeSchedule } = useScheduleForm({
    appointment,
    defaultLabel,
  });
  const isLabelEmpty = fields.therapistLabel.trim() === '';
  const recurrenceOptions = RECURRENCES.map((value) => ({
    value,
    label: t(`appointments.form.recurrence.${value}`),
  }));
  return (
    <EditSheet
      title={t(appointment ? 'appointments.form.editTitle' : 'appointments.form.addTitle')}
      isEdited={isEdited || !appointment}
      hasUnsavedText={isEdited}
      isValid={!isLabelEmpty && countCharacters(fields.therapistLabel) <= MAX_LABEL_LENGTH}
      onSave={saveSchedule}
    >
      <TextField
        label={t('appointments.form.therapist')}
        placeholder={t('appointments.form.therapistPlaceholder')}
        value={fields.therapistLabel}
        error={isEdited && isLabelEmpty ? t('appointments.form.therapistMissing') : undefined}
        characterLimit={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(therapistLabel) => changeFields({ therapistLabel })}
      />
      <SegmentedControl
        options={recurrenceOptions}
        value={fields.recurrence}
        background="surfaceMuted"
        onChange={(recurrence) => changeFields({ recurrence })}
      />
      <View>
        <StartFields
          dateTitle={t(
            fields.recurrence === 'none' ? 'appointments.form.date' : 'appointments.form.nextDate',
          )}
          fields={fields}
          onChange={changeFields}
        />
        {appointment && (
          <DeleteRow title={t('appointments.remove.action')} onPress={removeSchedule} />
        )}
      </View>
    </EditSheet>
  );
}
