import { useMemo } from 'react';
import {
  countTopics,
  listMentionSources,
  TOPIC_PERIODS,
} from '../../services/topics/topicCounts.js';
import { insertMonthHeaders } from '../../utils/datedLists.js';
import { useRecords } from '../useRecords.js';
import { useTopicJournal } from './useTopicJournal.js';

/**
 * Returns `{ periodCounts, firstMentionAt, rows }`, or undefined while loading. `rows` are the
 * topic's sessions and reflections under month headers.
 */
export function useTopicDetail(topicId) {
  const journal = useTopicJournal();
  const sessions = useRecords('sessions');
  const reflections = useRecords('reflections');
  return useMemo(() => {
    if (!journal || !sessions || !reflections) return undefined;
    const mentions = journal.mentions.filter((mention) => mention.topicId === topicId);
    const sources = listMentionSources({ mentions, sessions, reflections });
    return {
      periodCounts: TOPIC_PERIODS.map((period) => ({
        period,
        count: countTopics({ ...journal, mentions, period })[0]?.count ?? 0,
      })),
      firstMentionAt: sources.at(-1)?.at ?? null,
      rows: insertMonthHeaders(sources, journal.timeZone),
    };
  }, [journal, sessions, reflections, topicId]);
}
