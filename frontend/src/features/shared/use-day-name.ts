import { daysBetween } from '@family-care/domain';
import { commonStrings, useFormat, useStrings } from '../../i18n';

const nearDays = ['yesterday', 'today', 'tomorrow'] as const;

/** "Today", "Tomorrow" or "Tue 12 Jan"; with its year, if that is another. */
export function useDayName(): (date: string, today: string) => string {
  const t = useStrings(commonStrings);
  const format = useFormat();
  return (date, today) => {
    const near = nearDays[daysBetween(today, date) + 1];
    if (near) return t(near);
    return date.slice(0, 4) === today.slice(0, 4)
      ? format.day(date)
      : format.date(date);
  };
}
