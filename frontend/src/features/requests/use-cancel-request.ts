import type { NamedRequest } from '@family-care/domain';
import { useConfirm, useSnackbar } from '../../components';
import { useLocale, useStrings } from '../../i18n';
import { useClient, type Resource } from '../../store';
import { sendAction } from './send-action';
import { requestsStrings } from './strings';
import { useRequestWords } from './use-request-words';

/** Asks first, then cancels. */
export function useCancelRequest(
  list: Resource<NamedRequest[]>,
): (request: NamedRequest) => Promise<void> {
  const t = useStrings(requestsStrings);
  const locale = useLocale();
  const words = useRequestWords();
  const client = useClient();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  return async (request) => {
    const confirmed = await confirm({
      title: t('cancelTitle'),
      message: `${request.serviceName[locale]} · ${words.when(request)}`,
      confirmLabel: t('cancel'),
      cancelLabel: t('keep'),
      destructive: true,
    });
    if (!confirmed) return;
    await sendAction(client, { request, action: 'cancel', list });
    snackbar(t('cancelled'));
  };
}
