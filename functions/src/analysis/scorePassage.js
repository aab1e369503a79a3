import { CUE_WEIGHTS, sumCueWeights } from './cues.js';

const IDEAL_MIN_WORD_COUNT = 12;
const IDEAL_MAX_WORD_COUNT = 28;
const MAX_PRONOUN_BALANCE = 3;

// How far from a passage, in words, each kind of context reaches.
const SENTENCE_RADIUS = 30;
const TURN_RADIUS = 70;
const TOPIC_RADIUS = 150;

const FEATURE_WEIGHTS = {
  cueStrength: 3.5,
  nearbyCueStrength: 1.5,
  nearbyChangeTalk: 1,
  nearbySustainTalk: -1.5,
  smallTalkCount: -1.5,
  sessionProgress: 3,
  precedingOpenQuestions: 0.7,
  followingChangeWords: 0.8,
  surroundingChangeWords: 0.5,
  stakeWords: 0.7,

  passageFirstPerson: 0.3,
  segmentFirstPerson: 1.3,
  secondPersonCount: -0.8,
  listenerPhrases: -2,
  isQuestion: -2,

  backchannelCount: -0.6,
  disfluencyCount: -0.3,
  missingWordCount: -0.2,
  excessWordCount: -0.1,
  joinCount: -0.5,
  segmentJoinCount: -1.5,
  nextSegmentShare: -2,
  isIncomplete: -3,
  startsMidThought: -1,
};

/** Counts enter as square roots, so that no single one dominates. */
function measureContentFeatures({ startIndex, endIndex, cues }, counters) {
  const sentenceRange = [startIndex - SENTENCE_RADIUS, endIndex + SENTENCE_RADIUS];
  const topicRange = [startIndex - TOPIC_RADIUS, endIndex + TOPIC_RADIUS];
  return {
    cueStrength: Math.sqrt(sumCueWeights(cues)),
    // A thought takes several sentences, so its neighbours confirm or contradict a cue.
    nearbyCueStrength: Math.sqrt(counters.sumCueWeights(...sentenceRange)),
    nearbyChangeTalk: Math.sqrt(counters.countChangeTalk(...sentenceRange)),
    nearbySustainTalk: Math.sqrt(counters.countSustainTalk(...sentenceRange)),
    smallTalkCount: cues.filter((cue) => cue.kind === 'smallTalk').length,
    sessionProgress: startIndex / counters.wordCount,
    // What matters tends to answer an open question, and is taken up in the words that follow.
    precedingOpenQuestions: Math.sqrt(
      counters.countOpenQuestions(startIndex - TURN_RADIUS, startIndex),
    ),
    followingChangeWords: Math.sqrt(counters.countChangeWords(endIndex, endIndex + TURN_RADIUS)),
    surroundingChangeWords: Math.sqrt(counters.countChangeWords(...topicRange)),
    stakeWords: Math.sqrt(counters.countStakeWords(...sentenceRange)),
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
  if (cues.some((cue) => cue.kind === 'reframe' && cue.weight === CUE_WEIGHTS.strong)) {
    return { passageFirstPerson: MAX_PRONOUN_BALANCE, segmentFirstPerson: MAX_PRONOUN_BALANCE };
  }
  return {
    passageFirstPerson: measurePronounBalance([startIndex, endIndex], counters),
    segmentFirstPerson: measurePronounBalance(words[0].segmentRange, counters),
    secondPersonCount: counters.countSecondPerson(startIndex, endIndex),
    listenerPhrases: Math.sqrt(counters.countListenerPhrases(startIndex, endIndex)),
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
    nextSegmentShare: Math.max(0, endIndex - words[0].segmentRange[1]) / words.length,
    isIncomplete: Number(!passage.isComplete),
    startsMidThought: Number(passage.startsMidThought),
  };
}

function sumWeightedFeatures(features) {
  return Object.keys(features).reduce(
    (sum, name) => sum + FEATURE_WEIGHTS[name] * features[name],
    0,
  );
}

/** Returns the score of `passage` as a key moment: a weighted sum of its features. */
export function scorePassage(passage, counters) {
  return (
    sumWeightedFeatures(measureContentFeatures(passage, counters)) +
    sumWeightedFeatures(measureVoiceFeatures(passage, counters)) +
    sumWeightedFeatures(measureReadabilityFeatures(passage, counters))
  );
}
