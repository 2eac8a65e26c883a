import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { measurementsStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    MeasurementForm: { circleId: string; memberId: string };
  }
}

export const measurementsRoutes: Routes<'MeasurementForm'> = {
  MeasurementForm: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/relatives/:memberId/reading',
    title: () => translate(measurementsStrings)('add'),
  },
};
