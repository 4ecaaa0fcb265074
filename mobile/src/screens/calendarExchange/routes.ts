import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type CalendarExchangeParams = {
  CalendarExchange: undefined;
  CalendarImport: undefined;
  NewSubscription: undefined;
  SubscriptionEditor: { subscriptionId: string };
  PublishedFeed: undefined;
};

export const CALENDAR_EXCHANGE_SCREENS: ScreenDefinition[] = [
  {
    name: 'CalendarExchange',
    path: 'calendars',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.CalendarExchangeScreen),
    options: { title: 'Other Calendars' },
  },
  {
    name: 'CalendarImport',
    path: 'calendars/import',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.CalendarImportScreen),
    options: { title: 'Import a File' },
  },
  {
    name: 'NewSubscription',
    path: 'calendars/subscribe',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.NewSubscriptionScreen),
    options: { title: 'Subscribe' },
  },
  {
    name: 'SubscriptionEditor',
    path: 'calendars/subscriptions/:subscriptionId',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.SubscriptionEditorScreen),
    options: { title: 'Subscription' },
  },
  {
    name: 'PublishedFeed',
    path: 'calendars/link',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.PublishedFeedScreen),
    options: { title: 'Calendar Link' },
  },
];
