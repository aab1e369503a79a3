import { createTopic } from '../../domain/themes.js';
import { MAX_SESSION_SEC, MAX_SHORT_TEXT_LENGTH } from '../../domain/limits.js';

function truncateText(text) {
  return Array.from(text).slice(0, MAX_SHORT_TEXT_LENGTH).join('');
}

/**
 * Returns the records of an analysis as `{ collectionName, id, fields }`. IDs are deterministic,
 * and values stay within the rules' limits, so that the owner can edit every record.
 */
export function buildAnalysisRecords({ sessionId, recordedAt, analysis }) {
  const keyMoments = analysis.keyMoments.map(({ startSec, quote, note, source }, rank) => ({
    collectionName: 'keyMoments',
    id: `${sessionId}_moment${rank}`,
    fields: {
      sessionId,
      startSec: Math.min(startSec, MAX_SESSION_SEC),
      quote: truncateText(quote),
      note,
      source,
      rank,
      bringUpAt: null,
      createdAt: recordedAt,
    },
  }));
  const topics = analysis.themes.map(({ themeId }) => ({
    collectionName: 'topics',
    id: themeId,
    fields: createTopic(themeId),
  }));
  const mentions = analysis.themes.map(({ themeId }) => ({
    collectionName: 'topicMentions',
    id: `${sessionId}_${themeId}`,
    fields: { topicId: themeId, sourceType: 'session', sourceId: sessionId, at: recordedAt },
  }));
  const homework = analysis.homework.map(({ text, startSec, dueDate }, index) => ({
    collectionName: 'homework',
    id: `${sessionId}_homework${index}`,
    fields: {
      text: truncateText(text),
      status: 'suggested',
      dueDate,
      doneAt: null,
      sessionId,
      startSec: Math.min(startSec, MAX_SESSION_SEC),
      createdAt: recordedAt,
    },
  }));
  const prompts = analysis.prompts.map(({ text, themeId, bankPromptId }, index) => ({
    collectionName: 'prompts',
    id: `${sessionId}_prompt${index}`,
    fields: {
      text,
      sourceSessionId: sessionId,
      themeId,
      bankPromptId,
      createdAt: recordedAt,
      dismissed: false,
    },
  }));
  return [...keyMoments, ...topics, ...mentions, ...homework, ...prompts];
}
