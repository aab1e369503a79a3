import { getLocalDate } from '../../domain/localDates.js';
import { detectSelfHarmLanguage } from '../../domain/selfHarm.js';
import { detectThemes, FALLBACK_THEME_ID } from '../../domain/themes.js';
import { isGarbled } from './grammar.js';
import { findHomework } from './homework.js';
import { findKeyMoments } from './keyMoments.js';
import { createPrompts } from './prompts.js';
import { flagSensitiveSentences } from './sensitiveSentences.js';
import { splitSentences } from './sentences.js';

/** A short session reports three themes at most, and one more for about each ten minutes of speech. */
const BASE_THEME_COUNT = 3;
const WORDS_PER_EXTRA_THEME = 1_200;

function selectLeadingThemes(themes, sentences) {
  const wordCount = sentences.reduce((total, { words }) => total + words.length, 0);
  return themes.slice(0, BASE_THEME_COUNT + Math.floor(wordCount / WORDS_PER_EXTRA_THEME));
}

function detectSessionThemes(text) {
  const themes = detectThemes(text);
  return themes.length > 0 ? themes : [{ themeId: FALLBACK_THEME_ID, score: 0 }];
}

/**
 * Extracts what mattered from a transcript. Every quote is verbatim, and the result is
 * deterministic. docs/analysis.md describes the method.
 *
 * @param {object} parameters
 * @param {{ startSec: number, endSec: number, text: string }[]} parameters.segments In time order.
 * @param {number[]} [parameters.markerOffsetsSec] When the user marked a moment.
 * @param {string[]} [parameters.usedPromptIds] Each earlier `bankPromptId`, oldest first.
 * @param {Date} parameters.recordedAt
 * @param {string} parameters.timeZone
 * @param {string | null} [parameters.nextAppointmentDate] The due date when none was said.
 */
export function analyzeTranscript({
  segments,
  markerOffsetsSec = [],
  usedPromptIds = [],
  recordedAt,
  timeZone,
  nextAppointmentDate = null,
}) {
  const sentences = flagSensitiveSentences(splitSentences(segments));
  if (sentences.length === 0) {
    return { keyMoments: [], themes: [], homework: [], prompts: [], hasSelfHarmLanguage: false };
  }

  const text = sentences.map((sentence) => sentence.text).join(' ');
  const detectedThemes = detectSessionThemes(text);
  const themes = selectLeadingThemes(detectedThemes, sentences);
  const themeIds = detectedThemes.map((theme) => theme.themeId);
  const keyMoments = findKeyMoments({ sentences, markerOffsetsSec, themeIds });
  const quotableMoments = isGarbled(sentences.flatMap((sentence) => sentence.words))
    ? []
    : keyMoments.filter((moment) => moment.isQuotable);
  const recordedDate = getLocalDate(recordedAt, timeZone);
  return {
    keyMoments: keyMoments.map(({ startSec, quote, note, source }) => ({
      startSec,
      quote,
      note,
      source,
    })),
    themes,
    homework: findHomework({ sentences, recordedDate, nextAppointmentDate }),
    prompts: createPrompts({ themes, quotableMoments, usedPromptIds }),
    hasSelfHarmLanguage: detectSelfHarmLanguage(text),
  };
}
