/* eslint-disable @typescript-eslint/no-require-imports */
import type { Locale } from '@family-care/domain';

/** Gives the phone's date polyfill a language. That is slow, so only one that is used. */
export function loadDateLanguage(locale: Locale): void {
  if (locale === 'es')
    require('@formatjs/intl-datetimeformat/locale-data/es.js');
  else require('@formatjs/intl-datetimeformat/locale-data/en-GB.js');
}
