import {
  DISTRESS_PATTERNS,
  HARMLESS_PATTERNS,
  INDIRECT_PATTERNS,
  LOW_MOOD_PATTERNS,
} from './lexicons/contextualSelfHarmPatterns.js';
import {
  EXPLICIT_PATTERNS,
  NO_WILL_TO_LIVE_PATTERNS,
} from './lexicons/explicitSelfHarmPatterns.js';
import { createPhraseMatcher, createWordSet, SENTENCE_END, splitWords } from './phraseMatcher.js';

// Text matches when the distinct cues within one window weigh at least EXPLICIT_WEIGHT.
const EXPLICIT_WEIGHT = 3;
const INDIRECT_WEIGHT = 2;
const CUE_WINDOW_WORD_COUNT = 120;
const QUESTION_WORD_COUNT = 12;
const ANSWER_WORD_COUNT = 8;

const FILLER_WORDS = createWordSet(`just really honestly actually literally seriously simply
  sometimes even kinda truly fucking freaking finally um uh`);
const NEGATION_WORDS = createWordSet(`no not never dont didnt doesnt wont wouldnt havent hasnt isnt
  wasnt arent`);
// A negation reaches a phrase only across these words: "never had any thoughts of suicide".
// Any other word ends its scope: "I don't know why I feel suicidal" is not negated.
const NEGATION_SCOPE_WORDS = createWordSet(`a about am an any at all attempt attempted be been
  commit consider considered contemplated currently ever feel feeling felt going gonna had have
  having history intend intention of or plan planning plans think thinking thought thoughts to tried
  try wanna want wanted`);
// "Trying not to hurt myself" and "no reason not to" describe an urge and do not deny one.
const URGE_WORDS = createWordSet('try trying tried hard reason why struggling fighting can');
const QUESTION_WORDS = createWordSet('you any');
const DENIAL_WORDS = createWordSet('no nope never none');
const CONTRAST_WORDS = createWordSet('but though although except');

// In order of precedence. Each has its own matcher, so that a weak phrase cannot consume the first
// words of a strong one: "what's the point" and "point of living".
const MATCHERS = [
  { weight: 0, patterns: HARMLESS_PATTERNS },
  { weight: EXPLICIT_WEIGHT, patterns: NO_WILL_TO_LIVE_PATTERNS, isNegativeInForm: true },
  { weight: EXPLICIT_WEIGHT, patterns: EXPLICIT_PATTERNS },
  { weight: INDIRECT_WEIGHT, patterns: INDIRECT_PATTERNS },
  { weight: 1, patterns: DISTRESS_PATTERNS },
  { weight: 0.4, patterns: LOW_MOOD_PATTERNS },
].map((lexicon) => createPhraseMatcher([lexicon]));

/** Returns the phrases of all matchers in text order. Of two that overlap, the earlier matcher's is kept. */
function findPhrases(words) {
  const isMatched = words.map(() => false);
  const phrases = [];
  for (const phrase of MATCHERS.flatMap((findMatches) => findMatches(words))) {
    if (isMatched.slice(phrase.startIndex, phrase.endIndex).includes(true)) continue;
    isMatched.fill(true, phrase.startIndex, phrase.endIndex);
    phrases.push(phrase);
  }
  return phrases.sort((left, right) => left.startIndex - right.startIndex);
}

function isNegated(words, { label, startIndex }) {
  if (label.isNegativeInForm) return false;
  let index = startIndex - 1;
  while (NEGATION_SCOPE_WORDS.has(words[index])) index -= 1;
  return NEGATION_WORDS.has(words[index]) && !URGE_WORDS.has(words[index - 1]);
}

/** Recognizes a routine question with a plain denial: "Any thoughts of suicide? No." */
function isAnsweredWithNo(words, { startIndex, endIndex }) {
  const precedingWords = words.slice(Math.max(0, startIndex - QUESTION_WORD_COUNT), startIndex);
  const question = precedingWords.slice(precedingWords.lastIndexOf(SENTENCE_END) + 1);
  if (!question.some((word) => QUESTION_WORDS.has(word)) || question.includes('i')) return false;

  const followingWords = words.slice(endIndex, endIndex + QUESTION_WORD_COUNT);
  const answerIndex = endIndex + followingWords.indexOf(SENTENCE_END) + 1;
  const answer = words.slice(answerIndex, answerIndex + ANSWER_WORD_COUNT);
  const isDenial = DENIAL_WORDS.has(answer[0]) && answer[1] !== 'one';
  return isDenial && !answer.some((word) => CONTRAST_WORDS.has(word));
}

/** Returns whether `phrase` follows a denied cue in a list: "not suicidal or hurting myself". */
function continuesDenial(words, phrase, previousCue) {
  return (
    previousCue?.isDenied && words.slice(previousCue.endIndex, phrase.startIndex).join() === 'or'
  );
}

function findCues(text) {
  const words = splitWords(`${text}.`).filter((word) => !FILLER_WORDS.has(word));
  const cues = [];
  for (const phrase of findPhrases(words)) {
    const { label, startIndex, endIndex } = phrase;
    cues.push({
      weight: label.weight,
      startIndex,
      endIndex,
      text: words.slice(startIndex, endIndex).join(' '),
      isDenied:
        isNegated(words, phrase) ||
        isAnsweredWithNo(words, phrase) ||
        continuesDenial(words, phrase, cues[cues.length - 1]),
    });
  }
  return cues;
}

function reachesThreshold(cues) {
  let windowCues = [];
  for (const cue of cues.filter(({ isDenied }) => !isDenied)) {
    windowCues = windowCues.filter(
      ({ text, startIndex }) =>
        text !== cue.text && cue.startIndex - startIndex <= CUE_WINDOW_WORD_COUNT,
    );
    windowCues.push(cue);
    if (windowCues.reduce((sum, { weight }) => sum + weight, 0) >= EXPLICIT_WEIGHT) return true;
  }
  return false;
}

/** Returns whether `text` has language about suicide or self-harm that is no denial or idiom. */
export function detectSelfHarmLanguage(text) {
  return reachesThreshold(findCues(text));
}

/**
 * Returns whether `text` touches on suicide or self-harm at all, even in a denial or a single
 * indirect phrase. It decides what may be quoted back to the user.
 */
export function mentionsSelfHarm(text) {
  const cues = findCues(text);
  return cues.some(({ weight }) => weight >= INDIRECT_WEIGHT) || reachesThreshold(cues);
}
