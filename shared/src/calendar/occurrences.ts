import { millisecondsInDay } from 'date-fns/constants';
import { convertToEpochDay, formatDay, MAX_DATE, MIN_DATE, parseDay, type EpochDay } from '../dates/days';
import { convertFromWallMs, convertToWallMs, formatInstant } from '../dates/zones';
import type { EventException, EventTiming, HouseholdEvent, IsoDate } from '../records';
import {
  getOccurrenceEnd,
  getOccurrenceStart,
  getRemainingRule,
  getSeries,
  listStartDays,
  type Series,
} from './series';
import { pickTiming, type SplitScope } from './timing';

// The dates of one instant in two zones differ by at most this many days.
const ZONE_MARGIN_DAYS = 2;

/** The part of an event that expansion reads. */
type ScheduledEvent = EventTiming & { id: string };

export interface EventSource<Event = HouseholdEvent> {
  events: Iterable<Event>;
  exceptions: Iterable<Pick<EventException, 'eventId' | 'date'>>;
  /** The household's zone. */
  timeZone: string;
}

export interface Occurrence<Event extends EventTiming = HouseholdEvent> {
  event: Event;
  /** The start day in the series' zone, which identifies the occurrence for exceptions and splits. */
  seriesDay: EpochDay;
  /** For an all-day occurrence, startMs and endMs are the household's midnights around it. */
  startMs: number;
  endMs: number;
  /** The first and last day that the occurrence touches in the household's zone. */
  firstDay: EpochDay;
  lastDay: EpochDay;
}

function createOccurrence<Event extends EventTiming>(
  event: Event,
  series: Series,
  seriesDay: EpochDay,
  timeZone: string,
): Occurrence<Event> {
  if (series.allDay) {
    const lastDay = seriesDay + series.extraDayCount;
    const startMs = convertFromWallMs(seriesDay * millisecondsInDay, timeZone);
    const endMs = convertFromWallMs((lastDay + 1) * millisecondsInDay, timeZone);
    return { event, seriesDay, startMs, endMs, firstDay: seriesDay, lastDay };
  }
  const startMs = getOccurrenceStart(series, seriesDay);
  const endMs = getOccurrenceEnd(series, seriesDay, startMs);
  const firstDay = convertToEpochDay(convertToWallMs(startMs, timeZone));
  // The end is exclusive, so an occurrence that ends at midnight does not touch the next day.
  const lastDay = Math.max(firstDay, convertToEpochDay(convertToWallMs(endMs - 1, timeZone)));
  return { event, seriesDay, startMs, endMs, firstDay, lastDay };
}

/** The occurrence that starts on seriesDate, or the event's own timing when seriesDate is omitted. */
export function getOccurrence<Event extends EventTiming>(
  event: Event,
  timeZone: string,
  seriesDate?: IsoDate,
): Occurrence<Event> {
  const series = getSeries(event, timeZone);
  const seriesDay = series.pattern && seriesDate ? parseDay(seriesDate) : series.startDay;
  return createOccurrence(event, series, seriesDay, timeZone);
}

function indexSkippedDays(exceptions: EventSource['exceptions']): Map<string, Set<EpochDay>> {
  const daysByEventId = new Map<string, Set<EpochDay>>();
  for (const { eventId, date } of exceptions) {
    daysByEventId.set(eventId, (daysByEventId.get(eventId) ?? new Set<EpochDay>()).add(parseDay(date)));
  }
  return daysByEventId;
}

/** Lists, grouped by event, the occurrences that touch the dates from `from` to `to` inclusive. */
export function listOccurrences<Event extends ScheduledEvent>(
  source: EventSource<Event>,
  from: IsoDate,
  to: IsoDate,
): Occurrence<Event>[] {
  const { timeZone } = source;
  const fromDay = parseDay(from);
  const toDay = parseDay(to);
  const earliestEnd = formatDay(Math.max(fromDay - ZONE_MARGIN_DAYS, parseDay(MIN_DATE)));
  const latestStart = formatDay(Math.min(toDay + ZONE_MARGIN_DAYS, parseDay(MAX_DATE)));
  const skippedDaysByEventId = indexSkippedDays(source.exceptions);
  const occurrences: Occurrence<Event>[] = [];
  for (const event of source.events) {
    // Comparing strings excludes most of a long history before any zone arithmetic.
    if (event.start > latestStart || (event.rrule === null && event.end < earliestEnd)) continue;
    const series = getSeries(event, timeZone);
    const margin = series.timeZone === timeZone ? 0 : ZONE_MARGIN_DAYS;
    const skippedDays = skippedDaysByEventId.get(event.id);
    for (const day of listStartDays(series, fromDay - series.extraDayCount - margin, toDay + margin)) {
      if (skippedDays?.has(day)) continue;
      const occurrence = createOccurrence(event, series, day, timeZone);
      if (occurrence.firstDay <= toDay && occurrence.lastDay >= fromDay) occurrences.push(occurrence);
    }
  }
  return occurrences;
}

/** An occurrence's start and end, in the format of an event's. */
export function formatOccurrenceRange(
  occurrence: Occurrence<EventTiming>,
): Pick<EventTiming, 'start' | 'end'> {
  return occurrence.event.allDay
    ? { start: formatDay(occurrence.firstDay), end: formatDay(occurrence.lastDay) }
    : { start: formatInstant(occurrence.startMs), end: formatInstant(occurrence.endMs) };
}

/** The timing of a part that is split from `series` at `date`, when the split does not change it. */
export function getPartTiming(
  series: HouseholdEvent,
  timeZone: string,
  date: IsoDate,
  scope: SplitScope,
): EventTiming {
  const timing = { ...pickTiming(series), ...formatOccurrenceRange(getOccurrence(series, timeZone, date)) };
  if (scope === 'one') return { ...timing, rrule: null, recurrenceEnd: null };
  return { ...timing, rrule: getRemainingRule(series, timeZone, date) };
}
