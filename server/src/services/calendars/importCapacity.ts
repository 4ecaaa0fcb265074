import type { Queryable } from '../../db/connection';
import { getFreeCapacity, measureEventsById, type EventTotals } from '../../db/imports';
import { ApiError } from '../../errors';
import { estimateStoredBytes, listSeriesEvents, STORED_ID_BYTES } from '../../ical/parsedSeries';
import { getImportedPartId, type IdentifiedSeries } from './importIdentity';

// The household's quota counts this much more for an event than a device's store does.
const QUOTA_EXTRA_BYTES_PER_EVENT = 255;
// Stays free for everyday edits, which a full household refuses.
const QUOTA_RESERVE_BYTES = 1024 * 1024;

/** Measures the stored events that importing `batch` would overwrite. */
export function measureReplacedEvents(
  database: Queryable,
  householdId: string,
  batch: IdentifiedSeries[],
): Promise<EventTotals> {
  const ids = batch.flatMap(({ id, parts }) => [id, ...parts.map(({ key }) => getImportedPartId(id, key))]);
  return measureEventsById(database, householdId, ids);
}

async function measureGrowth(
  database: Queryable,
  householdId: string,
  batches: AsyncIterable<IdentifiedSeries[]>,
): Promise<EventTotals> {
  const growth = { rowCount: 0, byteCount: 0 };
  for await (const batch of batches) {
    const replaced = await measureReplacedEvents(database, householdId, batch);
    growth.rowCount += batch.flatMap(listSeriesEvents).length - replaced.rowCount;
    growth.byteCount +=
      batch.reduce((sum, series) => sum + estimateStoredBytes(series), 0) - replaced.byteCount;
  }
  return growth;
}

/** Throws a 413, before anything is saved, if the import would pass the household's limits. */
export async function requireImportCapacity(
  database: Queryable,
  { householdId, memberIds }: { householdId: string; memberIds: string[] },
  fileTotals: EventTotals,
  batches: AsyncIterable<IdentifiedSeries[]>,
): Promise<void> {
  const free = await getFreeCapacity(database, householdId);
  const extraBytesPerRow = QUOTA_EXTRA_BYTES_PER_EVENT + memberIds.length * STORED_ID_BYTES;
  const fitsHousehold = ({ rowCount, byteCount }: EventTotals): boolean =>
    rowCount <= free.rowCount &&
    byteCount + rowCount * extraBytesPerRow <= Math.max(free.byteCount - QUOTA_RESERVE_BYTES, 0);
  if (fitsHousehold(fileTotals) || fitsHousehold(await measureGrowth(database, householdId, batches))) return;
  throw new ApiError(
    413,
    'too_many_records',
    'This household has no room for so many events. Leave out old ones.',
  );
}
