import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { EmptyState, Screen, SegmentedSwitch } from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { useClient, useResource, useUser } from '../../store';
import { OfflineNote } from '../shared/offline-note';
import { queue, useDeskPolling, waitingPolicies } from './desk';
import { PolicyList } from './policy-list';
import { PriceList } from './price-list';
import { QueueList } from './queue-list';
import { coordinatorStrings } from './strings';

const views = ['pending', 'visits', 'policies', 'prices'] as const;
type View = (typeof views)[number];

export function CoordinatorScreen(): ReactElement {
  const t = useStrings(coordinatorStrings);
  const common = useStrings(commonStrings);
  const { refresh } = useClient();
  const [view, setView] = useState<View>('pending');
  const waiting: Partial<Record<View, number>> = {
    pending: useResource(queue).value?.filter(
      ({ status }) => status === 'pending',
    ).length,
    policies: useResource(waitingPolicies).value?.length,
  };
  useDeskPolling();

  if (useUser()?.role !== 'coordinator') {
    return (
      <Screen>
        <EmptyState icon={Lock} title={t('onlyCoordinators')} />
      </Screen>
    );
  }

  const options = views.map((value) => ({
    value,
    label: t(`views.${value}`) + (waiting[value] ? ` (${waiting[value]})` : ''),
  }));
  return (
    <Screen
      onRefresh={refresh}
      header={
        <SegmentedSwitch
          label={common('sections')}
          options={options}
          value={view}
          onChange={setView}
        />
      }
    >
      <OfflineNote detail={common('offlineHelp')} />
      {view === 'policies' ? (
        <PolicyList />
      ) : view === 'prices' ? (
        <PriceList />
      ) : (
        <QueueList key={view} view={view} />
      )}
    </Screen>
  );
}
