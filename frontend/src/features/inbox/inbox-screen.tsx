import { isPressing, type InboxItem } from '@family-care/domain';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Panel, Screen, Text } from '../../components';
import { useStrings } from '../../i18n';
import { useCircles, useClient, useInbox, useNow } from '../../store';
import { PermissionBanner } from '../permission/permission-banner';
import { SyncLine } from '../shared/sync-line';
import { ItemRow } from './item-row';
import { inboxStrings } from './strings';
import { useMarkedSeen } from './use-marked-seen';

const PAGE = 20;

export function InboxScreen(): ReactElement {
  const t = useStrings(inboxStrings);
  const items = useInbox();
  const circles = useCircles();
  const now = useNow();
  const { refresh } = useClient();
  const wereNew = useMarkedSeen(items);
  const [wanted, setWanted] = useState(PAGE);

  const isNew = ({ id, seenAt }: InboxItem): boolean =>
    !seenAt || wereNew.has(id);
  const pressing = items.filter(({ subjectId }) =>
    circles.some(({ records }) =>
      isPressing(records.alerts[subjectId ?? ''], now),
    ),
  );
  const others = items.filter((item) => !pressing.includes(item));
  const shown = others.filter((item, index) => index < wanted || isNew(item));
  const row = (item: InboxItem): ReactElement => (
    <ItemRow key={item.id} item={item} isNew={isNew(item)} />
  );

  return (
    <Screen onRefresh={refresh}>
      <SyncLine />
      <PermissionBanner />
      {items.length === 0 && (
        <EmptyState icon={Bell} title={t('empty')} detail={t('emptyHelp')} />
      )}
      {pressing.length > 0 && (
        <Panel title={t('needsAttention')}>
          {pressing.map(row)}
          <Text variant="secondary">{t('noEmergency')}</Text>
        </Panel>
      )}
      {others.length > 0 && (
        <Panel title={t('latest')}>
          {shown.map(row)}
          {shown.length < others.length && (
            <Button
              variant="text"
              label={t('showOlder')}
              onPress={() => setWanted(shown.length + PAGE)}
            />
          )}
        </Panel>
      )}
    </Screen>
  );
}
