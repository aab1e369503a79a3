import { isKnownTimeZone } from 'afterword-functions/domain/timeZoneOffsets';
import { getCalendars, getLocales } from 'expo-localization';

/** A phone can report a zone that is newer than the app. The user then picks one in onboarding. */
function getTimeZone() {
  const { timeZone } = getCalendars()[0];
  return timeZone && isKnownTimeZone(timeZone) ? timeZone : 'UTC';
}

/** The phone's own settings. The Intl polyfill reports UTC, so it cannot supply the zone. */
export const locale = {
  getTimeZone,
  getRegionCode: () => getLocales()[0].regionCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
