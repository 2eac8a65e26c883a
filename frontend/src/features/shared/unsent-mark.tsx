import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StatusLabel } from '../../components';
import { useStrings } from '../../i18n';
import { sharedStrings } from './strings';

/** For a record that only this phone has so far. */
export function UnsentMark({ large }: { large?: boolean }): ReactElement {
  const t = useStrings(sharedStrings);
  return (
    <StatusLabel
      tone="neutral"
      icon={CloudUpload}
      label={t('unsent')}
      large={large}
    />
  );
}
