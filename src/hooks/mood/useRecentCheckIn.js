import { useStore } from 'zustand';
import { REPLACEMENT_WINDOW_MS } from '../../services/mood/replacementRule.js';
import { useNow } from '../useNow.js';
import { useServices } from '../useServices.js';

/**
 * Returns `{ entry, replacedEntry }` for this phone's check-in of the last 30 minutes. `entry` is
 * null when there is none. It follows later edits, and does not load the mood collection.
 */
export function useRecentCheckIn() {
  const { mood, records } = useServices();
  const now = useNow();
  const { lastEntry, replacedEntry } = useStore(mood.store);
  const entry = useStore(records.getStore('moodEntries'), (state) =>
    lastEntry && state.records ? records.getLoaded('moodEntries', lastEntry.id) : lastEntry,
  );
  const isRecent = entry !== null && now - Date.parse(entry.at) < REPLACEMENT_WINDOW_MS;
  return { entry: isRecent ? entry : null, replacedEntry };
}
