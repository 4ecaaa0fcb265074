import { getSeries, listStartDays } from '@fridgeside/shared/calendar/series';
import type { SkippedEntry } from '@fridgeside/shared/calendarExchange';
import { formatDay, MAX_DATE, parseDay, type EpochDay } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import { MAX_CALENDAR_FILE_BYTES, RECORD_LIMITS, TEXT_LIMITS } from '@fridgeside/shared/limits';
import type { EventTiming } from '@fridgeside/shared/records';
import { removeUnstorableCharacters, truncateText } from '@fridgeside/shared/text';
import { getText, listProperties, parseComponents, type Component } from './components';
import { isCancelled, readEventText, readMoment, readTiming } from './entries';
import { groupEntries, type EntryGroup } from './entryGroups';
import { createTooComplexError, createTooManyEventsError, EntryError } from './errors';
import { getWrittenDay, type Moment } from './moments';
import { listSeriesEvents } from './parsedSeries';
import { SeriesBuilder, type SeriesContent } from './seriesBuilder';
import type { ParsedCalendar, ParsedPart, ParsedSeries, ParseRequest } from './types';
import { ZoneResolver } from './zoneResolver';

const MAX_ZONE_WARNINGS = 5;
const MAX_TEXT_LENGTH = 1.5 * MAX_CALENDAR_FILE_BYTES;

interface ParseState {
  zones: ZoneResolver;
  skipped: SkippedEntry[];
}

/** Returns null, and records the entry as skipped, if `read` throws an EntryError. */
function readOrSkip<Result>(state: ParseState, component: Component, read: () => Result): Result | null {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof EntryError)) throw error;
    state.skipped.push({ title: readEventText(component).title, reason: error.message });
    return null;
  }
}

function readOverrides(
  state: ParseState,
  group: EntryGroup,
  seriesZone?: string,
): { component: Component; recurrenceId: Moment }[] {
  return group.overrides.flatMap((component) => {
    const recurrenceId = readOrSkip(state, component, () =>
      readMoment(component, { name: 'recurrence-id', label: 'original date' }, state.zones, seriesZone),
    );
    return recurrenceId ? [{ component, recurrenceId }] : [];
  });
}

function buildOrphanContent(state: ParseState, group: EntryGroup): SeriesContent {
  const partsByDate = new Map<string, ParsedPart | null>();
  for (const { component, recurrenceId } of readOverrides(state, group)) {
    const key =
      recurrenceId.timeZone === 'UTC'
        ? getZonedDate(recurrenceId.epochMs, state.zones.householdZone)
        : formatDay(getWrittenDay(recurrenceId));
    readOrSkip(state, component, () =>
      partsByDate.set(
        key,
        isCancelled(component)
          ? null
          : { ...readEventText(component), ...readTiming(component, state.zones), key },
      ),
    );
  }
  const parts = [...partsByDate.values()].filter((part) => part !== null);
  return { uid: group.uid, main: null, isCancelled: false, skippedDates: [...partsByDate.keys()], parts };
}

function buildContents(state: ParseState, group: EntryGroup): SeriesContent[] {
  const { uid, master } = group;
  if (!master) return [buildOrphanContent(state, group)];
  if (isCancelled(master)) return [{ uid, main: null, isCancelled: true, skippedDates: [], parts: [] }];
  const builder = readOrSkip(state, master, () => new SeriesBuilder(master, state.zones));
  if (!builder) return [];
  const overrides = readOverrides(state, group, builder.timeZone);
  overrides.sort((left, right) => left.recurrenceId.epochMs - right.recurrenceId.epochMs);
  for (const { component, recurrenceId } of overrides) {
    const isRange = listProperties(component, 'recurrence-id')[0]?.range === 'THISANDFUTURE';
    readOrSkip(state, component, () =>
      isRange
        ? builder.applyRangeOverride(component, recurrenceId)
        : builder.applyOverride(component, recurrenceId),
    );
  }
  return builder.listContents(uid);
}

function getLastDay(timing: EventTiming, householdZone: string): EpochDay {
  const series = getSeries(timing, householdZone);
  const lastStartDay = series.pattern?.rule.count
    ? (listStartDays(series, series.startDay, Infinity).at(-1) ?? series.startDay)
    : series.lastStartDay;
  return lastStartDay + series.extraDayCount;
}

function addLastDate(content: SeriesContent, householdZone: string): ParsedSeries {
  const lastDays = listSeriesEvents(content).map((event) => getLastDay(event, householdZone));
  // A cancellation has no dates of its own, and applies however old it is.
  const lastDay = lastDays.length > 0 ? lastDays.reduce((left, right) => Math.max(left, right)) : Infinity;
  return { ...content, lastDate: formatDay(Math.min(lastDay, parseDay(MAX_DATE))) };
}

/** Bounds the result too, because a short list of RDATEs multiplies an entry's text. */
function buildSeriesList(state: ParseState, entries: Component[]): ParsedSeries[] {
  const seriesList: ParsedSeries[] = [];
  let eventCount = 0;
  let exceptionCount = 0;
  let textLength = 0;
  for (const group of groupEntries(entries)) {
    for (const content of buildContents(state, group)) {
      for (const { title, notes, locationText } of listSeriesEvents(content)) {
        eventCount++;
        textLength += title.length + notes.length + (locationText?.length ?? 0);
      }
      exceptionCount += content.skippedDates.length;
      if (eventCount > RECORD_LIMITS.events) throw createTooManyEventsError();
      if (exceptionCount > RECORD_LIMITS.exceptions || textLength > MAX_TEXT_LENGTH)
        throw createTooComplexError();
      seriesList.push(addLastDate(content, state.zones.householdZone));
    }
  }
  return seriesList;
}

function listWarnings(events: Component[], zones: ZoneResolver, isTruncated: boolean): string[] {
  const warnings = zones.unknownTzids
    .slice(0, MAX_ZONE_WARNINGS)
    .map((tzid) => `The time zone “${tzid}” is unknown, so check the times of its events.`);
  if (isTruncated)
    warnings.push('The file stops part-way, so some events may be missing. Download it again.');
  if (events.some((event) => /\uFFFD/.test(getText(event, 'summary') + getText(event, 'location')))) {
    warnings.push('Some letters show as \uFFFD because the file was not saved as UTF-8.');
  }
  return warnings;
}

/** Throws an ApiError if `bytes` is no calendar or has too many events. Unreadable entries are listed as skipped. */
export function parseCalendar({ bytes, timeZone }: ParseRequest): ParsedCalendar {
  const { components, isTruncated } = parseComponents(bytes);
  const listComponents = (name: string): Component[] =>
    components.filter((component) => component.name === name);
  const events = listComponents('vevent');
  const state: ParseState = { zones: new ZoneResolver(listComponents('vtimezone'), timeZone), skipped: [] };
  const series = buildSeriesList(state, events);
  const [name = ''] = listComponents('vcalendar').map((calendar) => getText(calendar, 'x-wr-calname'));
  return {
    name: truncateText(removeUnstorableCharacters(name), TEXT_LIMITS.subscriptionName).trim() || null,
    series,
    isTruncated,
    skipped: state.skipped,
    warnings: listWarnings(events, state.zones, isTruncated),
  };
}
