import { countDaysBetween } from 'afterword-functions/domain/localDates';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../locales/i18n.js';

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** Formats a `YYYY-MM-DD` day with a date-fns `pattern`. */
export function formatLocalDate(localDate, pattern) {
  return format(parseISO(localDate), pattern);
}

/** "May 7", with the year when it is not the year of `today`. */
export function formatDate(localDate, today) {
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isSameYear ? 'MMMM d' : 'MMMM d, yyyy');
}

/** "Thursday, May 7" */
export function formatLongDate(localDate, today) {
  return `${formatLocalDate(localDate, 'EEEE')}, ${formatDate(localDate, today)}`;
}

/** "Yesterday", "Today", "Tomorrow", the weekday within the coming week, or else the date. */
export function formatRelativeDate(localDate, today) {
  const dayCount = countDaysBetween(today, localDate);
  if (dayCount in RELATIVE_DAY_KEYS) return i18n.t(`common.days.${RELATIVE_DAY_KEYS[dayCount]}`);
  const isInComingWeek = dayCount > 0 && dayCount < 7;
  return isInComingWeek ? formatLocalDate(localDate, 'EEEE') : formatDate(localDate, today);
}

/** Formats an `HH:mm` time as "4:00 pm" or "16:00". */
export function formatTime(localTime, uses24HourClock) {
  if (uses24HourClock) return localTime;
  return format(parseISO(`2001-01-15T${localTime}`), "h:mm'\u00A0'aaa");
}

/** "45 sec", "52 min" or "1 h 5 min" */
export function formatDuration(durationSec) {
  const seconds = Math.round(durationSec);
  if (seconds < 60) return i18n.t('common.duration.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (parts.hours === 0) return i18n.t('common.duration.minutes', parts);
  return i18n.t(`common.duration.${parts.minutes === 0 ? 'hours' : 'hoursAndMinutes'}`, parts);
}

/** A position in a recording: "4:05" or "1:04:05". */
export function formatOffset(offsetSec) {
  const totalSeconds = Math.floor(offsetSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
