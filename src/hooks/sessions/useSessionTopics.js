import { useMemo } from 'react';
import { groupTopicsBySession, sortTopics } from '../../services/sessions/sessionLists.js';
import { useRecords } from '../useRecords.js';

/** Returns `getTopics(session)`, which returns `[{ mention, topic }]`. */
export function useSessionTopics() {
  const mentions = useRecords('topicMentions');
  const topics = useRecords('topics');
  return useMemo(() => {
    const topicsBySessionId = groupTopicsBySession(mentions ?? [], topics ?? []);
    return (session) => sortTopics(topicsBySessionId.get(session.id) ?? [], session);
  }, [mentions, topics]);
}
