import { addLocalDays } from 'afterword-functions/domain/localDates';
import { buildSleepDays, getNightRanges } from '../../../src/services/sleep/sleepDays.js';
import { summarizeSleep } from '../../../src/services/sleep/sleepSummary.js';

const TODAY = '2027-03-15';

function buildDays(...ranges) {
  return buildSleepDays({
    intervals: ranges.map(([start, end]) => ({
      startMs: Date.parse(start),
      endMs: Date.parse(end),
    })),
    nightRanges: getNightRanges({ today: TODAY, timeZone: 'America/New_York' }),
  });
}

/** Each of `nights` is `[minutesAsleep, face]`, from last night backwards. */
function summarizeNights(nights) {
  const days = nights.map(([minutesAsleep, face], index) => {
    const date = addLocalDays(TODAY, -index);
    return { date, minutesAsleep, face, localDate: date, at: `${date}T12:00:00.000Z` };
  });
  return summarizeSleep({ sleepDays: days, moodEntries: days, today: TODAY });
}

test('a night counts toward the day of waking', () => {
  expect(buildDays(['2027-03-09T23:00-05:00', '2027-03-10T07:00-05:00'])).toEqual([
    { date: '2027-03-10', minutesAsleep: 480 },
  ]);
});

test('overlapping watch and phone samples count once', () => {
  const days = buildDays(
    ['2027-03-10T01:00-05:00', '2027-03-10T02:00-05:00'],
    ['2027-03-09T23:00-05:00', '2027-03-10T06:00-05:00'],
    ['2027-03-10T05:00-05:00', '2027-03-10T07:00-05:00'],
  );

  expect(days).toEqual([{ date: '2027-03-10', minutesAsleep: 480 }]);
});

test('time awake between samples is not counted', () => {
  const days = buildDays(
    ['2027-03-09T23:00-05:00', '2027-03-10T02:00-05:00'],
    ['2027-03-10T03:00-05:00', '2027-03-10T07:00-05:00'],
  );

  expect(days).toEqual([{ date: '2027-03-10', minutesAsleep: 420 }]);
});

test('the night of a clock change counts elapsed time', () => {
  expect(buildDays(['2027-03-13T23:00-05:00', '2027-03-14T07:00-04:00'])).toEqual([
    { date: '2027-03-14', minutesAsleep: 420 },
  ]);
});

test('the average leaves out nights with no data', () => {
  const { meanMinutes } = summarizeNights([
    [400, 'good'],
    [500, 'low'],
  ]);

  expect(meanMinutes).toBe(450);
});

test('better days after three longer nights are a finding', () => {
  const nights = [...Array(3).fill([480, 'good']), ...Array(3).fill([320, 'low'])];

  expect(summarizeNights(nights).finding).toBe('higher');
});

test('two longer nights support no finding', () => {
  const nights = [...Array(2).fill([480, 'good']), ...Array(4).fill([320, 'low'])];

  expect(summarizeNights(nights).finding).toBeNull();
});
