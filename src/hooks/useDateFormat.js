import { getLocalDate, getLocalTime } from 'afterword-functions/domain/localDates';
import { useMemo } from 'react';
import { formatDate, formatLongDate, formatRelativeDate, formatTime } from '../utils/formatting.js';
import { useToday } from './useNow.js';
import { useTimeZone } from './useProfile.js';
import { useServices } from './useServices.js';

/** Formatters in the user's zone. Each takes an ISO instant, or a local date or time. */
export function useDateFormat() {
  const { locale } = useServices();
  const timeZone = useTimeZone();
  const today = useToday();
  return useMemo(() => {
    const uses24HourClock = locale.uses24HourClock();
    const toLocalDate = (value) => (value.includes('T') ? getLocalDate(value, timeZone) : value);
    const toLocalTime = (value) => (value.includes('T') ? getLocalTime(value, timeZone) : value);
    return {
      formatDate: (value) => formatDate(toLocalDate(value), today),
      formatLongDate: (value) => formatLongDate(toLocalDate(value), today),
      formatRelativeDate: (value) => formatRelativeDate(toLocalDate(value), today),
      formatTime: (value) => formatTime(toLocalTime(value), uses24HourClock),
    };
  }, [locale, timeZone, today]);
}
