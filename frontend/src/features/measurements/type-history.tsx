import {
  daysBetween,
  localDate,
  type Measurement,
  type MeasurementType,
  type Member,
} from '@family-care/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Gradual, Panel, SegmentedSwitch } from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { useNow, type CircleView } from '../../store';
import { NotLoaded } from '../shared/not-loaded';
import { EntryList } from './entry-list';
import { OwnLimitsRow } from './own-limits';
import { PeriodBar } from './period-bar';
import { measurementsStrings } from './strings';
import { TrendCard } from './trend-card';
import { useReadingWords } from './use-reading-words';
import { useTrend } from './use-trend';

type Props = {
  view: CircleView;
  member: Member;
  type: MeasurementType;
  /** Those of this type that the phone keeps, newest first. */
  readings: Measurement[];
};

const [WEEK, MONTH] = [7, 30];

/** One type's chart and entries, a week or a month at a time. */
export function TypeHistory({
  view,
  member,
  type,
  readings,
}: Props): ReactElement {
  const t = useStrings(measurementsStrings);
  const words = useReadingWords();
  const today = localDate(member, useNow());
  const [latestOn, previousOn] = readings
    .slice(0, 2)
    .map(({ takenAt }) => localDate(member, Date.parse(takenAt)));
  // What is measured rarely opens on the month, where it has a line to show.
  const [dayCount, setDayCount] = useState(
    daysBetween(previousOn ?? latestOn ?? today, today) < WEEK ? WEEK : MONTH,
  );
  const [to = today, setTo] = useState<string>();
  const { trend, ...progress } = useTrend({
    member,
    type,
    today,
    dayCount,
    to,
  });
  const isComplete = !progress.isLoading && !progress.error;
  const add = (): void =>
    goTo('MeasurementForm', {
      circleId: member.circleId,
      memberId: member.id,
      type,
    });

  return (
    <>
      <Panel
        title={words.type(type)}
        action={
          <View style={styles.periods}>
            <SegmentedSwitch
              label={t('trend.period')}
              options={[WEEK, MONTH].map((count) => ({
                value: count,
                label: t('trend.days', { count }),
              }))}
              value={dayCount}
              onChange={setDayCount}
            />
          </View>
        }
      >
        <PeriodBar trend={trend} today={today} onChange={setTo} />
        {!isComplete && <NotLoaded {...progress} />}
        {isComplete && trend.readings.length > 0 && (
          <TrendCard trend={trend} member={member} />
        )}
        {isComplete && trend.readings.length === 0 && (
          <EmptyState
            title={t('trend.none')}
            action={
              latestOn
                ? {
                    label: t('trend.toLatest'),
                    variant: 'tonal',
                    onPress: () => setTo(latestOn),
                  }
                : { label: t('add'), variant: 'tonal', onPress: add }
            }
          />
        )}
        {(type === 'heartRate' || type === 'oxygen') && (
          <OwnLimitsRow view={view} member={member} />
        )}
      </Panel>
      <Gradual>
        {trend.readings.length > 0 && (
          <EntryList
            key={`${dayCount} ${to}`}
            view={view}
            member={member}
            trend={trend}
          />
        )}
      </Gradual>
    </>
  );
}

const styles = StyleSheet.create({
  periods: { maxWidth: '100%', minWidth: 150 },
});
