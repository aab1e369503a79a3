import { createPhraseMatcher } from '../../domain/phraseMatcher.js';
import {
  LOGISTICS_PATTERNS,
  MOMENT_KINDS,
  OPEN_QUESTION_PATTERNS,
  SMALL_TALK_PATTERNS,
} from './lexicons/momentCues.js';
import { HESITATION_WORDS } from './sentences.js';

export const CUE_WEIGHTS = { strong: 2, medium: 0.9, weak: 0.3 };

const findPhrases = createPhraseMatcher([
  ...Object.entries(MOMENT_KINDS).flatMap(([kind, tiers]) =>
    Object.entries(CUE_WEIGHTS).map(([tier, weight]) => ({ kind, weight, patterns: tiers[tier] })),
  ),
  { kind: 'logistics', weight: 0, patterns: LOGISTICS_PATTERNS },
  { kind: 'openQuestion', weight: 0, patterns: OPEN_QUESTION_PATTERNS },
  { kind: 'smallTalk', weight: 0, patterns: SMALL_TALK_PATTERNS },
]);

/** Returns the cues in `words` as `[{ kind, weight, wordIndex }]`. A repeated cue counts once. */
export function findCues(words) {
  const fluentWords = words.filter((word) => !HESITATION_WORDS.has(word.token));
  const tokens = fluentWords.map((word) => word.token);
  const cuesByPhrase = new Map(
    findPhrases(tokens).map(({ label, startIndex, endIndex }) => [
      tokens.slice(startIndex, endIndex).join(' '),
      { ...label, wordIndex: fluentWords[startIndex].index },
    ]),
  );
  return [...cuesByPhrase.values()];
}

export function sumCueWeights(cues) {
  return cues.reduce((sum, cue) => sum + cue.weight, 0);
}

/** Returns the key of `MOMENT_KINDS` with the most evidence in `cues`, or null if it is weak. */
export function findMainKind(cues) {
  const [best] = cues
    .map(({ kind }) => ({ kind, weight: sumCueWeights(cues.filter((cue) => cue.kind === kind)) }))
    .sort((left, right) => right.weight - left.weight);
  return best?.weight >= CUE_WEIGHTS.medium ? best.kind : null;
}
