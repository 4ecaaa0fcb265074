import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import {
  buildTiming,
  NO_REPEAT,
  readRepeatFields,
  type TimingFields,
} from '@fridgeside/shared/calendar/repeatFields';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { hasStartDay } from '@fridgeside/shared/calendar/seriesExtent';
import { createTimedFields, readTimeFields } from '@fridgeside/shared/calendar/timeFields';
import { padTwoDigits } from '@fridgeside/shared/dates/days';
import type { ZonedDateTime } from '@fridgeside/shared/dates/zones';
import type { EventContent, EventTiming, IsoDate } from '@fridgeside/shared/records';

const DEFAULT_START_HOUR = 9;
// A later default would end on the next day.
const MAX_DEFAULT_START_HOUR = 22;

export const DEFAULT_DURATION_MINUTES = 60;

export type EventDetails = Omit<EventContent, keyof EventTiming>;

export interface EditorValues extends TimingFields {
  details: EventDetails;
  /** The name under which the location is added to the address book; null does not add it. */
  newPlaceName: string | null;
  /** True for a browser time field whose text is not a time. */
  unreadableTimes: { start: boolean; end: boolean };
}

export const EMPTY_DETAILS: EventDetails = {
  title: '',
  memberIds: [],
  placeId: null,
  locationText: null,
  visibility: 'family',
  notes: '',
  reminderMinutes: null,
};

const INITIAL_FORM_STATE = { newPlaceName: null, unreadableTimes: { start: false, end: false } };

/** A new event starts at the next full hour today, and at 09:00 on any other date. */
export function createEditorValues(
  { date, memberIds }: { date: IsoDate; memberIds: string[] },
  now: ZonedDateTime,
): EditorValues {
  const nextHour = Math.min(Number(now.time.slice(0, 2)) + 1, MAX_DEFAULT_START_HOUR);
  const time = `${padTwoDigits(date === now.date ? nextHour : DEFAULT_START_HOUR)}:00`;
  return {
    ...INITIAL_FORM_STATE,
    details: { ...EMPTY_DETAILS, memberIds },
    times: createTimedFields({ date, time }, DEFAULT_DURATION_MINUTES),
    repeat: NO_REPEAT,
    timeZone: null,
  };
}

/** The values of the event's occurrence that starts on `date`. */
export function readEditorValues(
  event: EventContent,
  date: IsoDate,
  householdTimeZone: string,
): EditorValues {
  const { title, memberIds, placeId, locationText, visibility, notes, reminderMinutes } = event;
  return {
    ...INITIAL_FORM_STATE,
    details: { title, memberIds, placeId, locationText, visibility, notes, reminderMinutes },
    times: readTimeFields(getOccurrence(event, householdTimeZone, date), householdTimeZone),
    repeat: readRepeatFields(getSeries(event, householdTimeZone), event.rrule, date),
    timeZone: event.timeZone,
  };
}

/** False when the repeat ends before its first occurrence. */
export function hasAnyOccurrence(fields: TimingFields, householdTimeZone: string): boolean {
  const series = getSeries(buildTiming(fields, householdTimeZone), householdTimeZone);
  return hasStartDay(series, series.startDay);
}
