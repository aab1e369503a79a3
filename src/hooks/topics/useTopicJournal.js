import { useMemo } from 'react';
import { useToday } from '../useNow.js';
import { useTimeZone } from '../useProfile.js';
import { useRecords } from '../useRecords.js';

/** Returns the arguments of `countTopics` except `period`, or undefined while they load. */
export function useTopicJournal() {
  const topics = useRecords('topics');
  const mentions = useRecords('topicMentions');
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(
    () => topics && mentions && { topics, mentions, today, timeZone },
    [topics, mentions, today, timeZone],
  );
}
