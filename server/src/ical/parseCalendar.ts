import { getSeries, listStartDays } from '@fridgeside/shared/calendar/series';
import type { SkippedEntry } from '@fridgeside/shared/calendarExchange';
import { formatDay, MAX_DATE, MIN_DATE, parseDay, type EpochDay } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import { MAX_CALENDAR_FILE_BYTES, RECORD_LIMITS, TEXT_LIMITS } from '@fridgeside/shared/limits';
import type { EventTiming, IsoDate } from '@fridgeside/shared/records';
import { removeUnstorableCharacters, truncateText } from '@fridgeside/shared/text';
import { indexCalendar } from './calendarIndex';
import { listProperties, parseComponentAt, type Component } from './components';
import { isCancelled, readEventText, readMoment, readTiming } from './entries';
import { getTitleAndStart, groupEntries, type EntryGroup } from './entryGroups';
import { createTooComplexError, createTooManyEventsError, EntryError } from './errors';
import { getWrittenDay, type Moment } from './moments';
import { estimateStoredBytes, listCountedEvents, listSeriesEvents } from './parsedSeries';
import { SeriesBuilder } from './seriesBuilder';
import type { CalendarSummary, ParsedPart, ParsedSeries, ParseRequest, SeriesContent } from './types';
import { ZoneResolver } from './zoneResolver';

const MAX_ZONE_WARNINGS = 5;
const MAX_STORED_BYTES = 1.75 * MAX_CALENDAR_FILE_BYTES;

interface ParseState {
  zones: ZoneResolver;
  skipped: SkippedEntry[];
  totals: CalendarSummary['totals'];
  hasInvalidUtf8: boolean;
}

interface CalendarReader {
  /** Parses as it is iterated. */
  series: Generator<ParsedSeries>;
  /** Call it after iterating `series`. */
  getSummary: () => CalendarSummary;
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
  for (const { component, recurrenceId } of readOverrides(state, group, builder.timeZone)) {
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

function getLastDate(content: SeriesContent, householdZone: string): IsoDate {
  const lastDays = listSeriesEvents(content).map((event) => getLastDay(event, householdZone));
  // A cancellation has no dates of its own, and applies however old it is.
  const lastDay = lastDays.length > 0 ? lastDays.reduce((left, right) => Math.max(left, right)) : Infinity;
  return formatDay(Math.min(lastDay, parseDay(MAX_DATE)));
}

function* iterateGroups(bytes: Buffer, offsetsByUid: Map<string, number[]>): Generator<EntryGroup> {
  for (const [uid, offsets] of offsetsByUid) {
    const entries = offsets.map((offset) => parseComponentAt(bytes, offset));
    yield* groupEntries(uid, entries);
  }
}

function addToTotals(state: ParseState, content: SeriesContent): void {
  const events = listSeriesEvents(content);
  state.totals.eventCount += listCountedEvents(content).length;
  state.totals.rowCount += events.length;
  state.totals.byteCount += estimateStoredBytes(content);
  state.hasInvalidUtf8 ||= events.some(({ title, notes, locationText }) =>
    [title, notes, locationText].some((text) => text?.includes('\uFFFD')),
  );
}

/** Bounds the result too, because a short list of RDATEs multiplies an entry's text. */
function* iterateSeries(
  state: ParseState,
  groups: Iterable<EntryGroup>,
  from: IsoDate,
): Generator<ParsedSeries> {
  let exceptionCount = 0;
  for (const group of groups) {
    for (const content of buildContents(state, group)) {
      const lastDate = getLastDate(content, state.zones.householdZone);
      if (lastDate < from) continue;
      addToTotals(state, content);
      exceptionCount += content.skippedDates.length;
      if (state.totals.rowCount > RECORD_LIMITS.events) throw createTooManyEventsError();
      if (exceptionCount > RECORD_LIMITS.exceptions || state.totals.byteCount > MAX_STORED_BYTES) {
        throw createTooComplexError();
      }
      // The series that a range override starts has its date after the group's UID.
      const titleAndStart = getTitleAndStart(group) + content.uid.slice(group.uid.length);
      yield { titleAndStart, lastDate, ...content };
    }
  }
}

function listWarnings({ zones, hasInvalidUtf8 }: ParseState, isTruncated: boolean): string[] {
  const warnings = zones.unknownTzids
    .slice(0, MAX_ZONE_WARNINGS)
    .map((tzid) => `The time zone “${tzid}” is unknown, so check the times of its events.`);
  if (isTruncated)
    warnings.push('The file stops part-way, so some events may be missing. Download it again.');
  if (hasInvalidUtf8) warnings.push('Some letters show as \uFFFD because the file was not saved as UTF-8.');
  return warnings;
}

/** Throws an ApiError if `bytes` is no calendar or has too many events. Unreadable entries are listed as skipped. */
export function parseCalendar({ bytes, timeZone, from = MIN_DATE }: ParseRequest): CalendarReader {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { name, zones, offsetsByUid, isTruncated } = indexCalendar(buffer);
  const state: ParseState = {
    zones: new ZoneResolver(zones, timeZone),
    skipped: [],
    totals: { eventCount: 0, rowCount: 0, byteCount: 0 },
    hasInvalidUtf8: false,
  };
  return {
    series: iterateSeries(state, iterateGroups(buffer, offsetsByUid), from),
    getSummary: () => ({
      name: truncateText(removeUnstorableCharacters(name), TEXT_LIMITS.subscriptionName).trim() || null,
      totals: state.totals,
      isTruncated,
      skipped: state.skipped,
      warnings: listWarnings(state, isTruncated),
    }),
  };
}
