import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { IsoDate, IsoInstant } from '../records';
import { convertToEpochDay, formatDay, padTwoDigits } from './days';
import { getZoneOffset } from './zoneOffsets';

/** HH:mm on the 24-hour clock. */
export type ClockTime = string;

export interface ZonedDateTime {
  date: IsoDate;
  time: ClockTime;
}

export function isValidTimeZone(timeZone: string): boolean {
  // Newer engines also accept offsets such as +01:00, which are not IANA names.
  if (!/^[A-Za-z][\w+/-]{0,63}$/.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The wall clock in timeZone, encoded as if it were a UTC timestamp. */
export function convertToWallMs(epochMs: number, timeZone: string): number {
  return epochMs + getZoneOffset(timeZone, epochMs);
}

/** Inverse of convertToWallMs. A time in a gap moves forward; a repeated time is its first instant. */
export function convertFromWallMs(wallMs: number, timeZone: string): number {
  const offsetBefore = getZoneOffset(timeZone, wallMs - millisecondsInDay);
  if (getZoneOffset(timeZone, wallMs - offsetBefore) === offsetBefore) return wallMs - offsetBefore;
  const offsetAfter = getZoneOffset(timeZone, wallMs + millisecondsInDay);
  const isInGap = getZoneOffset(timeZone, wallMs - offsetAfter) !== offsetAfter;
  return wallMs - (isInGap ? offsetBefore : offsetAfter);
}

export function getZonedDate(epochMs: number, timeZone: string): IsoDate {
  return formatDay(convertToEpochDay(convertToWallMs(epochMs, timeZone)));
}

export function getZonedDateTime(epochMs: number, timeZone: string): ZonedDateTime {
  const wallMs = convertToWallMs(epochMs, timeZone);
  const epochDay = convertToEpochDay(wallMs);
  const minuteOfDay = Math.floor((wallMs - epochDay * millisecondsInDay) / millisecondsInMinute);
  return {
    date: formatDay(epochDay),
    time: `${padTwoDigits(Math.floor(minuteOfDay / 60))}:${padTwoDigits(minuteOfDay % 60)}`,
  };
}

export function getWallMs(date: IsoDate, time: ClockTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function resolveZonedDateTime({ date, time }: ZonedDateTime, timeZone: string): number {
  return convertFromWallMs(getWallMs(date, time), timeZone);
}

export function formatInstant(epochMs: number): IsoInstant {
  return new Date(epochMs).toISOString();
}
