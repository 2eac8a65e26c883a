import { getCalendars } from 'expo-localization';

/** In a browser the library passes on Intl's number, which is already ISO. */
export function phoneFirstWeekday(): number {
  return getCalendars()[0].firstWeekday ?? 1;
}
