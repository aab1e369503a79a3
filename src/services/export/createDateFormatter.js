import { getLocalDate, getLocalTime } from 'afterword-functions/domain/localDates';
import { formatLocalDate, formatTime } from '../../utils/formatting.js';

/** Formats the dates and instants of an export in `timeZone`. */
export function createDateFormatter({ timeZone, uses24HourClock }) {
  const formatDate = (localDate) => formatLocalDate(localDate, 'EEEE, MMMM d, yyyy');

  function formatInstant(instant) {
    const time = formatTime(getLocalTime(instant, timeZone), uses24HourClock);
    return `${formatDate(getLocalDate(instant, timeZone))}, ${time}`;
  }

  return { formatDate, formatInstant, getLocalDate: (instant) => getLocalDate(instant, timeZone) };
}
