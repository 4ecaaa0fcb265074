import { millisecondsInMinute } from 'date-fns/constants';
import { formatDay } from '../dates/days';
import {
  formatInstant,
  getWallMs,
  getZonedDateTime,
  resolveZonedDateTime,
  type ClockTime,
  type ZonedDateTime,
} from '../dates/zones';
import type { EventTiming, IsoDate } from '../records';
import type { Occurrence } from './occurrences';

// Keeps a computed end at a four-digit year. The event schema then refuses it with a message.
const MAX_END_WALL_MS = Date.parse('9999-06-01');

/** A start and an end as a person enters them, on the wall clock. While allDay is true the times have no effect. */
export interface TimeFields {
  allDay: boolean;
  startDate: IsoDate;
  startTime: ClockTime;
  endDate: IsoDate;
  endTime: ClockTime;
}

export function createAllDayFields(startDate: IsoDate, endDate: IsoDate): TimeFields {
  return { allDay: true, startDate, startTime: '09:00', endDate, endTime: '10:00' };
}

export function createTimedFields({ date, time }: ZonedDateTime, durationMinutes: number): TimeFields {
  const endWallMs = getWallMs(date, time) + durationMinutes * millisecondsInMinute;
  const end = formatInstant(Math.min(endWallMs, MAX_END_WALL_MS));
  return {
    allDay: false,
    startDate: date,
    startTime: time,
    endDate: end.slice(0, 10),
    endTime: end.slice(11, 16),
  };
}

/** The fields are in the event's own zone, if it has one. */
export function readTimeFields(occurrence: Occurrence<EventTiming>, householdTimeZone: string): TimeFields {
  const { event, firstDay, lastDay, startMs, endMs } = occurrence;
  if (event.allDay) return createAllDayFields(formatDay(firstDay), formatDay(lastDay));
  const start = getZonedDateTime(startMs, event.timeZone ?? householdTimeZone);
  const end = getZonedDateTime(endMs, event.timeZone ?? householdTimeZone);
  return {
    allDay: false,
    startDate: start.date,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
  };
}

/** Moves the start, and the end with it. An end that is before the start stays, so that a new start can mend it. */
export function moveStart(fields: TimeFields, date: IsoDate, time: ClockTime = fields.startTime): TimeFields {
  const durationMs =
    getWallMs(fields.endDate, fields.endTime) - getWallMs(fields.startDate, fields.startTime);
  const isInverted = fields.allDay ? fields.endDate < fields.startDate : durationMs < 0;
  if (isInverted) return { ...fields, startDate: date, startTime: time };
  return { ...createTimedFields({ date, time }, durationMs / millisecondsInMinute), allDay: fields.allDay };
}

export function resolveTimeFields(
  { allDay, startDate, startTime, endDate, endTime }: TimeFields,
  timeZone: string,
): Pick<EventTiming, 'allDay' | 'start' | 'end'> {
  if (allDay) return { allDay, start: startDate, end: endDate };
  return {
    allDay,
    start: formatInstant(resolveZonedDateTime({ date: startDate, time: startTime }, timeZone)),
    end: formatInstant(resolveZonedDateTime({ date: endDate, time: endTime }, timeZone)),
  };
}
