import { DAILY_LIFE_THEMES, NEUTRAL_PATTERNS } from './lexicons/dailyLifeThemes.js';
import { INNER_LIFE_THEMES } from './lexicons/innerLifeThemes.js';
import { RELATIONSHIP_THEMES } from './lexicons/relationshipThemes.js';
import { createPhraseMatcher, splitWords } from './phraseMatcher.js';

/** The theme of a session in which no other theme is detected. */
export const FALLBACK_THEME_ID = 'everyday';

// Each theme's colorIndex differs from those of the themes that it most often occurs with.
// prettier-ignore
const TOPIC_COLORS = [
  '#9CCBFA', '#C7B8FA', '#FFC0AB', '#A5E2C3', '#FFDF94', '#F9B6D2',
  '#9BE0E6', '#CFE59C', '#E2C4A8', '#B9C4F7', '#F3B3B0', '#C5D3E0',
];

const DETECTABLE_THEMES = { ...INNER_LIFE_THEMES, ...RELATIONSHIP_THEMES, ...DAILY_LIFE_THEMES };
const THEMES = {
  ...DETECTABLE_THEMES,
  [FALLBACK_THEME_ID]: { name: 'Everyday life', colorIndex: 11 },
};

export const THEME_IDS = Object.keys(THEMES);

const TIER_WEIGHTS = { strong: 3, medium: 1.5, weak: 0.5 };
const MAX_THEME_COUNT = 6;
const MIN_SCORE = 0.75;
// People tend to name their subject first.
const OPENING_WORD_COUNT = 15;
const OPENING_FACTOR = 2;
const MIN_SHARE_OF_BEST_SCORE = 0.1;
/** Passing mentions add up in a long text, so its minimum score is √wordCount times this. */
const MIN_SCORE_PER_ROOT_WORD = 0.14;

const findPhrases = createPhraseMatcher([
  ...Object.entries(DETECTABLE_THEMES).flatMap(([themeId, theme]) =>
    Object.entries(TIER_WEIGHTS).map(([tier, weight]) => ({
      themeId,
      weight: weight * (theme.scale ?? 1),
      patterns: theme[tier],
    })),
  ),
  { themeId: null, patterns: NEUTRAL_PATTERNS },
]);

/** The nth use of a phrase adds weight / √n, so varied evidence beats one repeated word. */
function scoreThemes(words) {
  const scores = new Map();
  const useCounts = new Map();
  for (const { label, startIndex, endIndex } of findPhrases(words)) {
    if (label.themeId === null) continue;
    const key = `${label.themeId} ${words.slice(startIndex, endIndex).join(' ')}`;
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    const weight = startIndex < OPENING_WORD_COUNT ? label.weight * OPENING_FACTOR : label.weight;
    scores.set(label.themeId, (scores.get(label.themeId) ?? 0) + weight / Math.sqrt(useCount));
  }
  return Array.from(scores, ([themeId, score]) => ({ themeId, score }));
}

/** Returns up to six themes of `text` as `[{ themeId, score }]`, best first. */
export function detectThemes(text) {
  const words = splitWords(text);
  const themes = scoreThemes(words).sort((left, right) => right.score - left.score);
  if (themes.length === 0 || themes[0].score < MIN_SCORE) return [];
  const minScore = Math.max(
    MIN_SCORE,
    themes[0].score * MIN_SHARE_OF_BEST_SCORE,
    Math.sqrt(words.length) * MIN_SCORE_PER_ROOT_WORD,
  );
  return themes
    .filter(({ score }, index) => index === 0 || score >= minScore)
    .slice(0, MAX_THEME_COUNT);
}

/** Returns the initial `{ name, color }` of the topic for `themeId`. */
export function createTopic(themeId) {
  if (!THEME_IDS.includes(themeId)) {
    throw new RangeError(`themeId must be one of THEME_IDS, received ${themeId}`);
  }
  const { name, colorIndex } = THEMES[themeId];
  return { name, color: TOPIC_COLORS[colorIndex] };
}
