import {
  createAllDayFields,
  createTimedFields,
  type TimeFields,
} from '@fridgeside/shared/calendar/timeFields';
import {
  addDays,
  formatDay,
  getEpochDay,
  getWeekday,
  isSupportedDate,
  listDates,
  padTwoDigits,
  parseDay,
  type EpochDay,
} from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { casual, GB, type ParsedResult } from 'chrono-node/en';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { convertToDeviceDate } from '../../lib/dateFormats';
import { DEFAULT_DURATION_MINUTES } from '../editorValues';
import { maskOtherWords } from './dateWords';
import { fillSpans, getMatchSpan, type Span } from './spans';

const HALF_DAY_MINUTES = minutesInDay / 2;
// Without am or pm, a family means the afternoon or evening by "at 1" to "at 7".
const LAST_ASSUMED_PM_HOUR = 7;
const MORNING_WORD = /\b(morning|breakfast)\b/i;
const EVENING_WORD = /\b(evening|night|dinner|supper)\b/i;
const CLOCK_DURATION = /\bfor (an|\d{1,3}(?:\.\d)?) ?(hours?|hrs?|h|minutes?|mins?)\b/i;
const DAYS_DURATION = /\bfor (a|[1-9]\d?) (day|week)s?\b/i;
// chrono reads the end of "18:00-07:00" as 19:00.
const OVERNIGHT_RANGE = /\b(?:1[3-9]|2\d)[:.]\d\d ?(?:[-–]|to|till|until) ?(0\d|1[01])[:.](\d\d)(?! ?p)/i;
// chrono skips "4-5". It is a time unless a word follows, as in "Year 3-4 play".
const BARE_HOUR_RANGE = /(?<=\s)\d{1,2} ?(?:-|–|to) ?\d{1,2}(?=[\s,]*$)/i;
// The gap is what the removed day leaves in "tomorrow 7". Any other closing number is part of the title.
const HOUR_AFTER_DAY = /(?<=\s\s)(?:1[0-2]|[1-9])(?=[\s,]*$)/;

// chrono skips "the 15th" too. It is a date unless a word follows, as in "the 2nd floor".
const BARE_DAY_OF_MONTH = /\b(?:on|the) ([1-9]|[12]\d|3[01])(?:st|nd|rd|th)(?=[\s,]*$)/i;
// Every day of the month recurs within this many days.
const DAY_OF_MONTH_CYCLE = 62;

export interface DateContext {
  today: IsoDate;
  /** The date of an event whose line names none. */
  selectedDate: IsoDate;
  /** Whether 3/4 is March 4. */
  isMonthFirst: boolean;
}

function parseDates(text: string, { today, isMonthFirst }: DateContext): ParsedResult[] {
  const results = (isMonthFirst ? casual : GB).parse(text, convertToDeviceDate(today, '00:00'), {
    forwardDate: true,
  });
  return results.filter(({ start, end }) =>
    [start, end ?? start].every((components) => isSupportedDate(formatDay(getDay(components)))),
  );
}

export function parseDate(text: string, context: DateContext): IsoDate | undefined {
  const [result] = parseDates(text, context);
  return result && formatDay(getDay(result.start));
}

function getResultSpan({ index, text }: ParsedResult): Span {
  return { start: index, end: index + text.length };
}

function getDay(components: ParsedResult['start']): EpochDay {
  return getEpochDay(components.get('year') ?? 0, components.get('month') ?? 1, components.get('day') ?? 1);
}

function getMinuteOfDay(components: ParsedResult['start']): number {
  return (components.get('hour') ?? 0) * minutesInHour + (components.get('minute') ?? 0);
}

function getExtraDayCount({ start, end }: ParsedResult): number {
  return end ? Math.max(0, getDay(end) - getDay(start)) : 0;
}

function isOn24HourClock({ text }: ParsedResult): boolean {
  return /\b(0\d|1[3-9]|2\d)[:.]\d\d/.test(text);
}

function getStartMinute(result: ParsedResult, line: string): number {
  const minute = getMinuteOfDay(result.start);
  const hour = Math.floor(minute / minutesInHour);
  const hasPeriod = result.start.isCertain('meridiem') || result.end?.isCertain('meridiem');
  if (hasPeriod || isOn24HourClock(result) || hour === 0 || hour >= 12 || MORNING_WORD.test(line))
    return minute;
  return hour <= LAST_ASSUMED_PM_HOUR || EVENING_WORD.test(line) ? minute + HALF_DAY_MINUTES : minute;
}

