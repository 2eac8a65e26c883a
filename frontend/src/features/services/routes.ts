import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { servicesStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Services: undefined;
    Service: { serviceId: string };
  }
}

export const servicesRoutes: Routes<'Services' | 'Service'> = {
  Services: {
    screen: UnbuiltScreen,
    path: 'services',
    title: () => translate(servicesStrings)('titles.services'),
    access: 'anyone',
    tabIcon: HeartHandshake,
  },
  Service: {
    screen: UnbuiltScreen,
    path: 'services/:serviceId',
    title: () => translate(servicesStrings)('titles.service'),
    access: 'anyone',
  },
};
