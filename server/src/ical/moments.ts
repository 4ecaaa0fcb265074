import type { EpochDay } from '@fridgeside/shared/dates/days';
import { convertFromWallMs, convertToWallMs } from '@fridgeside/shared/dates/zones';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { parseDateValue } from './dateValues';
import type { ZoneResolver } from './zoneResolver';

/** A DATE or DATE-TIME value with its zone resolved. */
export interface Moment {
  isDate: boolean;
  /** The written date and time, encoded as if it were a UTC timestamp. */
  wallMs: number;
  /** For a date or a floating time, the instant in the fallback zone. */
  epochMs: number;
  /** Null for a date or a floating time. */
  timeZone: string | null;
}

/** Returns null for an unreadable value. */
export function parseMoment(
  text: string,
  tzid: string | null,
  zones: ZoneResolver,
  fallbackZone: string,
): Moment | null {
  const value = parseDateValue(text);
  if (!value) return null;
  const { isDate, wallMs, offsetMs } = value;
  if (offsetMs !== null) return { isDate, wallMs, epochMs: wallMs - offsetMs, timeZone: 'UTC' };
  if (tzid !== null && !isDate) return { isDate, wallMs, ...zones.resolveWallClock(tzid, wallMs) };
  return { isDate, wallMs, epochMs: convertFromWallMs(wallMs, fallbackZone), timeZone: null };
}

export function getWrittenDay(moment: Moment): EpochDay {
  return Math.floor(moment.wallMs / millisecondsInDay);
}

export function isMidnight(wallMs: number): boolean {
  return wallMs % millisecondsInDay === 0;
}

/** The day that begins at epochMs for the file's author. Outlook writes an all-day date as local midnight in UTC. */
export function getDayOfLocalMidnight(epochMs: number, householdZone: string): EpochDay {
  const householdWallMs = convertToWallMs(epochMs, householdZone);
  if (isMidnight(householdWallMs)) return householdWallMs / millisecondsInDay;
  // Covers authors from UTC-10 to UTC+13.
  return Math.floor((epochMs + 13 * millisecondsInHour) / millisecondsInDay);
}
