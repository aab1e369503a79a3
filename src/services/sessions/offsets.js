function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** Returns a position in a recording as `18:42`, or as `1:02:03` from one hour. */
export function formatOffset(offsetSec) {
  const totalSec = Math.floor(offsetSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padNumber(totalSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the index of the last segment that starts at or before `offsetSec`, or -1. */
export function findSegmentIndex(segments, offsetSec) {
  return segments.findLastIndex((segment) => segment.startSec <= offsetSec);
}
