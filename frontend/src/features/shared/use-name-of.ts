import { memberOfUser } from '@family-care/domain';
import { useCallback } from 'react';
import { useStrings } from '../../i18n';
import { selectCircle, useAppState } from '../../store';
import { sharedStrings } from './strings';

/** Names the author of a record. A deleted account reads "Former member". */
export function useNameOf(
  circleId: string | null | undefined,
): (userId: string | null | undefined) => string {
  const t = useStrings(sharedStrings);
  const members = useAppState(
    (state) => selectCircle(state, circleId)?.records.members,
  );
  return useCallback(
    (userId) =>
      (userId && members && memberOfUser({ members }, userId)?.displayName) ||
      t('formerMember'),
    [members, t],
  );
}
