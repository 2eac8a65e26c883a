import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { notesStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Notes: { circleId: string };
  }
}

export const notesRoutes: Routes<'Notes'> = {
  Notes: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/notes',
    title: () => translate(notesStrings)('titles.notes'),
  },
};
