import { MOOD_FACES } from '../../domain/collections.js';
import { isHomeworkLate } from '../../domain/homework.js';
import { countDaysBetween, getLocalDate } from '../../domain/localDates.js';
import { mentionsSelfHarm } from '../../domain/selfHarm.js';
import { sortNewestFirst } from '../../domain/sorting.js';
import { rankTopics } from './rankTopics.js';

const MIN_ITEM_COUNT = 2;
const MAX_ITEM_COUNT = 3;
const DIFFICULT_FACES = ['awful', 'low'];
const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', { weekday: 'long', timeZone: 'UTC' });
const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  month: 'long',
  day: 'numeric',
  timeZone: 'UTC',
});

/** A weekday is unambiguous only within the week before the appointment. */
function formatDay(localDate, occurrence) {
  const format = countDaysBetween(localDate, occurrence.date) < 7 ? WEEKDAY_FORMAT : DATE_FORMAT;
  return format.format(new Date(localDate));
}

function createItems(collection, records, formatText) {
  return records.map((record) => ({ text: formatText(record), collection, id: record.id }));
}

/** Keeps the first of the `items` that share a key. */
function removeDuplicates(items, getKey) {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(keys[index]) === index);
}

function suggestRecurringTopics({ selection, reflections }) {
  const topics = rankTopics(selection, reflections).filter(({ count }) => count >= 2);
  const formatText = ({ name, count }) => `${name} came up in ${count} of your reflections`;
  return createItems('topics', topics, formatText);
}

function suggestHomework({ selection, now, timeZone }) {
  const items = sortNewestFirst(selection.quotableHomework, 'createdAt');
  const openItems = items.filter(({ status }) => status === 'open');
  const lateItems = openItems.filter(({ dueDate }) => isHomeworkLate({ dueDate, now, timeZone }));
  const doneItems = items.filter(({ status }) => status === 'done');
  const pendingItems = openItems.filter((item) => !lateItems.includes(item));
  return [
    ...createItems('homework', lateItems, () => 'Homework you haven’t got to yet'),
    ...createItems('homework', doneItems, () => 'How your homework went'),
    ...createItems('homework', pendingItems, () => 'How your homework is going'),
  ];
}

/** The lowest entry comes first if it was a difficult one, then the others from the highest. */
function suggestMoods({ selection, occurrence }) {
  const getLevel = ({ face }) => MOOD_FACES.indexOf(face);
  const entries = sortNewestFirst(selection.moodEntries, 'at').sort(
    (first, second) => getLevel(second) - getLevel(first),
  );
  const lowestEntry = entries.find(({ face }) => face === entries.at(-1).face);
  if (DIFFICULT_FACES.includes(lowestEntry?.face)) entries.unshift(lowestEntry);
  const distinctEntries = removeDuplicates(entries, (entry) => `${entry.face}/${entry.localDate}`);
  const formatText = ({ face, localDate }) =>
    `You felt ${face} on ${formatDay(localDate, occurrence)}`;
  return createItems('moodEntries', distinctEntries, formatText);
}

function suggestReflections(reflections, { occurrence, timeZone }) {
  const formatText = ({ createdAt }) =>
    `What you wrote on ${formatDay(getLocalDate(createdAt, timeZone), occurrence)}`;
  return createItems('reflections', reflections.filter(isUnmarked), formatText);
}

function suggestMoments(moments) {
  return createItems('keyMoments', moments.filter(isUnmarked), () => 'A moment to come back to');
}

function suggestSessionTopics({ sessionTopics }) {
  const formatText = ({ inlineName }) => `Where you are now with ${inlineName}`;
  return createItems('topics', sessionTopics, formatText);
}

function isUnmarked({ bringUpAt }) {
  return bringUpAt === null;
}

function isQuotable({ body }) {
  return !mentionsSelfHarm(body);
}

/** Takes the first item of every list, then every second one, so that the kinds of record vary. */
function interleaveLists(lists) {
  const rounds = Array.from({ length: MAX_ITEM_COUNT }, (_, index) => index);
  return rounds.flatMap((index) => lists.flatMap((list) => list[index] ?? []));
}

/**
 * Returns two or three `{ text, collection, id }`, each naming the record behind it, or fewer when
 * there are fewer records. `moments` are the quotable key moments, best first. What the user marked
 * with "Bring this up" is left out, since the phone lists it first.
 */
export function suggestBringUp({ selection, moments, highlights, ...parameters }) {
  const reflections = sortNewestFirst(selection.reflections, 'createdAt').filter(isQuotable);
  const context = { ...parameters, selection, reflections };
  const isHighlighted = ({ id }) => highlights.some((highlight) => highlight.id === id);
  const candidates = interleaveLists([
    suggestRecurringTopics(context),
    suggestHomework(context),
    suggestMoods(context),
    suggestReflections(reflections, context),
    suggestMoments(moments.filter((moment) => !isHighlighted(moment))),
    suggestSessionTopics(context),
  ]);
  const items = removeDuplicates(candidates, ({ collection, id }) => `${collection}/${id}`);
  if (items.length >= MIN_ITEM_COUNT) return items.slice(0, MAX_ITEM_COUNT);

  // The summary already shows these, so they are repeated only to reach the minimum.
  const sessionNotes = selection.coveredSessions
    .filter(({ collection }) => collection === 'reflections')
    .map(({ record }) => record);
  return [
    ...items,
    ...suggestMoments(moments.filter(isHighlighted)),
    ...suggestReflections(sessionNotes.filter(isQuotable), context),
  ].slice(0, MIN_ITEM_COUNT);
}
