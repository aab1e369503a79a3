import { addLocalDays, getLocalTime } from 'afterword-functions/domain/localDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextRegularDate } from '../../services/appointments/scheduleOverview.js';
import { useAction } from '../useAction.js';
import { useFeedback } from '../useFeedback.js';
import { useGoBack } from '../useGoBack.js';
import { useNow, useToday } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';
import { useServices } from '../useServices.js';

const DEFAULT_START_TIME = '16:00';

function getInitialFields({ appointment, defaultLabel, today, currentTime }) {
  const tomorrow = addLocalDays(today, 1);
  if (!appointment) {
    return {
      therapistLabel: defaultLabel,
      startDate: tomorrow,
      startTime: DEFAULT_START_TIME,
      recurrence: 'weekly',
    };
  }
  const { therapistLabel, startTime, recurrence } = appointment;
  const nextDate = getNextRegularDate(appointment, startTime > currentTime ? today : tomorrow);
  return { therapistLabel, startDate: nextDate ?? appointment.startDate, startTime, recurrence };
}

/** The form of a new or existing `appointment`. Its `startDate` is the next date, not the first. */
export function useScheduleForm({ appointment, defaultLabel }) {
  const { t } = useTranslation();
  const { appointments } = useServices();
  const { confirm } = useFeedback();
  const goBack = useGoBack();
  const today = useToday();
  const currentTime = getLocalTime(useNow(), useTimeZone());
  const [initialFields] = useState(() =>
    getInitialFields({ appointment, defaultLabel, today, currentTime }),
  );
  const [fields, setFields] = useState(initialFields);
  const isChanged = (field) => fields[field] !== initialFields[field];

  function saveSchedule() {
    const { startDate, recurrence, startTime } = fields;
    const details = { therapistLabel: fields.therapistLabel.trim(), startTime };
    if (!appointment) return appointments.create({ ...details, startDate, recurrence });
    const hasNewDates = isChanged('startDate') || isChanged('recurrence');
    const changes = hasNewDates ? { ...details, startDate, recurrence } : details;
    return appointments.updateSchedule(appointment.id, changes);
  }

  const [removeSchedule] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('appointments.remove.title', { therapist: appointment.therapistLabel }),
      message: t('appointments.remove.message'),
      confirmLabel: t('appointments.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await appointments.removeSchedule(appointment.id);
  });

  return {
    fields,
    isEdited: Object.keys(fields).some(isChanged),
    changeFields: (changes) => setFields({ ...fields, ...changes }),
    saveSchedule,
    removeSchedule,
  };
}
