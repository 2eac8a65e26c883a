import { dateInZone, visitStart, type NamedRequest } from '@family-care/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { EmptyState, Panel, Text } from '../../components';
import { useFormat, useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { useResource } from '../../store';
import { RequestRow } from '../requests/request-row';
import { NotLoaded } from '../shared/not-loaded';
import { queue } from './desk';
import { coordinatorStrings } from './strings';

const statusesOf = { pending: ['pending'], visits: ['proposed', 'confirmed'] };

function dayOf(request: NamedRequest): string {
  return dateInZone(visitStart(request), request.timeZone);
}

function Rows({ requests }: { requests: NamedRequest[] }): ReactElement[] {
  return requests.map((request) => (
    <RequestRow
      key={request.id}
      request={request}
      onPress={() => goTo('QueuedRequest', { requestId: request.id })}
    >
      <Text variant="secondary">
        {[request.address, request.professionalName]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </RequestRow>
  ));
}

export function QueueList({
  view,
}: {
  view: keyof typeof statusesOf;
}): ReactElement {
  const t = useStrings(coordinatorStrings);
  const format = useFormat();
  const { value, ...progress } = useResource(queue);
  if (!value) return <NotLoaded {...progress} />;

  const byStart = [...value].sort((a, b) => visitStart(a) - visitStart(b));
  const shown = byStart.filter(({ status }) =>
    statusesOf[view].includes(status),
  );
  const calledOff = byStart.filter(
    ({ status, confirmedStart, proposedStart }) =>
      status === 'cancelled' && (confirmedStart ?? proposedStart),
  );
  const days = [...new Set(shown.map(dayOf))].sort();
  return (
    <>
      {view === 'visits' && calledOff.length > 0 && (
        <Panel title={t('calledOff')} detail={t('calledOffHelp')}>
          <Rows requests={calledOff} />
        </Panel>
      )}
      {days.length === 0 && (
        <EmptyState icon={CircleCheck} title={t(`empty.${view}`)} />
      )}
      {days.map((day) => (
        <Panel key={day} title={format.longDay(day)}>
          <Rows requests={shown.filter((request) => dayOf(request) === day)} />
        </Panel>
      ))}
    </>
  );
}
