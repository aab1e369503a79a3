import { DAILY_LIFE_PROMPTS } from './promptBank/dailyLifePrompts.js';
import { INNER_LIFE_PROMPTS } from './promptBank/innerLifePrompts.js';
import { QUOTE_PROMPTS } from './promptBank/quotePrompts.js';
import { RELATIONSHIP_PROMPTS } from './promptBank/relationshipPrompts.js';
import { SUBJECT_PROMPTS } from './promptBank/subjectPrompts.js';

const PROMPT_COUNT = 3;
/** A prompt on a subject that only came up in passing would read as a mistake. */
const MIN_SHARE_OF_BEST_SCORE = 0.4;
const THEME_PROMPTS = { ...INNER_LIFE_PROMPTS, ...RELATIONSHIP_PROMPTS, ...DAILY_LIFE_PROMPTS };

function listThemePrompts(themeId) {
  const { subject, questions } = THEME_PROMPTS[themeId];
  return [
    ...questions.map((text, index) => ({ bankPromptId: `${themeId}-${index}`, themeId, text })),
    ...SUBJECT_PROMPTS.map((template, index) => ({
      bankPromptId: `subject-${index}`,
      themeId,
      text: template.replace('{subject}', subject),
    })),
  ];
}

function listQuotePrompts({ quote, kind, themeId }, mainThemeId) {
  const sentence = quote[0].toUpperCase() + quote.slice(1) + (/[.!?]$/.test(quote) ? '' : '.');
  return QUOTE_PROMPTS[kind].map((question, index) => ({
    bankPromptId: `quote-${kind}-${index}`,
    themeId: themeId ?? mainThemeId,
    text: `From your session: “${sentence}” ${question}`,
  }));
}

/** Returns the first unused prompt or, once all are used, the one used longest ago. */
function pickLeastRecentlyUsed(prompts, usedPromptIds) {
  const getLastUse = (prompt) => usedPromptIds.lastIndexOf(prompt.bankPromptId);
  return prompts.reduce((best, prompt) => (getLastUse(prompt) < getLastUse(best) ? prompt : best));
}

/**
 * Returns three prompts as `[{ bankPromptId, themeId, text }]`: one on a quote where a moment is
 * fit to quote, and the rest on the leading themes in turn.
 */
export function createPrompts({ themes, quotableMoments, usedPromptIds }) {
  const themeIds = themes
    .filter(({ score }) => score >= themes[0].score * MIN_SHARE_OF_BEST_SCORE)
    .map(({ themeId }) => themeId);
  const quotePrompt = quotableMoments
    .flatMap((moment) => listQuotePrompts(moment, themeIds[0]))
    .find((prompt) => !usedPromptIds.includes(prompt.bankPromptId));

  const prompts = quotePrompt ? [quotePrompt] : [];
  for (let index = 0; prompts.length < PROMPT_COUNT; index += 1) {
    const themePrompts = listThemePrompts(themeIds[index % themeIds.length]);
    const pickedIds = prompts.map((prompt) => prompt.bankPromptId);
    prompts.push(pickLeastRecentlyUsed(themePrompts, [...usedPromptIds, ...pickedIds]));
  }
  return prompts;
}
