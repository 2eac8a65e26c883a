import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { InboxScreen } from './inbox-screen';
import { PastDosesScreen } from './past-doses-screen';
import { inboxStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Inbox: undefined;
    PastDoses: { circleId: string; memberId: string; date: string };
  }
}

export const inboxRoutes: Routes<'Inbox' | 'PastDoses'> = {
  Inbox: {
    screen: () => InboxScreen,
    path: 'inbox',
    title: () => translate(inboxStrings)('titles.inbox'),
    access: 'signedIn',
  },
  PastDoses: {
    screen: () => PastDosesScreen,
    path: 'circles/:circleId/relatives/:memberId/doses/:date',
    parent: 'Inbox',
    title: () => translate(inboxStrings)('titles.pastDoses'),
  },
};
