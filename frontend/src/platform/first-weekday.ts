import { getCalendars } from 'expo-localization';

/** The ISO weekday that starts the phone's week. The phone counts Sunday as 1. */
export function phoneFirstWeekday(): number {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 || 7 : 1;
}
