import {
  countTopics,
  listMentionSources,
  selectFeaturedTopics,
} from '../../../src/services/topics/topicCounts.js';
import { findNameProblem } from '../../../src/services/topics/topicNames.js';
import { buildMention, buildReflection, buildSession } from '../../support/journalRecords.js';

const TOPICS = ['Anxiety', 'Family', 'Grief', 'Work'].map((name) => ({
  id: name.toLowerCase(),
  name,
}));
const CONTEXT = { topics: TOPICS, today: '2027-05-12', timeZone: 'America/New_York' };
const IN_MARCH = '2027-03-10T16:00:00.000Z';

function getCounts(mentions, period = 'month') {
  const topicCounts = countTopics({ ...CONTEXT, mentions: mentions.map(buildMention), period });
  return topicCounts.map(({ id, count }) => [id, count]);
}

function getFeaturedPeriod(mentions) {
  return selectFeaturedTopics({ ...CONTEXT, mentions: mentions.map(buildMention) }).period;
}

test('topics are ordered by count, then by name, and unmentioned ones are omitted', () => {
  const mentions = [
    { topicId: 'work', sourceId: 'first' },
    { topicId: 'work', sourceId: 'second', sourceType: 'reflection' },
    { topicId: 'grief' },
    { topicId: 'family' },
  ];

  expect(getCounts(mentions)).toEqual([
    ['work', 2],
    ['family', 1],
    ['grief', 1],
  ]);
});

test('a mention that two phones wrote counts once', () => {
  expect(getCounts([{ topicId: 'work' }, { topicId: 'work' }])).toEqual([['work', 1]]);
});

test('a mention whose topic has not synced yet is ignored', () => {
  expect(getCounts([{ topicId: 'sleep' }])).toEqual([]);
});

test.each([
  ['month', '2027-05-01T03:59:59.000Z', []],
  ['month', '2027-05-01T04:00:00.000Z', [['work', 1]]],
  ['year', '2027-01-01T04:59:59.000Z', []],
  ['year', '2027-01-01T05:00:00.000Z', [['work', 1]]],
  ['all', '2020-01-01T00:00:00.000Z', [['work', 1]]],
])('period %s in New York counts a mention at %s as %j', (period, at, expected) => {
  expect(getCounts([{ topicId: 'work', at }], period)).toEqual(expected);
});

test('Explore features the month once it has three topics', () => {
  const mentions = ['anxiety', 'family', 'grief'].map((topicId) => ({ topicId }));

  expect(getFeaturedPeriod([...mentions, { topicId: 'work', at: IN_MARCH }])).toBe('month');
});

test('Explore features the year while the month has fewer topics than that', () => {
  expect(getFeaturedPeriod([{ topicId: 'grief' }, { topicId: 'work', at: IN_MARCH }])).toBe('year');
});

test('Explore features the month when no longer period has more topics', () => {
  expect(getFeaturedPeriod([{ topicId: 'grief' }])).toBe('month');
});

test('each existing source is listed once, newest first, with all its mention IDs', () => {
  const mentions = [
    buildMention({ topicId: 'work', at: IN_MARCH }),
    { ...buildMention({ topicId: 'work', at: IN_MARCH }), id: 'duplicate' },
    buildMention({ topicId: 'work', sourceType: 'reflection', sourceId: 'reflection' }),
    buildMention({ topicId: 'work', sourceId: 'deleted' }),
  ];

  const sources = listMentionSources({
    mentions,
    sessions: [buildSession()],
    reflections: [buildReflection()],
  });

  expect(sources.map(({ mentionIds }) => mentionIds)).toEqual([
    ['reflection_work'],
    ['session_work', 'duplicate'],
  ]);
});

test.each([
  ['  ', 'empty'],
  [' família ', null],
  [' FAMILY ', 'taken'],
  ['WORK', null],
])('renaming Work to "%s" has the problem %s', (name, expected) => {
  expect(findNameProblem({ name, topicId: 'work', topics: TOPICS })).toBe(expected);
});
