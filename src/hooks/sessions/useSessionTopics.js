import { useMemo } from 'react';
import { groupTopicsBySession } from '../../services/sessions/sessionLists.js';
import { useRecords } from '../useRecords.js';

/** Returns `getTopics(sessionId)`, which returns `[{ mention, topic }]`. */
export function useSessionTopics() {
  const mentions = useRecords('topicMentions');
  const topics = useRecords('topics');
  return useMemo(() => {
    const topicsBySessionId = groupTopicsBySession(mentions ?? [], topics ?? []);
    return (sessionId) => topicsBySessionId.get(sessionId) ?? [];
  }, [mentions, topics]);
}
