import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { tasksStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Tasks: { circleId: string };
  }
}

export const tasksRoutes: Routes<'Tasks'> = {
  Tasks: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/tasks',
    title: () => translate(tasksStrings)('titles.tasks'),
  },
};
