import { useEffect } from 'react';
import { buildRecapView } from '../../services/recaps/buildRecapView.js';
import { useTimeZone } from '../useProfile.js';
import { useRecords } from '../useRecords.js';
import { useServices } from '../useServices.js';
import { useRecapUpdates } from './useRecapUpdates.js';

/** Returns the result of `buildRecapView` for `occurrence`, or undefined while records load. */
export function useRecapView(occurrence) {
  const { recaps } = useServices();
  const timeZone = useTimeZone();
  const journal = {
    appointments: useRecords('appointments'),
    sessions: useRecords('sessions'),
    keyMoments: useRecords('keyMoments'),
    topics: useRecords('topics'),
    topicMentions: useRecords('topicMentions'),
    reflections: useRecords('reflections'),
    homework: useRecords('homework'),
    moodEntries: useRecords('moodEntries'),
    recaps: useRecords('recaps'),
  };
  useRecapUpdates(occurrence);
  useEffect(() => {
    recaps.refresh();
  }, [recaps]);
  if (Object.values(journal).includes(undefined)) return undefined;
  return buildRecapView({ journal, occurrence, timeZone });
}
