import { datesFrom, shiftDate, utcDateOf, weekdayOf } from './dates';

// Months are `YYYY-MM` text.

export const everyWeekday = [1, 2, 3, 4, 5, 6, 7];

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  return monthOf(utcDateOf(first.setUTCMonth(first.getUTCMonth() + months)));
}

/** A month's first and last date. */
export function monthRange(month: string): { from: string; to: string } {
  const to = shiftDate(`${shiftMonth(month, 1)}-01`, -1);
  return { from: `${month}-01`, to };
}

/** ISO weekdays in the order of a week that starts on `firstWeekday`. */
export function weekdaysFrom(firstWeekday: number): number[] {
  return everyWeekday.map((place) => ((firstWeekday + place - 2) % 7) + 1);
}

/** A month as whole weeks, filled out with its neighbours' dates. */
export function monthGrid({
  month,
  firstWeekday,
}: {
  month: string;
  firstWeekday: number;
}): string[][] {
  const { from, to } = monthRange(month);
  const start = shiftDate(from, -((weekdayOf(from) - firstWeekday + 7) % 7));
  return datesFrom(start, to)
    .filter((date) => weekdayOf(date) === firstWeekday)
    .map((date) => datesFrom(date, shiftDate(date, 6)));
}
