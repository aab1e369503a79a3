import { findBestPassage, overlapsInTime } from './passages.js';

// A marker is tapped after something was said, so the search reaches mostly backwards.
const LOOKBACK_SEC = 30;
const LOOKAHEAD_SEC = 5;
const PENALTY_PER_SEC_BEFORE = 0.2;
const PENALTY_PER_SEC_AFTER = 0.8;
/** The tap is better evidence than the wording, so a passage's own score counts little. */
const SCORE_WEIGHT = 0.2;

function scoreForMarker({ startSec, endSec, score }, offsetSec) {
  return (
    score * SCORE_WEIGHT -
    Math.max(0, offsetSec - endSec) * PENALTY_PER_SEC_BEFORE -
    Math.max(0, startSec - offsetSec) * PENALTY_PER_SEC_AFTER
  );
}

/** Returns the scored passage that each marker most likely refers to, in time order. */
export function pickMarkedPassages(passages, markerOffsetsSec) {
  const picked = [];
  for (const offsetSec of markerOffsetsSec.toSorted((left, right) => left - right)) {
    const nearby = passages.filter(
      ({ startSec, endSec }) =>
        startSec <= offsetSec + LOOKAHEAD_SEC && endSec >= offsetSec - LOOKBACK_SEC,
    );
    const best = findBestPassage(nearby, (passage) => scoreForMarker(passage, offsetSec));
    if (best && !picked.some((other) => overlapsInTime(other, best))) picked.push(best);
  }
  return picked;
}
