import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import {
  hasPendingBreak,
  listActiveSchedules,
} from '../../services/appointments/scheduleOverview.js';
import { AppointmentHero } from './AppointmentHero.js';
import { MessageHero } from './MessageHero.js';

/** The next appointment, or why there is none. */
export function ScheduleHero({ occurrence }) {
  const { t } = useTranslation();
  const appointments = useRecords('appointments');
  const today = useToday();
  if (occurrence !== null) return <AppointmentHero occurrence={occurrence} />;
  const label = t('home.nextAppointment');
  const schedules = listActiveSchedules(appointments, today);
  if (schedules.some((schedule) => hasPendingBreak(schedule, today))) {
    return (
      <MessageHero
        name="onBreak"
        label={label}
        icon="calendar-outline"
        url="/settings/appointments"
      />
    );
  }
  return (
    <MessageHero name="noAppointment" label={label} icon="add" url="/settings/appointments/edit" />
  );
}
