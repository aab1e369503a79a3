// Hermes rejects some valid time zones and cannot report the offsets that @date-fns/tz reads.
// English needs neither Intl.Locale nor Intl.PluralRules: i18next has the English plural rule.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
