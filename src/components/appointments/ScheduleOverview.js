import { findNextOccurrence } from 'afterword-functions/domain/appointments';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../../hooks/useNow.js';
import { useTimeZone } from '../../hooks/useProfile.js';
import { listActiveSchedules } from '../../services/appointments/scheduleOverview.js';
import { getTimeZoneLabel } from '../../services/timeZones/timeZones.js';
import { EmptyState, SectionHeader, Text } from '../ui/index.js';
import { ScheduleCard } from './ScheduleCard.js';
import { SkippedOccurrences } from './SkippedOccurrences.js';
import { UpcomingOccurrences } from './UpcomingOccurrences.js';

export function ScheduleOverview({ appointments, addAction }) {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useTimeZone();
  const schedules = listActiveSchedules(appointments, useToday());
  if (schedules.length === 0 && findNextOccurrence({ appointments, now, timeZone }) === null) {
    return (
      <EmptyState
        icon="calendar"
        title={t('appointments.empty.title')}
        message={t('appointments.empty.message')}
        action={addAction}
      />
    );
  }
  return (
    <>
      {schedules.length > 0 && <SectionHeader title={t('appointments.schedule')} />}
      {schedules.map((appointment) => (
        <ScheduleCard key={appointment.id} appointment={appointment} />
      ))}
      <UpcomingOccurrences appointments={appointments} />
      <SkippedOccurrences appointments={appointments} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('appointments.timeZone', { timeZone: getTimeZoneLabel(timeZone) })}
      </Text>
    </>
  );
}
