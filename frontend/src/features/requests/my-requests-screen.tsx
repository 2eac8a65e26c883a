import { isOpenRequest } from '@family-care/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { EmptyState, Panel, Screen } from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { useClient } from '../../store';
import { NotLoaded } from '../shared/not-loaded';
import { OfflineNote } from '../shared/offline-note';
import { pricingStrings } from '../pricing/strings';
import { useMyRequests } from './my-requests';
import { RequestRow } from './request-row';
import { requestsStrings } from './strings';

export function MyRequestsScreen(): ReactElement {
  const t = useStrings(requestsStrings);
  const pricing = useStrings(pricingStrings);
  const { refresh } = useClient();
  const { value: requests, ...progress } = useMyRequests();
  if (!requests) {
    return (
      <Screen>
        <NotLoaded {...progress} />
      </Screen>
    );
  }

  const soonestFirst = requests.filter(isOpenRequest).reverse();
  const groups = [
    ['proposed', soonestFirst.filter(({ status }) => status === 'proposed')],
    ['open', soonestFirst.filter(({ status }) => status !== 'proposed')],
    ['closed', requests.filter((request) => !isOpenRequest(request))],
  ] as const;
  return (
    <Screen onRefresh={refresh}>
      <OfflineNote detail={t('fromCache')} />
      {requests.length === 0 && (
        <EmptyState
          icon={ClipboardList}
          title={t('none')}
          detail={t('noneHelp')}
          action={{
            label: pricing('seeAll'),
            onPress: () => goTo('Services'),
          }}
        />
      )}
      {groups
        .filter(([, group]) => group.length > 0)
        .map(([name, group]) => (
          <Panel key={name} title={t(`groups.${name}`)}>
            {group.map((request) => (
              <RequestRow
                key={request.id}
                request={request}
                onPress={() => goTo('Request', { requestId: request.id })}
              />
            ))}
          </Panel>
        ))}
    </Screen>
  );
}
