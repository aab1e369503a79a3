import { tzOffset } from '@date-fns/tz';
import { formatLocalDate, formatTime } from '../../utils/formatting.js';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

/**
 * Formats many instants in `timeZone`. A zone lookup is slow on the phone, so it happens once for
 * each week, and for each instant only in a week in which the offset changes.
 */
export function createDateFormatter({ timeZone, uses24HourClock }) {
  const offsetsByWeekIndex = new Map();

  function getWeekOffset(weekIndex) {
    if (!offsetsByWeekIndex.has(weekIndex)) {
      offsetsByWeekIndex.set(weekIndex, tzOffset(timeZone, new Date(weekIndex * WEEK_MS)));
    }
    return offsetsByWeekIndex.get(weekIndex);
  }

  function getOffsetMinutes(timeMs) {
    const weekIndex = Math.floor(timeMs / WEEK_MS);
    const offset = getWeekOffset(weekIndex);
    return offset === getWeekOffset(weekIndex + 1) ? offset : tzOffset(timeZone, new Date(timeMs));
  }

  function getWallClock(instant) {
    const timeMs = new Date(instant).getTime();
    const text = new Date(timeMs + getOffsetMinutes(timeMs) * MINUTE_MS).toISOString();
    return { localDate: text.slice(0, 10), localTime: text.slice(11, 16) };
  }

  const formatDate = (localDate) => formatLocalDate(localDate, 'EEEE, MMMM d, yyyy');

  function formatInstant(instant) {
    const { localDate, localTime } = getWallClock(instant);
    return `${formatDate(localDate)}, ${formatTime(localTime, uses24HourClock)}`;
  }

  return { formatDate, formatInstant, getLocalDate: (instant) => getWallClock(instant).localDate };
}
