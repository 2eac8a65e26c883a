import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { authStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Welcome: undefined;
  }
}

export const authRoutes: Routes<'Welcome'> = {
  Welcome: {
    screen: UnbuiltScreen,
    path: 'welcome',
    title: () => translate(authStrings)('titles.welcome'),
    access: 'signedOut',
  },
};
