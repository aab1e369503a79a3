import { isRecapDue } from 'afterword-functions/domain/recap';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOccurrenceFormat } from '../../hooks/appointments/useOccurrenceFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { ListGroup, ListRow } from '../ui/index.js';

/** The next appointment while the hero invites the first recording. */
export function NextAppointmentCard({ occurrence }) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const { formatOccurrence } = useOccurrenceFormat();
  const isDue = occurrence !== null && isRecapDue({ occurrence, now });
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={occurrence ? formatOccurrence(occurrence) : t('home.noAppointment.action')}
        subtitle={occurrence ? t('home.nextAppointment') : undefined}
        onPress={() => router.push('/settings/appointments')}
      />
      {occurrence && (
        <ListRow
          icon={isDue ? 'reader-outline' : 'create-outline'}
          title={t(isDue ? 'home.readRecap' : 'home.addNote')}
          onPress={() => router.push('/recap')}
        />
      )}
    </ListGroup>
  );
}
