import { getCalendars, getLocales } from 'expo-localization';

/** The phone's own settings. The Intl polyfill reports UTC, so it cannot supply the zone. */
export const locale = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getRegionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
