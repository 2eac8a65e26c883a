import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { CircleScreen } from './circle-screen';
import { CircleSetupScreen } from './circle-setup-screen';
import { MemberScreen } from './member-screen';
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
    screen: () => CircleSetupScreen,
    path: 'join/:code?',
    title: () => translate(circlesStrings)('setup.title'),
    access: 'signedIn',
  },
  Circle: {
    screen: () => CircleScreen,
    path: 'circles/:circleId',
    title: () => translate(circlesStrings)('title'),
  },
  MemberForm: {
    screen: () => MemberScreen,
    path: 'circles/:circleId/member/:memberId?',
    parent: 'Circle',
    title: ({ memberId }) =>
      translate(circlesStrings)(memberId ? 'member.title' : 'addRelative'),
  },
};
