import {
  actionRefusal,
  isOpenRequest,
  totalOnceVerified,
  type NamedRequest,
  type User,
} from '@family-care/domain';
import type { ReactElement } from 'react';
import {
  Button,
  Column,
  EmptyState,
  Notice,
  Screen,
  Text,
  useAction,
  useSnackbar,
} from '../../components';
import { useLocale, useStrings } from '../../i18n';
import { replaceWith, type ScreenProps } from '../../navigation';
import { useClient, useNow, useResource, useUser } from '../../store';
import { operatorContact } from '../pricing/catalogue';
import { NotLoaded } from '../shared/not-loaded';
import { OfflineNote } from '../shared/offline-note';
import { BookAgainButton } from './book-again-button';
import { CallButton } from './call-button';
import { myRequests, useMyRequests } from './my-requests';
import { RequestFacts } from './request-facts';
import { statusLooks } from './request-row';
import { sendAction } from './send-action';
import { requestsStrings } from './strings';
import { useCancelRequest } from './use-cancel-request';
import { useRequestWords } from './use-request-words';

type Props = { request: NamedRequest; user: User };

function CancelButton({ request, user }: Props): ReactElement {
  const t = useStrings(requestsStrings);
  const locale = useLocale();
  const { busy, run } = useAction();
  const cancel = useCancelRequest(myRequests);
  const phone = useResource(operatorContact).value?.phone;
  const refusal = actionRefusal({
    request,
    action: 'cancel',
    actor: user,
    now: useNow(),
  });
  return (
    <Column>
      <Button
        variant="danger"
        label={t('cancel')}
        disabled={refusal !== null}
        busy={busy}
        onPress={() => run(() => cancel(request))}
      />
      {refusal && (
        <Text variant="secondary">{refusal.toReply(locale).message}</Text>
      )}
      {refusal && phone ? (
        <CallButton phone={phone} label={t('call', { phone })} />
      ) : null}
    </Column>
  );
}

function RequestPage({ request, user }: Props): ReactElement {
  const t = useStrings(requestsStrings);
  const words = useRequestWords();
  const client = useClient();
  const snackbar = useSnackbar();
  const { busy, run } = useAction();
  const { status, cancelCause, proposedStart, priceQuoted } = request;
  const lowered = totalOnceVerified(request, useNow());

  async function accept(): Promise<void> {
    await sendAction(client, {
      request,
      action: 'accept',
      list: myRequests,
      body: { proposedStart },
    });
    snackbar(t('accepted'));
  }

  function explanation(): string | undefined {
    if (status === 'declined') return request.declineReason ?? undefined;
    return t(
      `explained.${status === 'cancelled' ? (cancelCause ?? 'requester') : status}`,
    );
  }

  return (
    <Screen
      onRefresh={client.refresh}
      footer={
        status === 'proposed' && (
          <Button label={t('accept')} busy={busy} onPress={() => run(accept)} />
        )
      }
    >
      <OfflineNote detail={t('fromCache')} />
      <Notice
        {...statusLooks[status]}
        title={t(`status.${status}`)}
        detail={explanation()}
      />
      <RequestFacts request={request} />
      {user.customerStatus === 'pending' && lowered !== priceQuoted && (
        <Notice
          tone="info"
          title={t('onceVerified', { total: words.total(lowered) })}
        />
      )}
      {isOpenRequest(request) && (
        <>
          <Text variant="secondary">{t('notCharged')}</Text>
          <CancelButton request={request} user={user} />
        </>
      )}
      {status !== 'proposed' && <BookAgainButton request={request} />}
    </Screen>
  );
}

export function RequestScreen({ route }: ScreenProps<'Request'>): ReactElement {
  const t = useStrings(requestsStrings);
  const user = useUser();
  const { value, ...progress } = useMyRequests();
  const request = value?.find(({ id }) => id === route.params.requestId);
  if (request && user) return <RequestPage request={request} user={user} />;
  return (
    <Screen>
      <NotLoaded {...progress}>
        <EmptyState
          title={t('gone')}
          action={{
            label: t('titles.myRequests'),
            onPress: () => replaceWith('MyRequests'),
          }}
        />
      </NotLoaded>
    </Screen>
  );
}
