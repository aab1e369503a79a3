import { MOOD_FACES } from './collections.js';

const MIN_GROUP_SIZE = 3;

/** Two groups differ when their means are half a face and two standard errors apart. */
const MIN_MEAN_DIFFERENCE = 0.5;
const MIN_STANDARD_ERRORS = 2;

const MAX_STEADY_DEVIATION = 0.6;
const MIN_VARIED_DEVIATION = 1;

export function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getVariance(values) {
  const mean = getMean(values);
  return values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / (values.length - 1);
}

/** Returns 1 when `scores` are clearly above `baselineScores`, -1 when clearly below, else 0. */
export function compareScores(scores, baselineScores) {
  if (Math.min(scores.length, baselineScores.length) < MIN_GROUP_SIZE) return 0;
  const difference = getMean(scores) - getMean(baselineScores);
  const standardError = Math.sqrt(
    getVariance(scores) / scores.length + getVariance(baselineScores) / baselineScores.length,
  );
  const threshold = Math.max(MIN_MEAN_DIFFERENCE, MIN_STANDARD_ERRORS * standardError);
  return Math.abs(difference) >= threshold ? Math.sign(difference) : 0;
}

/** Returns `[{ localDate, score }]` by date: each day's mean, from 0 (awful) to 4 (great). */
export function getDailyScores(entries) {
  const scoresByDate = new Map();
  for (const { localDate, face } of entries) {
    if (!scoresByDate.has(localDate)) scoresByDate.set(localDate, []);
    scoresByDate.get(localDate).push(MOOD_FACES.indexOf(face));
  }
  return [...scoresByDate.keys()]
    .sort()
    .map((localDate) => ({ localDate, score: getMean(scoresByDate.get(localDate)) }));
}

function getDirection(scores) {
  if (scores.length < 2 * MIN_GROUP_SIZE) return null;
  const halfLength = Math.floor(scores.length / 2);
  const change = compareScores(scores.slice(-halfLength), scores.slice(0, halfLength));
  if (change !== 0) return change > 0 ? 'rising' : 'falling';
  const deviation = Math.sqrt(getVariance(scores));
  if (deviation <= MAX_STEADY_DEVIATION) return 'steady';
  return deviation >= MIN_VARIED_DEVIATION ? 'varied' : null;
}

/**
 * Compares the later half of the days in `entries` (`{ face, localDate }`) with the earlier half.
 * `direction` is null under six days, and when the data supports no finding.
 *
 * @returns {{ days: object[], direction: 'rising' | 'falling' | 'steady' | 'varied' | null }}
 */
export function getMoodTrend(entries) {
  const days = getDailyScores(entries);
  return { days, direction: getDirection(days.map((day) => day.score)) };
}

/** Returns `[{ face, count }]` for all five faces, from awful to great. */
export function countFaces(entries) {
  const counts = Object.fromEntries(MOOD_FACES.map((face) => [face, 0]));
  for (const { face } of entries) counts[face] += 1;
  return MOOD_FACES.map((face) => ({ face, count: counts[face] }));
}

/** Returns the most frequent face of `countFaces`' result, or null when it is tied. */
export function getMostFrequentFace(faceCounts) {
  const [first, second] = [...faceCounts].sort((a, b) => b.count - a.count);
  return first.count > second.count ? first.face : null;
}
