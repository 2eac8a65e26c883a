import type { Member } from '@family-care/domain';
import { useFormat, useStrings } from '../../i18n';
import { useNow } from '../../store';
import { medicationStrings } from './strings';

/** "Missed" means only that nobody recorded it, so this never says to take it. */
export function useMissedNote({
  displayName: name,
  lastConnectedAt,
}: Member): string {
  const t = useStrings(medicationStrings);
  const format = useFormat();
  const now = useNow();
  if (!lastConnectedAt) return t('round.missed');
  const age = format.age(lastConnectedAt, now);
  return `${t('round.missed')} ${t('round.lastConnected', { name, age })}`;
}
