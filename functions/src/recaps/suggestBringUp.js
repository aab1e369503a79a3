import { MOOD_FACES } from '../../domain/collections.js';
import { isHomeworkLate } from '../../domain/homework.js';
import { countDaysBetween, getLocalDate } from '../../domain/localDates.js';
import { sortNewestFirst } from '../../domain/recap.js';
import { mentionsSelfHarm } from '../../domain/selfHarm.js';
import { rankTopics } from './rankTopics.js';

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

function createItem(collection, record, formatText) {
  return record ? { text: formatText(record), collection, id: record.id } : null;
}

function suggestRecurringTopic({ selection, reflections }) {
  const topic = rankTopics(selection, reflections).find(({ count }) => count >= 2);
  const formatText = ({ name, count }) => `${name} came up in ${count} of your reflections`;
  return createItem('topics', topic, formatText);
}

function suggestHomework({ selection, now, timeZone }) {
  const items = sortNewestFirst(selection.homework, 'createdAt').filter(
    ({ text }) => !mentionsSelfHarm(text),
  );
  const openItems = items.filter(({ status }) => status === 'open');
  const lateItem = openItems.find(({ dueDate }) => isHomeworkLate({ dueDate, now, timeZone }));
  const doneItem = items.find(({ status }) => status === 'done');
  return (
    createItem('homework', lateItem, () => 'Homework you haven’t got to yet') ??
    createItem('homework', doneItem, () => 'How your homework went') ??
    createItem('homework', openItems[0], () => 'How your homework is going')
  );
}

function suggestMood({ selection, occurrence }) {
  const getLevel = ({ face }) => MOOD_FACES.indexOf(face);
  const entries = sortNewestFirst(selection.moodEntries, 'at');
  if (entries.length === 0) return null;
  const levels = entries.map(getLevel);
  const lowest = entries[levels.indexOf(Math.min(...levels))];
  const entry = DIFFICULT_FACES.includes(lowest.face)
    ? lowest
    : entries[levels.indexOf(Math.max(...levels))];
  const formatText = ({ face, localDate }) =>
    `You felt ${face} on ${formatDay(localDate, occurrence)}`;
  return createItem('moodEntries', entry, formatText);
}

function suggestReflection({ reflections, occurrence, timeZone }, index) {
  const reflection = reflections.filter(({ bringUpAt }) => bringUpAt === null)[index];
  const formatText = ({ createdAt }) =>
    `What you wrote on ${formatDay(getLocalDate(createdAt, timeZone), occurrence)}`;
  return createItem('reflections', reflection, formatText);
}

function suggestMoment({ spareMoments }, index) {
  return createItem('keyMoments', spareMoments[index], () => 'A moment to come back to');
}

function suggestSessionTopic({ sessionTopics }, index) {
  const formatText = ({ inlineName }) => `Where you are now with ${inlineName}`;
  return createItem('topics', sessionTopics[index], formatText);
}

/**
 * Returns up to three `{ text, collection, id }`, each naming the record behind it. What the user
 * marked with "Bring this up" is left out, since the phone lists it first.
 */
export function suggestBringUp({ selection, ...parameters }) {
  const reflections = sortNewestFirst(selection.reflections, 'createdAt').filter(
    ({ body }) => !mentionsSelfHarm(body),
  );
  const context = { ...parameters, selection, reflections };
  const items = [
    suggestRecurringTopic(context),
    suggestHomework(context),
    suggestMood(context),
    suggestReflection(context, 0),
    suggestMoment(context, 0),
    suggestSessionTopic(context, 0),
    suggestReflection(context, 1),
    suggestSessionTopic(context, 1),
    suggestMoment(context, 1),
  ].filter((item) => item !== null);
  const isSameRecord = (first, second) =>
    first.collection === second.collection && first.id === second.id;
  return items
    .filter((item, index) => items.findIndex((other) => isSameRecord(item, other)) === index)
    .slice(0, MAX_ITEM_COUNT);
}
