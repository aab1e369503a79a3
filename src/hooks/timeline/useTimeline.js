import { useMemo } from 'react';
import { buildTimeline } from '../../services/timeline/buildTimeline.js';
import { useRecords } from '../useRecords.js';

/** Returns the newest `limit` timeline entries, or all of them, or undefined while loading. */
export function useTimeline(limit) {
  const sessions = useRecords('sessions');
  const keyMoments = useRecords('keyMoments');
  const homework = useRecords('homework');
  const reflections = useRecords('reflections');
  const topics = useRecords('topics');
  const topicMentions = useRecords('topicMentions');
  return useMemo(() => {
    const journal = { sessions, keyMoments, homework, reflections, topics, topicMentions };
    return Object.values(journal).includes(undefined) ? undefined : buildTimeline(journal, limit);
  }, [sessions, keyMoments, homework, reflections, topics, topicMentions, limit]);
}
