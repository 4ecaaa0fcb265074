import type { ScreenDefinition } from '../../navigation/types';

export type CalendarParams = {
  Calendar: { date?: string; focus?: 'quickAdd' } | undefined;
  /** With eventId, date is the occurrence's start date in its series' zone. Without, it is the new event's date. */
  EventEditor: { eventId?: string; date?: string } | undefined;
  Search: undefined;
  DisplaySettings: undefined;
};

export const CALENDAR_SCREENS: ScreenDefinition[] = [];
