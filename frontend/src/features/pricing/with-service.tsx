import type { Service } from '@family-care/domain';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../components';
import { useStrings } from '../../i18n';
import { goTo } from '../../navigation';
import { useCatalogue } from './catalogue';
import { NotLoaded } from '../shared/not-loaded';
import { pricingStrings } from './strings';

type Props = {
  serviceId: string;
  children: (service: Service) => ReactElement;
};

/** Draws a screen about one service, or says why it can't. */
export function WithService({ serviceId, children }: Props): ReactElement {
  const t = useStrings(pricingStrings);
  const { value, ...progress } = useCatalogue();
  const service = value?.find(({ id }) => id === serviceId);
  if (service) return children(service);
  return (
    <Screen>
      <NotLoaded {...progress}>
        <EmptyState
          title={t('gone')}
          action={{ label: t('seeAll'), onPress: () => goTo('Services') }}
        />
      </NotLoaded>
    </Screen>
  );
}
