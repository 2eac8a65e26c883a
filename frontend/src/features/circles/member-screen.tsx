import type { Member } from '@family-care/domain';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import {
  Button,
  Column,
  RowCard,
  Screen,
  Text,
  useAction,
  useConfirm,
} from '../../components';
import { useStrings } from '../../i18n';
import { goBack, useScreenTitle, type ScreenProps } from '../../navigation';
import { useCircle, useClient, type CircleView } from '../../store';
import { CircleGone } from '../shared/circle-gone';
import { useCall } from '../shared/use-call';
import { MemberForm } from './member-form';
import { PairingPanel } from './pairing-panel';
import { circlesStrings } from './strings';
import { useCircleRequest } from './use-circle-request';

export function MemberScreen({
  route,
}: ScreenProps<'MemberForm'>): ReactElement {
  const t = useStrings(circlesStrings);
  const call = useCall();
  const { circleId, memberId } = route.params;
  const view = useCircle(circleId);
  const member = memberId ? view?.records.members[memberId] : undefined;
  useScreenTitle(member?.displayName);
  if (!view || (memberId && (!member || member.leftAt))) return <CircleGone />;

  const isSelf = memberId === view.me.id;
  if (!view.isAdmin && !isSelf) {
    const phone = member?.phone;
    return (
      <Screen>
        {phone ? (
          <RowCard
            icon={Phone}
            title={t('member.call', { name: member.displayName })}
            detail={phone}
            onPress={() => call(phone)}
          />
        ) : null}
        <Text color="secondary">{t('member.onlyAdmin')}</Text>
      </Screen>
    );
  }

  return (
    <MemberForm key={memberId} view={view} member={member}>
      {member && !isSelf && (
        <>
          {member.access !== 'account' && <PairingPanel member={member} />}
          <AdminActions view={view} member={member} />
        </>
      )}
    </MemberForm>
  );
}

function AdminActions({
  view: { circle },
  member,
}: {
  view: CircleView;
  member: Member;
}): ReactElement {
  const t = useStrings(circlesStrings);
  const { write } = useClient();
  const request = useCircleRequest(circle.id);
  const confirm = useConfirm();
  const { run } = useAction();
  const name = member.displayName;
  const hasAccount = member.access === 'account';

  async function handOver(): Promise<void> {
    const question = {
      title: t('member.handOverTitle', { name }),
      message: t('member.handOverMessage'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('member.handOver') })))
      return;
    await request('PATCH', '', { adminMemberId: member.id });
    goBack();
  }

  async function remove(): Promise<void> {
    const effects = [
      member.isCaredFor && t('member.removeRelative'),
      t('member.removeMessage'),
    ];
    const question = {
      title: t('member.removeTitle', { name }),
      message: effects.filter(Boolean).join(' '),
    };
    if (
      !(await confirm({
        ...question,
        confirmLabel: t('member.remove'),
        destructive: true,
      }))
    )
      return;
    await write(circle.id, {
      method: 'DELETE',
      kind: 'members',
      id: member.id,
    });
    goBack();
  }

  // Without an account of their own, nobody could reach their records again.
  async function erase(): Promise<void> {
    const isMeant = await confirm({
      title: t('member.removeTitle', { name }),
      message: t('member.eraseMessage'),
      confirmLabel: t('member.erase'),
      destructive: true,
    });
    if (!isMeant) return;
    await request('DELETE', `/members/${member.id}/records`);
    goBack();
  }

  return (
    <Column>
      {hasAccount && (
        <Button
          variant="outlined"
          label={t('member.handOver')}
          onPress={() => run(handOver)}
        />
      )}
      <Button
        variant="danger"
        label={t('member.remove')}
        onPress={() => run(hasAccount ? remove : erase)}
      />
    </Column>
  );
}
