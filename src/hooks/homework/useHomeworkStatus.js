import { isHomeworkLate } from 'afterword-functions/domain/homework';
import { countDaysBetween, getLocalDate } from 'afterword-functions/domain/localDates';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../useDateFormat.js';
import { useNow, useToday } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';

const DUE_KEYS_BY_DAY_COUNT = { '-1': 'lateYesterday', 0: 'today', 1: 'tomorrow' };

/** Returns whether `item` is late, and a `label` such as "Due today" or "Done May 7". */
export function useHomeworkStatus({ status, dueDate, doneAt }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useDateFormat();
  const now = useNow();
  const today = useToday();
  const timeZone = useTimeZone();

  if (status === 'done') {
    const doneDate = getLocalDate(doneAt, timeZone);
    const key = doneDate === today ? 'homework.doneToday' : 'homework.doneOn';
    return { isLate: false, label: t(key, { date: formatDate(doneDate) }) };
  }
  if (dueDate === null) return { isLate: false, label: t('homework.due.none') };
  const isLate = isHomeworkLate({ dueDate, now, timeZone });
  const key = DUE_KEYS_BY_DAY_COUNT[countDaysBetween(today, dueDate)] ?? (isLate ? 'late' : 'date');
  return { isLate, label: t(`homework.due.${key}`, { date: formatRelativeDate(dueDate) }) };
}
