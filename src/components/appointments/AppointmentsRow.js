import { countDaysBetween } from 'afterword-functions/domain/localDates';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCurrentOccurrence } from '../../hooks/appointments/useCurrentOccurrence.js';
import { useOccurrenceFormat } from '../../hooks/appointments/useOccurrenceFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { ListRow } from '../ui/index.js';

/** The row of Settings that opens the schedule. */
export function AppointmentsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const occurrence = useCurrentOccurrence();
  const { formatStart } = useOccurrenceFormat();

  function formatValue() {
    if (occurrence === null) return t('appointments.none');
    const pattern = countDaysBetween(today, occurrence.date) < 7 ? 'EEE' : 'MMM d';
    return formatStart(occurrence, formatLocalDate(occurrence.date, pattern));
  }

  return (
    <ListRow
      icon="calendar-outline"
      title={t('appointments.title')}
      value={occurrence === undefined ? undefined : formatValue()}
      onPress={() => router.push('/settings/appointments')}
    />
  );
}
