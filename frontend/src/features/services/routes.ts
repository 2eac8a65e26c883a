import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { ServiceScreen } from './service-screen';
import { ServicesScreen } from './services-screen';
import { servicesStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Services: undefined;
    Service: { serviceId: string };
  }
}

export const servicesRoutes: Routes<'Services' | 'Service'> = {
  Services: {
    screen: ServicesScreen,
    path: 'services',
    title: () => translate(servicesStrings)('titles.services'),
    access: 'anyone',
    tabIcon: HeartHandshake,
  },
  Service: {
    screen: ServiceScreen,
    path: 'services/:serviceId',
    parent: 'Services',
    title: () => translate(servicesStrings)('titles.service'),
    access: 'anyone',
  },
};
