import type { DeviceFit, ImportPreview } from '@fridgeside/shared/calendarExchange';
import { addDays } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import { DEVICE_EVENT_BUDGET_BYTES } from '@fridgeside/shared/limits';
import type { IsoDate } from '@fridgeside/shared/records';
import { compareStrings } from '@fridgeside/shared/text';
import type { Queryable } from '../../db/connection';
import { getHousehold } from '../../db/households';
import { listEventSizes } from '../../db/imports';
import {
  countEvents,
  estimateStoredBytes,
  listCountedEvents,
  listSeriesEvents,
  STORED_ID_BYTES,
} from '../../ical/parsedSeries';
import { parseInWorker } from '../../ical/parseInWorker';
import type { ParsedSeries } from '../../ical/types';
import { iterateInTimeSlices } from '../batches';
import { excludeOwnExports } from './calendarExport';
import { getImportedEventId, getImportedPartId, type Importer } from './importMerge';

const SAMPLE_COUNT = 4;
// How much history "leave out old events" keeps: the first of these that fits.
const HISTORY_DAY_COUNTS = [365, 30, 0];

/** Measures the household's events that importing seriesList would not replace. */
export async function measureOtherEvents(
  database: Queryable,
  importer: Importer,
  seriesList: ParsedSeries[],
): Promise<{ rowCount: number; byteCount: number }> {
  const sizes = await listEventSizes(database, importer.householdId);
  const bytesById = new Map(sizes.map(({ id, byteCount }) => [id, byteCount]));
  for await (const { uid, parts } of iterateInTimeSlices(seriesList)) {
    if (bytesById.size === 0) break;
    const id = getImportedEventId(importer, uid);
    bytesById.delete(id);
    for (const { key } of parts) bytesById.delete(getImportedPartId(id, key));
  }
  return {
    rowCount: bytesById.size,
    byteCount: [...bytesById.values()].reduce((sum, bytes) => sum + bytes, 0),
  };
}

async function measureFit(seriesList: ParsedSeries[], freeBytes: number): Promise<DeviceFit> {
  let spareBytes = freeBytes;
  let rowCount = 0;
  for await (const series of iterateInTimeSlices(seriesList)) {
    spareBytes -= estimateStoredBytes(series, 0);
    rowCount += listSeriesEvents(series).length;
    if (spareBytes < 0) break;
  }
  const maxMemberCount = Math.max(0, Math.floor(spareBytes / (STORED_ID_BYTES * Math.max(rowCount, 1))));
  return { fitsDevice: maxMemberCount >= 1, maxMemberCount };
}

async function findRecentSelection(
  seriesList: ParsedSeries[],
  freeBytes: number,
  today: IsoDate,
): Promise<ImportPreview['recent']> {
  let selection: ImportPreview['recent'] = null;
  for (const dayCount of HISTORY_DAY_COUNTS) {
    const from = addDays(today, -dayCount);
    const recentSeries = seriesList.filter(({ lastDate }) => lastDate >= from);
    selection = {
      from,
      eventCount: countEvents(recentSeries),
      ...(await measureFit(recentSeries, freeBytes)),
    };
    if (selection.fitsDevice) break;
  }
  return selection?.eventCount === countEvents(seriesList) ? null : selection;
}

function listSamples(seriesList: ParsedSeries[], today: IsoDate, timeZone: string): ImportPreview['samples'] {
  const upcomingEvents = seriesList.filter(({ lastDate }) => lastDate >= today).flatMap(listCountedEvents);
  const events = upcomingEvents.length > 0 ? upcomingEvents : seriesList.flatMap(listCountedEvents);
  events.sort((left, right) => compareStrings(left.start, right.start));
  const samples = upcomingEvents.length > 0 ? events.slice(0, SAMPLE_COUNT) : events.slice(-SAMPLE_COUNT);
  return samples.map(({ title, allDay, start, rrule }) => ({
    title,
    date: allDay ? start : getZonedDate(Date.parse(start), timeZone),
    repeats: rrule !== null,
  }));
}

export async function previewImport(
  database: Queryable,
  importer: Importer,
  bytes: Uint8Array,
): Promise<ImportPreview> {
  const { timeZone } = await getHousehold(database, importer.householdId);
  const { name, series, skipped, warnings } = await parseInWorker({ bytes, timeZone });
  const newSeries = await excludeOwnExports(database, importer, series);
  const freeBytes =
    DEVICE_EVENT_BUDGET_BYTES - (await measureOtherEvents(database, importer, newSeries)).byteCount;
  const today = getZonedDate(Date.now(), timeZone);
  return {
    name,
    eventCount: countEvents(series),
    privateCount: series.flatMap(listCountedEvents).filter(({ isPrivate }) => isPrivate).length,
    samples: listSamples(series, today, timeZone),
    ...(await measureFit(newSeries, freeBytes)),
    recent: await findRecentSelection(newSeries, freeBytes, today),
    skipped,
    warnings,
  };
}
