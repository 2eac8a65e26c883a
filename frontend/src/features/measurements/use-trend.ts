import {
  daysBetween,
  HISTORY_DAYS,
  readingsOf,
  shiftDate,
  trendOf,
  type MeasurementType,
  type Member,
  type Trend,
} from '@family-care/domain';
import { useMemo } from 'react';
import { useHistory } from '../../store';

type Period = { dayCount: number; to: string };

type Loaded = Omit<ReturnType<typeof useHistory>, 'records'> & { trend: Trend };

/** A period's trend. Days that the phone doesn't keep are fetched. */
export function useTrend({
  member,
  type,
  today,
  dayCount,
  to,
}: Period & { member: Member; type: MeasurementType; today: string }): Loaded {
  const from = shiftDate(to, 1 - dayCount);
  const isKept = daysBetween(from, today) < HISTORY_DAYS;
  const { records, ...progress } = useHistory(
    { circleId: member.circleId, kind: 'measurements' },
    isKept ? null : { memberId: member.id, from, to },
  );
  const trend = useMemo(
    () =>
      trendOf({
        readings: readingsOf(records, member.id),
        member,
        type,
        dayCount,
        to,
      }),
    [records, member, type, dayCount, to],
  );
  return { ...progress, trend };
}
