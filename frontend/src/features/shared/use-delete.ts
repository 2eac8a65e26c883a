import type { Kind } from '@family-care/domain';
import { useAction, useConfirm, useSnackbar } from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { useClient } from '../../store';

type Deletion = {
  kind: Kind;
  record: { id: string; circleId: string };
  /** The question, and what the snackbar says afterwards. */
  words: { title: string; message: string; done: string };
  onDeleted?: () => void;
};

/** Asks, deletes a record, and says how it went. */
export function useDelete(): (deletion: Deletion) => Promise<void> {
  const t = useStrings(commonStrings);
  const { write } = useClient();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const { run } = useAction();
  return ({
    kind,
    record: { id, circleId },
    words: { done, ...question },
    onDeleted,
  }) =>
    run(async () => {
      if (
        !(await confirm({
          ...question,
          confirmLabel: t('delete'),
          destructive: true,
        }))
      )
        return;
      await write(circleId, { method: 'DELETE', kind, id });
      snackbar(done);
      onDeleted?.();
    });
}
