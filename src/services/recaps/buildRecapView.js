import {
  getRecapPeriod,
  hasNewRecords,
  listCoveredSessions,
  selectRecapRecords,
} from 'afterword-functions/domain/recap';
import { canResurfaceHomework, canResurfaceSession } from 'afterword-functions/domain/resurfacing';
import { mentionsSelfHarm } from 'afterword-functions/domain/selfHarm';
import { sortNewestFirst } from 'afterword-functions/domain/sorting';
import { createExcerpt } from '../../utils/excerpt.js';
import { getSourceText } from './sourceText.js';

export const GENERATED_FIELDS = ['summary', 'highlights', 'bringUp', 'sessionIds', 'generatedAt'];

function findRecord(records, id) {
  return records.find((record) => record.id === id) ?? null;
}

function isWithheld({ sessions }, collection, record) {
  if (collection === 'keyMoments') return !canResurfaceSession(record.sessionId, sessions);
  if (collection !== 'homework') return false;
  return record.status === 'dismissed' || !canResurfaceHomework(record, sessions);
}

/**
 * Adds to each `{ collection, id }` its `record` and an `excerpt`, which is null for self-harm
 * language. A record that was deleted, let go or must not resurface is dropped.
 */
function resolveSources(journal, sources) {
  return sources.flatMap((source) => {
    const { collection, id } = source;
    const record = findRecord(journal[collection], id);
    if (record === null || isWithheld(journal, collection, record)) return [];
    const text = getSourceText(collection, record);
    const excerpt = text === null || mentionsSelfHarm(text) ? null : createExcerpt(text);
    return { ...source, record, excerpt };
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
  return (
    Boolean(recap.generatedAt) &&
    recap.sessionIds.every((id) => canResurfaceSession(id, journal.sessions))
  );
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
