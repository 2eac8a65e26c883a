import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { MyDayScreen } from './my-day-screen';
import { myDayStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    MyDay: undefined;
  }
}

export const myDayRoutes: Routes<'MyDay'> = {
  MyDay: {
    screen: () => MyDayScreen,
    path: 'my-day',
    title: () => translate(myDayStrings)('titles.myDay'),
  },
};
