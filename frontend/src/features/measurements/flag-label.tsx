import { flagOf, type OwnLimits, type Reading } from '@family-care/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StatusLabel } from '../../components';
import { useStrings } from '../../i18n';
import { measurementsStrings } from './strings';

/** An unflagged reading gets no label: the app never calls one normal. */
export function FlagLabel({
  reading,
  own,
}: {
  reading: Reading;
  own: OwnLimits;
}): ReactElement | null {
  const t = useStrings(measurementsStrings);
  const flag = flagOf(reading, own);
  return (
    flag && (
      <View>
        <StatusLabel
          tone="danger"
          icon={flag === 'high' ? ArrowUp : ArrowDown}
          label={t(`flags.${flag}`)}
        />
      </View>
    )
  );
}
