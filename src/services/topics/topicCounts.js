import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { getPeriodBounds } from '../../utils/periods.js';

export const TOPIC_PERIODS = ['month', 'year', 'all'];

/** Fewer circles than this leave the canvas nearly empty. */
const MIN_FEATURED_TOPIC_COUNT = 3;

function selectPeriodMentions({ mentions, period, today, timeZone }) {
  if (period === 'all') return mentions;
  const { startAt, endAt } = getPeriodBounds({ period, today, timeZone });
  return mentions.filter(({ at }) => startAt <= at && at < endAt);
}

function compareByCount(left, right) {
  return right.count - left.count || (left.name < right.name ? -1 : 1);
}

/**
 * Returns the topics mentioned in `period`, most frequent first, each with `sessionCount`,
 * `reflectionCount` and their sum `count`. A source counts once for a topic, because two phones
 * can each write the same mention.
 */
export function countTopics({ topics, ...selection }) {
  const sourceIdsByTopicId = new Map(
    topics.map(({ id }) => [id, { session: new Set(), reflection: new Set() }]),
  );
  for (const { topicId, sourceType, sourceId } of selectPeriodMentions(selection)) {
    sourceIdsByTopicId.get(topicId)?.[sourceType].add(sourceId);
  }
  return topics
    .map((topic) => {
      const { session, reflection } = sourceIdsByTopicId.get(topic.id);
      const counts = { sessionCount: session.size, reflectionCount: reflection.size };
      return { ...topic, ...counts, count: session.size + reflection.size };
    })
    .filter(({ count }) => count > 0)
    .sort(compareByCount);
}

/**
 * Returns `{ period, topicCounts }` for Explore: this month, or a longer period while the month has
 * few topics and the longer one has more.
 */
export function selectFeaturedTopics(journal) {
  let featured = null;
  for (const period of TOPIC_PERIODS) {
    const topicCounts = countTopics({ ...journal, period });
    if (featured === null || topicCounts.length > featured.topicCounts.length) {
      featured = { period, topicCounts };
    }
    if (topicCounts.length >= MIN_FEATURED_TOPIC_COUNT) break;
  }
  return featured;
}

/**
 * Returns the sessions and reflections that `mentions` refer to, newest first and once each, as
 * `{ id, at, sourceType, record, mentionIds }`.
 */
export function listMentionSources({ mentions, sessions, reflections }) {
  const recordsByType = {
    session: new Map(sessions.map((session) => [session.id, session])),
    reflection: new Map(reflections.map((reflection) => [reflection.id, reflection])),
  };
  const sourcesById = new Map();
  for (const { id: mentionId, sourceType, sourceId, at } of mentions) {
    const record = recordsByType[sourceType].get(sourceId);
    if (record === undefined) continue;
    const mentionIds = [...(sourcesById.get(sourceId)?.mentionIds ?? []), mentionId];
    sourcesById.set(sourceId, { id: sourceId, at, sourceType, record, mentionIds });
  }
  return sortNewestFirst(sourcesById.values(), 'at');
}
