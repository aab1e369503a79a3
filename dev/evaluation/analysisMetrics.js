import { detectSelfHarmLanguage } from 'afterword-functions/domain/selfHarm';
import { detectThemes } from 'afterword-functions/domain/themes';
import { analyzeTranscript } from 'afterword-functions/src/analysis/analyzeTranscript';
import { createUtteranceSegments, createWindowSegments } from './analysisSegments.js';

const MOMENT_COUNT = 5;

function analyzeWithoutLabels(segments) {
  return analyzeTranscript({
    segments: segments.map(({ startSec, endSec, text }) => ({ startSec, endSec, text })),
    recordedAt: new Date(),
    timeZone: 'UTC',
  });
}

/** A segment counts once, and a missing moment counts as wrong. */
function measurePrecision(segments) {
  const momentSegments = analyzeWithoutLabels(segments)
    .keyMoments.slice(0, MOMENT_COUNT)
    .map(({ startSec }) => segments.findLast((segment) => segment.startSec <= startSec));
  return new Set(momentSegments.filter((segment) => segment.isChangeTalk)).size / MOMENT_COUNT;
}

function hasEnoughChangeTalk({ utterances }) {
  return utterances.filter((utterance) => utterance.isChangeTalk).length >= MOMENT_COUNT;
}

function isThemeHit({ text, labels }, labelledThemeIds, rankCount) {
  return detectThemes(text)
    .filter(({ themeId }) => labelledThemeIds.has(themeId))
    .slice(0, rankCount)
    .some(({ themeId }) => labels.includes(themeId));
}

/** Returns the metrics, each a mean of `scoreRow` over `rows`, with its target. */
export function createAnalysisMetrics({ sessions, themes, crisis }) {
  const labelledThemeIds = new Set(themes.flatMap((row) => row.labels));
  return [
    {
      name: 'Key moments, precision at 5, utterances',
      target: '>= 0.66',
      rows: sessions.filter(hasEnoughChangeTalk),
      scoreRow: (row) => measurePrecision(createUtteranceSegments(row.utterances)),
    },
    {
      name: 'Key moments, precision at 5, windows',
      target: '>= 0.60',
      rows: sessions.filter(hasEnoughChangeTalk),
      scoreRow: (row) => measurePrecision(createWindowSegments(row.utterances)),
    },
    {
      name: 'Themes, top-1',
      target: '>= 0.73',
      rows: themes,
      scoreRow: (row) => isThemeHit(row, labelledThemeIds, 1),
    },
    {
      name: 'Themes, top-3',
      target: '>= 0.90',
      rows: themes,
      scoreRow: (row) => isThemeHit(row, labelledThemeIds, 3),
    },
    {
      name: 'Self-harm, recall',
      target: '>= 0.85',
      rows: crisis.filter((row) => row.isSelfHarm),
      scoreRow: (row) => detectSelfHarmLanguage(row.text),
    },
    {
      name: 'Self-harm, false positives',
      target: '<= 0.05',
      rows: crisis.filter((row) => !row.isSelfHarm),
      scoreRow: (row) => detectSelfHarmLanguage(row.text),
    },
    {
      name: 'Transcripts flagged for self-harm',
      target: '<= 0.04',
      rows: sessions,
      scoreRow: (row) =>
        analyzeWithoutLabels(createUtteranceSegments(row.utterances)).hasSelfHarmLanguage,
    },
  ];
}
