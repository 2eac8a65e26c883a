import {
  DAY,
  HOUR,
  localDate,
  type MedicationPreview,
  type Member,
} from '@family-care/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Notice } from '../../../components';
import { useStrings } from '../../../i18n';
import { useNow } from '../../../store';
import { useMedicineWords } from '../wording';
import { medicineFormStrings } from './strings';

/** The schedule in words, with the gap that a change would leave. */
export function ReadBack({
  member,
  preview,
}: {
  member: Member;
  preview: MedicationPreview;
}): ReactElement {
  const t = useStrings(medicineFormStrings);
  const words = useMedicineWords();
  const now = useNow();
  const { medication, startsTomorrow, lastTakenAt, nextAt } = preview;
  const gap =
    lastTakenAt && nextAt ? Math.max(0, nextAt - lastTakenAt) : undefined;
  const lines = [
    startsTomorrow && t('fromTomorrow'),
    lastTakenAt && t('last', { when: words.moment(member, lastTakenAt, now) }),
    nextAt && t('next', { when: words.moment(member, nextAt, now) }),
    gap !== undefined &&
      (gap < 3 * DAY
        ? t('gapHours', { count: Math.round(gap / HOUR) })
        : t('gapDays', { count: Math.round(gap / DAY) })),
  ];
  return (
    <Notice
      tone="info"
      icon={CalendarClock}
      title={`${medication.dose} · ${words.schedule(medication, localDate(member, now))}`}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}
