import { findPreviousOccurrence } from './appointments.js';
import { canResurfaceHomework } from './resurfacing.js';
import { sortNewestFirst } from './sorting.js';

const RECAP_LEAD_MS = 86_400_000;
const EARLIEST_INSTANT = new Date(0).toISOString();

/** A recording that starts this long before an appointment still belongs to it. */
const EARLY_RECORDING_MS = 2 * 3_600_000;

export const MAX_COVERED_SESSION_COUNT = 3;

export function getRecapId({ appointmentId, date }) {
  return `${appointmentId}_${date}`;
}

/** Returns whether `occurrence` starts within 24 hours of the Date `now`, or has started. */
export function isRecapDue({ occurrence, now }) {
  return occurrence.startsAt - now <= RECAP_LEAD_MS;
}

/**
 * Returns the time since the last occurrence before `occurrence`, as ISO instants. Skipped dates
 * and breaks extend it. Before the first appointment it holds everything, and `previous` is null.
 */
export function getRecapPeriod({ appointments, occurrence, timeZone }) {
  const now = new Date(occurrence.startsAt - 1);
  const previous = findPreviousOccurrence({ appointments, now, timeZone });
  if (previous === null) {
    return { previous, startAt: EARLIEST_INSTANT, sessionsStartAt: EARLIEST_INSTANT };
  }
  return {
    previous,
    startAt: previous.startsAt.toISOString(),
    sessionsStartAt: new Date(previous.startsAt - EARLY_RECORDING_MS).toISOString(),
  };
}

/**
 * Returns the sessions and session notes of `period` as `{ collection, record, at }`, newest
 * first. If it has none, the result is the last one that happened, however long ago.
 */
export function listCoveredSessions({ sessions, reflections }, period) {
  const recorded = sessions
    .filter((session) => session.hasSpeech !== false)
    .map((record) => ({ collection: 'sessions', record, at: record.recordedAt }));
  const noted = reflections
    .filter((reflection) => reflection.kind === 'sessionNote')
    .map((record) => ({ collection: 'reflections', record, at: record.createdAt }));
  return sortNewestFirst([...recorded, ...noted], 'at')
    .filter(({ at }, index) => index === 0 || at >= period.sessionsStartAt)
    .slice(0, MAX_COVERED_SESSION_COUNT);
}

function canSummarize({ collection, record }) {
  return collection === 'reflections' || (record.status === 'ready' && record.canResurface);
}

/**
 * Returns the part of `journal`, records by collection, that a recap may draw on.
 * `coveredSessions` omits sessions that are not ready or must not resurface. All of `homework`
 * counts toward progress, but only `quotableHomework` may be shown.
 */
export function selectRecapRecords(journal, period) {
  const { startAt } = period;
  const coveredSessions = listCoveredSessions(journal, period).filter(canSummarize);
  const reflections = journal.reflections.filter(
    ({ kind, createdAt }) => kind === 'reflection' && createdAt >= startAt,
  );
  const homework = journal.homework.filter(
    ({ status, doneAt }) => status === 'open' || (status === 'done' && doneAt >= startAt),
  );
  const coveredIds = new Set(coveredSessions.map(({ record }) => record.id));
  const sourceIds = new Set([...coveredIds, ...reflections.map(({ id }) => id)]);
  return {
    coveredSessions,
    reflections,
    keyMoments: journal.keyMoments.filter(({ sessionId }) => coveredIds.has(sessionId)),
    topics: journal.topics,
    topicMentions: journal.topicMentions.filter(({ sourceId }) => sourceIds.has(sourceId)),
    homework,
    quotableHomework: homework.filter((item) => canResurfaceHomework(item, journal.sessions)),
    moodEntries: journal.moodEntries.filter(({ at }) => at >= startAt),
  };
}

/** Returns whether the result of `selectRecapRecords` holds anything from within `period`. */
export function hasNewRecords({ coveredSessions, reflections, moodEntries, homework }, period) {
  return (
    coveredSessions.some(({ at }) => at >= period.sessionsStartAt) ||
    reflections.length > 0 ||
    moodEntries.length > 0 ||
    homework.some(({ status, createdAt }) => status === 'done' || createdAt >= period.startAt)
  );
}
