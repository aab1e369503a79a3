import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { insertMonthHeaders } from '../../utils/datedLists.js';

/** Returns list items, newest first: `{ id, monthStartDate }` before each month's `{ id, session }`. */
export function groupSessionsByMonth(sessions, timeZone) {
  const items = sortNewestFirst(sessions, 'recordedAt').map((session) => ({
    id: session.id,
    session,
  }));
  return insertMonthHeaders(items, timeZone, ({ session }) => session.recordedAt);
}

/** Returns a map from session ID to its `[{ mention, topic }]`. */
export function groupTopicsBySession(mentions, topics) {
  const topicsById = new Map(topics.map((topic) => [topic.id, topic]));
  const topicsBySessionId = new Map();
  for (const mention of mentions) {
    if (mention.sourceType !== 'session' || !topicsById.has(mention.topicId)) continue;
    const entries = topicsBySessionId.get(mention.sourceId) ?? [];
    // Two phones can each restore the same mention.
    if (entries.some(({ topic }) => topic.id === mention.topicId)) continue;
    entries.push({ mention, topic: topicsById.get(mention.topicId) });
    topicsBySessionId.set(mention.sourceId, entries);
  }
  return topicsBySessionId;
}

/** Orders topics as the analyzer ranked them. Those that the user added follow, by name. */
export function sortTopics(entries, { themeIds = [] }) {
  function getRank({ topic }) {
    return themeIds.includes(topic.id) ? themeIds.indexOf(topic.id) : themeIds.length;
  }
  return [...entries].sort(
    (a, b) => getRank(a) - getRank(b) || (a.topic.name < b.topic.name ? -1 : 1),
  );
}
