import {
  canResurfaceHomework,
  recordMentionsSelfHarm,
} from 'afterword-functions/domain/resurfacing';
import { mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';
import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { listOpenPrompts } from '../prompts/openPrompts.js';

const RECENT_MS = 21 * 86_400_000;
const MAX_THEME_SUBJECT_COUNT = 4;

export const SUBJECT_COLLECTIONS = [
  'homework',
  'prompts',
  'reflections',
  'sessions',
  'topicMentions',
  'topics',
];

function listHomeworkSubjects({ homework, sessions }) {
  return sortNewestFirst(
    homework.filter(({ status }) => status === 'open'),
    'createdAt',
  )
    .filter((item) => canResurfaceHomework(item, sessions))
    .map(({ id, text, dueDate }) => ({ type: 'homework', text, dueDate, url: `/homework/${id}` }));
}

function listRecentPrompts(journal, since) {
  return listOpenPrompts({ ...journal, dismissedGeneralPromptIds: [] }).filter(
    (prompt) => prompt.sourceSessionId && prompt.createdAt >= since,
  );
}

/** A source with self-harm language contributes no topic, since the topic may be its subject. */
function listRecentTopics({ sessions, reflections, topicMentions, topics }, since) {
  const sessionIds = new Set(
    sessions
      .filter((session) => session.canResurface && !session.hasSelfHarmLanguage)
      .map((session) => session.id),
  );
  const reflectionsById = new Map(
    reflections
      .filter((reflection) => reflection.createdAt >= since)
      .map((reflection) => [reflection.id, reflection]),
  );
  const canContribute = (sourceId) =>
    sessionIds.has(sourceId) ||
    (reflectionsById.has(sourceId) && !recordMentionsSelfHarm(reflectionsById.get(sourceId)));

  const mentions = topicMentions.filter(({ at }) => at >= since);
  const topicIds = new Set();
  for (const { topicId, sourceId } of sortNewestFirst(mentions, 'at')) {
    // Reading a reflection is the costly part, so each topic stops at its first source.
    if (!topicIds.has(topicId) && canContribute(sourceId)) topicIds.add(topicId);
  }
  return [...topicIds].flatMap((topicId) => topics.filter((topic) => topic.id === topicId));
}

/** A recent theme is raised through its open prompt, or else through its topic page. */
function listThemeSubjects(journal, since) {
  const prompts = listRecentPrompts(journal, since);
  const topics = listRecentTopics(journal, since).filter(
    ({ id, name }) => !mentionsSelfHarm(name) && !prompts.some(({ themeId }) => themeId === id),
  );
  return [
    ...prompts.map(({ id, text }) => ({
      type: 'prompt',
      text,
      url: `/reflection/new?promptId=${id}`,
    })),
    ...topics.map(({ id, name }) => ({ type: 'topic', text: name, url: `/topics/${id}` })),
  ].slice(0, MAX_THEME_SUBJECT_COUNT);
}

/**
 * Returns what nudges may be about, as `[{ type, text, url, dueDate? }]`: open homework and recent
 * themes. `journal` holds the records of each of SUBJECT_COLLECTIONS.
 */
export function listSubjects(journal, now) {
  const since = new Date(now.getTime() - RECENT_MS).toISOString();
  return [...listHomeworkSubjects(journal), ...listThemeSubjects(journal, since)];
}
