import '../../src/platform/intlPolyfills.js';
import {
  findCurrentOccurrence,
  findNearestOccurrence,
  findNextOccurrence,
  findPreviousOccurrence,
  listNextOccurrences,
} from 'afterword-functions/domain/appointments';
import { isHomeworkLate } from 'afterword-functions/domain/homework';
import {
  addLocalDays,
  countDaysBetween,
  getInstant,
  getLocalDate,
  getLocalTime,
  getNextWeekdayDate,
} from 'afterword-functions/domain/localDates';
import { isRecapDue } from 'afterword-functions/domain/recap';
import { buildAppointment } from '../support/journalRecords.js';

const NEW_YORK = 'America/New_York';

function findOccurrence(find, now, ...appointments) {
  return find({ appointments, now: new Date(now), timeZone: NEW_YORK });
}

function listDates(appointment, now) {
  const parameters = { appointments: [appointment], now: new Date(now), timeZone: NEW_YORK };
  return listNextOccurrences({ ...parameters, count: 3 }).map(({ date }) => date);
}

test('these tests run on the polyfill that the phone uses', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

describe('local dates', () => {
  test.each([
    ['Asia/Kathmandu', '2027-05-06T18:15:00Z', '2027-05-07', '00:00'],
    ['America/St_Johns', '2027-01-01T03:29:00Z', '2026-12-31', '23:59'],
    ['Pacific/Chatham', '2026-12-31T10:15:00Z', '2027-01-01', '00:00'],
    ['Pacific/Kiritimati', '2027-12-31T10:00:00Z', '2028-01-01', '00:00'],
    ['Pacific/Pago_Pago', '2028-03-01T10:59:00Z', '2028-02-29', '23:59'],
    ['UTC', '2027-05-06T00:00:00Z', '2027-05-06', '00:00'],
  ])('in %s, %s is %s at %s', (timeZone, instant, localDate, localTime) => {
    expect(getLocalDate(instant, timeZone)).toBe(localDate);
    expect(getLocalTime(instant, timeZone)).toBe(localTime);
    expect(getInstant({ localDate, localTime, timeZone })).toEqual(new Date(instant));
  });

  test.each([
    [NEW_YORK, '2027-03-14', '02:30', '2027-03-14T07:30:00Z'],
    ['Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
    ['Australia/Lord_Howe', '2027-10-03', '02:15', '2027-10-02T15:45:00Z'],
    ['America/Havana', '2024-03-10', '00:00', '2024-03-10T05:00:00Z'],
  ])('a time in the gap of %s moves forward', (timeZone, localDate, localTime, expected) => {
    expect(getInstant({ localDate, localTime, timeZone })).toEqual(new Date(expected));
  });

  test.each([
    [NEW_YORK, '2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
    ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
    ['Australia/Lord_Howe', '2027-04-04', '01:45', '2027-04-03T14:45:00Z'],
    ['America/Havana', '2024-11-03', '00:00', '2024-11-03T04:00:00Z'],
  ])(
    'a repeated time in %s is its first occurrence',
    (timeZone, localDate, localTime, expected) => {
      expect(getInstant({ localDate, localTime, timeZone })).toEqual(new Date(expected));
    },
  );

  test('an unknown zone is an error that names it', () => {
    expect(() => getLocalDate('2027-05-06T00:00:00Z', 'Mars/Olympus')).toThrow('Mars/Olympus');
  });

  test('day arithmetic crosses a year end and a leap day', () => {
    expect(addLocalDays('2027-12-31', 61)).toBe('2028-03-01');
    expect(countDaysBetween('2027-12-31', '2028-03-01')).toBe(61);
  });

  test('the next weekday can be the same day or in the next year', () => {
    expect(getNextWeekdayDate('2027-12-30', 4)).toBe('2027-12-30');
    expect(getNextWeekdayDate('2027-12-30', 3)).toBe('2028-01-05');
  });
});

describe('homework lateness', () => {
  test.each([
    ['an ordinary day', NEW_YORK, '2027-05-06', '2027-05-07T04:00:00Z'],
    ['a day of 23 hours', NEW_YORK, '2027-03-14', '2027-03-15T04:00:00Z'],
    ['a day of 25 hours', NEW_YORK, '2027-11-07', '2027-11-08T05:00:00Z'],
    ['a day whose last hour repeats', 'America/Santiago', '2027-04-03', '2027-04-04T04:00:00Z'],
    ['a fractional offset', 'Asia/Kathmandu', '2027-05-06', '2027-05-06T18:15:00Z'],
    ['a year end', 'Pacific/Auckland', '2027-12-31', '2027-12-31T11:00:00Z'],
  ])('homework becomes late exactly at midnight: %s', (label, timeZone, dueDate, midnight) => {
    const lastInstant = new Date(Date.parse(midnight) - 1);

    expect(isHomeworkLate({ dueDate, now: lastInstant, timeZone })).toBe(false);
    expect(isHomeworkLate({ dueDate, now: new Date(midnight), timeZone })).toBe(true);
  });

  test('homework without a due date is never late', () => {
    expect(isHomeworkLate({ dueDate: null, now: new Date(), timeZone: NEW_YORK })).toBe(false);
  });
});

describe('appointments', () => {
  const weekly = buildAppointment({ startDate: '2027-05-06', startTime: '15:00' });

  test.each([
    ['spring', '2027-03-10', ['2027-03-11T20:00:00Z', '2027-03-18T19:00:00Z']],
    ['autumn', '2027-11-03', ['2027-11-04T19:00:00Z', '2027-11-11T20:00:00Z']],
  ])('a weekly 15:00 appointment keeps its time across the %s change', (label, now, expected) => {
    const appointments = [{ ...weekly, startDate: '2027-01-07' }];

    const occurrences = listNextOccurrences({
      appointments,
      now: new Date(now),
      timeZone: NEW_YORK,
      count: 2,
    });

    expect(occurrences.map(({ startsAt }) => startsAt)).toEqual(expected.map((at) => new Date(at)));
  });

  test('every two weeks keeps its phase across a year end', () => {
    const appointment = { ...weekly, recurrence: 'biweekly', startDate: '2027-12-09' };

    expect(listDates(appointment, '2027-12-15')).toEqual([
      '2027-12-23',
      '2028-01-06',
      '2028-01-20',
    ]);
  });

  test.each([
    ['a one-off occurs once', { recurrence: 'none' }, ['2027-05-06']],
    [
      'a skipped date is left out',
      { skippedDates: ['2027-05-13'] },
      ['2027-05-06', '2027-05-20', '2027-05-27'],
    ],
    ['the end date is included', { endDate: '2027-05-13' }, ['2027-05-06', '2027-05-13']],
    [
      'a break includes both of its dates',
      { breakStartDate: '2027-05-13', breakEndDate: '2027-05-20' },
      ['2027-05-06', '2027-05-27', '2027-06-03'],
    ],
    ['a break without an end stops the schedule', { breakStartDate: '2027-05-13' }, ['2027-05-06']],
  ])('%s', (label, fields, expected) => {
    expect(listDates({ ...weekly, ...fields }, '2027-05-01')).toEqual(expected);
  });

  test('the next occurrence is on the local day although UTC has passed midnight', () => {
    const evening = { ...weekly, startTime: '22:00' };

    expect(findOccurrence(findNextOccurrence, '2027-05-07T01:00:00Z', evening).date).toBe(
      '2027-05-06',
    );
  });

  test('the next occurrence is the soonest of all schedules', () => {
    const oneOff = buildAppointment({ id: 'other', recurrence: 'none', startDate: '2027-05-10' });

    expect(findOccurrence(findNextOccurrence, '2027-05-08', weekly, oneOff).appointmentId).toBe(
      'other',
    );
  });

  test('the previous occurrence is the last one before a break', () => {
    const paused = { ...weekly, breakStartDate: '2027-05-14' };

    expect(findOccurrence(findPreviousOccurrence, '2027-09-01', paused).date).toBe('2027-05-13');
  });

  test.each([
    ['2027-05-06T19:59:00Z', '2027-05-06'],
    ['2027-05-06T20:00:00Z', '2027-05-13'],
  ])('at %s the current occurrence is on %s', (now, expected) => {
    expect(findOccurrence(findCurrentOccurrence, now, weekly).date).toBe(expected);
  });

  test.each([
    ['2027-05-08', '2027-05-06'],
    ['2027-05-12', '2027-05-13'],
    ['2027-04-01', undefined],
  ])('the occurrence nearest to %s is on %s', (now, expected) => {
    expect(findOccurrence(findNearestOccurrence, now, weekly)?.date).toBe(expected);
  });

  test('a recap is due 24 elapsed hours ahead, also across a clock change', () => {
    const sunday = { ...weekly, startDate: '2027-03-14' };
    const occurrence = findOccurrence(findNextOccurrence, '2027-03-12', sunday);

    expect(isRecapDue({ occurrence, now: new Date('2027-03-13T18:59:59Z') })).toBe(false);
    expect(isRecapDue({ occurrence, now: new Date('2027-03-13T19:00:00Z') })).toBe(true);
  });
});
