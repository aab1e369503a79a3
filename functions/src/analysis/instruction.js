import { createPhraseMatcher } from '../../domain/phraseMatcher.js';
import { DANGLING_WORDS, HESITATION_WORDS } from './sentences.js';

const MAX_WORD_COUNT = 26;
const MIN_WORD_COUNT = 2;

const SECOND_PERSON_FORMS = new Map(
  Object.entries({
    i: 'you',
    im: "you're",
    ive: "you've",
    id: "you'd",
    ill: "you'll",
    me: 'you',
    my: 'your',
    mine: 'yours',
    myself: 'yourself',
  }),
);
const SECOND_PERSON_VERBS = new Map(Object.entries({ am: 'are', was: 'were' }));

/** Phrases at which the task ends and a reason, a tag question or the reply begins. */
const findTaskEnds = createPhraseMatcher([
  {
    patterns: `because, cause, but, see you, and? i want/wanted you, and? id like you, and ill,
      so that/we/i, and then? we/well/lets/ill, and see how/what, okay, ok, alright, yeah,
      does/would/is that, how does/would that, do you think, can/could/would you,
      i think/guess/mean, sound/sounds good, if thats/youre okay/alright/willing,
      i can/could/will do/try, sure i, yes i, or something`,
  },
]);

/** Returns the leading part of `words` that states the task. */
export function cutAtTaskEnd(words) {
  const [taskEnd] = findTaskEnds(words.map((word) => word.token));
  const taskWords = words.slice(0, taskEnd?.startIndex);
  if (taskWords.length <= MAX_WORD_COUNT) return taskWords;
  const lastBreakIndex = taskWords
    .slice(0, MAX_WORD_COUNT)
    .findLastIndex((word) => word.text.endsWith(',') || word.token === 'and');
  return taskWords.slice(0, lastBreakIndex + 1);
}

function removeDisfluencies(words) {
  const isYouKnow = (index) => words[index]?.token === 'you' && words[index + 1]?.text === 'know,';
  return words.filter(
    (word, index) =>
      !HESITATION_WORDS.has(word.token) &&
      word.token !== words[index + 1]?.token &&
      !isYouKnow(index) &&
      !isYouKnow(index - 1),
  );
}

function trimDanglingEnd(words) {
  const last = words.at(-1);
  const isDangling = last && DANGLING_WORDS.has(last.token) && !/[.!?]["”]?$/.test(last.text);
  return isDangling ? trimDanglingEnd(words.slice(0, -1)) : words;
}

function convertToSecondPerson(word, previous) {
  const replacement =
    previous.token === 'i'
      ? SECOND_PERSON_VERBS.get(word.token)
      : SECOND_PERSON_FORMS.get(word.token);
  return replacement ? word.text.replace(/[\w'’]+/, replacement) : word.text;
}

/**
 * Rewrites `words`, which start at the task's verb, as a short instruction to the user: "calling
 * my sister" becomes "Call your sister". Returns null when too little is left.
 */
export function createInstruction(words, { verb, isFirstPerson }) {
  const taskWords = trimDanglingEnd(removeDisfluencies(words));
  if (taskWords.length < MIN_WORD_COUNT) return null;
  // Words that the user is to say stay as they are: Say "I need time".
  const quoteIndex = taskWords.findIndex((word) => /^["“]/.test(word.text));
  const isConverted = (index) => isFirstPerson && (quoteIndex === -1 || index + 1 < quoteIndex);
  const objectTexts = taskWords
    .slice(1)
    .map((word, index) =>
      isConverted(index) ? convertToSecondPerson(word, taskWords[index]) : word.text,
    );
  const text = [verb[0].toUpperCase() + verb.slice(1), ...objectTexts].join(' ');
  return text.replace(/[.,;:!?—-]+$/, '');
}
