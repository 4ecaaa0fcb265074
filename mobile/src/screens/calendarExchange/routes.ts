import type { ScreenDefinition } from '../../navigation/types';

export type CalendarExchangeParams = {
  CalendarExchange: undefined;
};

export const CALENDAR_EXCHANGE_SCREENS: ScreenDefinition[] = [];
