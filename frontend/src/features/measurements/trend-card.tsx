import type { Member, Trend } from '@family-care/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components';
import { space } from '../../theme';
import { TrendChart } from './chart/trend-chart';
import { ReadingHeadline } from './reading-headline';
import { TrendStats } from './trend-stats';

/** A chart, headed by the point that was tapped or else by the newest. */
export function TrendCard({
  trend,
  member,
}: {
  trend: Trend;
  member: Member;
}): ReactElement {
  const [tappedId, setTappedId] = useState<string>();
  const shown =
    trend.readings.find(({ id }) => id === tappedId) ?? trend.readings[0];
  return (
    <Card style={styles.card}>
      {shown && <ReadingHeadline reading={shown} member={member} />}
      <TrendChart trend={trend} selectedId={shown?.id} onSelect={setTappedId} />
      <TrendStats trend={trend} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.inset, gap: space.gap },
});
