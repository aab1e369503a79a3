import { countCharacters, MAX_NOTES_LENGTH } from 'afterword-functions/domain/limits';
import { findNearbyEntries, findReplacements, joinNotes } from './replacementRule.js';

/** Applies the 30-minute rule to stored entries. `onReplace(latestId, olderEntry)` reports each. */
export function createEntryMerger({ records, onReplace }) {
  const checkedInstantsById = new Map();
  let checkedEntries = [];

  /** Resolves to false when the target is gone or the joined note would exceed the limit. */
  async function copyNote(sourceEntry, targetId) {
    const target = await records.get('moodEntries', targetId);
    if (target === null) return false;
    const note = joinNotes(sourceEntry.note, target.note);
    if (note === target.note) return true;
    if (countCharacters(note) > MAX_NOTES_LENGTH) return false;
    await records.update('moodEntries', targetId, { note }, { baseRecord: target });
    return true;
  }

  /** The note is stored on the latest entry before the older one is removed. */
  async function replaceEntry(olderEntry, latestId) {
    if (!(await copyNote(olderEntry, latestId))) return;
    const removedEntry = await records.remove('moodEntries', olderEntry.id);
    // A pull between the two writes can bring a newer note.
    if (removedEntry !== null && removedEntry.note !== olderEntry.note) {
      await copyNote(removedEntry, latestId);
    }
    onReplace(latestId, olderEntry);
  }

  /** Most entries keep their index between calls, and that test is cheaper than a lookup by ID. */
  function isUnchecked(entry, index) {
    return entry !== checkedEntries[index] && checkedInstantsById.get(entry.id) !== entry.at;
  }

  /** Sorts and compares only the entries near those that are new or moved since the last call. */
  async function mergeEntries() {
    const entries = await records.getAll('moodEntries');
    if (entries === checkedEntries) return;
    const uncheckedEntries = entries.filter(isUnchecked);
    if (uncheckedEntries.length > 0) await mergeNearbyEntries(entries, uncheckedEntries);
    checkedEntries = entries;
  }

  async function mergeNearbyEntries(entries, uncheckedEntries) {
    const instants = uncheckedEntries.map(({ at }) => at).sort();
    const nearbyEntries = findNearbyEntries(entries, instants[0], instants.at(-1));
    for (const { latestEntry, olderEntries } of findReplacements(nearbyEntries)) {
      for (const entry of olderEntries.reverse()) await replaceEntry(entry, latestEntry.id);
    }
    uncheckedEntries.forEach(({ id, at }) => checkedInstantsById.set(id, at));
  }

  return { mergeEntries };
}
