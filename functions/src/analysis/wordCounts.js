import { createWordSet } from '../../domain/phraseMatcher.js';
import { HESITATION_WORDS } from './sentences.js';

const FIRST_PERSON_WORDS = createWordSet('i im ive id ill me my myself');
const SECOND_PERSON_WORDS = createWordSet('you youre youve youd youll your yourself');
const BACKCHANNEL_WORDS = createWordSet('okay ok hmm mhm yeah yes alright');
/** The vocabulary of wishes, ability and plans. It clusters where the work happens. */
const CHANGE_WORDS =
  createWordSet(`would could should id youd want wanna need able try trying change
  changes changing different better healthier important goal goals plan step steps help helpful start
  stop quit cut less ready willing confident concerned concern worried worry realize future hope
  hopefully priority confidence option idea ways`);
/** What is at stake for the speaker. */
const STAKE_WORDS = createWordSet(`health healthy healthier risk kids children daughter son money
  trouble problem problems life job marriage future sick bad worse lose`);
/** The vocabulary of leaving things as they are. */
const STATUS_QUO_WORDS = createWordSet(
  'enjoy enjoys fun relax relaxes relaxing party cant normal fine',
);

const DETERMINERS = createWordSet('a an the my your our their');
const PREPOSITIONS = createWordSet('to of for with from at in on');
const SUBJECTS = createWordSet('i im ive we they he she');
const CONJUNCTIONS = createWordSet('and but or if so because');

/** Recognizes word pairs that English does not have, such as "the I": a restart or a misheard word. */
function isUngrammatical(previous, token) {
  if (DETERMINERS.has(previous)) {
    return [DETERMINERS, PREPOSITIONS, SUBJECTS, CONJUNCTIONS].some((set) => set.has(token));
  }
  if (previous === 'i') return DETERMINERS.has(token) || PREPOSITIONS.has(token);
  return previous === 'of' && SUBJECTS.has(token);
}

function isDisfluent(words, index) {
  const getToken = (offset) => words[index + offset]?.token;
  return (
    HESITATION_WORDS.has(getToken(0)) ||
    isUngrammatical(getToken(-1), getToken(0)) ||
    getToken(0) === getToken(-1) ||
    (getToken(0) === getToken(-2) && getToken(-1) === getToken(-3)) ||
    (getToken(-1) === 'you' && getToken(0) === 'know') ||
    /[-—\]]$|^like,$/.test(words[index].text) ||
    words[index].tokens[1] === getToken(0)
  );
}

/** Returns `count(startIndex, endIndex)`, which takes constant time and clamps its range. */
function createRangeCounter(words, isCounted) {
  const totals = [0];
  words.forEach((word, index) => totals.push(totals[index] + Number(isCounted(word, index))));
  return (startIndex, endIndex) =>
    totals[Math.min(endIndex, words.length)] - totals[Math.max(startIndex, 0)];
}

/** Returns functions that count each class of word in a range of word indexes. */
export function createWordCounters(sentences) {
  const words = sentences.flatMap((sentence) => sentence.words);
  const questionIndexes = new Set(
    sentences
      .flatMap((sentence) => sentence.cues)
      .filter((cue) => cue.kind === 'openQuestion')
      .map((cue) => cue.wordIndex),
  );
  const createSetCounter = (set) => createRangeCounter(words, ({ token }) => set.has(token));
  return {
    wordCount: words.length,
    countFirstPerson: createSetCounter(FIRST_PERSON_WORDS),
    countSecondPerson: createRangeCounter(
      words,
      ({ token }, index) => SECOND_PERSON_WORDS.has(token) && words[index + 1]?.token !== 'know',
    ),
    countBackchannels: createSetCounter(BACKCHANNEL_WORDS),
    countChangeWords: createSetCounter(CHANGE_WORDS),
    countStakeWords: createSetCounter(STAKE_WORDS),
    countStatusQuoWords: createSetCounter(STATUS_QUO_WORDS),
    countOpenQuestions: createRangeCounter(words, (word, index) => questionIndexes.has(index)),
    countDisfluencies: createRangeCounter(words, (word, index) => isDisfluent(words, index)),
  };
}
