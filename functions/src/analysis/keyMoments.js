import { createTopic, detectThemes } from '../../domain/themes.js';
import { CUE_WEIGHTS, findCues, findMainKind, sumCueWeights } from './cues.js';
import { MOMENT_KINDS } from './lexicons/momentCues.js';
import { createPassages } from './passages.js';
import { scorePassage } from './scorePassage.js';
import { getContentStems, measureOverlap } from './similarity.js';
import { createWordCounters } from './wordCounts.js';

const MIN_WORD_COUNT = 6;
const MIN_CONTENT_WORD_COUNT = 3;
const MIN_THEME_SCORE = 3;
const MAX_OVERLAP = 0.7;
const NEARBY_PENALTY = 2;
const SAME_SEGMENT_PENALTY = 6;
const SAME_KIND_PENALTY = 0.25;
/** Two moments are nearby when less than this share of the session lies between them. */
const NEARBY_SESSION_SHARE = 0.04;
/** The score that each successive moment needs, so a thin session gives fewer. */
const MIN_SCORES = [2, 2, 2, 5, 5, 11, 11, 11];
/** A passage with only weak cues needs strong support from its context. */
const MIN_SCORE_WITHOUT_KIND = 8;
const MAX_QUOTABLE_WORD_COUNT = 30;

// A marker is tapped after something was said, so the search reaches mostly backwards.
const MARKER_LOOKBACK_SEC = 30;
const MARKER_LOOKAHEAD_SEC = 5;
const MARKER_PENALTY_PER_SEC = 0.2;
const DEFAULT_NOTE = 'Worth coming back to';
const MARKER_NOTE = 'You marked this moment';

function findBest(passages, getScore) {
  let best = { passage: null, score: -Infinity };
  for (const passage of passages) {
    const score = getScore(passage);
    if (score > best.score) best = { passage, score };
  }
  return best;
}

function overlapsInTime(left, right) {
  return left.startSec <= right.endSec && right.startSec <= left.endSec;
}

function pickMarkedPassages(passages, markerOffsetsSec) {
  const picked = [];
  for (const offsetSec of markerOffsetsSec.toSorted((left, right) => left - right)) {
    const nearby = passages.filter(
      ({ startSec, endSec }) =>
        startSec <= offsetSec + MARKER_LOOKAHEAD_SEC && endSec >= offsetSec - MARKER_LOOKBACK_SEC,
    );
    const { passage } = findBest(nearby, ({ startSec, endSec, score }) => {
      const distanceSec = Math.max(0, offsetSec - endSec, (startSec - offsetSec) * 4);
      // The tap is better evidence than the wording, so the score counts little.
      return score / 4 - distanceSec * MARKER_PENALTY_PER_SEC;
    });
    if (passage && !picked.some((other) => overlapsInTime(other, passage))) picked.push(passage);
  }
  return picked;
}

function isCandidate(passage) {
  return (
    (passage.kind !== null ||
      (sumCueWeights(passage.cues) > 0 && passage.score >= MIN_SCORE_WITHOUT_KIND)) &&
    !passage.isSensitive &&
    passage.words.length >= MIN_WORD_COUNT &&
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
  const nearbySec = passages.at(-1).endSec * NEARBY_SESSION_SHARE;
  let candidates = passages.filter(
    (passage) =>
      isCandidate(passage) &&
      passage.stems.size >= MIN_CONTENT_WORD_COUNT &&
      markedPassages.every((marked) => isDistinct(passage, marked)),
  );
  const picked = [];
  for (const minScore of MIN_SCORES) {
    const { passage: best } = findBest(candidates, (passage) =>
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

/** Returns whether `passage` can stand alone in a prompt. */
function isQuotable(passage) {
  return (
    isCandidate(passage) &&
    passage.isComplete &&
    !passage.startsMidThought &&
    passage.cues.some(
      ({ kind, weight }) => kind === passage.kind && weight === CUE_WEIGHTS.strong,
    ) &&
    passage.disfluencyCount === 0 &&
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
