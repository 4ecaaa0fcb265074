import {
  createAllDayFields,
  createTimedFields,
  type TimeFields,
} from '@fridgeside/shared/calendar/timeFields';
import { addDays, formatDay, getEpochDay, padTwoDigits, type EpochDay } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { casual, GB, type ParsedResult } from 'chrono-node/en';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { convertToDeviceDate } from '../../../lib/dateFormats';
import { DEFAULT_DURATION_MINUTES } from '../editor/editorValues';
import { maskOtherWords } from './dateWords';
import { fillSpans, getMatchSpan, MASK, type Span } from './spans';

const HALF_DAY_MINUTES = minutesInDay / 2;
// Without am or pm, a family means the afternoon or evening by "at 1" to "at 7".
const LAST_ASSUMED_PM_HOUR = 7;
const MORNING_WORD = /\b(morning|breakfast)\b/i;
const EVENING_WORD = /\b(evening|night|dinner|supper)\b/i;
const CLOCK_DURATION = /\bfor (an|\d{1,3}(?:\.\d)?) ?(hours?|hrs?|h|minutes?|mins?)\b/i;
const DAYS_DURATION = /\bfor (a|[1-9]\d?) (day|week)s?\b/i;
// chrono skips "4-5". It is a time unless a word follows, as in "Year 3-4 play".
const BARE_HOUR_RANGE = /(?<=\s)\d{1,2} ?(?:-|–|to) ?\d{1,2}(?=[\s,]*$)/i;

export interface DateContext {
  today: IsoDate;
  /** The date of an event whose line names none. */
  selectedDate: IsoDate;
  /** Whether 3/4 is March 4. */
  isMonthFirst: boolean;
}

function parseDates(text: string, { today, isMonthFirst }: DateContext): ParsedResult[] {
  return (isMonthFirst ? casual : GB).parse(text, convertToDeviceDate(today, '00:00'), { forwardDate: true });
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
  const minutes = getExtraDayCount(result) * minutesInDay + getMinuteOfDay(end) - getMinuteOfDay(start);
  const forwardMinutes = minutes < 0 ? minutes + minutesInDay : minutes;
  // "11-1" ends two hours later, not fourteen.
  const isEndAmbiguous =
    !end.isCertain('meridiem') && !isOn24HourClock(result) && forwardMinutes < minutesInDay;
  return isEndAmbiguous && forwardMinutes > HALF_DAY_MINUTES
    ? forwardMinutes - HALF_DAY_MINUTES
    : forwardMinutes;
}

/**
 * Reads when an event happens, and returns the spans of `line` that say so. `removeNames` cuts the closing
 * member names from a text that has the same indexes as `line`.
 */
export function findTimePhrases(
  line: string,
  context: DateContext,
  removeNames: (text: string) => string,
): { times: TimeFields; spans: Span[] } {
  const clockDuration = CLOCK_DURATION.exec(line);
  const daysDuration = DAYS_DURATION.exec(line);
  const durationSpans = [clockDuration, daysDuration].filter((match) => match !== null).map(getMatchSpan);
  const results = parseDates(maskOtherWords(fillSpans(line, durationSpans, MASK)), context);
  const dateResult = results.find(({ start }) => start.isCertain('day') || start.isCertain('weekday'));
  let timeResult = results.find(({ start }) => start.isCertain('hour'));
  const spans = [dateResult, timeResult].filter((result) => result !== undefined).map(getResultSpan);
  const date = dateResult ? formatDay(getDay(dateResult.start)) : context.selectedDate;

  const bareRange = timeResult ? null : BARE_HOUR_RANGE.exec(removeNames(fillSpans(line, spans, ' ')));
  if (bareRange) timeResult = parseDates(`at ${bareRange[0]}`, context).find(({ end }) => end);
  if (bareRange && timeResult) spans.push(getMatchSpan(bareRange));

  if (!timeResult) {
    let extraDayCount = dateResult ? getExtraDayCount(dateResult) : 0;
    if (daysDuration) {
      extraDayCount = (Number(daysDuration[1]) || 1) * (/week/i.test(daysDuration[0]) ? 7 : 1) - 1;
      spans.push(getMatchSpan(daysDuration));
    }
    return { times: createAllDayFields(date, addDays(date, extraDayCount)), spans };
  }
  let durationMinutes = getRangeMinutes(timeResult) ?? DEFAULT_DURATION_MINUTES;
  if (clockDuration) {
    durationMinutes =
      (Number(clockDuration[1]) || 1) * (/^h/i.test(clockDuration[2] ?? '') ? minutesInHour : 1);
    spans.push(getMatchSpan(clockDuration));
  }
  const minute = getStartMinute(timeResult, line) % minutesInDay;
  const time = `${padTwoDigits(Math.floor(minute / minutesInHour))}:${padTwoDigits(minute % minutesInHour)}`;
  return { times: createTimedFields({ date, time }, durationMinutes), spans };
}
