/**
 * Scores wording that has a meaning only in combination: "blade", "urges" and "long sleeves".
 *
 * A frame is `{ radiusWordCount, minScore, core, context }`. `core` and `context` map the name of a
 * concept to `[weight, patterns]`, in the syntax of ./phraseMatcher.js. A frame matches when the
 * concepts within `radiusWordCount` of a core concept weigh `minScore`. A negative weight is
 * evidence of another meaning.
 */

import { createPhraseMatcher } from './phraseMatcher.js';

/** A second wording of a concept adds this share of its weight, and a third adds nothing. */
const SECOND_WORDING_SHARE = 0.5;
// Words coincide by chance more often in a text as long as a transcript, so it needs more evidence.
const LONG_TEXT_WORD_COUNT = 500;
const LONG_TEXT_EXTRA_SCORE = 0.5;

function listConcepts(concepts, isCore) {
  return Object.values(concepts).map(([weight, patterns]) => ({ weight, patterns, isCore }));
}

function sumConceptWeights(phrases) {
  const textsByConcept = new Map();
  for (const { label, text } of phrases) {
    textsByConcept.set(label, (textsByConcept.get(label) ?? new Set()).add(text));
  }
  let score = 0;
  for (const [{ weight }, texts] of textsByConcept) {
    score += texts.size > 1 ? weight * (1 + SECOND_WORDING_SHARE) : weight;
  }
  return score;
}

/** Returns the highest score of a core phrase in `phrases`, which are in text order, or 0. */
function findBestScore(phrases, radiusWordCount) {
  let bestScore = 0;
  let firstIndex = 0;
  let endIndex = 0;
  for (const { label, startIndex } of phrases) {
    if (!label.isCore) continue;
    while (phrases[firstIndex].startIndex < startIndex - radiusWordCount) firstIndex += 1;
    while (phrases[endIndex]?.startIndex <= startIndex + radiusWordCount) endIndex += 1;
    bestScore = Math.max(bestScore, sumConceptWeights(phrases.slice(firstIndex, endIndex)));
  }
  return bestScore;
}

/**
 * Compiles `frame` into `matchesFrame(words, isExcluded)`. Evidence for which `isExcluded(phrase)`
 * is true does not count.
 */
export function createFrameMatcher({ radiusWordCount, minScore, core, context }) {
  const findPhrases = createPhraseMatcher([
    ...listConcepts(core, true),
    ...listConcepts(context, false),
  ]);

  return function matchesFrame(words, isExcluded) {
    const phrases = findPhrases(words)
      .filter((phrase) => phrase.label.weight < 0 || !isExcluded(phrase))
      .map((phrase) => ({
        ...phrase,
        text: words.slice(phrase.startIndex, phrase.endIndex).join(' '),
      }));
    const extraScore = words.length > LONG_TEXT_WORD_COUNT ? LONG_TEXT_EXTRA_SCORE : 0;
    return findBestScore(phrases, radiusWordCount) >= minScore + extraScore;
  };
}
