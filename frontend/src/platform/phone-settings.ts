import type { Locale } from '@family-care/domain';
import { getCalendars, getLocales, useLocales } from 'expo-localization';

let known = { timeZone: 'UTC', at: -Infinity };

/** Asking the system is slow and every row asks, so an answer is kept for a moment. */
export function phoneTimeZone(): string {
  if (Math.abs(Date.now() - known.at) > 5_000)
    known = { timeZone: getCalendars()[0].timeZone ?? 'UTC', at: Date.now() };
  return known.timeZone;
}

/** The first of the phone's languages that the app speaks. */
export function phoneLocale(): Locale {
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((code) => code === 'en' || code === 'es') ?? 'en'
  );
}

export function usePhoneLocale(): Locale {
  useLocales();
  return phoneLocale();
}
