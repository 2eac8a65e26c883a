import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Notice } from '../../components';
import { useStrings } from '../../i18n';
import { notifier } from '../../platform/notifications';
import { permissionStrings } from './strings';
import { askPermission, usePermission } from './use-permission';

/** Says how to turn notifications on, while they are off. */
export function PermissionBanner(): ReactElement | null {
  const t = useStrings(permissionStrings);
  const permission = usePermission();
  if (!permission || permission === 'granted') return null;

  const isPhone = notifier.ringsWhenClosed;
  const howToUnblock = t(isPhone ? 'blocked' : 'blockedInBrowser');
  const action =
    permission === 'askable'
      ? { label: t('turnOn'), onPress: askPermission }
      : isPhone && {
          label: t('openSettings'),
          onPress: () => Linking.openSettings(),
        };
  return (
    <Notice
      tone="info"
      icon={BellOff}
      title={t('off')}
      detail={permission === 'askable' ? t('askable') : howToUnblock}
      actions={action && <Button {...action} />}
    />
  );
}
