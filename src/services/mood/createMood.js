import { getLocalDate } from 'afterword-functions/domain/localDates';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { waitForNextTask } from '../../utils/waitForNextTask.js';
import { pickOwnerFields } from '../records/ownerFields.js';
import { createEntryMerger } from './createEntryMerger.js';
import { getNoteDraftId } from './noteDraftIds.js';
import { findNearbyEntries, joinNotes, shiftInstant } from './replacementRule.js';

/**
 * Writes mood entries and keeps them 30 minutes apart, also across phones.
 *
 * `store` holds the last check-in since launch as `lastEntry`, and the entry that it replaced as
 * `replacedEntry`. Either may be null.
 */
export function createMood({ records, sync, drafts, clock, getTimeZone, logger }) {
  const store = createStore(() => ({ lastEntry: null, replacedEntry: null }));
  const runExclusively = pLimit(1);
  const merger = createEntryMerger({ records, onReplace: handleReplace });
  let unsubscribe = null;

  function handleReplace(latestId, olderEntry) {
    const { lastEntry, replacedEntry } = store.getState();
    if (lastEntry?.id === latestId && replacedEntry === null) {
      store.setState({ replacedEntry: olderEntry });
    }
  }

  function mergeEntries() {
    return runExclusively(merger.mergeEntries);
  }

  /** Resolves after one write. The 30-minute rule reads the history, so it follows the next draw. */
  async function checkIn({ face, note = null }) {
    const now = clock.now();
    const fields = { face, note, at: now.toISOString() };
    const localDate = getLocalDate(now, getTimeZone());
    const entry = await records.create('moodEntries', { ...fields, localDate });
    store.setState({ lastEntry: entry, replacedEntry: null });
    runExclusively(() => waitForNextTask().then(merger.mergeEntries)).catch(logger.error);
    return entry;
  }

  /** Removes the last check-in, or gives it the face and time of the entry that it replaced. */
  function undoCheckIn() {
    return runExclusively(async () => {
      const { lastEntry, replacedEntry } = store.getState();
      if (replacedEntry === null) {
        await records.remove('moodEntries', lastEntry.id);
      } else {
        // It must stay the later of the two for a phone that has not seen the replacement.
        const at = shiftInstant(replacedEntry.at, 1);
        const { face, localDate } = replacedEntry;
        await records.update('moodEntries', lastEntry.id, { face, at, localDate });
      }
      store.setState({ lastEntry: null, replacedEntry: null });
    });
  }

  /** The latest entry survives a merge, so a backdated one is moved after those it replaces. */
  async function getSurvivingInstant(at, id) {
    const latestEntry = findNearbyEntries(await records.getAll('moodEntries'), at)
      .filter((entry) => entry.id !== id)
      .at(-1);
    return latestEntry && latestEntry.at >= at ? shiftInstant(latestEntry.at, 1) : at;
  }

  /** Adds an entry at an earlier time, as for a missed day. */
  async function addEntry(fields) {
    const at = await getSurvivingInstant(fields.at, null);
    await records.create('moodEntries', { ...fields, at });
    await mergeEntries();
  }

  /** `openedEntry` is the entry as the editor opened it. A note that arrived since is kept. */
  function updateEntry(openedEntry, editedFields) {
    return runExclusively(async () => {
      const { id } = openedEntry;
      const baseRecord = (await records.get('moodEntries', id)) ?? openedEntry;
      const changes = { ...editedFields };
      if ('at' in changes) changes.at = await getSurvivingInstant(changes.at, id);
      if ('note' in changes && baseRecord.note !== openedEntry.note) {
        changes.note = joinNotes(baseRecord.note, changes.note);
      }
      await records.update('moodEntries', id, changes, { baseRecord });
      await merger.mergeEntries();
    });
  }

  /** Resolves to the deleted entry, or null when it was already gone. */
  async function deleteEntry(id) {
    await drafts.remove(getNoteDraftId({ entryId: id }));
    return records.remove('moodEntries', id);
  }

  /** Undoes a deletion. */
  async function restoreEntry(entry) {
    await records.create('moodEntries', pickOwnerFields('moodEntries', entry));
    await mergeEntries();
  }

  function start() {
    unsubscribe = sync.store.subscribe((state, previousState) => {
      const hasSyncEnded = previousState.isSyncing && !state.isSyncing;
      // A sync that changes the collection also loads it.
      const isLoaded = records.getStore('moodEntries').getState().records !== undefined;
      if (hasSyncEnded && isLoaded) mergeEntries().catch(logger.error);
    });
  }

  /** Resolves once the running merge has ended. */
  function stop() {
    unsubscribe?.();
    return runExclusively(() => {});
  }

  return {
    store,
    checkIn,
    undoCheckIn,
    addEntry,
    updateEntry,
    deleteEntry,
    restoreEntry,
    mergeEntries,
    start,
    stop,
  };
}
