import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { summaryStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    CareSummary: { circleId: string; memberId: string };
  }
}

export const summaryRoutes: Routes<'CareSummary'> = {
  CareSummary: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/relatives/:memberId/summary',
    title: () => translate(summaryStrings)('titles.careSummary'),
  },
};