function getRangeMinutes(result: ParsedResult): number | undefined {
  const { start, end } = result;
  if (!end) return undefined;
  const [, endHour, endMinute] = OVERNIGHT_RANGE.exec(result.text) ?? [];
  if (endHour)
    return minutesInDay - getMinuteOfDay(start) + Number(endHour) * minutesInHour + Number(endMinute);
  const minutes = getExtraDayCount(result) * minutesInDay + getMinuteOfDay(end) - getMinuteOfDay(start);
  const forwardMinutes = minutes < 0 ? minutes + minutesInDay : minutes;
  // "11-1" ends two hours later, not fourteen.
  const isEndAmbiguous =
    !end.isCertain('meridiem') && !isOn24HourClock(result) && forwardMinutes < minutesInDay;
  return isEndAmbiguous && forwardMinutes > HALF_DAY_MINUTES
    ? forwardMinutes - HALF_DAY_MINUTES
    : forwardMinutes;
}

/** The last one wins, because a title such as "Sunday school" comes before the date. */
function findDateResult(results: ParsedResult[]): ParsedResult | undefined {
  return (
    results.filter(({ start }) => start.isCertain('day')).pop() ??
    results.filter(({ start }) => start.isCertain('weekday')).pop()
  );
}

/** True for the "Mon 4pm" of "Mon 4pm and Wed 5pm", when `date` is the Wednesday. */
function namesOtherDay({ start }: ParsedResult, date: IsoDate): boolean {
  if (start.isCertain('day')) return getDay(start) !== parseDay(date);
  return start.isCertain('weekday') && start.get('weekday') !== getWeekday(parseDay(date));
}

function buildAllDayFields(
  date: IsoDate,
  result: ParsedResult | undefined,
  duration: RegExpMatchArray | null,
): TimeFields {
  if (!duration) return createAllDayFields(date, addDays(date, result ? getExtraDayCount(result) : 0));
  const dayCount = (Number(duration[1]) || 1) * (/week/i.test(duration[0]) ? 7 : 1);
  return createAllDayFields(date, addDays(date, dayCount - 1));
}

function buildTimedFields(
  date: IsoDate,
  result: ParsedResult,
  duration: RegExpMatchArray | null,
  line: string,
): TimeFields {
  const minute = getStartMinute(result, line) % minutesInDay;
  const time = `${padTwoDigits(Math.floor(minute / minutesInHour))}:${padTwoDigits(minute % minutesInHour)}`;
  const durationMinutes = duration
    ? (Number(duration[1]) || 1) * (/^h/i.test(duration[2] ?? '') ? minutesInHour : 1)
    : getRangeMinutes(result);
  return createTimedFields({ date, time }, durationMinutes ?? DEFAULT_DURATION_MINUTES);
}

/**
 * Reads when an event happens, and returns the spans of `line` that say so. `removeNames` cuts the closing
 * member names from a text that has the same indexes as `line`.
 */
export function findTimePhrases(
  line: string,
  context: DateContext,
  removeNames: (text: string) => string,
): { times: TimeFields; spans: Span[]; hasConflictingDays: boolean } {
  const results = parseDates(maskOtherWords(line), context);
  const dateResult = findDateResult(results);
  let timeResult = results.find(({ start }) => start.isCertain('hour'));
  let date = dateResult ? formatDay(getDay(dateResult.start)) : context.selectedDate;
  const spans = [dateResult, timeResult].filter((result) => result !== undefined).map(getResultSpan);
  const matchRemainder = (pattern: RegExp): RegExpMatchArray | null =>
    pattern.exec(removeNames(fillSpans(line, spans, ' ')));

  const bareHours = timeResult ? null : (matchRemainder(BARE_HOUR_RANGE) ?? matchRemainder(HOUR_AFTER_DAY));
  if (bareHours) {
    timeResult = parseDates(`at ${bareHours[0]}`, context).find(({ text }) => text.endsWith(bareHours[0]));
    if (timeResult) spans.push(getMatchSpan(bareHours));
  }

  const dayOfMonth = dateResult?.start.isCertain('day') ? null : matchRemainder(BARE_DAY_OF_MONTH);
  if (dayOfMonth) {
    const suffix = padTwoDigits(Number(dayOfMonth[1]));
    date =
      listDates(context.today, DAY_OF_MONTH_CYCLE).find((candidate) => candidate.endsWith(suffix)) ?? date;
    spans.push(getMatchSpan(dayOfMonth));
  }

  const duration = matchRemainder(timeResult ? CLOCK_DURATION : DAYS_DURATION);
  if (duration) spans.push(getMatchSpan(duration));
  const times = timeResult
    ? buildTimedFields(date, timeResult, duration, line)
    : buildAllDayFields(date, dateResult, duration);
  return { times, spans, hasConflictingDays: timeResult !== undefined && namesOtherDay(timeResult, date) };
}
