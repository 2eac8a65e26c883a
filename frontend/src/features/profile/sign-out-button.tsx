import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Button, useAction, useConfirm } from '../../components';
import { useStrings } from '../../i18n';
import { useClient, useUnsentCount, useUser } from '../../store';
import { profileStrings } from './strings';

export function SignOutButton(): ReactElement {
  const t = useStrings(profileStrings);
  const { signOut } = useClient();
  const user = useUser();
  const count = useUnsentCount();
  const confirm = useConfirm();
  const { run } = useAction();

  async function leave(): Promise<void> {
    const message = [
      count > 0 && t('signOut.unsent', { count }),
      !user?.email && t('signOut.paired'),
    ]
      .filter(Boolean)
      .join(' ');
    const question = {
      title: t('signOut.title'),
      message,
      confirmLabel: t('signOut.action'),
      destructive: true,
    };
    if (!message || (await confirm(question))) await signOut();
  }

  return (
    <Button
      variant="outlined"
      icon={LogOut}
      label={t('signOut.action')}
      onPress={() => run(leave)}
    />
  );
}
