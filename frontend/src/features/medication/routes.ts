import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { medicationStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    MedicationForm: {
      circleId: string;
      memberId: string;
      medicationId?: string;
    };
  }
}

export const medicationRoutes: Routes<'MedicationForm'> = {
  MedicationForm: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/relatives/:memberId/medicine/:medicationId?',
    title: () => translate(medicationStrings)('titles.medicationForm'),
  },
};
