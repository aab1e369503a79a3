import { createTopic, detectThemes } from '../../domain/themes.js';
import { CUE_WEIGHTS, findCues, findMainKind, sumCueWeights } from './cues.js';
import { MOMENT_KINDS } from './lexicons/momentCues.js';
import { pickMarkedPassages } from './markedPassages.js';
import { createPassages, findBestPassage, overlapsInTime } from './passages.js';
import { scorePassage } from './scorePassage.js';
import { getContentStems, measureOverlap } from './similarity.js';
import { createWordCounters } from './wordCounts.js';

const MIN_WORD_COUNT = 6;
const MIN_CONTENT_WORD_COUNT = 2;
const MIN_THEME_SCORE = 3;
const MAX_OVERLAP = 0.7;
const NEARBY_PENALTY = 2;
const SAME_SEGMENT_PENALTY = 6;
const SAME_KIND_PENALTY = 0.15;
// Two moments are nearby when less than a share of the session lies between them. A short session
// has few good passages, so it tolerates closer ones.
const SHORT_SESSION_SEC = 1_500;
const SHORT_SESSION_NEARBY_SHARE = 0.04;
const LONG_SESSION_NEARBY_SHARE = 0.12;
/** The score that each successive moment needs, so a thin session gives fewer. */
const MIN_SCORES = [3, 3, 3, 4, 4, 15, 15, 15];
/** A passage with only weak cues needs strong support from its context. */
const MIN_SCORE_WITHOUT_KIND = 8;
const MAX_QUOTABLE_WORD_COUNT = 30;

const DEFAULT_NOTE = 'Worth coming back to';
const MARKER_NOTE = 'You marked this moment';

function hasEvidence({ kind, cues, hasChangeTalk, score, tokens }) {
  if (kind !== null) return true;
  const hasWeakCue = sumCueWeights(cues) > 0 || hasChangeTalk;
  return hasWeakCue && tokens.includes('i') && score >= MIN_SCORE_WITHOUT_KIND;
}

function isCandidate(passage) {
  return (
    hasEvidence(passage) &&
    !passage.isSensitive &&
    passage.words.length >= MIN_WORD_COUNT &&
    passage.stems.size >= MIN_CONTENT_WORD_COUNT &&
    !passage.cues.some((cue) => cue.kind === 'logistics')
  );
}

function isDistinct(passage, other) {
  return (
    !overlapsInTime(passage, other) && measureOverlap(passage.stems, other.stems) < MAX_OVERLAP
  );
}

function measureRedundancy(passage, other, nearbySec) {
  const closeness = Math.max(0, 1 - Math.abs(passage.startSec - other.startSec) / nearbySec);
  const isSameSegment = passage.words[0].segmentIndex === other.words[0].segmentIndex;
  return (
    closeness * NEARBY_PENALTY +
    (isSameSegment ? SAME_SEGMENT_PENALTY : 0) +
    (passage.kind === other.kind ? SAME_KIND_PENALTY : 0)
  );
}

/** Picks greedily, each time the best passage after a penalty for resembling earlier picks. */
function pickBestPassages(passages, markedPassages) {
  const durationSec = passages.at(-1).endSec;
  const nearbySec =
    durationSec *
    (durationSec < SHORT_SESSION_SEC ? SHORT_SESSION_NEARBY_SHARE : LONG_SESSION_NEARBY_SHARE);
  let candidates = passages.filter(
    (passage) =>
      isCandidate(passage) && markedPassages.every((marked) => isDistinct(passage, marked)),
  );
  const picked = [];
  for (const minScore of MIN_SCORES) {
    const best = findBestPassage(candidates, (passage) =>
      picked.reduce(
        (score, other) => score - measureRedundancy(passage, other, nearbySec),
        passage.score,
      ),
    );
    if (!best || best.score < minScore) break;
    picked.push(best);
    candidates = candidates.filter((passage) => isDistinct(passage, best));
  }
  return picked;
}

/** "I" beside "you" is the conversation itself. A reframe may speak of "you" alone. */
function isAddressedToListener({ kind, hasFirstPerson, hasSecondPerson }) {
  return hasSecondPerson && (hasFirstPerson || kind !== 'reframe');
}

/** Returns whether `passage` can stand alone in a prompt. */
function isQuotable(passage) {
  return (
    isCandidate(passage) &&
    passage.isComplete &&
    !passage.startsMidThought &&
    // Without punctuation, a second clause may be the other person's reply.
    passage.sentences.slice(0, -1).every((sentence) => sentence.text.endsWith('.')) &&
    passage.cues.some(
      ({ kind, weight }) => kind === passage.kind && weight === CUE_WEIGHTS.strong,
    ) &&
    passage.disfluencyCount === 0 &&
    !isAddressedToListener(passage) &&
    !passage.cues.some((cue) => cue.kind === 'smallTalk') &&
    passage.words.length <= MAX_QUOTABLE_WORD_COUNT
  );
}

function createMoment(passage, source, themeIds) {
  const theme = detectThemes(passage.text).find(
    ({ themeId, score }) => score >= MIN_THEME_SCORE && themeIds.includes(themeId),
  );
  const topicSuffix = theme ? ` · ${createTopic(theme.themeId).name}` : '';
  return {
    startSec: passage.startSec,
    quote: passage.quote,
    note:
      source === 'marker'
        ? MARKER_NOTE
        : (MOMENT_KINDS[passage.kind]?.note ?? DEFAULT_NOTE) + topicSuffix,
    source,
    kind: passage.kind,
    themeId: theme?.themeId ?? null,
    isQuotable: isQuotable(passage),
  };
}

/** Returns the marked moments in time order, then up to eight picked moments, best first. */
export function findKeyMoments({ sentences, markerOffsetsSec, themeIds }) {
  const cuedSentences = sentences.map((sentence) => ({
    ...sentence,
    cues: findCues(sentence.words),
  }));
  const counters = createWordCounters(cuedSentences);
  const passages = createPassages(cuedSentences).map((passage) => ({
    ...passage,
    score: scorePassage(passage, counters),
    kind: findMainKind(passage.cues),
    hasChangeTalk: counters.countChangeTalk(passage.startIndex, passage.endIndex) > 0,
    hasSecondPerson: counters.countSecondPerson(passage.startIndex, passage.endIndex) > 0,
    hasFirstPerson: counters.countFirstPerson(passage.startIndex, passage.endIndex) > 0,
    disfluencyCount: counters.countDisfluencies(passage.startIndex, passage.endIndex),
    stems: getContentStems(passage.tokens),
  }));
  if (passages.length === 0) return [];
  const markedPassages = pickMarkedPassages(passages, markerOffsetsSec);
  return [
    ...markedPassages.map((passage) => createMoment(passage, 'marker', themeIds)),
    ...pickBestPassages(passages, markedPassages).map((passage) =>
      createMoment(passage, 'analysis', themeIds),
    ),
  ];
}
