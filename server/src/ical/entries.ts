import { formatDay } from '@fridgeside/shared/dates/days';
import { convertFromWallMs, formatInstant } from '@fridgeside/shared/dates/zones';
import { TEXT_LIMITS } from '@fridgeside/shared/limits';
import type { EventTiming } from '@fridgeside/shared/records';
import { removeUnstorableCharacters, truncateText } from '@fridgeside/shared/text';
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';
import { getText, listProperties, type Component } from './components';
import { EntryError } from './errors';
import { convertGoogleNotes } from './googleNotes';
import { getDayOfLocalMidnight, getWrittenDay, isMidnight, parseMoment, type Moment } from './moments';
import type { EventText } from './types';
import type { ZoneResolver } from './zoneResolver';

const DEFAULT_TITLE = 'Untitled event';
// Inside the range that the event schema accepts.
const MIN_EPOCH_MS = Date.parse('1001-01-02');
const MAX_EPOCH_MS = Date.parse('9998-12-31');

function readStorableText(component: Component, name: string): string {
  return removeUnstorableCharacters(getText(component, name)).trim();
}

function readDescription(component: Component): string {
  const description = readStorableText(component, 'description');
  return getText(component, 'uid').endsWith('@google.com') ? convertGoogleNotes(description) : description;
}

function limitText(text: string, maxLength: number): string {
  return truncateText(text, maxLength).trim();
}

/** A title over the limit is shortened, and kept whole at the top of the notes. */
export function readEventText(component: Component, defaultTitle: string = DEFAULT_TITLE): EventText {
  const summary = readStorableText(component, 'summary');
  const title = limitText(summary, TEXT_LIMITS.eventTitle);
  const notes = [title === summary ? '' : summary, readDescription(component)].filter(Boolean);
  return {
    title: title || defaultTitle,
    notes: limitText(notes.join('\n\n'), TEXT_LIMITS.eventNotes),
    locationText: limitText(readStorableText(component, 'location'), TEXT_LIMITS.address) || null,
    // RFC 5545 treats an unrecognized class as private.
    isPrivate: listProperties(component, 'class').some(
      ({ values }) => values?.[0]?.toUpperCase() !== 'PUBLIC',
    ),
  };
}

export function isCancelled(component: Component): boolean {
  return /^cancell?ed$/i.test(getText(component, 'status'));
}

/** Returns null if the component lacks the property. `label` names it in the error for an unreadable value. */
export function readMoment(
  component: Component,
  { name, label }: { name: string; label: string },
  zones: ZoneResolver,
  fallbackZone: string = zones.householdZone,
): Moment | null {
  const [property] = listProperties(component, name);
  if (!property) return null;
  const moment = parseMoment(property.values?.[0] ?? '', property.tzid, zones, fallbackZone);
  if (!moment) throw new EntryError(`Its ${label} cannot be read.`);
  return moment;
}

function parseDuration(text: string): ICAL.Duration {
  try {
    return ICAL.Duration.fromString(text.toUpperCase());
  } catch {
    throw new EntryError('Its length cannot be read.');
  }
}

/** A duration's days are calendar days, and its hours are elapsed time. */
export function addDuration(start: Moment, text: string, householdZone: string): Moment {
  const duration = parseDuration(text);
  const totalMs = duration.toSeconds() * millisecondsInSecond;
  requireSupportedRange(start.epochMs, start.epochMs + totalMs);
  const daysMs = (duration.weeks * 7 + duration.days) * millisecondsInDay;
  const baseMs = daysMs
    ? convertFromWallMs(start.wallMs + daysMs, start.timeZone ?? householdZone)
    : start.epochMs;
  return { ...start, wallMs: start.wallMs + totalMs, epochMs: baseMs + totalMs - daysMs };
}

function requireSupportedRange(startMs: number, endMs: number): void {
  if (endMs < startMs) throw new EntryError('It ends before it starts.');
  if (!(startMs >= MIN_EPOCH_MS && endMs < MAX_EPOCH_MS)) throw new EntryError('Its dates are out of range.');
}

/** The timing of a single event. For an all-day one, endMs is the UTC midnight of its last day. */
export function buildTiming(
  allDay: boolean,
  startMs: number,
  endMs: number,
  timeZone: string | null,
): EventTiming {
  requireSupportedRange(startMs, endMs);
  const formatBoundary = (ms: number): string =>
    allDay ? formatDay(ms / millisecondsInDay) : formatInstant(ms);
  return {
    allDay,
    start: formatBoundary(startMs),
    end: formatBoundary(endMs),
    rrule: null,
    recurrenceEnd: null,
    timeZone: allDay ? null : timeZone,
  };
}

/** endDay is exclusive. Many sites write the start date there for a one-day event. */
function buildAllDayTiming(startDay: number, endDay: number): EventTiming {
  const lastDay = endDay === startDay ? startDay : endDay - 1;
  return buildTiming(true, startDay * millisecondsInDay, lastDay * millisecondsInDay, null);
}

/** Reads DTSTART with DTEND or DURATION. */
export function readBoundaries(component: Component, zones: ZoneResolver): { start: Moment; end: Moment } {
  const { householdZone } = zones;
  const start = readMoment(component, { name: 'dtstart', label: 'start date' }, zones);
  if (!start) throw new EntryError('It has no start date.');
  const duration = getText(component, 'duration');
  const end =
    readMoment(component, { name: 'dtend', label: 'end date' }, zones, start.timeZone ?? householdZone) ??
    (duration ? addDuration(start, duration, householdZone) : start);
  return { start, end };
}

/** The timing of the first occurrence. Ignores any rule. */
export function readTiming(component: Component, zones: ZoneResolver): EventTiming {
  const { householdZone } = zones;
  const { start, end } = readBoundaries(component, zones);
  const isMarkedAllDay = getText(component, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  if (start.isDate || (isMarkedAllDay && isMidnight(start.wallMs))) {
    return buildAllDayTiming(getWrittenDay(start), Math.ceil(end.wallMs / millisecondsInDay));
  }
  if (isMarkedAllDay && start.timeZone === 'UTC') {
    return buildAllDayTiming(
      getDayOfLocalMidnight(start.epochMs, householdZone),
      getDayOfLocalMidnight(end.epochMs, householdZone),
    );
  }
  // Sites write the start's own date, bare or at midnight, for an event with no stated end.
  const hasNoEnd = isMidnight(end.wallMs) && getWrittenDay(end) === getWrittenDay(start);
  // A start that a clock change skips moves forward, and can pass its end.
  const isInWrittenOrder =
    end.timeZone === start.timeZone && end.timeZone !== 'UTC' && end.wallMs >= start.wallMs;
  const endMs = hasNoEnd || isInWrittenOrder ? Math.max(start.epochMs, end.epochMs) : end.epochMs;
  return buildTiming(false, start.epochMs, endMs, start.timeZone);
}
