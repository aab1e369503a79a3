import { MOMENT_KINDS } from './lexicons/momentCues.js';

const STRONG_CUE_WEIGHT = 2;
const WEAK_CUE_WEIGHT = 0.5;
const IDEAL_MIN_WORD_COUNT = 12;
const IDEAL_MAX_WORD_COUNT = 28;
const FOLLOW_UP_WORD_COUNT = 60;
const MAX_PRONOUN_BALANCE = 3;

/** The weight of each feature that `measureFeatures` returns. */
export const FEATURE_WEIGHTS = {
  cueStrength: 3,
  segmentChangeTalk: 0.6,
  followUpChangeTalk: 0.8,
  sessionProgress: 1.5,
  smallTalkCount: -1.5,
  firstPersonBalance: 0.3,
  segmentFirstPersonBalance: 0.5,
  secondPersonCount: -0.8,
  isQuestion: -2,
  backchannelCount: -0.6,
  disfluencyCount: -0.25,
  missingWordCount: -0.2,
  excessWordCount: -0.1,
  joinCount: -0.3,
  segmentJoinCount: -1,
  isIncomplete: -2,
  startsMidThought: -1,
};

function sumCueWeights(cues) {
  return cues.reduce((sum, cue) => sum + (cue.isStrong ? STRONG_CUE_WEIGHT : WEAK_CUE_WEIGHT), 0);
}

/** Returns the key of `MOMENT_KINDS` with the most evidence, or null when no cue matched. */
function findKind(cues) {
  const [best] = Object.keys(MOMENT_KINDS)
    .map((kind) => ({ kind, weight: sumCueWeights(cues.filter((cue) => cue.kind === kind)) }))
    .sort((left, right) => right.weight - left.weight);
  return best.weight > 0 ? best.kind : null;
}

function measureContentFeatures({ startIndex, endIndex, words, cues }, counters) {
  return {
    cueStrength: Math.sqrt(sumCueWeights(cues.filter((cue) => cue.kind in MOMENT_KINDS))),
    segmentChangeTalk: Math.sqrt(counters.countChangeWords(...words[0].segmentRange)),
    // What matters is taken up and developed in the words that follow it.
    followUpChangeTalk: Math.sqrt(
      counters.countChangeWords(endIndex, endIndex + FOLLOW_UP_WORD_COUNT),
    ),
    sessionProgress: startIndex / counters.wordCount,
    smallTalkCount: cues.filter((cue) => cue.kind === 'smallTalk').length,
  };
}

/** Positive for speech about "I"; negative for speech about "you" and for short replies. */
function measurePronounBalance(range, counters) {
  const balance =
    counters.countFirstPerson(...range) -
    2 * counters.countSecondPerson(...range) -
    counters.countBackchannels(...range);
  return Math.max(-MAX_PRONOUN_BALANCE, Math.min(MAX_PRONOUN_BALANCE, balance));
}

/** There are no speaker labels, so pronouns and replies are the only hint at whose turn it is. */
function measureVoiceFeatures({ startIndex, endIndex, text, words, cues }, counters) {
  // A reframe is worth keeping whoever offers it, also as a question.
  if (cues.some((cue) => cue.kind === 'reframe' && cue.isStrong)) {
    return {
      firstPersonBalance: MAX_PRONOUN_BALANCE,
      segmentFirstPersonBalance: MAX_PRONOUN_BALANCE,
    };
  }
  return {
    firstPersonBalance: measurePronounBalance([startIndex, endIndex], counters),
    segmentFirstPersonBalance: measurePronounBalance(words[0].segmentRange, counters),
    secondPersonCount: counters.countSecondPerson(startIndex, endIndex),
    isQuestion: Number(text.endsWith('?')),
  };
}

function measureReadabilityFeatures(passage, counters) {
  const { startIndex, endIndex, words, sentences } = passage;
  const joinedSentences = sentences.slice(1);
  return {
    backchannelCount: counters.countBackchannels(startIndex, endIndex),
    disfluencyCount: counters.countDisfluencies(startIndex, endIndex),
    missingWordCount: Math.max(0, IDEAL_MIN_WORD_COUNT - words.length),
    excessWordCount: Math.max(0, words.length - IDEAL_MAX_WORD_COUNT),
    joinCount: joinedSentences.length,
    // A sentence that opens a new segment is often the other person's reply.
    segmentJoinCount: joinedSentences.filter(
      (sentence, index) =>
        sentence.words[0].segmentIndex !== sentences[index].words.at(-1).segmentIndex,
    ).length,
    isIncomplete: Number(!passage.isComplete),
    startsMidThought: Number(passage.startsMidThought),
  };
}

export function measureFeatures(passage, counters) {
  return {
    ...measureContentFeatures(passage, counters),
    ...measureVoiceFeatures(passage, counters),
    ...measureReadabilityFeatures(passage, counters),
  };
}

/** Returns the `score` of `passage` as a key moment, and its `kind`. */
export function scorePassage(passage, counters) {
  const score = Object.entries(measureFeatures(passage, counters)).reduce(
    (sum, [feature, value]) => sum + FEATURE_WEIGHTS[feature] * value,
    0,
  );
  return { score, kind: findKind(passage.cues) };
}
