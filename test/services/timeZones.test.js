import { searchTimeZones } from '../../src/services/timeZones/timeZones.js';

test.each([
  [' SÃO paulo ', 'America/Sao_Paulo'],
  ['nepal', 'Asia/Kathmandu'],
  ['san francisco', 'America/Los_Angeles'],
])('searching "%s" finds %s', (query, expectedZone) => {
  expect(searchTimeZones(query).map(({ id }) => id)).toContain(expectedZone);
});

test('an unknown place finds nothing', () => {
  expect(searchTimeZones('xyzzy')).toEqual([]);
});
