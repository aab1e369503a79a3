import { addLocalDays } from 'afterword-functions/domain/localDates';
import {
  addMonths,
  getDefaultPeriod,
  getFacesByDate,
  getMonthWeeks,
} from '../../../src/services/mood/moodHistory.js';
import { getTrendPoints, smoothPoints } from '../../../src/services/mood/trendPoints.js';

test.each([
  ['2027-05-01', 'month'],
  ['2027-04-30', 'year'],
  ['2026-12-31', 'all'],
])('with the last entry on %s, the history opens on %s in May 2027', (localDate, period) => {
  expect(getDefaultPeriod({ entries: [{ localDate }], today: '2027-05-07' })).toBe(period);
});

test('a calendar day shows its latest face', () => {
  const entries = [
    { id: 'a', face: 'good', at: '2027-05-07T20:00:00.000Z', localDate: '2027-05-07' },
    { id: 'b', face: 'low', at: '2027-05-07T09:00:00.000Z', localDate: '2027-05-07' },
  ];

  expect(getFacesByDate(entries).get('2027-05-07')).toBe('good');
});

test.each([
  ['2027-02', '2027-02-01', '2027-02-28'],
  ['2027-08', '2027-07-26', '2027-09-05'],
])('the weeks of %s run from %s to %s', (month, firstDate, lastDate) => {
  const dates = getMonthWeeks(month).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test('the month before January is in the previous year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('a year of days is averaged into 31 points', () => {
  const days = Array.from({ length: 365 }, (_, index) => ({
    localDate: addLocalDays('2026-01-01', index),
    score: 2,
  }));

  expect(getTrendPoints(days)).toHaveLength(31);
});

test('the trend line is defined across a gap of years', () => {
  const dates = ['2020-01-01', '2027-05-01', '2027-05-02'];
  const points = getTrendPoints(dates.map((localDate) => ({ localDate, score: 3 })));

  expect(smoothPoints(points)[30].score).toBeCloseTo(3);
});
