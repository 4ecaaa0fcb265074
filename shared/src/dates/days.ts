import { millisecondsInDay } from 'date-fns/constants';
import type { IsoDate } from '../records';

/** Days since 1970-01-01. Integer arithmetic on these is independent of the process's time zone. */
export type EpochDay = number;

interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

// Four-digit years keep ISO strings in chronological order when they are compared as text.
export const MIN_DATE: IsoDate = '1000-01-01';
export const MAX_DATE: IsoDate = '9999-12-31';

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** Rounding also makes an exact quotient a small integer, which engines store and divide much faster than a float. */
export function convertToEpochDay(epochMs: number): EpochDay {
  return Math.floor(epochMs / millisecondsInDay);
}

/** Out-of-range month and day values carry over, as in Date.UTC. */
export function getEpochDay(year: number, month: number, day: number): EpochDay {
  return convertToEpochDay(Date.UTC(year, month - 1, day));
}

export function getDateParts(epochDay: EpochDay): DateParts {
  const date = new Date(epochDay * millisecondsInDay);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function parseDay(date: IsoDate): EpochDay {
  return convertToEpochDay(Date.parse(date));
}

export function formatDay(epochDay: EpochDay): IsoDate {
  const { year, month, day } = getDateParts(epochDay);
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function isValidDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && formatDay(parseDay(text)) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatDay(parseDay(date) + dayCount);
}

export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return parseDay(to) - parseDay(from);
}

export function listDates(from: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

export function getMonthLength(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
}

/** 0 (Sunday) to 6. */
export function getWeekday(epochDay: EpochDay): number {
  // Epoch day 0 is a Thursday.
  return (((epochDay + 4) % 7) + 7) % 7;
}

export function getWeekStart(epochDay: EpochDay, firstWeekday: number): EpochDay {
  return epochDay - ((getWeekday(epochDay) - firstWeekday + 7) % 7);
}

/** A valid date at least a year inside MIN_DATE and MAX_DATE, so that nearby dates keep four-digit years. */
export function isSupportedDate(text: unknown): text is IsoDate {
  return typeof text === 'string' && isValidDate(text) && text >= '1001' && text < '9999';
}

export function getFirstOfWeek(date: IsoDate, firstWeekday: number): IsoDate {
  return formatDay(getWeekStart(parseDay(date), firstWeekday));
}

/** The first day of the month that is monthCount months after the month of `date`. */
export function getFirstOfMonth(date: IsoDate, monthCount = 0): IsoDate {
  const { year, month } = getDateParts(parseDay(date));
  return formatDay(getEpochDay(year, month + monthCount, 1));
}

/** The first and last date of the whole weeks that cover the month of `date`. */
export function getMonthWeeksRange(date: IsoDate, firstWeekday: number): { from: IsoDate; to: IsoDate } {
  return {
    from: getFirstOfWeek(getFirstOfMonth(date), firstWeekday),
    to: formatDay(getWeekStart(parseDay(getFirstOfMonth(date, 1)) - 1, firstWeekday) + 6),
  };
}
