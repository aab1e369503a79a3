import { MAX_NUDGES_PER_DAY } from 'afterword-functions/domain/limits';
import { addLocalDays, getInstant, getLocalDate } from 'afterword-functions/domain/localDates';
import { pickForDate } from '../prompts/openPrompts.js';
import { getNudgeText } from './nudgeText.js';

/** 28 nudges at most, well within the 64 that iOS keeps. Each foreground moves the window. */
const WINDOW_DAY_COUNT = 14;

/** Each day's instants are computed in `timeZone`, so they keep their wall-clock time. */
function listInstants({ localDate, nudgeTimes, timeZone }) {
  const instants = nudgeTimes.map((localTime) =>
    getInstant({ localDate, localTime, timeZone }).toISOString(),
  );
  return [...new Set(instants)].sort();
}

/** Homework comes first on the day it is due. Otherwise the subjects take turns. */
function pickSubject({ subjects, localDate, slotIndex }) {
  const dueSubjects = subjects.filter((subject) => subject.dueDate === localDate);
  if (slotIndex < dueSubjects.length) return dueSubjects[slotIndex];
  const otherSubjects = subjects.filter((subject) => subject.dueDate !== localDate);
  const candidates = otherSubjects.length > 0 ? otherSubjects : subjects;
  // The second slot runs half a cycle ahead, so that the next day's first does not repeat it.
  return pickForDate(candidates, localDate, slotIndex * Math.ceil(candidates.length / 2));
}

/**
 * Returns the nudges of the coming days, earliest first. None is at or before the Date
 * `silentUntil`. `deliveredInstants` count toward today's limit, which thus holds when the user
 * changes the times.
 */
export function planNudges(options) {
  const { subjects, nudgeTimes, style, now, silentUntil = now, timeZone } = options;
  const { deliveredInstants = [] } = options;
  if (subjects.length === 0) return [];
  const today = getLocalDate(now, timeZone);
  const deliveredDates = deliveredInstants.map((instant) => getLocalDate(instant, timeZone));

  function planDay(localDate) {
    const deliveredCount = deliveredDates.filter((date) => date === localDate).length;
    return listInstants({ localDate, nudgeTimes, timeZone })
      .map((scheduledFor, slotIndex) => {
        const subject = pickSubject({ subjects, localDate, slotIndex });
        const id = `nudge-${localDate}-${slotIndex}`;
        return { id, ...getNudgeText(subject, style), url: subject.url, scheduledFor };
      })
      .filter((nudge) => nudge.scheduledFor > silentUntil.toISOString())
      .slice(0, Math.max(0, MAX_NUDGES_PER_DAY - deliveredCount));
  }

  const dates = Array.from({ length: WINDOW_DAY_COUNT }, (_, index) => addLocalDays(today, index));
  return dates.flatMap(planDay);
}
