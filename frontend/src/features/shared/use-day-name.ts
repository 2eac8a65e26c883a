import { daysBetween } from '@family-care/domain';
import { commonStrings, useFormat, useStrings, type Format } from '../../i18n';

const nearDays = ['yesterday', 'today', 'tomorrow'] as const;

export function nearDay(
  date: string,
  today: string,
): (typeof nearDays)[number] | undefined {
  return nearDays[daysBetween(today, date) + 1];
}

/** "Tue 12 Jan"; with its year, if that is another. */
export function farDay(
  format: Format,
  {
    date,
    today,
    style = 'day',
  }: { date: string; today: string; style?: 'day' | 'shortDate' },
): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return isThisYear ? format[style](date) : format.date(date);
}

/** "Today", "Tomorrow" or the date. */
export function useDayName(): (date: string, today: string) => string {
  const t = useStrings(commonStrings);
  const format = useFormat();
  return (date, today) => {
    const near = nearDay(date, today);
    return near ? t(near) : farDay(format, { date, today });
  };
}
