import { COLLECTIONS } from 'afterword-functions/domain/collections';

/** An entry replaces any other that is less than this much older. */
export const REPLACEMENT_WINDOW_MS = 30 * 60_000;

const NOTE_SEPARATOR = COLLECTIONS.moodEntries.conflictSeparator;

export function shiftInstant(instant, offsetMs) {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}

/** Orders entries from oldest to newest. The ID breaks a tie the same way on every phone. */
export function compareEntries(first, second) {
  const isEarlier = first.at === second.at ? first.id < second.id : first.at < second.at;
  return isEarlier ? -1 : 1;
}

/** Returns the entries less than 30 minutes from the range `startAt` to `endAt`, oldest first. */
export function findNearbyEntries(entries, startAt, endAt = startAt) {
  const lowerBound = shiftInstant(startAt, -REPLACEMENT_WINDOW_MS);
  const upperBound = shiftInstant(endAt, REPLACEMENT_WINDOW_MS);
  return entries.filter(({ at }) => at > lowerBound && at < upperBound).sort(compareEntries);
}

/**
 * Returns each run of `sortedEntries` with gaps under 30 minutes as `{ latestEntry, olderEntries }`.
 * The result depends only on the entries, so two phones never delete each other's `latestEntry`.
 */
export function findReplacements(sortedEntries) {
  const runs = [];
  let previousMs = -Infinity;
  for (const entry of sortedEntries) {
    const entryMs = Date.parse(entry.at);
    if (entryMs - previousMs >= REPLACEMENT_WINDOW_MS) runs.push([]);
    runs.at(-1).push(entry);
    previousMs = entryMs;
  }
  return runs
    .filter((run) => run.length > 1)
    .map((run) => ({ latestEntry: run.at(-1), olderEntries: run.slice(0, -1) }));
}

/** Puts the paragraphs of `olderNote` that `note` lacks before it. A repeat changes nothing. */
export function joinNotes(olderNote, note) {
  if (!olderNote || !note) return note || olderNote;
  const paragraphs = note.split(NOTE_SEPARATOR);
  const missingParagraphs = olderNote
    .split(NOTE_SEPARATOR)
    .filter((paragraph) => !paragraphs.includes(paragraph));
  return [...missingParagraphs, note].join(NOTE_SEPARATOR);
}
