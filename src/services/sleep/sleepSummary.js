import { addLocalDays } from 'afterword-functions/domain/localDates';
import { compareScores, getDailyScores, getMean } from 'afterword-functions/domain/moodTrend';
import { getFacesByDate } from '../mood/moodHistory.js';

const SHOWN_NIGHT_COUNT = 7;

/** Returns `higher` or `lower` when mood clearly differed after above-average sleep, else null. */
function compareMoodBySleep({ sleepDays, moodEntries }) {
  const scoresByDate = new Map(
    getDailyScores(moodEntries).map(({ localDate, score }) => [localDate, score]),
  );
  const days = sleepDays.filter((day) => scoresByDate.has(day.date));
  const meanMinutes = getMean(days.map((day) => day.minutesAsleep));
  const getScore = (day) => scoresByDate.get(day.date);
  const difference = compareScores(
    days.filter((day) => day.minutesAsleep > meanMinutes).map(getScore),
    days.filter((day) => day.minutesAsleep <= meanMinutes).map(getScore),
  );
  if (difference === 0) return null;
  return difference > 0 ? 'higher' : 'lower';
}

/**
 * Pairs each of the last seven nights with the face of the day after it.
 *
 * @returns {{ nights: object[], meanMinutes: ?number, finding: ?('higher' | 'lower') }} `nights`
 *   is `[{ date, minutesAsleep, face }]`. `finding` covers all of `sleepDays`.
 */
export function summarizeSleep({ sleepDays, moodEntries, today }) {
  const dates = Array.from({ length: SHOWN_NIGHT_COUNT }, (_, index) =>
    addLocalDays(today, index + 1 - SHOWN_NIGHT_COUNT),
  );
  const minutesByDate = new Map(sleepDays.map((day) => [day.date, day.minutesAsleep]));
  const relevantDates = new Set([...dates, ...minutesByDate.keys()]);
  const relevantEntries = moodEntries.filter((entry) => relevantDates.has(entry.localDate));
  const facesByDate = getFacesByDate(relevantEntries);
  const nights = dates.map((date) => ({
    date,
    minutesAsleep: minutesByDate.get(date) ?? null,
    face: facesByDate.get(date) ?? null,
  }));
  const recordedMinutes = nights.flatMap((night) => night.minutesAsleep ?? []);
  return {
    nights,
    meanMinutes: recordedMinutes.length > 0 ? getMean(recordedMinutes) : null,
    finding: compareMoodBySleep({ sleepDays, moodEntries: relevantEntries }),
  };
}
