import { mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';
import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { groupTopicsBySession, sortTopics } from '../sessions/sessionLists.js';
import { listMilestones } from './milestones.js';

function isQuotable(text) {
  return !mentionsSelfHarm(text);
}

function toSources(collection, records, instantField) {
  return records.map((record) => ({ collection, record, at: record[instantField] }));
}

function toEntry(type, source, content) {
  return { ...source, id: `${type}/${source.record.id}`, type, ...content };
}

function groupMomentsBySession(keyMoments) {
  const momentsBySessionId = new Map();
  for (const moment of [...keyMoments].sort((left, right) => left.rank - right.rank)) {
    const moments = momentsBySessionId.get(moment.sessionId) ?? [];
    momentsBySessionId.set(moment.sessionId, [...moments, moment]);
  }
  return momentsBySessionId;
}

/** Returns a function from a source to its entries, with only the text that may be shown again. */
function createEntryBuilder({ sessions, keyMoments, topics, topicMentions }) {
  const momentsBySessionId = groupMomentsBySession(keyMoments);
  const quotableTopics = topics.filter(({ name }) => isQuotable(name));
  const topicsBySessionId = groupTopicsBySession(topicMentions, quotableTopics);
  const hiddenSessionIds = new Set(
    sessions.filter(({ canResurface }) => !canResurface).map(({ id }) => id),
  );

  function buildSessionEntries(source) {
    const { record: session, at } = source;
    if (!session.canResurface) return [toEntry('session', source, { text: null, topics: [] })];
    const title = session.title ?? session.defaultTitle;
    const sessionTopics = sortTopics(topicsBySessionId.get(session.id) ?? [], session);
    const sessionEntry = toEntry('session', source, {
      text: title && isQuotable(title) ? title : null,
      topics: sessionTopics.map(({ topic }) => topic),
    });
    const moment = momentsBySessionId.get(session.id)?.find(({ quote }) => isQuotable(quote));
    if (!moment) return [sessionEntry];
    const momentSource = { collection: 'keyMoments', record: moment, at };
    return [sessionEntry, toEntry('insight', momentSource, { text: moment.quote })];
  }

  function buildHomeworkEntries(source) {
    const { sessionId, text } = source.record;
    if (hiddenSessionIds.has(sessionId) || !isQuotable(text)) return [];
    return [toEntry('homework', source, { text })];
  }

  return (source) =>
    source.collection === 'sessions' ? buildSessionEntries(source) : buildHomeworkEntries(source);
}

/**
 * Returns the newest `limit` entries of `journal`, which holds records by collection. An entry is
 * `{ id, type, at, collection, record }`, where `record` is the source that it opens, and has:
 *
 * - `session`: `text` (null when the title is withheld) and `topics`.
 * - `insight`: `text`, the session's best-ranked moment. `homework`: `text`.
 * - `milestone`: `count`.
 *
 * No text mentions self-harm or comes from a session that may not resurface.
 */
export function buildTimeline(journal, limit = Infinity) {
  const sessions = toSources(
    'sessions',
    journal.sessions.filter(
      ({ status, hasSpeech }) => status !== 'recording' && hasSpeech !== false,
    ),
    'recordedAt',
  );
  const homework = toSources(
    'homework',
    journal.homework.filter(({ status, doneAt }) => status === 'done' && doneAt !== null),
    'doneAt',
  );
  const reflections = toSources('reflections', journal.reflections, 'createdAt');
  const milestones = [sessions, homework, reflections].flatMap(listMilestones);

  // The self-harm check is the costly part, so it stops once `limit` entries are found.
  const buildEntries = createEntryBuilder(journal);
  const entries = [];
  for (const source of sortNewestFirst([...sessions, ...homework], 'at')) {
    if (entries.length >= limit) break;
    entries.push(...buildEntries(source));
  }
  return sortNewestFirst([...milestones, ...entries], 'at').slice(0, limit);
}
