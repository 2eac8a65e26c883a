import type { Member } from '@family-care/domain';
import type { Option } from '../../components';

export function memberOptions(members: Member[]): Option<string>[] {
  return members.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
}
