import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { relativeStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Relative: {
      circleId: string;
      memberId: string;
      tab?: 'medication' | 'measurements' | 'tasks' | 'notes';
    };
  }
}

export const relativeRoutes: Routes<'Relative'> = {
  Relative: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/relatives/:memberId',
    title: () => translate(relativeStrings)('titles.relative'),
  },
};
