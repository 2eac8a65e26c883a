import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { useStrings } from '../../i18n';
import { useFreshness } from '../../store';
import { medicationStrings } from './strings';

/** For a dose that looks open on a phone that may not have heard otherwise. */
export function StaleWarning({
  circleId,
}: {
  circleId: string;
}): ReactElement | null {
  const t = useStrings(medicationStrings);
  const { isStale } = useFreshness(circleId);
  if (!isStale) return null;
  return (
    <Notice
      tone="warning"
      title={t('round.stale')}
      detail={t('round.staleDetail')}
    />
  );
}
