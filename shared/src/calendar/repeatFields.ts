import {
  addDays,
  formatDay,
  getDateParts,
  getMonthLength,
  getWeekday,
  isSupportedDate,
  parseDay,
} from '../dates/days';
import type { EventTiming, IsoDate } from '../records';
import { parseRule, removeRuleBounds, WEEKDAY_CODES, type RecurrenceRule } from './rule';
import { createDayPattern, findPatternDay } from './ruleDays';
import type { Series } from './series';
import { getEffectiveEnd } from './seriesExtent';
import { moveStart, resolveTimeFields, type TimeFields } from './timeFields';

export type MonthlyAnchor = 'date' | 'weekday' | 'lastWeekday' | 'lastDay';

/** A repeat as a person chooses it. */
export interface RepeatFields {
  frequency: 'none' | 'daily' | 'weekly' | 'monthly' | 'yearly' | 'custom';
  intervalWeeks: number;
  /** 0 (Sunday) to 6. Null follows the weekday of the start. */
  weekdays: number[] | null;
  /** WKST, which decides the weekdays that share a week when intervalWeeks is over 1. */
  weekStart: number;
  monthlyAnchor: MonthlyAnchor;
  /** A stored rule that the other fields cannot express, without its COUNT and UNTIL. */
  customRule: string | null;
  /** A number is a count of weeks from the start. */
  end: 'never' | 'onDate' | number;
  /** Applies while `end` is onDate. */
  lastDate: IsoDate | null;
}

export interface TimingFields {
  times: TimeFields;
  repeat: RepeatFields;
  /** The event's own zone; null is the household's. */
  timeZone: string | null;
}

export const NO_REPEAT: RepeatFields = {
  frequency: 'none',
  intervalWeeks: 1,
  weekdays: null,
  // Monday, whatever the calendar displays, so that "every other weekend" keeps its two days together.
  weekStart: 1,
  monthlyAnchor: 'date',
  customRule: null,
  end: 'never',
  lastDate: null,
};

/** The ways in which a monthly repeat can include `date`. */
export function listMonthlyAnchors(date: IsoDate): MonthlyAnchor[] {
  const { year, month, day } = getDateParts(parseDay(date));
  const remainingDayCount = getMonthLength(year, month) - day;
  const anchors: MonthlyAnchor[] = ['date'];
  if (day <= 28) anchors.push('weekday');
  if (remainingDayCount < 7) anchors.push('lastWeekday');
  if (remainingDayCount === 0 && day < 31) anchors.push('lastDay');
  return anchors;
}

/** The closest anchor to `anchor` that can include `date`. */
export function resolveMonthlyAnchor(anchor: MonthlyAnchor, date: IsoDate): MonthlyAnchor {
  if (listMonthlyAnchors(date).includes(anchor)) return anchor;
  if (anchor === 'lastDay') return 'date';
  return anchor === 'weekday' ? 'lastWeekday' : 'weekday';
}

export function buildMonthlyRule(anchor: MonthlyAnchor, date: IsoDate): string {
  const { day } = getDateParts(parseDay(date));
  const weekdayCode = WEEKDAY_CODES[getWeekday(parseDay(date))];
  if (anchor === 'weekday') return `FREQ=MONTHLY;BYDAY=${Math.ceil(day / 7)}${weekdayCode}`;
  if (anchor === 'lastWeekday') return `FREQ=MONTHLY;BYDAY=-1${weekdayCode}`;
  if (anchor === 'lastDay' || day === 31) return 'FREQ=MONTHLY;BYMONTHDAY=-1';
  // RFC 5545 skips a month that lacks the day. These rules take its last day instead.
  if (day === 30) return 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1';
  if (day === 29) return 'FREQ=MONTHLY;BYMONTHDAY=28,29;BYSETPOS=-1';
  return `FREQ=MONTHLY;BYMONTHDAY=${day}`;
}

export function getRepeatWeekdays({ weekdays }: RepeatFields, startDate: IsoDate): number[] {
  return weekdays ?? [getWeekday(parseDay(startDate))];
}

