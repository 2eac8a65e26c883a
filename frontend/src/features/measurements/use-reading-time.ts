import { zoneAt, type Measurement, type Member } from '@family-care/domain';
import { useFormat } from '../../i18n';
import { useNow } from '../../store';
import { useTheirTime } from '../shared/use-their-time';

/** "Tue 12 Jan, 09:00 · 2 h ago", on the relative's clock. */
export function useReadingTime(
  member: Member,
): (reading: Measurement) => string {
  const format = useFormat();
  const theirTime = useTheirTime();
  const now = useNow();
  return ({ takenAt }) => {
    const zone = zoneAt(member, Date.parse(takenAt));
    return `${theirTime(takenAt, zone, format.dayAndTime(takenAt, zone))} · ${format.age(takenAt, now)}`;
  };
}
