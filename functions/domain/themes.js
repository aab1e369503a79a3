import { DAILY_LIFE_THEMES, NEUTRAL_PATTERNS } from './lexicons/dailyLifeThemes.js';
import { INNER_LIFE_THEMES } from './lexicons/innerLifeThemes.js';
import { RELATIONSHIP_THEMES } from './lexicons/relationshipThemes.js';
import { NARROWER_THEME_IDS, SUPPORTING_THEME_IDS } from './lexicons/themeRelations.js';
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
/** Weak cues are common words, which any long text repeats. */
const MAX_WEAK_USE_COUNT = 2;
const MAX_THEME_COUNT = 6;
/** One medium cue reaches this, and one or two weak cues only with the support of a related theme. */
const MIN_EVIDENCE = 1.1;
const RELATED_SHARE = 0.25;
const MAX_RELATED_FACTOR = 2;
const NARROWER_SHARE = 0.3;
// People tend to name their subject first.
const OPENING_WORD_COUNT = 12;
const OPENING_FACTOR = 2;
const MIN_SHARE_OF_BEST_SCORE = 0.1;
/** Passing mentions add up in a long text, so its minimum score is √wordCount times this. */
const MIN_SCORE_PER_ROOT_WORD = 0.16;

const findPhrases = createPhraseMatcher([
  ...Object.entries(DETECTABLE_THEMES).flatMap(([themeId, theme]) =>
    Object.entries(TIER_WEIGHTS).map(([tier, weight]) => ({
      themeId,
      weight: weight * (theme.scale ?? 1),
      maxUseCount: tier === 'weak' ? MAX_WEAK_USE_COUNT : Infinity,
      patterns: theme[tier],
    })),
  ),
  { themeId: null, patterns: NEUTRAL_PATTERNS },
]);

/**
 * Returns a map from theme ID to `{ evidence, score }`. The nth use of a phrase adds weight / √n,
 * so varied evidence beats one repeated word. `score` also rewards an early position.
 */
function measureThemes(words) {
  const themes = new Map();
  const useCounts = new Map();
  for (const { label, startIndex, endIndex } of findPhrases(words)) {
    if (label.themeId === null) continue;
    const key = `${label.themeId} ${words.slice(startIndex, endIndex).join(' ')}`;
    const useCount = (useCounts.get(key) ?? 0) + 1;
    if (useCount > label.maxUseCount) continue;
    useCounts.set(key, useCount);
    const weight = label.weight / Math.sqrt(useCount);
    const { evidence = 0, score = 0 } = themes.get(label.themeId) ?? {};
    themes.set(label.themeId, {
      evidence: evidence + weight,
      score: score + (startIndex < OPENING_WORD_COUNT ? weight * OPENING_FACTOR : weight),
    });
  }
  return themes;
}

/** Returns `{ themeId, evidence, score }` with the support of related themes added to both. */
function addSupport(themeId, themes) {
  const { evidence = 0, score = 0 } = themes.get(themeId) ?? {};
  const sumScores = (themeIds = []) =>
    themeIds.reduce((sum, id) => sum + (themes.get(id)?.score ?? 0), 0);
  // Capped by the theme's own evidence, so that a related theme alone adds no topic.
  const relatedScore = Math.min(
    sumScores(SUPPORTING_THEME_IDS[themeId]) * RELATED_SHARE,
    evidence * MAX_RELATED_FACTOR,
  );
  const support = relatedScore + sumScores(NARROWER_THEME_IDS[themeId]) * NARROWER_SHARE;
  return { themeId, evidence: evidence + support, score: score + support };
}

/** Returns up to six themes of `text` as `[{ themeId, score }]`, best first. */
export function detectThemes(text) {
  const words = splitWords(text);
  const measuredThemes = measureThemes(words);
  const themes = Object.keys(DETECTABLE_THEMES)
    .map((themeId) => addSupport(themeId, measuredThemes))
    .filter(({ evidence }) => evidence >= MIN_EVIDENCE)
    .sort((left, right) => right.score - left.score);
  if (themes.length === 0) return [];
  const minScore = Math.max(
    themes[0].score * MIN_SHARE_OF_BEST_SCORE,
    Math.sqrt(words.length) * MIN_SCORE_PER_ROOT_WORD,
  );
  return themes
    .filter(({ score }, index) => index === 0 || score >= minScore)
    .slice(0, MAX_THEME_COUNT)
    .map(({ themeId, score }) => ({ themeId, score }));
}

/** Returns the initial `{ name, color }` of the topic for `themeId`. */
export function createTopic(themeId) {
  if (!THEME_IDS.includes(themeId)) {
    throw new RangeError(`themeId must be one of THEME_IDS, received ${themeId}`);
  }
  const { name, colorIndex } = THEMES[themeId];
  return { name, color: TOPIC_COLORS[colorIndex] };
}
