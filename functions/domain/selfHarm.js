import { createPhraseMatcher, splitWords } from './phraseMatcher.js';

const findPhrases = createPhraseMatcher([
  {
    patterns: `suicid*, self harm*, kill/killing/hurt/hurting/cut/cutting myself, want to die,
      end/ending my life, end/ending it all, better off dead, better off without me`,
  },
]);

/** Returns whether `text` contains language about suicide or self-harm. */
export function detectSelfHarmLanguage(text) {
  return findPhrases(splitWords(text)).length > 0;
}
