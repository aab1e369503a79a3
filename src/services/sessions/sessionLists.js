import { insertMonthHeaders } from '../../utils/datedLists.js';

export function sortNewestFirst(sessions) {
  return [...sessions].sort((a, b) => (a.recordedAt < b.recordedAt ? 1 : -1));
}

/** Returns list items, newest first: `{ id, monthStartDate }` before each month's `{ id, session }`. */
export function groupSessionsByMonth(sessions, timeZone) {
  const items = sortNewestFirst(sessions).map((session) => ({ id: session.id, session }));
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

/** Mentions carry no score, but the default title names the strongest topics, so those go first. */
export function sortTopics(entries, { defaultTitle }) {
  const title = defaultTitle?.toLowerCase() ?? '';
  function getRank({ topic }) {
    const titleIndex = title.indexOf(topic.name.toLowerCase());
    return titleIndex === -1 ? title.length : titleIndex;
  }
  return [...entries].sort(
    (a, b) => getRank(a) - getRank(b) || (a.topic.name < b.topic.name ? -1 : 1),
  );
}
