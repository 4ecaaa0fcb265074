import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { buildTiming, type TimingFields } from '@fridgeside/shared/calendar/repeatFields';
import { removeRuleBounds } from '@fridgeside/shared/calendar/rule';
import { findPatternDay, type DayPattern } from '@fridgeside/shared/calendar/ruleDays';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { getEffectiveEnd, hasStartDay, listAllStartDays } from '@fridgeside/shared/calendar/seriesExtent';
import { moveStart, readTimeFields, resolveTimeFields } from '@fridgeside/shared/calendar/timeFields';
import {
  countDaysBetween,
  formatDay,
  getFirstOfMonth,
  getWeekStart,
  parseDay,
  type EpochDay,
} from '@fridgeside/shared/dates/days';
import type { EventTiming, HouseholdEvent, IsoDate } from '@fridgeside/shared/records';
import { hasChangedFields } from '../store/changedFields';
import type { EditorValues } from './editorValues';
import { listSeriesEvents, type OpenOccurrence } from './seriesEvents';

export interface EventEdit extends OpenOccurrence {
  /** The values that the editor opened with. */
  before: EditorValues;
  after: EditorValues;
}

export function hasTimingChanged({ before, after }: { before: TimingFields; after: TimingFields }): boolean {
  return hasChangedFields(before.times, after.times) || hasChangedFields(before.repeat, after.repeat);
}

export function hasEndChanged({ before, after }: EventEdit): boolean {
  return before.repeat.end !== after.repeat.end || before.repeat.lastDate !== after.repeat.lastDate;
}

/** The repeating records of the series that start after `day`, earliest first. */
function listLaterParts(edit: EventEdit, day: EpochDay): HouseholdEvent[] {
  const getStartDay = (event: HouseholdEvent): EpochDay => getSeries(event, edit.timeZone).startDay;
  return listSeriesEvents(edit)
    .filter((part) => part.rrule !== null && getStartDay(part) > day)
    .sort((left, right) => getStartDay(left) - getStartDay(right));
}

/** When occurrences move to earlier days, the series has to start earlier to keep its first one. */
function getEarliestStartDay(
  startDate: IsoDate,
  pattern: DayPattern,
  { before, after }: EventEdit,
): EpochDay {
  const dayShift = countDaysBetween(before.times.startDate, after.times.startDate);
  if (dayShift >= 0) return parseDay(startDate);
  const shiftedDay = parseDay(startDate) + dayShift;
  return pattern.countsMonths ? Math.min(shiftedDay, parseDay(getFirstOfMonth(startDate))) : shiftedDay;
}

function isOnOneWeekday({ rule }: DayPattern): boolean {
  return rule.frequency === 'WEEKLY' && rule.byDay.length === 1;
}

/** The days by which each occurrence of `target` moves, if the edit takes a weekly series to another weekday. */
function findWeekdayShift(target: HouseholdEvent, edit: EventEdit): number | undefined {
  const { after, timeZone } = edit;
  const { pattern: ownPattern, startDay } = getSeries(target, timeZone);
  const { pattern } = getSeries(buildTiming(after, timeZone), timeZone);
  if (!ownPattern || !pattern || !isOnOneWeekday(ownPattern) || !isOnOneWeekday(pattern)) return undefined;
  const dayShift = getDayShift(edit);
  if (dayShift === 0 || Math.abs(dayShift) >= 7 || ownPattern.rule.interval !== pattern.rule.interval)
    return undefined;
  const firstDay = findPatternDay(ownPattern, startDay) ?? startDay;
  // A record on another weekday than the open occurrence takes the nearest day that fits.
  const shiftedDay = findPatternDay(pattern, firstDay + dayShift - 3);
  return shiftedDay === undefined ? undefined : shiftedDay - firstDay;
}

/** A record that a later part continues ends at its shifted last occurrence, so that none is lost or doubled. */
export function findShiftedEnd(target: HouseholdEvent, edit: EventEdit): IsoDate | undefined {
  const series = getSeries(target, edit.timeZone);
  const dayShift = findWeekdayShift(target, edit);
  if (dayShift === undefined || (target.id === edit.event.id && hasEndChanged(edit))) return undefined;
  const lastDay =
    listLaterParts(edit, series.startDay).length > 0 ? listAllStartDays(series)?.pop() : undefined;
  return lastDay === undefined ? undefined : formatDay(lastDay + dayShift);
}

