import { eventsByDay, isOver, shiftDate } from '@family-care/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components';
import { useStrings } from '../../i18n';
import { useNow, type CircleView } from '../../store';
import { LongList } from '../shared/long-list';
import { DayPanel } from './day-panel';
import { placeEvents } from './place-events';
import { calendarStrings } from './strings';

const DAYS_AHEAD = 3 * 366;

type Props = {
  circles: CircleView[];
  memberId: string | undefined;
  today: string;
};

export function Agenda({ circles, memberId, today }: Props): ReactElement {
  const t = useStrings(calendarStrings);
  const now = useNow();
  const days = useMemo(() => {
    const events = placeEvents({ circles, memberId });
    // It may still be yesterday where the relative lives.
    const from =
      events
        .filter((placed) => placed.lastDate < today && !isOver(placed, now))
        .map(({ lastDate }) => lastDate)
        .sort()[0] ?? today;
    return [...eventsByDay({ events, from, to: shiftDate(today, DAYS_AHEAD) })];
  }, [circles, memberId, today, now]);
  return (
    <LongList
      data={days}
      keyExtractor={([date]) => date}
      renderItem={({ item: [date, events] }) => (
        <DayPanel {...{ date, today, events }} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={CalendarDays}
          title={t('empty.title')}
          detail={t('empty.detail')}
        />
      }
    />
  );
}
