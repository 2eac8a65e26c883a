import type { Round } from '@family-care/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useStrings } from '../../i18n';
import type { Subject } from '../shared/with-relative';
import { medicationStrings } from './strings';
import { useDoseActions } from './use-dose-actions';

export function TakeRoundButton({
  view,
  member,
  round,
}: Subject & { round: Round }): ReactElement {
  const t = useStrings(medicationStrings);
  const { take } = useDoseActions(view, member);
  const label = t(round.open.length > 1 ? 'round.takeAll' : 'dose.markTaken');
  return (
    <Button
      variant={round.state === 'due' ? 'filled' : 'tonal'}
      icon={CheckCheck}
      style={{ flexGrow: 1 }}
      label={label}
      spokenLabel={`${label}, ${round.time}`}
      onPress={() => take(round.open)}
    />
  );
}
