// Hermes lacks the plural rules that i18next reads and the time zone offsets that @date-fns/tz
// reads. It has Intl.getCanonicalLocales, and these polyfills need no Intl.Locale for English.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
