import {
  getRecapPeriod,
  hasNewRecords,
  listCoveredSessions,
  selectRecapRecords,
  sortNewestFirst,
} from 'afterword-functions/domain/recap';
import { mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';

const TEXT_FIELDS = { keyMoments: 'quote', reflections: 'body', homework: 'text' };
export const GENERATED_FIELDS = ['summary', 'highlights', 'bringUp', 'sessionIds', 'generatedAt'];

const MAX_EXCERPT_LENGTH = 300;

function findRecord(records, id) {
  return records.find((record) => record.id === id) ?? null;
}

function canResurface(journal, sessionId) {
  return findRecord(journal.sessions, sessionId)?.canResurface === true;
}

function createExcerpt(text) {
  if (text === undefined || mentionsSelfHarm(text)) return null;
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : characters.join('');
}

/**
 * Adds to each `{ collection, id }` its `record` and an `excerpt`, which is null for self-harm
 * language. A record that was deleted, let go or must not resurface is dropped.
 */
function resolveSources(journal, sources) {
  return sources.flatMap((source) => {
    const { collection, id } = source;
    const record = findRecord(journal[collection], id);
    if (record === null || record.status === 'dismissed') return [];
    if (collection === 'keyMoments' && !canResurface(journal, record.sessionId)) return [];
    return { ...source, record, excerpt: createExcerpt(record[TEXT_FIELDS[collection]]) };
  });
}

function listMarkedSources(journal, period) {
  const sources = ['reflections', 'keyMoments'].flatMap((collection) =>
    journal[collection]
      .filter(({ bringUpAt }) => bringUpAt !== null && bringUpAt >= period.startAt)
      .map(({ id, bringUpAt }) => ({ collection, id, bringUpAt })),
  );
  return sortNewestFirst(sources, 'bringUpAt').reverse();
}

/** The generated fields count only while every session behind them may still resurface. */
function isGenerated(journal, recap) {
  return Boolean(recap.generatedAt) && recap.sessionIds.every((id) => canResurface(journal, id));
}

/**
 * Returns what the recap screen shows, from `journal`, the records by collection, and the
 * generated fields of `recap`. Progress and marked items do not depend on those fields.
 */
export function buildRecapView({ journal, recap, occurrence, timeZone }) {
  const period = getRecapPeriod({ appointments: journal.appointments, occurrence, timeZone });
  const selection = selectRecapRecords(journal, period);
  const { homework, moodEntries } = selection;
  const generated = isGenerated(journal, recap) ? recap : null;
  const markedSources = listMarkedSources(journal, period);
  const suggestions = (generated?.bringUp ?? []).filter(
    ({ id }) => !markedSources.some((source) => source.id === id),
  );
  return {
    previousOccurrence: period.previous,
    isGenerated: generated !== null,
    hasNewData: hasNewRecords(selection, period) || markedSources.length > 0,
    summary: generated?.summary ?? null,
    highlights: resolveSources(journal, generated?.highlights ?? []),
    markedItems: resolveSources(journal, markedSources),
    suggestedItems: resolveSources(journal, suggestions),
    hasUnreadySession: listCoveredSessions(journal, period).some(
      ({ collection, record }) =>
        collection === 'sessions' && !['ready', 'recording'].includes(record.status),
    ),
    doneCount: homework.filter(({ status }) => status === 'done').length,
    homeworkCount: homework.length,
    moodEntries,
  };
}
