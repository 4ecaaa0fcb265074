import {
  getDateParts,
  getEpochDay,
  getMonthLength,
  getWeekday,
  getWeekStart,
  type EpochDay,
} from '../dates/days';
import type { RecurrenceRule, RuleWeekday } from './rule';

// COUNT forces a scan from the series' start. A counted series ends after 100 years to bound that scan.
export const MAX_COUNTED_DAYS = 36_525;

/** A rule bound to its first day. A period is one day, week, month or year that the rule's INTERVAL selects. */
export interface DayPattern {
  rule: RecurrenceRule;
  startDay: EpochDay;
  /** The first period's position: an epoch day for DAILY and WEEKLY, else a month index. */
  origin: number;
  /** A period's length, in the unit of origin. */
  periodLength: number;
  countsMonths: boolean;
}

function getMonthIndex(day: EpochDay): number {
  const { year, month } = getDateParts(day);
  return year * 12 + month - 1;
}

function getMonthStart(monthIndex: number): EpochDay {
  return getEpochDay(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, 1);
}

/** RFC 5545 takes the parts that a rule omits from DTSTART. */
function fillImplicitParts(rule: RecurrenceRule, startDay: EpochDay): RecurrenceRule {
  const namesDays = rule.byDay.length + rule.byMonthDay.length + rule.byYearDay.length > 0;
  if (rule.frequency === 'DAILY' || namesDays) return rule;
  if (rule.frequency === 'WEEKLY' || rule.byWeekNo.length > 0) {
    return { ...rule, byDay: [{ weekday: getWeekday(startDay), ordinal: 0 }] };
  }
  const { month, day } = getDateParts(startDay);
  const needsMonth = rule.frequency === 'YEARLY' && rule.byMonth.length === 0;
  return { ...rule, byMonthDay: [day], byMonth: needsMonth ? [month] : rule.byMonth };
}

export function createDayPattern(parsedRule: RecurrenceRule, startDay: EpochDay): DayPattern {
  const rule = fillImplicitParts(parsedRule, startDay);
  switch (rule.frequency) {
    case 'DAILY':
      return { rule, startDay, origin: startDay, periodLength: 1, countsMonths: false };
    case 'WEEKLY':
      return {
        rule,
        startDay,
        origin: getWeekStart(startDay, rule.weekStart),
        periodLength: 7,
        countsMonths: false,
      };
    case 'MONTHLY':
      return { rule, startDay, origin: getMonthIndex(startDay), periodLength: 1, countsMonths: true };
    case 'YEARLY':
      return {
        rule,
        startDay,
        origin: getDateParts(startDay).year * 12,
        periodLength: 12,
        countsMonths: true,
      };
  }
}

/** The index of the last period that starts on or before day. */
function getPeriodIndex(pattern: DayPattern, day: EpochDay): number {
  const position = pattern.countsMonths ? getMonthIndex(day) : day;
  return Math.floor((position - pattern.origin) / (pattern.periodLength * pattern.rule.interval));
}

/** Ordinals count within the days from scopeStart up to, but excluding, scopeEnd. */
function matchesWeekday(
  byDay: RuleWeekday[],
  day: EpochDay,
  scopeStart: EpochDay,
  scopeEnd: EpochDay,
): boolean {
  const dayWeekday = getWeekday(day);
  for (const { weekday, ordinal } of byDay) {
    if (weekday !== dayWeekday) continue;
    if (ordinal === 0) return true;
    if (ordinal === Math.floor((day - scopeStart) / 7) + 1) return true;
    if (ordinal === -Math.ceil((scopeEnd - day) / 7)) return true;
  }
  return byDay.length === 0;
}

/** True if `positions` is empty or selects the zero-based index among `length` items. -1 is the last. */
function matchesPosition(positions: number[], index: number, length: number): boolean {
  return positions.length === 0 || positions.includes(index + 1) || positions.includes(index - length);
}

