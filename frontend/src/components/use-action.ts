import { useRef, useState } from 'react';
import { useLocale } from '../i18n';
import { describeFailure } from './failure';
import { useSnackbar } from './snackbar';

type Action = { busy: boolean; run: (work: () => unknown) => Promise<void> };

/** For a button outside a form: runs its work once at a time, and shows a failure in the snackbar. */
export function useAction(): Action {
  const locale = useLocale();
  const snackbar = useSnackbar();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(work: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      const { message, fields } = describeFailure(error, locale);
      snackbar(Object.values(fields)[0] ?? message);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, run };
}
