/** Returns the index of the last segment that starts at or before `offsetSec`, or -1. */
export function findSegmentIndex(segments, offsetSec) {
  return segments.findLastIndex((segment) => segment.startSec <= offsetSec);
}

/**
 * Returns `levelCount` values from 0 to 1: how much is said in each equal part of a recording.
 * Amplitudes would require decrypting and decoding all of its audio.
 */
export function getSpeechLevels({ segments, durationSec, levelCount }) {
  const partSec = durationSec / levelCount;
  const characterCounts = new Array(levelCount).fill(0);
  for (const { startSec, endSec, text } of segments) {
    const middleSec = (startSec + endSec) / 2;
    characterCounts[Math.min(Math.floor(middleSec / partSec), levelCount - 1)] += text.length;
  }
  const minCount = Math.min(...characterCounts);
  const range = Math.max(...characterCounts) - minCount;
  return characterCounts.map((count) => (range === 0 ? 0 : (count - minCount) / range));
}