/** A week belongs to the year that holds its fourth day. */
function matchesWeekNumber({ byWeekNo, weekStart }: RecurrenceRule, day: EpochDay): boolean {
  if (byWeekNo.length === 0) return true;
  const { year } = getDateParts(getWeekStart(day, weekStart) + 3);
  const firstDay = getWeekStart(getEpochDay(year, 1, 4), weekStart);
  const endDay = getWeekStart(getEpochDay(year + 1, 1, 4), weekStart);
  return matchesPosition(byWeekNo, Math.floor((day - firstDay) / 7), (endDay - firstDay) / 7);
}

function dependsOnMonth({ rule, countsMonths }: DayPattern): boolean {
  return countsMonths || rule.byMonth.length > 0 || rule.byMonthDay.length > 0;
}

function filterByWeekday(rule: RecurrenceRule, periodStart: EpochDay, periodEnd: EpochDay): EpochDay[] {
  // The two commonest rules, every day and one day a week, need no scan.
  const firstWeekday = rule.byDay[0]?.weekday;
  if (firstWeekday === undefined) return [periodStart];
  if (rule.frequency === 'WEEKLY' && rule.byDay.length === 1)
    return [getWeekStart(periodEnd - 1, firstWeekday)];
  const days: EpochDay[] = [];
  for (let day = periodStart; day < periodEnd; day++) {
    if (matchesWeekday(rule.byDay, day, periodStart, periodEnd)) days.push(day);
  }
  return days;
}

function filterByMonthAndDay(rule: RecurrenceRule, periodStart: EpochDay, periodEnd: EpochDay): EpochDay[] {
  const { byDay, byMonth, byMonthDay, byYearDay } = rule;
  const ordinalsSpanYear = rule.frequency === 'YEARLY' && byMonth.length === 0;
  const onlyMonthDay = byMonthDay.length === 1 ? (byMonthDay[0] ?? 0) : 0;
  const days: EpochDay[] = [];
  let monthIndex = getMonthIndex(periodStart);
  for (let monthEnd = getMonthStart(monthIndex); monthEnd < periodEnd; monthIndex++) {
    const month = (monthIndex % 12) + 1;
    const monthStart = monthEnd;
    monthEnd += getMonthLength(Math.floor(monthIndex / 12), month);
    if (byMonth.length > 0 && !byMonth.includes(month)) continue;
    const scopeStart = ordinalsSpanYear ? periodStart : monthStart;
    const scopeEnd = ordinalsSpanYear ? periodEnd : monthEnd;
    const scanStart = Math.max(periodStart, onlyMonthDay > 0 ? monthStart + onlyMonthDay - 1 : monthStart);
    const scanEnd = Math.min(periodEnd, monthEnd, onlyMonthDay > 0 ? monthStart + onlyMonthDay : monthEnd);
    for (let day = scanStart; day < scanEnd; day++) {
      const isSelected =
        matchesPosition(byMonthDay, day - monthStart, monthEnd - monthStart) &&
        matchesWeekday(byDay, day, scopeStart, scopeEnd) &&
        matchesPosition(byYearDay, day - periodStart, periodEnd - periodStart) &&
        matchesWeekNumber(rule, day);
      if (isSelected) days.push(day);
    }
  }
  return days;
}

function filterBySetPosition(days: EpochDay[], bySetPos: number[]): EpochDay[] {
  return days.filter((_, index) => matchesPosition(bySetPos, index, days.length));
}

function removeEarlierDays(days: EpochDay[], startDay: EpochDay): EpochDay[] {
  return days.filter((day) => day >= startDay);
}

