const WEEK_MS = 7 * 86_400_000;

/** These fix the calendar and digits, so the parts are the same in every locale. */
const WALL_CLOCK_OPTIONS = {
  calendar: 'gregory',
  numberingSystem: 'latn',
  hourCycle: 'h23',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
};

const zonesByName = new Map();

/** Returns the cached lookups of `timeZone`, or null when no such zone exists. */
function findZone(timeZone) {
  if (zonesByName.has(timeZone)) return zonesByName.get(timeZone);
  try {
    // The phone bundles only the root locale, `und`. @date-fns/tz would need all of English.
    const format = new Intl.DateTimeFormat('und', { ...WALL_CLOCK_OPTIONS, timeZone });
    zonesByName.set(timeZone, { format, offsetsByWeekIndex: new Map() });
  } catch (error) {
    if (error.name === 'RangeError') return null;
    throw error;
  }
  return zonesByName.get(timeZone);
}

export function isKnownTimeZone(timeZone) {
  return findZone(timeZone) !== null;
}

function readOffsetMs({ format }, timeMs) {
  const { year, month, day, hour, minute, second } = Object.fromEntries(
    format.formatToParts(timeMs).map(({ type, value }) => [type, Number(value)]),
  );
  return Date.UTC(year, month - 1, day, hour, minute, second) - Math.floor(timeMs / 1_000) * 1_000;
}

function getWeekOffsetMs(zone, weekIndex) {
  if (!zone.offsetsByWeekIndex.has(weekIndex)) {
    zone.offsetsByWeekIndex.set(weekIndex, readOffsetMs(zone, weekIndex * WEEK_MS));
  }
  return zone.offsetsByWeekIndex.get(weekIndex);
}

/**
 * Returns how far clocks in `timeZone` are ahead of UTC at `timeMs`, and throws a RangeError if
 * either is invalid. A lookup is slow on the phone, so it happens once for each week, and for each
 * instant only in a week in which the offset changes.
 */
export function getOffsetMs(timeMs, timeZone) {
  const zone = findZone(timeZone);
  if (zone === null) throw new RangeError(`timeZone must be an IANA name, received ${timeZone}`);
  const weekIndex = Math.floor(timeMs / WEEK_MS);
  const offsetMs = getWeekOffsetMs(zone, weekIndex);
  return offsetMs === getWeekOffsetMs(zone, weekIndex + 1) ? offsetMs : readOffsetMs(zone, timeMs);
}
