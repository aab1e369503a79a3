/**
 * Word-level phrase matching for the lexicons. It is linear in the length of the text and uses no
 * large regular expression, because it also runs on Hermes.
 *
 * A lexicon is a string of patterns separated by commas or line breaks. In a pattern:
 *   `sad/low`   is either word        `anxi*`  is any word with that prefix (4 letters or more)
 *   `really?`   is an optional word   `_`      is any one word, and `_?` at most one
 * The first word of a pattern is required and is not `_`. Words are written as `splitWords`
 * returns them.
 */

/** The token that `splitWords` emits for sentence punctuation. `_` never matches it. */
export const SENTENCE_END = '.';

const INDEX_KEY_LENGTH = 4;
const NO_MATCHES = [];

/** Splits `text` into lowercase words without apostrophes, and `SENTENCE_END` tokens. */
export function splitWords(text) {
  const normalizedText = text
    .toLowerCase()
    .replace(/['‘’`]/g, '')
    .replace(/[!?;\n]/g, SENTENCE_END);
  return normalizedText.match(/[a-z0-9à-ÿ]+|\./g) ?? [];
}

/** Returns the set of the words in `text`. */
export function createWordSet(text) {
  return new Set(text.split(/\s+/));
}

function parseStep(source) {
  const alternatives = source.replace('?', '').split('/');
  return {
    isOptional: source.endsWith('?'),
    isWildcard: alternatives[0] === '_',
    words: new Set(alternatives.filter((word) => !word.endsWith('*'))),
    prefixes: alternatives.filter((word) => word.endsWith('*')).map((word) => word.slice(0, -1)),
  };
}

function matchesStep(step, word) {
  if (word === undefined) return false;
  if (step.isWildcard) return word !== SENTENCE_END;
  if (step.words.has(word)) return true;
  return step.prefixes.length > 0 && step.prefixes.some((prefix) => word.startsWith(prefix));
}

/** Returns the index after the match of `steps` from `stepIndex` on, or -1. */
function findMatchEnd(steps, stepIndex, words, wordIndex) {
  const step = steps[stepIndex];
  if (!step) return wordIndex;
  const endIndex = matchesStep(step, words[wordIndex])
    ? findMatchEnd(steps, stepIndex + 1, words, wordIndex + 1)
    : -1;
  return endIndex === -1 && step.isOptional
    ? findMatchEnd(steps, stepIndex + 1, words, wordIndex)
    : endIndex;
}

function getIndexKey(word) {
  return word.slice(0, INDEX_KEY_LENGTH);
}

function indexPatterns(lexicons) {
  const patternsByKey = new Map();
  for (const { patterns, ...label } of lexicons) {
    for (const source of patterns.match(/[^,\s][^,\n]*/g)) {
      const steps = source.trim().split(' ').map(parseStep);
      for (const key of new Set([...steps[0].words, ...steps[0].prefixes].map(getIndexKey))) {
        if (!patternsByKey.has(key)) patternsByKey.set(key, []);
        patternsByKey.get(key).push({ steps, label });
      }
    }
  }
  return patternsByKey;
}

function findLongestMatches(candidates, words, startIndex) {
  let matches = [];
  for (const { steps, label } of candidates) {
    const endIndex = findMatchEnd(steps, 0, words, startIndex);
    if (endIndex === -1 || endIndex < matches[0]?.endIndex) continue;
    if (endIndex > matches[0]?.endIndex) matches = [];
    if (!matches.some((match) => match.label === label)) {
      matches.push({ label, startIndex, endIndex });
    }
  }
  return matches;
}

/**
 * Compiles `lexicons`, each `{ patterns, ...label }`, into `findPhrases(words)`, which returns
 * `[{ label, startIndex, endIndex }]` in text order. The longest match at a position wins and
 * consumes its words, so a longer pattern overrides a shorter one: "work out" is not "work".
 */
export function createPhraseMatcher(lexicons) {
  const patternsByKey = indexPatterns(lexicons);

  return function findPhrases(words) {
    const phrases = [];
    let index = 0;
    while (index < words.length) {
      const candidates = patternsByKey.get(getIndexKey(words[index]));
      const matches = candidates ? findLongestMatches(candidates, words, index) : NO_MATCHES;
      if (matches.length > 0) phrases.push(...matches);
      index = matches[0]?.endIndex ?? index + 1;
    }
    return phrases;
  };
}
