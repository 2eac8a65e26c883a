import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { inboxStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Inbox: undefined;
  }
}

export const inboxRoutes: Routes<'Inbox'> = {
  Inbox: {
    screen: UnbuiltScreen,
    path: 'inbox',
    title: () => translate(inboxStrings)('titles.inbox'),
    access: 'signedIn',
  },
};
