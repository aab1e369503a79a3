import {
  formatDuration,
  formatOffset,
  formatRelativeDate,
  formatTime,
} from '../../src/utils/formatting.js';

test.each([
  ['2027-05-06', 'Yesterday'],
  ['2027-05-07', 'Today'],
  ['2027-05-08', 'Tomorrow'],
  ['2027-05-13', 'Thursday'],
  ['2027-05-14', 'May 14'],
  ['2026-12-31', 'December 31, 2026'],
])('on 7 May 2027, %s reads "%s"', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-05-07')).toBe(expected);
});

test.each([
  [false, '4:05\u00A0pm'],
  [true, '16:05'],
])('with uses24HourClock %s, 16:05 reads "%s"', (uses24HourClock, expected) => {
  expect(formatTime('16:05', uses24HourClock)).toBe(expected);
});

test.each([
  [45, '45 sec'],
  [59.7, '1 min'],
  [3_590, '1 h'],
  [3_900, '1 h 5 min'],
])('a duration of %s s reads "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [245.9, '4:05'],
  [3_845, '1:04:05'],
])('an offset of %s s reads "%s"', (offsetSec, expected) => {
  expect(formatOffset(offsetSec)).toBe(expected);
});