/** Runs once per period, so it declares no closure: the engine would allocate its scope on every call. */
function listPeriodDays(pattern: DayPattern, periodIndex: number): EpochDay[] {
  const { rule, origin, periodLength, countsMonths, startDay } = pattern;
  const position = origin + periodIndex * periodLength * rule.interval;
  const periodStart = countsMonths ? getMonthStart(position) : position;
  const periodEnd = countsMonths ? getMonthStart(position + periodLength) : position + periodLength;
  const candidates = dependsOnMonth(pattern)
    ? filterByMonthAndDay(rule, periodStart, periodEnd)
    : filterByWeekday(rule, periodStart, periodEnd);
  const days = rule.bySetPos.length === 0 ? candidates : filterBySetPosition(candidates, rule.bySetPos);
  return periodIndex === 0 ? removeEarlierDays(days, startDay) : days;
}

/** Counts the occurrences in the periods before periodIndex, stopping at maxCount. */
function countEarlierDays(pattern: DayPattern, periodIndex: number, maxCount: number): number {
  if (periodIndex > 0 && !dependsOnMonth(pattern) && pattern.rule.frequency === 'WEEKLY') {
    return listPeriodDays(pattern, 0).length + (periodIndex - 1) * listPeriodDays(pattern, 1).length;
  }
  if (!dependsOnMonth(pattern) && pattern.rule.byDay.length === 0) {
    return periodIndex * listPeriodDays(pattern, 0).length;
  }
  let dayCount = 0;
  for (let index = 0; index < periodIndex && dayCount < maxCount; index++) {
    dayCount += listPeriodDays(pattern, index).length;
  }
  return dayCount;
}

/** Lists the pattern's days from fromDay to toDay inclusive. Applies COUNT; the caller applies UNTIL. */
export function listPatternDays(pattern: DayPattern, fromDay: EpochDay, toDay: EpochDay): EpochDay[] {
  const { count } = pattern.rule;
  const firstDay = Math.max(fromDay, pattern.startDay);
  const lastDay = count === null ? toDay : Math.min(toDay, pattern.startDay + MAX_COUNTED_DAYS);
  const days: EpochDay[] = [];
  if (firstDay > lastDay) return days;
  const firstPeriod = getPeriodIndex(pattern, firstDay);
  const lastPeriod = getPeriodIndex(pattern, lastDay);
  let remainingCount = count === null ? Infinity : count - countEarlierDays(pattern, firstPeriod, count);
  for (let periodIndex = firstPeriod; periodIndex <= lastPeriod && remainingCount > 0; periodIndex++) {
    for (const day of listPeriodDays(pattern, periodIndex)) {
      if (remainingCount > 0 && day >= firstDay && day <= lastDay) days.push(day);
      remainingCount--;
    }
  }
  return days;
}

/** Counts the pattern's days from its start to toDay inclusive. */
export function countPatternDays(pattern: DayPattern, toDay: EpochDay): number {
  const { count } = pattern.rule;
  const lastDay = count === null ? toDay : Math.min(toDay, pattern.startDay + MAX_COUNTED_DAYS);
  if (lastDay < pattern.startDay) return 0;
  const maxCount = count ?? Infinity;
  const periodIndex = getPeriodIndex(pattern, lastDay);
  const lastPeriodCount = listPeriodDays(pattern, periodIndex).filter((day) => day <= lastDay).length;
  return Math.min(countEarlierDays(pattern, periodIndex, maxCount) + lastPeriodCount, maxCount);
}

/** The first day from fromDay on that fits the pattern. fromDay may precede its start. Ignores COUNT and UNTIL. */
export function findPatternDay(pattern: DayPattern, fromDay: EpochDay): EpochDay | undefined {
  const extendedPattern = { ...pattern, startDay: fromDay };
  const lastPeriod = getPeriodIndex(pattern, fromDay + MAX_COUNTED_DAYS);
  for (let periodIndex = getPeriodIndex(pattern, fromDay); periodIndex <= lastPeriod; periodIndex++) {
    const day = listPeriodDays(extendedPattern, periodIndex).find((candidate) => candidate >= fromDay);
    if (day !== undefined) return day;
  }
  return undefined;
}
