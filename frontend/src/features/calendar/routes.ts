import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { translate } from '../../i18n';
import type { Routes } from '../../navigation';
import { UnbuiltScreen } from '../../navigation/unbuilt-screen';
import { calendarStrings } from './strings';

declare module '../../navigation/route' {
  interface RouteParams {
    Calendar: { circleId?: string; date?: string } | undefined;
    EventForm: { circleId: string; eventId?: string; date?: string };
  }
}

export const calendarRoutes: Routes<'Calendar' | 'EventForm'> = {
  Calendar: {
    screen: UnbuiltScreen,
    path: 'calendar',
    title: () => translate(calendarStrings)('titles.calendar'),
    tabIcon: CalendarDays,
  },
  EventForm: {
    screen: UnbuiltScreen,
    path: 'circles/:circleId/event/:eventId?',
    title: () => translate(calendarStrings)('titles.eventForm'),
  },
};
