import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { hasPendingBreak } from '../../services/appointments/scheduleOverview.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { ListGroup, ListRow } from '../ui/index.js';

export function ScheduleCard({ appointment }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, formatTime } = useDateFormat();
  const hasBreak = hasPendingBreak(appointment, useToday());
  const { id, startDate, recurrence, breakStartDate, breakEndDate } = appointment;

  function formatBreak() {
    const start = formatDate(breakStartDate);
    if (breakEndDate === null) return t('appointments.break.openEnded', { start });
    return t('appointments.break.range', { start, end: formatDate(breakEndDate) });
  }

  return (
    <ListGroup>
      <ListRow
        icon={recurrence === 'none' ? 'calendar-outline' : 'repeat'}
        title={t(`appointments.pattern.${recurrence}`, {
          date: formatDate(startDate),
          weekday: formatLocalDate(startDate, 'EEEE'),
          time: formatTime(appointment.startTime),
        })}
        subtitle={t('appointments.withTherapist', { therapist: appointment.therapistLabel })}
        onPress={() => router.push({ pathname: '/settings/appointments/edit', params: { id } })}
      />
      {recurrence !== 'none' && (
        <ListRow
          icon="cafe-outline"
          title={t(hasBreak ? 'appointments.break.title' : 'appointments.break.take')}
          subtitle={hasBreak ? formatBreak() : undefined}
          onPress={() => router.push({ pathname: '/settings/appointments/break', params: { id } })}
        />
      )}
    </ListGroup>
  );
}
