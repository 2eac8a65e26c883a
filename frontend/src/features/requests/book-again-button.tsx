import type { ServiceRequest } from '@family-care/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { requestsStrings } from './strings';

export function BookAgainButton({
  request: { id, serviceId },
}: {
  request: ServiceRequest;
}): ReactElement {
  const t = useStrings(requestsStrings);
  return (
    <Button
      variant="tonal"
      icon={Repeat}
      label={t('bookAgain')}
      onPress={() => goTo('RequestService', { serviceId, copyOf: id })}
    />
  );
}
