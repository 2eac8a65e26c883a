import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { CoordinatorScreen } from './coordinator-screen';
import { QueuedRequestScreen } from './queued-request-screen';
import { coordinatorStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Coordinator: undefined;
    QueuedRequest: { requestId: string };
  }
}

export const coordinatorRoutes: Routes<'Coordinator' | 'QueuedRequest'> = {
  Coordinator: {
    screen: () => CoordinatorScreen,
    path: 'coordinator',
    title: () => translate(coordinatorStrings)('titles.coordinator'),
    access: 'signedIn',
  },
  QueuedRequest: {
    screen: () => QueuedRequestScreen,
    path: 'coordinator/requests/:requestId',
    parent: 'Coordinator',
    title: () => translate(coordinatorStrings)('titles.request'),
    access: 'signedIn',
  },
};
