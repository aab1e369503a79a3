import { getPeriodBounds } from '../../src/utils/periods.js';

test('this month runs from local midnight on the first to the end of today', () => {
  expect(
    getPeriodBounds({ period: 'month', today: '2027-05-07', timeZone: 'Asia/Kathmandu' }),
  ).toEqual({ startAt: '2027-04-30T18:15:00.000Z', endAt: '2027-05-07T18:15:00.000Z' });
});

test('this year uses the offset of each bound across a clock change', () => {
  expect(
    getPeriodBounds({ period: 'year', today: '2027-05-07', timeZone: 'America/New_York' }),
  ).toEqual({ startAt: '2027-01-01T05:00:00.000Z', endAt: '2027-05-08T04:00:00.000Z' });
});
