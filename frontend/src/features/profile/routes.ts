import UserRound from 'lucide-react-native/icons/user-round';
import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { profileStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Profile: undefined;
    NotSaved: undefined;
  }
}

export const profileRoutes: Routes<'Profile' | 'NotSaved'> = {
  Profile: {
    screen: UnbuiltScreen,
    path: 'profile',
    title: () => translate(profileStrings)('titles.profile'),
    access: 'signedIn',
    tabIcon: UserRound,
  },
  NotSaved: {
    screen: UnbuiltScreen,
    path: 'not-saved',
    title: () => translate(profileStrings)('titles.notSaved'),
    access: 'signedIn',
  },
};
