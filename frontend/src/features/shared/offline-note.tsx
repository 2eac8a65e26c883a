import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Notice } from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { useConnection } from '../../store';

export function OfflineNote({
  detail,
}: {
  detail: string;
}): ReactElement | null {
  const t = useStrings(commonStrings);
  if (useConnection().isOnline) return null;
  return (
    <Notice
      tone="neutral"
      icon={WifiOff}
      title={t('offline')}
      detail={detail}
    />
  );
}
