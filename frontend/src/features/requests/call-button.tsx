import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useCall } from '../shared/use-call';

export function CallButton({
  phone,
  label,
}: {
  phone: string;
  label: string;
}): ReactElement {
  const call = useCall();
  return (
    <Button
      variant="text"
      icon={Phone}
      label={label}
      onPress={() => call(phone)}
    />
  );
}
