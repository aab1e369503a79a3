import { hasNewRecords, selectRecapRecords } from '../../domain/recap.js';
import { mentionsSelfHarm } from '../../domain/selfHarm.js';
import { rankTopics } from './rankTopics.js';
import { suggestBringUp } from './suggestBringUp.js';

const SUMMARY_TOPIC_COUNT = 2;

function writeSummary(sessionCount, sessionTopics) {
  if (sessionCount === 0) return null;
  const subject = sessionTopics
    .slice(0, SUMMARY_TOPIC_COUNT)
    .map(({ inlineName }) => inlineName)
    .join(' and ');
  if (sessionCount === 1) return subject ? `Mostly about ${subject}.` : 'No one theme stood out.';
  return subject
    ? `${sessionCount} sessions, mostly about ${subject}.`
    : `${sessionCount} sessions.`;
}

/** A recorded session is represented by its best moment, and a session note by itself. */
function findHighlight({ collection, record }, moments) {
  if (collection === 'reflections') return { collection, id: record.id };
  const moment = moments.find(({ sessionId }) => sessionId === record.id);
  return moment ? { collection: 'keyMoments', id: moment.id } : { collection, id: record.id };
}

/**
 * Returns the generated fields of a recap. They refer to journal text by `{ collection, id }` and
 * never copy it, so text that the user edits or deletes does not live on in a recap.
 */
export function buildRecap({ journal, period, occurrence, now, timeZone }) {
  const selection = selectRecapRecords(journal, period);
  const { coveredSessions } = selection;
  const sessionTopics = rankTopics(
    selection,
    coveredSessions.map(({ record }) => record),
  );
  const moments = selection.keyMoments
    .filter(({ quote }) => !mentionsSelfHarm(quote))
    .sort((first, second) => first.rank - second.rank);
  const highlights = coveredSessions.map((session) => findHighlight(session, moments));
  const hasNewData = hasNewRecords(selection, period);
  return {
    summary: writeSummary(coveredSessions.length, sessionTopics),
    highlights,
    hasNewData,
    bringUp: hasNewData
      ? suggestBringUp({ selection, sessionTopics, moments, highlights, occurrence, now, timeZone })
      : [],
    sessionIds: coveredSessions
      .filter(({ collection }) => collection === 'sessions')
      .map(({ record }) => record.id),
    generatedAt: now.toISOString(),
  };
}
