import type { CalendarEvent } from '@family-care/domain';
import { useEffect, type ReactElement } from 'react';
import { Button, LoadingState, Notice } from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { useHistory } from '../../store';
import { calendarStrings } from './strings';

export type FoundEvents = {
  events: Record<string, CalendarEvent>;
  isWhole: boolean;
};

type Props = {
  circleId: string;
  from: string;
  to: string;
  onChange: (circleId: string, found: FoundEvents) => void;
};

/** Fetches one circle's events from before the phone's cache, and shows how that goes. */
export function EarlierEvents({
  circleId,
  from,
  to,
  onChange,
}: Props): ReactElement | null {
  const t = useStrings(calendarStrings);
  const common = useStrings(commonStrings);
  const {
    records: events,
    isLoading,
    error,
    retry,
  } = useHistory({ circleId, kind: 'events' }, { from, to });
  const isWhole = !isLoading && !error;
  useEffect(
    () => onChange(circleId, { events, isWhole }),
    [onChange, circleId, events, isWhole],
  );

  if (isLoading) return <LoadingState />;
  return (
    error && (
      <Notice
        tone="warning"
        title={t('monthFailed')}
        detail={error.message}
        actions={
          <Button variant="text" label={common('retry')} onPress={retry} />
        }
      />
    )
  );
}
