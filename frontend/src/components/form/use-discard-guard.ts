import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { warnBeforeUnload } from '../../platform/page';
import { useConfirm } from '../confirm';

/** Asks before Back, a swipe or a closing tab throws typed text away. */
export function useDiscardGuard(
  unsaved: boolean,
  submitting: RefObject<boolean>,
): (close: () => void) => Promise<void> {
  const t = useStrings(commonStrings);
  const confirm = useConfirm();
  const navigation = useNavigation();

  function ask(): Promise<boolean> {
    return confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
  }

  async function leave(close: () => void): Promise<void> {
    if (!unsaved || submitting.current || (await ask())) close();
  }

  usePreventRemove(
    unsaved,
    ({ data }) => void leave(() => navigation.dispatch(data.action)),
  );
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);

  return leave;
}
