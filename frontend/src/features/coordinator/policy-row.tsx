import type { PolicyHolder } from '@family-care/domain';
import { useState, type ReactElement } from 'react';
import {
  Button,
  RowCard,
  StatusLabel,
  Text,
  useAction,
  useSnackbar,
} from '../../components';
import { useStrings } from '../../i18n';
import { useClient, useUser } from '../../store';
import { ReasonSheet } from './reason-sheet';
import { coordinatorStrings } from './strings';

const tones = { pending: 'info', verified: 'done', none: 'neutral' } as const;

type Props = {
  holder: PolicyHolder;
  onDecided?: (holder: PolicyHolder) => void;
};

export function PolicyRow({ holder, onDecided }: Props): ReactElement {
  const t = useStrings(coordinatorStrings);
  const { request, refresh } = useClient();
  const snackbar = useSnackbar();
  const { busy, run } = useAction();
  const [refusing, setRefusing] = useState(false);
  const { userId, name, phone, policyNumber, customerStatus: status } = holder;
  const isOwn = useUser()?.id === userId;

  async function decide(
    customerStatus: 'verified' | 'none',
    reason?: string,
  ): Promise<void> {
    const body = { customerStatus, reason, policyNumber };
    // Refused too, the list is out of date; and verifying lowers prices in the queue.
    const decided = await request<PolicyHolder>(
      'PUT',
      `/requests/policies/${userId}`,
      body,
    ).finally(refresh);
    setRefusing(false);
    snackbar(t(`policies.done.${customerStatus}`, { name }));
    onDecided?.(decided);
  }

  const actions = (
    <>
      {status !== 'verified' && (
        <Button
          label={t('policies.verify')}
          spokenLabel={t('policies.verifyOf', { name })}
          busy={busy}
          onPress={() => run(() => decide('verified'))}
        />
      )}
      {status !== 'none' && (
        <Button
          variant="danger"
          label={t('policies.refuse')}
          spokenLabel={t('policies.refuseOf', { name })}
          onPress={() => setRefusing(true)}
        />
      )}
    </>
  );
  return (
    <>
      <RowCard actions={isOwn ? undefined : actions}>
        <Text variant="strong" selectable>
          {policyNumber}
        </Text>
        <Text variant="secondary">
          {[name, phone].filter(Boolean).join(' · ')}
        </Text>
        <StatusLabel
          tone={tones[status]}
          label={t(`policies.status.${status}`)}
        />
        {holder.policyRefusal ? (
          <Text variant="secondary">{holder.policyRefusal}</Text>
        ) : null}
        {isOwn && <Text variant="secondary">{t('policies.own')}</Text>}
      </RowCard>
      {refusing && (
        <ReasonSheet
          title={t('policies.refuseOf', { name })}
          submitLabel={t('policies.refusePolicy')}
          onSubmit={(reason) => decide('none', reason)}
          onClose={() => setRefusing(false)}
        />
      )}
    </>
  );
}
