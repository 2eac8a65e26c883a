import type { TaskPlan } from '@family-care/domain';
import { useFormat, useStrings } from '../../i18n';
import { tasksStrings } from './strings';

/** "Every day", or "Every Mon and Thu". */
export function useRepeats(): (
  plan: Pick<TaskPlan, 'recurrence' | 'weekdays'>,
) => string {
  const t = useStrings(tasksStrings);
  const format = useFormat();
  return ({ recurrence, weekdays }) => {
    if (!weekdays) return t(`repeats.${recurrence}`);
    const width = weekdays.length > 2 ? 'short' : 'long';
    return t('every', {
      days: format.list(weekdays.map((day) => format.weekday(day, width))),
    });
  };
}
