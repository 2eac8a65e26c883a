import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { InboxScreen } from './inbox-screen';
import { inboxStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Inbox: undefined;
  }
}

export const inboxRoutes: Routes<'Inbox'> = {
  Inbox: {
    screen: InboxScreen,
    path: 'inbox',
    title: () => translate(inboxStrings)('titles.inbox'),
    access: 'signedIn',
  },
};
