import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow.js';
import { DateTimeRow } from '../ui/index.js';

/** Edits `startDate` and `startTime` of `fields`. `onChange` receives the changed field. */
export function StartFields({ dateTitle, fields, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <DateTimeRow
        mode="date"
        title={dateTitle}
        value={fields.startDate}
        minimumDate={today}
        onChange={(startDate) => onChange({ startDate })}
      />
      <DateTimeRow
        mode="time"
        title={t('appointments.form.time')}
        value={fields.startTime}
        onChange={(startTime) => onChange({ startTime })}
      />
    </>
  );
}
