import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, useAction } from '../../components';

export function CallButton({
  phone,
  label,
}: {
  phone: string;
  label: string;
}): ReactElement {
  const { run } = useAction();
  const url = `tel:${phone.replace(/[^\d+]/g, '')}`;
  return (
    <Button
      variant="text"
      icon={Phone}
      label={label}
      onPress={() => run(() => Linking.openURL(url))}
    />
  );
}
