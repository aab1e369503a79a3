import { useMemo } from 'react';
import { searchRecords } from '../../services/search/searchRecords.js';
import { useRecords } from '../useRecords.js';

/** Returns the sections of `searchRecords` for `terms`, or undefined while the records load. */
export function useRecordSearch(terms) {
  const sessions = useRecords('sessions');
  const keyMoments = useRecords('keyMoments');
  const reflections = useRecords('reflections');
  const homework = useRecords('homework');
  const moodEntries = useRecords('moodEntries');
  return useMemo(() => {
    const journal = { sessions, keyMoments, reflections, homework, moodEntries };
    return Object.values(journal).includes(undefined) ? undefined : searchRecords(journal, terms);
  }, [sessions, keyMoments, reflections, homework, moodEntries, terms]);
}
