import { createPhraseMatcher, createWordSet } from '../../domain/phraseMatcher.js';
import { isUngrammatical } from './grammar.js';
import {
  CHANGE_TALK_PATTERNS,
  LISTENER_PATTERNS,
  SUSTAIN_TALK_PATTERNS,
} from './lexicons/changeTalk.js';
import { HESITATION_WORDS } from './sentences.js';

const FIRST_PERSON_WORDS = createWordSet('i im ive id ill me my myself');
const SUBJECT_WORDS = createWordSet('i im ive id');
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

const findTalkPhrases = createPhraseMatcher([
  { talk: 'change', patterns: CHANGE_TALK_PATTERNS },
  { talk: 'sustain', patterns: SUSTAIN_TALK_PATTERNS },
  { talk: 'listener', patterns: LISTENER_PATTERNS },
]);

/** Recognizes "I, I'm" and "I just, I". */
function isRestart(getToken) {
  const subject = getToken(-1) === 'just' ? getToken(-2) : getToken(-1);
  return SUBJECT_WORDS.has(subject) && SUBJECT_WORDS.has(getToken(0));
}

function isDisfluent(words, index) {
  const getToken = (offset) => words[index + offset]?.token;
  return (
    HESITATION_WORDS.has(getToken(0)) ||
    isUngrammatical(words[index - 1], words[index]) ||
    getToken(0) === getToken(-1) ||
    isRestart(getToken) ||
    (getToken(0) === getToken(-2) && getToken(-1) === getToken(-3)) ||
    (getToken(-1) === 'you' && getToken(0) === 'know') ||
    /[-—\]]$|^like,$/.test(words[index].text) ||
    words[index].tokens[1] === getToken(0)
  );
}

/** Returns `count(startIndex, endIndex)`, which takes constant time and clamps its range. */
function createRangeCounter(words, getAmount) {
  const totals = [0];
  words.forEach((word, index) => totals.push(totals[index] + Number(getAmount(word, index))));
  return (startIndex, endIndex) =>
    totals[Math.min(endIndex, words.length)] - totals[Math.max(startIndex, 0)];
}

/** Returns functions that count each class of word in a range of word indexes. */
export function createWordCounters(sentences) {
  const words = sentences.flatMap((sentence) => sentence.words);
  const cueByIndex = new Map(
    sentences.flatMap((sentence) => sentence.cues).map((cue) => [cue.wordIndex, cue]),
  );
  const talkByIndex = new Map(
    findTalkPhrases(words.map((word) => word.token)).map(({ label, startIndex }) => [
      startIndex,
      label.talk,
    ]),
  );
  const createTalkCounter = (talk) =>
    createRangeCounter(words, ({ index }) => talkByIndex.get(index) === talk);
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
    countChangeTalk: createTalkCounter('change'),
    countSustainTalk: createTalkCounter('sustain'),
    countListenerPhrases: createTalkCounter('listener'),
    sumCueWeights: createRangeCounter(words, ({ index }) => cueByIndex.get(index)?.weight ?? 0),
    countOpenQuestions: createRangeCounter(
      words,
      ({ index }) => cueByIndex.get(index)?.kind === 'openQuestion',
    ),
    countDisfluencies: createRangeCounter(words, (word, index) => isDisfluent(words, index)),
  };
}
