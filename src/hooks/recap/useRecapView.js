import { getRecapId } from 'afterword-functions/domain/recap';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { buildRecapView, GENERATED_FIELDS } from '../../services/recaps/buildRecapView.js';
import { pickFields } from '../../services/records/ownerFields.js';
import { useTimeZone } from '../useProfile.js';
import { useRecords } from '../useRecords.js';
import { useServices } from '../useServices.js';
import { useRecapUpdates } from './useRecapUpdates.js';

/** Leaves out `userNotes`, so that typing does not scan the journal at each keystroke. */
function useGeneratedFields(occurrence) {
  const { records } = useServices();
  const selectFields = () =>
    pickFields(records.getLoaded('recaps', getRecapId(occurrence)) ?? {}, GENERATED_FIELDS);
  return useStore(records.getStore('recaps'), useShallow(selectFields));
}

function useJournal() {
  const appointments = useRecords('appointments');
  const sessions = useRecords('sessions');
  const keyMoments = useRecords('keyMoments');
  const topics = useRecords('topics');
  const topicMentions = useRecords('topicMentions');
  const reflections = useRecords('reflections');
  const homework = useRecords('homework');
  const moodEntries = useRecords('moodEntries');
  return useMemo(() => {
    const journal = {
      appointments,
      sessions,
      keyMoments,
      topics,
      topicMentions,
      reflections,
      homework,
      moodEntries,
    };
    return Object.values(journal).includes(undefined) ? undefined : journal;
  }, [
    appointments,
    sessions,
    keyMoments,
    topics,
    topicMentions,
    reflections,
    homework,
    moodEntries,
  ]);
}

/** Returns the result of `buildRecapView` for `occurrence`, or undefined while records load. */
export function useRecapView(occurrence) {
  const { recaps } = useServices();
  const timeZone = useTimeZone();
  const recap = useGeneratedFields(occurrence);
  const journal = useJournal();
  useRecapUpdates(occurrence);
  useEffect(() => {
    recaps.refresh();
  }, [recaps]);
  return useMemo(
    () => journal && buildRecapView({ journal, recap, occurrence, timeZone }),
    [journal, recap, occurrence, timeZone],
  );
}
