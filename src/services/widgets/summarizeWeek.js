import {
  addLocalDays,
  getInstant,
  getLocalDate,
  getNextWeekdayDate,
} from 'afterword-functions/domain/localDates';

const MONDAY = 1;
const DAYS_PER_WEEK = 7;

/**
 * Returns `{ endsAt, reflectionCount, homeworkCount }` for the week of `now`, which starts on
 * Monday in `timeZone`. It is all that a widget learns about the journal.
 */
export function summarizeWeek({ reflections, homework, now, timeZone }) {
  const endDate = getNextWeekdayDate(addLocalDays(getLocalDate(now, timeZone), 1), MONDAY);
  const [startsAt, endsAt] = [addLocalDays(endDate, -DAYS_PER_WEEK), endDate].map((localDate) =>
    getInstant({ localDate, timeZone }).toISOString(),
  );
  const isInWeek = (instant) => startsAt <= instant && instant < endsAt;
  return {
    endsAt,
    reflectionCount: reflections.filter(({ createdAt }) => isInWeek(createdAt)).length,
    homeworkCount: homework.filter(({ status, doneAt }) => status === 'done' && isInWeek(doneAt))
      .length,
  };
}
