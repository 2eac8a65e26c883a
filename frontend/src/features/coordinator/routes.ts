import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { coordinatorStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Coordinator: undefined;
  }
}

export const coordinatorRoutes: Routes<'Coordinator'> = {
  Coordinator: {
    screen: UnbuiltScreen,
    path: 'coordinator',
    title: () => translate(coordinatorStrings)('titles.coordinator'),
    access: 'signedIn',
  },
};
