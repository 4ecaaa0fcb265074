import type { IsoDate } from '@fridgeside/shared/records';
import { runQuery } from './connection';
import { rewriteRows, selectRows, type Row, type RowRewriter } from './records';
import type { HouseholdTransaction } from './revisions';

// The events of household $1 that were split from the series in the array $2, directly or through other parts.
const PART_IDS_SQL = `
  WITH RECURSIVE parts AS (
    SELECT id FROM events WHERE series_id = ANY($2) AND household_id = $1
    UNION
    SELECT events.id FROM events JOIN parts ON events.series_id = parts.id WHERE household_id = $1)
  SELECT id FROM parts`;

export function listPartRows(transaction: HouseholdTransaction, seriesId: string): Promise<Row<'events'>[]> {
  return selectRows(transaction, 'events', `record.id IN (${PART_IDS_SQL})`, [[seriesId]]);
}

export async function makePartsPrivate(
  { client, householdId, revision }: HouseholdTransaction,
  seriesIds: string[],
): Promise<void> {
  if (seriesIds.length === 0) return;
  await runQuery(
    client,
    `UPDATE events SET visibility = 'private', revision = $3
     WHERE household_id = $1 AND visibility = 'family' AND id IN (${PART_IDS_SQL})`,
    [householdId, seriesIds, revision],
  );
}

/** Rewrites the timed events that follow the household's zone. */
export function rewriteHouseholdZoneEventRows(
  transaction: HouseholdTransaction,
  rewriteRow: RowRewriter<'events'>,
): Promise<void> {
  return rewriteRows(
    transaction,
    'events',
    'NOT record.all_day AND record.time_zone IS NULL',
    [],
    rewriteRow,
  );
}

export function listExceptionRows(
  transaction: HouseholdTransaction,
  eventId: string,
  from: IsoDate,
): Promise<Row<'exceptions'>[]> {
  return selectRows(transaction, 'exceptions', 'record.event_id = $2 AND record.date >= $3', [eventId, from]);
}

/** Rewrites a place's events whose location is empty or equals placeText. */
export function rewritePlaceEventRows(
  transaction: HouseholdTransaction,
  placeId: string,
  placeText: string,
  rewriteRow: RowRewriter<'events'>,
): Promise<void> {
  const conditionSql = 'record.place_id = $2 AND coalesce(record.location_text, $3) = $3';
  return rewriteRows(transaction, 'events', conditionSql, [placeId, placeText], rewriteRow);
}
