import { addLocalDays } from 'afterword-functions/domain/localDates';
import {
  countFaces,
  getMoodTrend,
  getMostFrequentFace,
} from 'afterword-functions/domain/moodTrend';

function buildDailyEntries(faces) {
  return faces.split(' ').map((face, i) => ({ face, localDate: addLocalDays('2027-05-01', i) }));
}

test.each([
  ['low low awful good good great', 'rising'],
  ['great good good okay low low', 'falling'],
  ['good good okay good good good', 'steady'],
  ['great awful good low great awful', 'varied'],
])('the days "%s" are %s', (faces, expectedDirection) => {
  expect(getMoodTrend(buildDailyEntries(faces)).direction).toBe(expectedDirection);
});

test('five days support no finding', () => {
  expect(getMoodTrend(buildDailyEntries('awful low okay good great')).direction).toBeNull();
});

test('a difference within the day-to-day variation is no finding', () => {
  expect(getMoodTrend(buildDailyEntries('low okay good okay good good')).direction).toBeNull();
});

test('entries of one day count as their mean', () => {
  const entries = ['low', 'great'].map((face) => ({ face, localDate: '2027-05-01' }));

  expect(getMoodTrend(entries).days).toEqual([{ localDate: '2027-05-01', score: 2.5 }]);
});

test('the order of the entries does not change the trend', () => {
  const entries = buildDailyEntries('low low awful good good great').reverse();

  expect(getMoodTrend(entries).direction).toBe('rising');
});

test('the most frequent face is the one with the highest count', () => {
  expect(getMostFrequentFace(countFaces(buildDailyEntries('low good low')))).toBe('low');
});

test('a tie has no most frequent face', () => {
  expect(getMostFrequentFace(countFaces(buildDailyEntries('low good')))).toBeNull();
});
