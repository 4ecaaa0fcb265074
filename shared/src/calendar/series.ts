import { millisecondsInDay } from 'date-fns/constants';
import { convertToEpochDay, parseDay, type EpochDay } from '../dates/days';
import { convertFromWallMs, convertToWallMs } from '../dates/zones';
import type { EventTiming, IsoDate } from '../records';
import { parseRule, type RecurrenceRule, type RuleUntil } from './rule';
import { countPatternDays, createDayPattern, listPatternDays, type DayPattern } from './ruleDays';

/** An event's timing, parsed once. Days and wall-clock values are in timeZone. A single event has no pattern. */
export interface Series {
  allDay: boolean;
  timeZone: string;
  startMs: number;
  endMs: number;
  startWallMs: number;
  endWallMs: number;
  startDay: EpochDay;
  /** Days from an occurrence's start date to its end date. */
  extraDayCount: number;
  /** The last day on which UNTIL and recurrenceEnd let an occurrence start. */
  lastStartDay: EpochDay;
  pattern: DayPattern | null;
}

const MAX_CACHED_RULES = 2000;

const seriesByTiming = new WeakMap<EventTiming, Series>();
const rulesByText = new Map<string, RecurrenceRule>();

/** Most series use one of a few rules, so they share the parsed ones. */
function getRule(rrule: string): RecurrenceRule {
  let rule = rulesByText.get(rrule);
  if (!rule) {
    if (rulesByText.size >= MAX_CACHED_RULES) rulesByText.clear();
    rule = parseRule(rrule);
    rulesByText.set(rrule, rule);
  }
  return rule;
}

export function getOccurrenceStart(series: Series, day: EpochDay): number {
  if (day === series.startDay) return series.startMs;
  return convertFromWallMs(series.startWallMs + (day - series.startDay) * millisecondsInDay, series.timeZone);
}

/** An overnight occurrence keeps its wall-clock end across a clock change; others keep their duration. */
export function getOccurrenceEnd(series: Series, day: EpochDay, startMs: number): number {
  if (series.extraDayCount === 0 || day === series.startDay) return startMs + series.endMs - series.startMs;
  const endWallMs = series.endWallMs + (day - series.startDay) * millisecondsInDay;
  return Math.max(startMs, convertFromWallMs(endWallMs, series.timeZone));
}

function getUntilDay(series: Series, { day, timestamp }: RuleUntil): EpochDay {
  if (series.allDay || !timestamp) return day;
  const untilMs = timestamp.isUtc ? timestamp.ms : convertFromWallMs(timestamp.ms, series.timeZone);
  const untilDay = convertToEpochDay(convertToWallMs(untilMs, series.timeZone));
  return getOccurrenceStart(series, untilDay) <= untilMs ? untilDay : untilDay - 1;
}

function parseSeries(timing: EventTiming, timeZone: string): Series {
  const { allDay } = timing;
  const startMs = Date.parse(timing.start);
  const endMs = Date.parse(timing.end);
  const startWallMs = allDay ? startMs : convertToWallMs(startMs, timeZone);
  const endWallMs = allDay ? endMs : convertToWallMs(endMs, timeZone);
  const startDay = convertToEpochDay(startWallMs);
  const series: Series = {
    allDay,
    timeZone,
    startMs,
    endMs,
    startWallMs,
    endWallMs,
    startDay,
    extraDayCount: Math.max(0, convertToEpochDay(endWallMs) - startDay),
    lastStartDay: startDay,
    pattern: null,
  };
  if (timing.rrule !== null) {
    const rule = getRule(timing.rrule);
    series.pattern = createDayPattern(rule, startDay);
    series.lastStartDay = Math.min(
      rule.until ? getUntilDay(series, rule.until) : Infinity,
      timing.recurrenceEnd ? parseDay(timing.recurrenceEnd) : Infinity,
    );
  }
  return series;
}

/** Results are cached by the identity of timing, which must not be mutated afterwards. */
export function getSeries(timing: EventTiming, householdTimeZone: string): Series {
  const timeZone = timing.timeZone ?? householdTimeZone;
  let series = seriesByTiming.get(timing);
  if (series?.timeZone !== timeZone) {
    series = parseSeries(timing, timeZone);
    seriesByTiming.set(timing, series);
  }
  return series;
}

/** Lists the days from fromDay to toDay inclusive on which an occurrence starts, ignoring exceptions. */
export function listStartDays(series: Series, fromDay: EpochDay, toDay: EpochDay): EpochDay[] {
  if (series.pattern) return listPatternDays(series.pattern, fromDay, Math.min(toDay, series.lastStartDay));
  return series.startDay >= fromDay && series.startDay <= toDay ? [series.startDay] : [];
}

/** The rrule that continues a series from `date`: its COUNT, if any, less the earlier occurrences. */
export function getRemainingRule(
  timing: EventTiming,
  householdTimeZone: string,
  date: IsoDate,
): string | null {
  const { pattern } = getSeries(timing, householdTimeZone);
  if (timing.rrule === null || !pattern?.rule.count) return timing.rrule;
  const remainingCount = pattern.rule.count - countPatternDays(pattern, parseDay(date) - 1);
  return timing.rrule.replace(/COUNT=[^;]+/, `COUNT=${Math.max(remainingCount, 1)}`);
}
