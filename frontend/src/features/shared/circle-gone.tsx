import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import { commonStrings, useStrings } from '../../i18n';
import { goBack } from '../../navigation';
import { sharedStrings } from './strings';

/** In place of a screen whose circle, member or record the phone no longer has. */
export function CircleGone(): ReactElement {
  const t = useStrings(sharedStrings);
  const common = useStrings(commonStrings);
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title={t('gone')}
        detail={t('goneDetail')}
        action={{ label: common('close'), variant: 'tonal', onPress: goBack }}
      />
    </Screen>
  );
}
