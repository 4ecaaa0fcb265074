import type { Queryable } from '../../db/connection';
import { hasImportedSeries, listContentMatches, type SeriesIdentity } from '../../db/importedSeries';
import type { HouseholdUser } from '../../db/sessions';
import type { ParsedCalendar, ParsedSeries } from '../../ical/types';
import { deriveId } from '../secrets';

/** A series with the id of its main event. */
export type IdentifiedSeries = ParsedSeries & SeriesIdentity;

export function getImportedPartId(seriesId: string, partKey: string): string {
  return deriveId('import', seriesId, partKey);
}

/** Maps the id that a series' UID gives it to the id that it was imported with under another UID. */
async function mapEarlierIds(
  database: Queryable,
  householdId: string,
  batches: Iterable<SeriesIdentity[]>,
  memberIds: string[],
): Promise<Map<string, string>> {
  if (!(await hasImportedSeries(database, householdId))) return new Map();
  const takenIds = new Set<string>();
  const matches: { id: string; earlierId: string }[] = [];
  for (const batch of batches) {
    for (const { id } of batch) takenIds.add(id);
    for (const match of await listContentMatches(database, householdId, batch, memberIds))
      matches.push(match);
  }
  const earlierIds = new Map<string, string>();
  for (const { id, earlierId } of matches) {
    if (earlierIds.has(id) || takenIds.has(earlierId)) continue;
    takenIds.add(earlierId);
    earlierIds.set(id, earlierId);
  }
  return earlierIds;
}

/**
 * Gives each series an id that derives from its UID. Some sites change every UID on each download, so a series
 * with an unknown UID takes the id of an earlier import that has its title and start, and whose UID the file lacks.
 */
export async function identifySeries(
  database: Queryable,
  { householdId, userId }: HouseholdUser,
  { name, batches }: ParsedCalendar,
  memberIds: string[],
): Promise<Iterable<IdentifiedSeries[]>> {
  function* iterateBatches(earlierIds?: Map<string, string>): Generator<IdentifiedSeries[]> {
    for (const batch of batches) {
      yield batch.map((series) => {
        const id = deriveId('import', householdId, userId, series.uid);
        const contentKey = deriveId('import', householdId, userId, name ?? '', series.titleAndStart);
        return Object.assign(series, { id: earlierIds?.get(id) ?? id, contentKey });
      });
    }
  }
  const earlierIds = await mapEarlierIds(database, householdId, iterateBatches(), memberIds);
  return { [Symbol.iterator]: () => iterateBatches(earlierIds) };
}
