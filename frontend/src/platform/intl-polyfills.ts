// Hermes lacks parts of Intl, and its time zones give @date-fns/tz NaN. The order matters.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/es.js';
import '@formatjs/intl-listformat/polyfill-force.js';
import '@formatjs/intl-listformat/locale-data/en-GB.js';
import '@formatjs/intl-listformat/locale-data/es.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { loadDateLanguage } from './date-languages';
import { phoneLocale, phoneTimeZone } from './phone-settings';

// The first language also serves @date-fns/tz, which asks for American English.
loadDateLanguage(phoneLocale());

// Left alone, the polyfill takes the phone to be in UTC.
(
  Intl.DateTimeFormat as unknown as { __setDefaultTimeZone(zone: string): void }
).__setDefaultTimeZone(phoneTimeZone());
