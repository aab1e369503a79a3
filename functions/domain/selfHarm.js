import { createFrameMatcher } from './evidenceFrames.js';
import { CRISIS_FRAME, WARNING_SIGN_PATTERNS } from './lexicons/crisisFrame.js';
import {
  EXPLICIT_PATTERNS,
  NO_WILL_TO_LIVE_PATTERNS,
} from './lexicons/explicitSelfHarmPatterns.js';
import { HARMLESS_PATTERNS } from './lexicons/harmlessPatterns.js';
import { SPELLINGS } from './lexicons/selfHarmWords.js';
import { SELF_INJURY_FRAME, SELF_STARVATION_FRAME } from './lexicons/selfInjuryFrames.js';
import {
  DEATH_WISH_FRAME,
  INTENDED_ACT_FRAME,
  LETHAL_MEANS_FRAME,
  LIFE_REJECTION_FRAME,
} from './lexicons/suicideFrames.js';
import { createPhraseMatcher, createWordSet, SENTENCE_END, splitWords } from './phraseMatcher.js';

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

// In order of precedence. Each has its own matcher, so that a phrase of one cannot consume the
// first words of a phrase that takes precedence.
const MATCHERS = [
  { patterns: HARMLESS_PATTERNS, isHarmless: true },
  { patterns: NO_WILL_TO_LIVE_PATTERNS, isNegativeInForm: true },
  { patterns: EXPLICIT_PATTERNS },
].map((lexicon) => createPhraseMatcher([lexicon]));
const FRAME_MATCHERS = [
  CRISIS_FRAME,
  DEATH_WISH_FRAME,
  INTENDED_ACT_FRAME,
  LIFE_REJECTION_FRAME,
  LETHAL_MEANS_FRAME,
  SELF_INJURY_FRAME,
  SELF_STARVATION_FRAME,
].map(createFrameMatcher);
const findWarningSigns = createPhraseMatcher([{ patterns: WARNING_SIGN_PATTERNS }]);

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
  const isAboutSpeaker = question.includes('i') || question.includes('im');
  if (!question.some((word) => QUESTION_WORDS.has(word)) || isAboutSpeaker) return false;

  const followingWords = words.slice(endIndex, endIndex + QUESTION_WORD_COUNT);
  const answerIndex = endIndex + followingWords.indexOf(SENTENCE_END) + 1;
  const answer = words.slice(answerIndex, answerIndex + ANSWER_WORD_COUNT);
  return DENIAL_WORDS.has(answer[0]) && !answer.some((word) => CONTRAST_WORDS.has(word));
}

/** Returns whether `phrase` follows a denied one in a list: "not suicidal or hurting myself". */
function continuesDenial(words, phrase, deniedPhrase) {
  return words[deniedPhrase?.endIndex] === 'or' && phrase.startIndex === deniedPhrase.endIndex + 1;
}

function isDenied(words, phrase) {
  return isNegated(words, phrase) || isAnsweredWithNo(words, phrase);
}

function hasUndeniedPhrase(words, phrases) {
  let deniedPhrase;
  for (const phrase of phrases) {
    if (!isDenied(words, phrase) && !continuesDenial(words, phrase, deniedPhrase)) return true;
    deniedPhrase = phrase;
  }
  return false;
}

function normalizeWords(text) {
  const normalizedText = SPELLINGS.reduce(
    (result, [spelling, replacement]) => result.replace(spelling, replacement),
    text.toLowerCase(),
  );
  return splitWords(`${normalizedText}.`).filter((word) => !FILLER_WORDS.has(word));
}

/**
 * Returns the explicit phrases of `words` in text order, and `isConsumed(phrase)`, which tells
 * whether a phrase shares a word with an explicit or harmless one.
 */
function findExplicitPhrases(words) {
  const isMatched = words.map(() => false);
  const isConsumed = (phrase) => isMatched.slice(phrase.startIndex, phrase.endIndex).includes(true);
  const phrases = [];
  for (const phrase of MATCHERS.flatMap((findPhrases) => findPhrases(words))) {
    if (isConsumed(phrase)) continue;
    isMatched.fill(true, phrase.startIndex, phrase.endIndex);
    if (!phrase.label.isHarmless) phrases.push(phrase);
  }
  return { phrases: phrases.sort((left, right) => left.startIndex - right.startIndex), isConsumed };
}

/** Returns whether `text` has language about suicide or self-harm that is no denial or idiom. */
export function detectSelfHarmLanguage(text) {
  const words = normalizeWords(text);
  const { phrases, isConsumed } = findExplicitPhrases(words);
  const isExcluded = (phrase) => isConsumed(phrase) || isDenied(words, phrase);
  return (
    hasUndeniedPhrase(words, phrases) ||
    FRAME_MATCHERS.some((matchesFrame) => matchesFrame(words, isExcluded))
  );
}

/**
 * Returns whether `text` touches on suicide or self-harm at all, even in a denial or a single
 * indirect phrase. It decides what may be quoted back to the user.
 */
export function mentionsSelfHarm(text) {
  const words = normalizeWords(text);
  const { phrases, isConsumed } = findExplicitPhrases(words);
  return (
    phrases.length > 0 ||
    findWarningSigns(words).some((phrase) => !isConsumed(phrase)) ||
    FRAME_MATCHERS.some((matchesFrame) => matchesFrame(words, isConsumed))
  );
}