/**
 * Applies a change of timing, made on one occurrence, to the whole of a repeating record of the series.
 * The record keeps its own days unless the days changed, and its own times unless the times changed.
 * Returns undefined when the change does not concern the record.
 */
export function propagateTiming(
  target: HouseholdEvent,
  edit: EventEdit,
  isFirstRecord: boolean,
): EventTiming | undefined {
  const { before, after, timeZone } = edit;
  const editedTiming = buildTiming(after, timeZone);
  const { pattern } = getSeries(editedTiming, timeZone);
  if (!pattern || target.rrule === null) return undefined;
  const isOpenEvent = target.id === edit.event.id;
  const haveTimesChanged = hasChangedFields(moveStart(before.times, after.times.startDate), after.times);
  const haveDaysChanged =
    before.times.startDate !== after.times.startDate ||
    buildTiming(before, timeZone).rrule !== editedTiming.rrule;
  if (!isOpenEvent && !haveTimesChanged && !haveDaysChanged) return undefined;

  const ownTimes = readTimeFields(getOccurrence(target, timeZone), timeZone);
  const weekdayShift = findWeekdayShift(target, edit);
  const fromDay =
    isFirstRecord && weekdayShift === undefined
      ? getEarliestStartDay(ownTimes.startDate, pattern, edit)
      : parseDay(ownTimes.startDate) + (weekdayShift ?? 0);
  const startDate = haveDaysChanged
    ? formatDay(findPatternDay(pattern, fromDay) ?? fromDay)
    : ownTimes.startDate;
  const times = moveStart(haveTimesChanged ? after.times : ownTimes, startDate);
  const unshiftedEnd = isOpenEvent
    ? editedTiming.recurrenceEnd
    : getEffectiveEnd(getSeries(target, timeZone));
  return {
    ...resolveTimeFields(times, target.timeZone ?? timeZone),
    rrule: haveDaysChanged ? editedTiming.rrule : removeRuleBounds(target.rrule),
    recurrenceEnd: findShiftedEnd(target, edit) ?? unshiftedEnd,
    timeZone: target.timeZone,
  };
}

/** The last repeating part that starts after the open occurrence, and no later than the edited repeat ends. */
export function findLastReachedPart(edit: EventEdit): HouseholdEvent | undefined {
  const { after, date, timeZone } = edit;
  const { pattern, lastStartDay } = getSeries(buildTiming(after, timeZone), timeZone);
  if (!pattern) return undefined;
  return listLaterParts(edit, parseDay(date))
    .filter((part) => getSeries(part, timeZone).startDay <= lastStartDay)
    .pop();
}

/** The days by which the open occurrence moves. Choosing another weekday moves it within its own week. */
function getDayShift({ after, date, timeZone }: EventEdit): number {
  const { startDay } = getSeries(buildTiming(after, timeZone), timeZone);
  const { frequency, weekStart } = after.repeat;
  const isInLaterWeek =
    frequency === 'weekly' && getWeekStart(startDay, weekStart) > parseDay(after.times.startDate);
  return startDay - parseDay(date) - (isInLaterWeek ? 7 : 0);
}

/** The dates to which newTiming moves the skipped occurrences of `source`, where they would otherwise reappear. */
export function listMovedSkipDates(
  source: HouseholdEvent,
  newTiming: EventTiming,
  edit: EventEdit,
): IsoDate[] {
  const { exceptions, timeZone } = edit;
  const series = getSeries(newTiming, timeZone);
  if (!series.pattern) return [];
  const dayShift = findWeekdayShift(source, edit) ?? getDayShift(edit);
  return [...exceptions.values()]
    .filter(({ eventId }) => eventId === source.id)
    .map((exception) => parseDay(exception.date))
    .filter((day) => hasStartDay(getSeries(source, timeZone), day))
    .filter((day) => !hasStartDay(series, day) && hasStartDay(series, day + dayShift))
    .map((day) => formatDay(day + dayShift));
}
