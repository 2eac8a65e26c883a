import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { requestsStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    RequestService: {
      serviceId: string;
      circleId?: string;
      memberId?: string;
      inHospital?: boolean;
    };
    MyRequests: undefined;
    Request: { requestId: string };
  }
}

export const requestsRoutes: Routes<
  'RequestService' | 'MyRequests' | 'Request'
> = {
  RequestService: {
    screen: UnbuiltScreen,
    path: 'services/:serviceId/request',
    title: () => translate(requestsStrings)('titles.requestService'),
    parse: { inHospital: (text) => text === 'true' },
  },
  MyRequests: {
    screen: UnbuiltScreen,
    path: 'requests',
    title: () => translate(requestsStrings)('titles.myRequests'),
    access: 'signedIn',
  },
  Request: {
    screen: UnbuiltScreen,
    path: 'requests/:requestId',
    title: () => translate(requestsStrings)('titles.request'),
    access: 'signedIn',
  },
};
