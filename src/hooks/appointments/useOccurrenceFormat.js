import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../useDateFormat.js';

export function useOccurrenceFormat() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useDateFormat();

  /** "Tomorrow, 4:00 pm", or with `day` in place of "Tomorrow". */
  function formatStart({ date, time }, day = formatRelativeDate(date)) {
    return t('appointments.dayAndTime', { day, time: formatTime(time) });
  }

  /** "Tomorrow, 4:00 pm with Dr. K" */
  function formatOccurrence(occurrence, day) {
    const time = formatStart(occurrence, day);
    return t('appointments.timeWithTherapist', { time, therapist: occurrence.therapistLabel });
  }

  return { formatStart, formatOccurrence };
}
