import { removeRuleBounds, WEEKDAY_CODES } from '@fridgeside/shared/calendar/rule';
import {
  getOccurrenceEnd,
  getOccurrenceStart,
  getSeries,
  listStartDays,
  type Series,
} from '@fridgeside/shared/calendar/series';
import { getWeekday, parseDay, type EpochDay } from '@fridgeside/shared/dates/days';
import { convertFromWallMs } from '@fridgeside/shared/dates/zones';
import type { HouseholdEvent, IsoDate } from '@fridgeside/shared/records';
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { escapeText, formatDateTimeValue, formatDateValue, serializeLines } from './contentLines';

const UID_PATTERN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})@fridgeside$/;
const FIRST_DAY_SEARCH_SPANS = [0, 366, 100 * 366];
// A later UNTIL could pass the year 9999 in UTC, and means "never" anyway.
const LAST_UNTIL_DAY = parseDay('9999-01-01');

/** Returns the event id in a UID that this app exported, else null. */
export function findExportedEventId(uid: string): string | null {
  return UID_PATTERN.exec(uid)?.[1] ?? null;
}

function findFirstDay(series: Series): EpochDay | undefined {
  for (const dayCount of FIRST_DAY_SEARCH_SPANS) {
    const [day] = listStartDays(series, series.startDay, series.startDay + dayCount);
    if (day !== undefined) return day;
  }
  return undefined;
}

function formatUtcProperty(name: string, epochMs: number): string {
  return `${name}:${formatDateTimeValue(epochMs)}Z`;
}

function formatLocalProperty(name: string, series: Series, wallMs: number): string {
  return series.allDay
    ? `${name};VALUE=DATE:${formatDateValue(wallMs)}`
    : `${name};TZID=${series.timeZone}:${formatDateTimeValue(wallMs)}`;
}

function getStartWallMs(series: Series, day: EpochDay): number {
  return series.startWallMs + (day - series.startDay) * millisecondsInDay;
}

function formatRule(rrule: string, series: Series): string {
  const parts = removeRuleBounds(rrule).split(';').filter(Boolean);
  // Some readers require FREQ first.
  parts.sort((left, right) => Number(right.startsWith('FREQ')) - Number(left.startsWith('FREQ')));
  // Some readers take BYWEEKNO alone for every day of the week.
  if (rrule.includes('BYWEEKNO') && !rrule.includes('DAY=')) {
    parts.push(`BYDAY=${WEEKDAY_CODES[getWeekday(series.startDay)]}`);
  }
  const { lastStartDay } = series;
  // RFC 5545 forbids COUNT together with UNTIL.
  if (series.pattern?.rule.count) {
    parts.push(`COUNT=${listStartDays(series, series.startDay, lastStartDay).length}`);
  } else if (lastStartDay < LAST_UNTIL_DAY) {
    const until = series.allDay
      ? formatDateValue(lastStartDay * millisecondsInDay)
      : `${formatDateTimeValue(getOccurrenceStart(series, lastStartDay))}Z`;
    parts.push(`UNTIL=${until}`);
  }
  return `RRULE:${parts.join(';')}`;
}

function listBoundaryLines(series: Series, firstDay: EpochDay): string[] {
  if (!series.allDay && !series.pattern) {
    return [formatUtcProperty('DTSTART', series.startMs), formatUtcProperty('DTEND', series.endMs)];
  }
  const startWallMs = getStartWallMs(series, firstDay);
  const endWallMs = startWallMs + series.endWallMs - series.startWallMs;
  const startLine = formatLocalProperty('DTSTART', series, startWallMs);
  if (series.allDay) return [startLine, formatLocalProperty('DTEND', series, endWallMs + millisecondsInDay)];
  const startMs = convertFromWallMs(startWallMs, series.timeZone);
  const endMs = getOccurrenceEnd(series, firstDay, startMs);
  // Around a clock change, the local end time can name another instant.
  const isUnambiguous = convertFromWallMs(endWallMs, series.timeZone) === endMs;
  const durationLine = `DURATION:PT${Math.round((endMs - startMs) / millisecondsInSecond)}S`;
  return [startLine, isUnambiguous ? formatLocalProperty('DTEND', series, endWallMs) : durationLine];
}

function listExceptionLines(series: Series, firstDay: EpochDay, skippedDays: EpochDay[]): string[] {
  const formatExclusion = (day: EpochDay): string =>
    formatLocalProperty('EXDATE', series, getStartWallMs(series, day));
  const lines = skippedDays.map(formatExclusion);
  if (series.allDay || skippedDays.includes(firstDay)) return lines;
  // A local time cannot name the second pass of a repeated hour.
  const startMs = getOccurrenceStart(series, firstDay);
  const isUnambiguous = convertFromWallMs(getStartWallMs(series, firstDay), series.timeZone) === startMs;
  return isUnambiguous ? lines : [...lines, formatExclusion(firstDay), formatUtcProperty('RDATE', startMs)];
}

/** Returns a VEVENT, or '' for an event without occurrences. */
export function serializeEvent(
  event: HouseholdEvent,
  skippedDates: IsoDate[],
  householdZone: string,
): string {
  const series = getSeries(event, householdZone);
  const skippedDays = skippedDates.map(parseDay);
  // Other programs show DTSTART even when it is off the rule, so it is the first real occurrence.
  const firstDay = findFirstDay(series);
  if (firstDay === undefined || (event.rrule === null && skippedDays.includes(firstDay))) return '';
  const lines = [
    `UID:${event.id}@fridgeside`,
    formatUtcProperty('DTSTAMP', Date.parse(event.updatedAt)),
    ...listBoundaryLines(series, firstDay),
    ...(event.rrule === null
      ? []
      : [formatRule(event.rrule, series), ...listExceptionLines(series, firstDay, skippedDays)]),
    `SUMMARY:${escapeText(event.title)}`,
  ];
  if (event.locationText) lines.push(`LOCATION:${escapeText(event.locationText)}`);
  if (event.notes) lines.push(`DESCRIPTION:${escapeText(event.notes)}`);
  if (event.visibility === 'private') lines.push('CLASS:PRIVATE');
  return serializeLines(['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
}
