import { countDaysBetween } from 'afterword-functions/domain/localDates';
import { getMean } from 'afterword-functions/domain/moodTrend';

const MAX_POINT_COUNT = 31;
const CURVE_SEGMENT_COUNT = 60;

/**
 * Returns `[{ position, score }]` for `days`, where `position` runs from 0 to 1 over their dates.
 * Consecutive days are averaged when there are more than 31.
 */
export function getTrendPoints(days) {
  const groupSize = Math.ceil(days.length / MAX_POINT_COUNT);
  const groups = Array.from({ length: Math.ceil(days.length / groupSize) }, (_, index) =>
    days.slice(index * groupSize, (index + 1) * groupSize),
  );
  const getDayOffset = ([day]) => countDaysBetween(days[0].localDate, day.localDate);
  const lastOffset = getDayOffset(groups.at(-1));
  return groups.map((group) => ({
    position: lastOffset === 0 ? 0.5 : getDayOffset(group) / lastOffset,
    score: getMean(group.map((day) => day.score)),
  }));
}

/** Samples a Gaussian-weighted mean of `points`, which never leaves the range of their scores. */
export function smoothPoints(points) {
  const bandwidth = Math.max(0.065, 0.5 / points.length);
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const position = index / CURVE_SEGMENT_COUNT;
    const weights = points.map((point) =>
      Math.exp(-0.5 * ((point.position - position) / bandwidth) ** 2),
    );
    const weightedScores = points.map((point, pointIndex) => point.score * weights[pointIndex]);
    return { position, score: getMean(weightedScores) / getMean(weights) };
  });
}
