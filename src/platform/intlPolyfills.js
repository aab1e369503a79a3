// Hermes rejects some valid time zones, so functions/domain/timeZoneOffsets.js needs this polyfill.
// Only the root locale is loaded, since English is twice its size and date-fns formats the dates.
// No polyfill of Intl.PluralRules is needed: i18next has the English rule.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/und.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
