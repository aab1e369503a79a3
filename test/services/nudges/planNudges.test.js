import '../../../src/platform/intlPolyfills.js';
import { planNudges } from '../../../src/services/nudges/planNudges.js';

const WALK = { type: 'homework', text: 'Take a walk', url: '/homework/walk', dueDate: null };
const WORK = { type: 'topic', text: 'Work', url: '/topics/work' };

function plan({ now = '2027-05-10T10:00:00Z', ...options } = {}) {
  return planNudges({
    subjects: [WALK],
    nudgeTimes: ['20:00'],
    style: 'detailed',
    timeZone: 'America/New_York',
    now: new Date(now),
    ...options,
  });
}

function listInstants(options, count) {
  return plan(options)
    .slice(0, count)
    .map((nudge) => nudge.scheduledFor.slice(0, 16));
}

test('two times a day give 28 nudges over two weeks', () => {
  expect(plan({ nudgeTimes: ['20:00', '09:00'] })).toHaveLength(28);
});

test('nothing is planned without a subject', () => {
  expect(plan({ subjects: [] })).toEqual([]);
});

test('a time that has passed today starts tomorrow', () => {
  expect(listInstants({ nudgeTimes: ['05:00'] }, 1)).toEqual(['2027-05-11T09:00']);
});

test.each([
  ['spring', '2027-03-13T15:00Z', ['2027-03-14T01:00', '2027-03-15T00:00']],
  ['autumn', '2027-11-06T15:00Z', ['2027-11-07T00:00', '2027-11-08T01:00']],
  ['year end', '2027-12-31T15:00Z', ['2028-01-01T01:00', '2028-01-02T01:00']],
])('a 20:00 nudge keeps its wall-clock time at %s', (_, now, expectedInstants) => {
  expect(listInstants({ now }, 2)).toEqual(expectedInstants);
});

test('times that coincide in a daylight-saving gap give one nudge', () => {
  expect(listInstants({ now: '2027-03-14T05:30Z', nudgeTimes: ['02:30', '03:30'] }, 2)).toEqual([
    '2027-03-14T07:30',
    '2027-03-15T06:30',
  ]);
});

test('a time that occurs twice gives one nudge', () => {
  const instants = listInstants({ now: '2027-11-07T04:30Z', nudgeTimes: ['01:30'] }, 2);

  expect(instants.map((instant) => instant.slice(0, 10))).toEqual(['2027-11-07', '2027-11-08']);
});

test('a zone with a fractional offset is followed', () => {
  expect(listInstants({ timeZone: 'Asia/Kathmandu' }, 1)).toEqual(['2027-05-10T14:15']);
});

test('discreet text holds nothing of the subject', () => {
  expect(plan({ style: 'discreet' })[0]).toMatchObject({
    title: 'Afterword',
    body: 'A moment for you, whenever you’re ready.',
    url: '/homework/walk',
  });
});

test('subjects take turns', () => {
  const [first, second] = plan({ subjects: [WALK, WORK] });

  expect([first.title, second.title]).toEqual(['Something to try', 'Work came up recently']);
});

test('homework comes first on its due date', () => {
  expect(plan({ subjects: [{ ...WALK, dueDate: '2027-05-11' }, WORK] })[1].body).toBe(
    'Take a walk',
  );
});
