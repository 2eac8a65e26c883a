import { DAY, toIso } from './instants';

// Dates are `YYYY-MM-DD` text, worked out in UTC so that no zone touches them.

export function utcDateOf(instant: number): string {
  return toIso(instant).slice(0, 10);
}

export function shiftDate(date: string, days: number): string {
  return utcDateOf(Date.parse(date) + days * DAY);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

/** Every date from `from` to `to`, both included. */
export function datesFrom(from: string, to: string): string[] {
  const length = Math.max(0, daysBetween(from, to) + 1);
  return Array.from({ length }, (_, days) => shiftDate(from, days));
}
