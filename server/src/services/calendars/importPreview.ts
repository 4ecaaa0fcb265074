import type { DeviceFit, ImportPreview } from '@fridgeside/shared/calendarExchange';
import { addDays, MIN_DATE } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import { DEVICE_EVENT_BUDGET_BYTES } from '@fridgeside/shared/limits';
import type { IsoDate } from '@fridgeside/shared/records';
import { compareStrings } from '@fridgeside/shared/text';
import type { Queryable } from '../../db/connection';
import { getHousehold } from '../../db/households';
import { measureEvents, type EventTotals } from '../../db/imports';
import type { HouseholdUser } from '../../db/sessions';
import {
  estimateStoredBytes,
  listCountedEvents,
  listSeriesEvents,
  STORED_ID_BYTES,
} from '../../ical/parsedSeries';
import { parseInWorker } from '../../ical/parseInWorker';
import type { ParsedEvent, ParsedSeries } from '../../ical/types';
import { iterateInTimeSlices } from '../batches';
import { excludeOwnExports } from './calendarExport';
import { measureReplacedEvents } from './importCapacity';
import { identifySeries } from './importIdentity';

const SAMPLE_COUNT = 4;
// How much history "leave out old events" keeps: the first of these that fits.
const HISTORY_DAY_COUNTS = [365, 30, 0];

/** The totals of the series that end on or after `from`. */
interface Selection extends EventTotals {
  from: IsoDate;
  eventCount: number;
}

function createSelection(from: IsoDate): Selection {
  return { from, eventCount: 0, rowCount: 0, byteCount: 0 };
}

function addToSelections(selections: Selection[], series: ParsedSeries): void {
  const byteCount = estimateStoredBytes(series);
  for (const selection of selections.filter(({ from }) => series.lastDate >= from)) {
    selection.eventCount += listCountedEvents(series).length;
    selection.rowCount += listSeriesEvents(series).length;
    selection.byteCount += byteCount;
  }
}

function measureFit({ rowCount, byteCount }: Selection, freeBytes: number): DeviceFit {
  const bytesPerMember = STORED_ID_BYTES * Math.max(rowCount, 1);
  const maxMemberCount = Math.max(0, Math.floor((freeBytes - byteCount) / bytesPerMember));
  return { fitsDevice: maxMemberCount >= 1, maxMemberCount };
}

function sortByStart(events: ParsedEvent[]): ParsedEvent[] {
  return events.sort((left, right) => compareStrings(left.start, right.start));
}

async function summarizeEvents(
  batches: Iterable<ParsedSeries[]>,
  today: IsoDate,
  timeZone: string,
): Promise<Pick<ImportPreview, 'privateCount' | 'samples'>> {
  let privateCount = 0;
  let nextEvents: ParsedEvent[] = [];
  let latestEvents: ParsedEvent[] = [];
  for await (const batch of iterateInTimeSlices(batches)) {
    const events = batch.flatMap(listCountedEvents);
    const upcomingEvents = batch.filter(({ lastDate }) => lastDate >= today).flatMap(listCountedEvents);
    privateCount += events.filter(({ isPrivate }) => isPrivate).length;
    nextEvents = sortByStart([...nextEvents, ...upcomingEvents]).slice(0, SAMPLE_COUNT);
    latestEvents = sortByStart([...latestEvents, ...events]).slice(-SAMPLE_COUNT);
  }
  const samples = (nextEvents.length > 0 ? nextEvents : latestEvents).map(
    ({ title, allDay, start, rrule }) => ({
      title,
      date: allDay ? start : getZonedDate(Date.parse(start), timeZone),
      repeats: rrule !== null,
    }),
  );
  return { privateCount, samples };
}

export async function previewImport(
  database: Queryable,
  importer: HouseholdUser,
  bytes: Uint8Array,
): Promise<ImportPreview> {
  const { householdId } = importer;
  const { timeZone } = await getHousehold(database, householdId);
  const calendar = await parseInWorker({ bytes, timeZone });
  const today = getZonedDate(Date.now(), timeZone);

  const wholeFile = createSelection(MIN_DATE);
  const recentSelections = HISTORY_DAY_COUNTS.map((dayCount) => createSelection(addDays(today, -dayCount)));
  let freeBytes = DEVICE_EVENT_BUDGET_BYTES - (await measureEvents(database, householdId)).byteCount;
  const batches = await identifySeries(database, importer, calendar, []);
  for await (const batch of excludeOwnExports(database, importer, batches)) {
    freeBytes += (await measureReplacedEvents(database, householdId, batch)).byteCount;
    for (const series of batch) addToSelections([wholeFile, ...recentSelections], series);
  }
  const recent =
    recentSelections.find((selection) => measureFit(selection, freeBytes).fitsDevice) ??
    recentSelections.at(-1);

  return {
    name: calendar.name,
    eventCount: calendar.totals.eventCount,
    ...(await summarizeEvents(calendar.batches, today, timeZone)),
    ...measureFit(wholeFile, freeBytes),
    recent:
      recent && recent.eventCount < wholeFile.eventCount
        ? { from: recent.from, eventCount: recent.eventCount, ...measureFit(recent, freeBytes) }
        : null,
    skipped: calendar.skipped,
    warnings: calendar.warnings,
  };
}
