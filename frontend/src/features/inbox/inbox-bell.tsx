import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { inboxStrings } from './strings';

export function InboxBell(): ReactElement {
  const t = useStrings(inboxStrings);
  return (
    <IconButton
      icon={Bell}
      label={t('titles.inbox')}
      onPress={() => goTo('Inbox')}
    />
  );
}
