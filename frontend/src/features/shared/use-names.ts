import { memberOfUser, type CircleRecords } from '@family-care/domain';
import { useMemo } from 'react';
import { useStrings } from '../../i18n';
import { sharedStrings } from './strings';

type Names = {
  ofMember: (memberId: string) => string;
  ofUser: (userId: string) => string;
};

/** Whoever deleted their account is "Former member". */
export function useNames({ members }: Pick<CircleRecords, 'members'>): Names {
  const former = useStrings(sharedStrings)('formerMember');
  return useMemo(
    () => ({
      ofMember: (id) => members[id]?.displayName ?? former,
      ofUser: (id) => memberOfUser({ members }, id)?.displayName ?? former,
    }),
    [members, former],
  );
}
