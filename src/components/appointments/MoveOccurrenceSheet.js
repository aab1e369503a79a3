import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useServices } from '../../hooks/useServices.js';
import { EditSheet } from '../ui/index.js';
import { StartFields } from './StartFields.js';

export function MoveOccurrenceSheet({ appointment, date }) {
  const { t } = useTranslation();
  const { appointments } = useServices();
  const { formatLongDate } = useDateFormat();
  const [fields, setFields] = useState({ startDate: date, startTime: appointment.startTime });
  return (
    <EditSheet
      title={t('appointments.move.title', { date: formatLongDate(date) })}
      isEdited={fields.startDate !== date || fields.startTime !== appointment.startTime}
      hasUnsavedText={false}
      isValid
      onSave={() => appointments.moveOccurrence({ appointmentId: appointment.id, date }, fields)}
    >
      <View>
        <StartFields
          dateTitle={t('appointments.move.date')}
          fields={fields}
          onChange={(changes) => setFields({ ...fields, ...changes })}
        />
      </View>
    </EditSheet>
  );
}
