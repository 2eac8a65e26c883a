import {
  currentMembers,
  relativesOf,
  type CircleRecords,
} from '@family-care/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { Panel, RowCard } from '../../components';
import { useFormat, useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { homeStrings } from './strings';

/** What belongs to the whole circle rather than to one relative. */
export const FamilyPanel = memo(function FamilyPanel({
  circleId,
  name,
  members: everyone,
  offersRelative,
}: Pick<CircleRecords, 'members'> & {
  circleId: string;
  name: string;
  /** For a circle with nobody to care for, when Home doesn't already offer it. */
  offersRelative: boolean;
}): ReactElement {
  const t = useStrings(homeStrings);
  const format = useFormat();
  const records = { members: everyone };
  const members = currentMembers(records);
  const isAlone = members.filter(({ userId }) => userId).length === 1;

  return (
    <Panel title={t('family.title')} name={name}>
      {offersRelative && (
        <RowCard
          icon={HeartHandshake}
          title={t('empty.action')}
          onPress={() => goTo('MemberForm', { circleId })}
        />
      )}
      <RowCard
        icon={isAlone ? UserPlus : Users}
        title={t(isAlone ? 'family.invite' : 'family.members')}
        detail={
          isAlone
            ? t('family.inviteDetail')
            : format.list(members.map(({ displayName }) => displayName))
        }
        onPress={() => goTo('Circle', { circleId })}
      />
      <RowCard
        icon={StickyNote}
        title={t('family.notes')}
        onPress={() => goTo('Notes', { circleId })}
      />
      {relativesOf(records).length > 0 && (
        <RowCard
          icon={ListChecks}
          title={t('family.tasks')}
          onPress={() => goTo('Tasks', { circleId })}
        />
      )}
    </Panel>
  );
});