function buildWeeklyRule(repeat: RepeatFields, startDate: IsoDate): string {
  const codes = getRepeatWeekdays(repeat, startDate).map((weekday) => WEEKDAY_CODES[weekday]);
  const parts = ['FREQ=WEEKLY'];
  if (repeat.intervalWeeks > 1) parts.push(`INTERVAL=${repeat.intervalWeeks}`);
  if (codes.length > 0) parts.push(`BYDAY=${codes.join(',')}`);
  if (repeat.intervalWeeks > 1 && codes.length > 1) parts.push(`WKST=${WEEKDAY_CODES[repeat.weekStart]}`);
  return parts.join(';');
}

function buildRepeatRule(repeat: RepeatFields, startDate: IsoDate): string | null {
  switch (repeat.frequency) {
    case 'none':
      return null;
    case 'daily':
      return 'FREQ=DAILY';
    case 'weekly':
      return buildWeeklyRule(repeat, startDate);
    case 'monthly':
      return buildMonthlyRule(resolveMonthlyAnchor(repeat.monthlyAnchor, startDate), startDate);
    case 'yearly':
      return startDate.endsWith('-02-29') ? 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'FREQ=YEARLY';
    case 'custom':
      return repeat.customRule;
  }
}

/** Equal for two rules that differ only in spelling, COUNT or UNTIL. */
function getPatternKey({
  frequency,
  interval,
  byDay,
  byMonth,
  byMonthDay,
  byYearDay,
  byWeekNo,
  bySetPos,
}: RecurrenceRule): string {
  const weekdays = byDay.map(({ ordinal, weekday }) => `${ordinal}:${weekday}`);
  const lists = [weekdays, byMonth, byMonthDay, byYearDay, byWeekNo, bySetPos].map((list) =>
    [...list].sort(),
  );
  return JSON.stringify([frequency, interval, lists]);
}

/** The fields that give the series' rule again when the start is its occurrence on `date`. */
export function readRepeatFields(series: Series, rrule: string | null, date: IsoDate): RepeatFields {
  if (rrule === null || !series.pattern) return NO_REPEAT;
  const { rule } = series.pattern;
  const lastDate = getEffectiveEnd(series);
  const base: RepeatFields = {
    ...NO_REPEAT,
    end: lastDate ? 'onDate' : 'never',
    lastDate,
  };
  const candidates: RepeatFields[] = [
    { ...base, frequency: 'daily' },
    {
      ...base,
      frequency: 'weekly',
      intervalWeeks: rule.interval,
      weekdays: rule.byDay.length > 1 ? rule.byDay.map(({ weekday }) => weekday).sort() : null,
      weekStart: rule.weekStart,
    },
    ...listMonthlyAnchors(date).map((monthlyAnchor): RepeatFields => ({
      ...base,
      frequency: 'monthly',
      monthlyAnchor,
    })),
    { ...base, frequency: 'yearly' },
  ];
  const match = candidates.find((candidate) => {
    const pattern = createDayPattern(parseRule(buildRepeatRule(candidate, date) ?? ''), parseDay(date));
    return getPatternKey(pattern.rule) === getPatternKey(rule);
  });
  return match ?? { ...base, frequency: 'custom', customRule: removeRuleBounds(rrule) };
}

/** INTERVAL counts from the first occurrence, so it plays no part in finding that occurrence. */
function findFirstDate(rrule: string, date: IsoDate): IsoDate {
  const day = parseDay(date);
  const firstDay = findPatternDay(createDayPattern({ ...parseRule(rrule), interval: 1 }, day), day);
  const firstDate = formatDay(firstDay ?? day);
  return isSupportedDate(firstDate) ? firstDate : date;
}

/** A start that the repeat does not include moves to the first day that it does. */
export function buildTiming(
  { times, repeat, timeZone }: TimingFields,
  householdTimeZone: string,
): EventTiming {
  const rrule = buildRepeatRule(repeat, times.startDate);
  const startDate = rrule === null ? times.startDate : findFirstDate(rrule, times.startDate);
  const range = resolveTimeFields(moveStart(times, startDate), timeZone ?? householdTimeZone);
  if (rrule === null || repeat.end === 'never') return { ...range, rrule, recurrenceEnd: null, timeZone };
  const recurrenceEnd = repeat.end === 'onDate' ? repeat.lastDate : addDays(startDate, 7 * repeat.end - 1);
  return { ...range, rrule, recurrenceEnd, timeZone };
}
