import { parseDate } from 'chrono-node';
import { addLocalDays, getWeekday } from '../../domain/localDates.js';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const MONTH =
  'january|february|march|april|may|june|july|august|september|october|november|december';
const COUNT = '\\d+|a|one|two|three|four|five|six|ten';
const DAY_OF_MONTH =
  '\\d{1,2}(?:st|nd|rd|th)?|(?:twenty |thirty )?[a-z]+(?:first|th|ond|ird)|first|second|third';

// chrono-node reads "I sat down" as Saturday, so it gets only these phrases.
const CALENDAR_PHRASE = new RegExp(
  `\\b(?:next (?:${WEEKDAYS.join('|')})|(?<=(?:by|on|before|until) (?:the )?)` +
    `(?:(?:${MONTH}) (?:the )?(?:${DAY_OF_MONTH})|(?:${DAY_OF_MONTH}) of (?:${MONTH})))\\b`,
);
const DURATION_PHRASE = new RegExp(`\\b(?:in|within|next) ((?:${COUNT}) (?:days?|weeks?))\\b`);
const WEEKDAY_PHRASE = new RegExp(
  `(?<!(?:last|since|happened on) )\\b(?:${WEEKDAYS.join('|')})\\b`,
  'g',
);
const NEXT_SESSION_PHRASE = /\b(?:this|next|coming|the) week\b/;

function parseWithChrono(phrase, recordedDate) {
  const reference = { instant: new Date(`${recordedDate}T12:00:00Z`), timezone: 0 };
  return parseDate(phrase, reference, { forwardDate: true })?.toISOString().slice(0, 10) ?? null;
}

/** Returns the first `weekday` after `localDate`, so today's weekday means next week. */
function getNextWeekday(localDate, weekday) {
  return addLocalDays(localDate, ((weekday - getWeekday(localDate) + 6) % 7) + 1);
}

function findSpokenDate(text, recordedDate) {
  const [calendarPhrase] = text.match(CALENDAR_PHRASE) ?? [];
  if (calendarPhrase) return parseWithChrono(calendarPhrase.replace(' the ', ' '), recordedDate);

  // "On Monday and Thursday" is done on the later day.
  const weekdayDates = (text.match(WEEKDAY_PHRASE) ?? []).map((name) =>
    getNextWeekday(recordedDate, WEEKDAYS.indexOf(name)),
  );
  if (weekdayDates.length > 0) return weekdayDates.toSorted().at(-1);

  const [, duration] = text.match(DURATION_PHRASE) ?? [];
  if (duration) return parseWithChrono(`in ${duration}`, recordedDate);
  if (/\b(?:weekend|end of (?:the|this) week)\b/.test(text)) return getNextWeekday(recordedDate, 0);
  if (/\bday after tomorrow\b/.test(text)) return addLocalDays(recordedDate, 2);
  // "Every night, starting tonight" names a start and no deadline.
  if (/\b(?:starting|every|each)\b/.test(text)) return null;
  if (/\btomorrow\b/.test(text)) return addLocalDays(recordedDate, 1);
  return /\b(?:tonight|this evening)\b/.test(text) ? recordedDate : null;
}

/**
 * Returns the `YYYY-MM-DD` deadline in `tokens`, else `nextAppointmentDate`. With no appointment,
 * "this week" means seven days after `recordedDate`.
 */
export function findDueDate({ tokens, recordedDate, nextAppointmentDate }) {
  const text = tokens.join(' ');
  const weekDate = NEXT_SESSION_PHRASE.test(text) ? addLocalDays(recordedDate, 7) : null;
  return findSpokenDate(text, recordedDate) ?? nextAppointmentDate ?? weekDate;
}
