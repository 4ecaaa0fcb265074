import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type CalendarParams = {
  Calendar: { date?: string } | undefined;
  /**
   * With eventId, date is the occurrence's start date in its series' zone.
   * Without, date and memberId are the new event's.
   */
  EventEditor: { eventId?: string; date?: string; memberId?: string } | undefined;
  Search: undefined;
  DisplaySettings: undefined;
};

export const CALENDAR_SCREENS: ScreenDefinition[] = [
  {
    name: 'Calendar',
    path: 'calendar',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.MonthScreen),
    options: {
      title: 'Calendar',
      // Three header buttons leave no room for a centred title on a small phone.
      headerTitleAlign: 'left',
      // Since iOS 26 a swipe to the right anywhere goes back, which would take the swipe that turns the month.
      fullScreenGestureEnabled: false,
    },
  },
  {
    name: 'EventEditor',
    path: 'event',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.EventEditorScreen),
    options: { title: 'Event' },
  },
  {
    name: 'Search',
    path: 'search',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.SearchScreen),
    options: { title: 'Search' },
  },
  {
    name: 'DisplaySettings',
    path: 'display',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.DisplaySettingsScreen),
    options: { title: 'Week and Clock' },
  },
];
