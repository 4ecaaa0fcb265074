import { getRemainingRule, getSeries, listStartDays } from '@fridgeside/shared/calendar/series';
import { formatDay } from '@fridgeside/shared/dates/days';
import { convertFromWallMs, convertToWallMs } from '@fridgeside/shared/dates/zones';
import type { EventTiming } from '@fridgeside/shared/records';
import { millisecondsInDay } from 'date-fns/constants';
import type { Component } from './components';
import { buildTiming, readBoundaries } from './entries';
import type { ZoneResolver } from './zoneResolver';

const MAX_SEARCH_DAYS = 372;

function isInGap(wallMs: number, timeZone: string): boolean {
  return convertToWallMs(convertFromWallMs(wallMs, timeZone), timeZone) !== wallMs;
}

/**
 * A series takes its time of day from its stored start, and no instant has a time that a clock change skips.
 * If DTSTART is such a time, returns the series from its second occurrence on; otherwise null.
 */
export function findTimingAfterGap(
  component: Component,
  timing: EventTiming,
  zones: ZoneResolver,
): EventTiming | null {
  if (timing.allDay || timing.rrule === null) return null;
  const { householdZone } = zones;
  const { start, end } = readBoundaries(component, zones);
  const series = getSeries(timing, householdZone);
  const { startDay, timeZone } = series;
  if (!isInGap(start.wallMs, timeZone)) return null;
  const [nextDay] = listStartDays(series, startDay + 1, startDay + MAX_SEARCH_DAYS);
  if (nextDay === undefined) return null;
  const startMs = convertFromWallMs(start.wallMs + (nextDay - startDay) * millisecondsInDay, timeZone);
  const durationMs =
    end.timeZone === start.timeZone ? end.wallMs - start.wallMs : series.endMs - series.startMs;
  return {
    ...buildTiming(false, startMs, startMs + Math.max(durationMs, 0), timing.timeZone),
    rrule: getRemainingRule(timing, householdZone, formatDay(nextDay)),
    recurrenceEnd: timing.recurrenceEnd,
  };
}
