// Hermes has none of these, so the polyfill and the strings must work without them.
for (const name of ['Locale', 'PluralRules', 'RelativeTimeFormat', 'supportedValuesOf']) {
  delete Intl[name];
}
await import('../../src/platform/intlPolyfills.js');
const { getLocalTime } = await import('afterword-functions/domain/localDates');
const { i18n } = await import('../../src/locales/i18n.js');
const { searchTimeZones } = await import('../../src/services/timeZones/timeZones.js');

test('a time zone offset is read with only the Intl that Hermes has', () => {
  expect(getLocalTime('2027-05-06T18:15:00Z', 'Asia/Kathmandu')).toBe('00:00');
});

test('every time zone that the picker offers is known to the polyfill', () => {
  const times = searchTimeZones('').map(({ id }) => getLocalTime('2027-05-06T18:15:00Z', id));

  expect(times.length).toBeGreaterThan(300);
  expect(times.filter((time) => !/^\d\d:\d\d$/.test(time))).toEqual([]);
});

test('plurals are chosen with only the Intl that Hermes has', () => {
  const messages = [1, 2].map((count) => i18n.t('common.status.rejected', { count }));

  expect(messages).toEqual([
    '1 change is on this phone only.',
    '2 changes are on this phone only.',
  ]);
});
