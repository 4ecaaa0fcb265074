import { getOccurrence } from '@fridgeside/shared/calendar/occurrences';
import { buildTiming, type TimingFields } from '@fridgeside/shared/calendar/repeatFields';
import { removeRuleBounds } from '@fridgeside/shared/calendar/rule';
import { findPatternDay, type DayPattern } from '@fridgeside/shared/calendar/ruleDays';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { getEffectiveEnd, hasStartDay } from '@fridgeside/shared/calendar/seriesExtent';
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
import { hasChangedFields } from '../../../store/changedFields';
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

/**
 * Carries a change of timing, made on one occurrence, to the whole of a repeating record of the series.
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
  const fromDay = isFirstRecord
    ? getEarliestStartDay(ownTimes.startDate, pattern, edit)
    : parseDay(ownTimes.startDate);
  const startDate = haveDaysChanged
    ? formatDay(findPatternDay(pattern, fromDay) ?? fromDay)
    : ownTimes.startDate;
  const times = moveStart(haveTimesChanged ? after.times : ownTimes, startDate);
  return {
    ...resolveTimeFields(times, target.timeZone ?? timeZone),
    rrule: haveDaysChanged ? editedTiming.rrule : removeRuleBounds(target.rrule),
    recurrenceEnd: isOpenEvent ? editedTiming.recurrenceEnd : getEffectiveEnd(getSeries(target, timeZone)),
    timeZone: target.timeZone,
  };
}

/** The last repeating part that starts after the open occurrence, and no later than the edited repeat ends. */
export function findLastReachedPart(edit: EventEdit): HouseholdEvent | undefined {
  const { after, date, timeZone } = edit;
  const { pattern, lastStartDay } = getSeries(buildTiming(after, timeZone), timeZone);
  if (!pattern) return undefined;
  const getStartDay = (event: HouseholdEvent): EpochDay => getSeries(event, timeZone).startDay;
  return listSeriesEvents(edit)
    .filter(
      (part) =>
        part.rrule !== null && getStartDay(part) > parseDay(date) && getStartDay(part) <= lastStartDay,
    )
    .sort((left, right) => getStartDay(left) - getStartDay(right))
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
  const dayShift = getDayShift(edit);
  return [...exceptions.values()]
    .filter(({ eventId }) => eventId === source.id)
    .map((exception) => parseDay(exception.date))
    .filter((day) => hasStartDay(getSeries(source, timeZone), day))
    .filter((day) => !hasStartDay(series, day) && hasStartDay(series, day + dayShift))
    .map((day) => formatDay(day + dayShift));
}
