import { detectSelfHarmLanguage } from '../../domain/selfHarm.js';
import { createTopic, detectThemes, FALLBACK_THEME_ID } from '../../domain/themes.js';

const QUESTIONS = [
  'What stayed with you about TOPIC?',
  'Where did TOPIC show up this week?',
  'What is still unsaid about TOPIC?',
];

/** Extracts key moments, themes, homework and prompts from timed transcript segments. */
export function analyzeTranscript({ segments, markerOffsetsSec = [] }) {
  const text = segments.map((segment) => segment.text).join(' ');
  if (!text.trim()) {
    return { keyMoments: [], themes: [], homework: [], prompts: [], hasSelfHarmLanguage: false };
  }
  const detectedThemes = detectThemes(text);
  const themes = detectedThemes.length
    ? detectedThemes
    : [{ themeId: FALLBACK_THEME_ID, score: 0 }];
  const { themeId } = themes[0];
  const marked = markerOffsetsSec
    .map((offsetSec) => segments.findLast((segment) => segment.startSec <= offsetSec))
    .filter(Boolean)
    .map(({ startSec, text: quote }) => ({
      startSec,
      quote,
      note: 'You marked this',
      source: 'marker',
    }));
  const picked = segments
    .filter((segment) => /\bi (feel|felt|want|need|think|realized?)\b/i.test(segment.text))
    .filter((segment) => !detectSelfHarmLanguage(segment.text))
    .slice(0, 8)
    .map(({ startSec, text: quote }) => ({
      startSec,
      quote,
      note: 'A feeling put into words',
      source: 'analysis',
    }));
  return {
    keyMoments: [...marked, ...picked],
    themes,
    homework: [],
    prompts: QUESTIONS.map((question, index) => ({
      bankPromptId: `general-${index}`,
      themeId,
      text: question.replace('TOPIC', createTopic(themeId).name.toLowerCase()),
    })),
    hasSelfHarmLanguage: detectSelfHarmLanguage(text),
  };
}
