import type { DayTask } from '@family-care/domain';
import { describeFailure, useSnackbar } from '../../components';
import { useLocale } from '../../i18n';
import { useClient } from '../../store';

/** Ticks a task, or takes the tick back. It needs no connection. */
export function useTick(
  circleId: string,
): (task: DayTask, done: boolean) => void {
  const { write } = useClient();
  const locale = useLocale();
  const snackbar = useSnackbar();
  return ({ id }, done) =>
    void write(circleId, {
      method: 'PUT',
      kind: 'completions',
      id,
      body: { done },
    }).catch((error: unknown) =>
      snackbar(describeFailure(error, locale).message),
    );
}
