import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import {
  IconButton,
  Panel,
  Row,
  RowCard,
  useAction,
  useConfirm,
} from '../../components';
import { useStrings } from '../../i18n';
import { useClient, useUser } from '../../store';
import { PolicySheet } from './policy-sheet';
import { policyStrings } from './policy-strings';
import { PriceReason } from './price-reason';

export function PolicyPanel(): ReactElement {
  const t = useStrings(policyStrings);
  const confirm = useConfirm();
  const { run } = useAction();
  const { updateMe } = useClient();
  const policyNumber = useUser()?.policyNumber;
  const [editing, setEditing] = useState(false);

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('remove'),
      destructive: true,
    });
    if (confirmed) await updateMe({ policyNumber: null });
  }

  return (
    <Panel title={t('title')}>
      {policyNumber ? (
        <RowCard
          title={policyNumber}
          detail={t('number')}
          trailing={
            <Row gap={0}>
              <IconButton
                icon={Pencil}
                label={t('change')}
                onPress={() => setEditing(true)}
              />
              <IconButton
                icon={Trash}
                label={t('remove')}
                onPress={() => run(remove)}
              />
            </Row>
          }
        />
      ) : null}
      <PriceReason />
      {editing && <PolicySheet onClose={() => setEditing(false)} />}
    </Panel>
  );
}
