import House from 'lucide-react-native/icons/house';
import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { HomeScreen } from './home-screen';
import { homeStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Home: undefined;
  }
}

export const homeRoutes: Routes<'Home'> = {
  Home: {
    screen: () => HomeScreen,
    path: 'home',
    title: () => translate(homeStrings)('titles.home'),
    tabIcon: House,
  },
};
