import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { circlesStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    CircleSetup: { code?: string } | undefined;
    Circle: { circleId: string };
    MemberForm: { circleId: string; memberId?: string };
  }
}

export const circlesRoutes: Routes<'CircleSetup' | 'Circle' | 'MemberForm'> = {
  CircleSetup: {
    screen: UnbuiltScreen,
    path: 'join/:code?',
    title: () => translate(circlesStrings)('titles.circleSetup'),
    access: 'signedIn',
  },
  Circle: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId',
    title: () => translate(circlesStrings)('titles.circle'),
  },
  MemberForm: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/member/:memberId?',
    title: () => translate(circlesStrings)('titles.memberForm'),
  },
};
