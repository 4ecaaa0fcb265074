import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import { STORED_EVENT_BYTES, STORED_EXCEPTION_BYTES, STORED_ID_BYTES } from '../ical/parsedSeries';
import { queryRow, runQuery, type Queryable } from './connection';
import { selectRows, type Row } from './records';
import type { HouseholdTransaction } from './revisions';

export interface EventTotals {
  rowCount: number;
  /** What the events and their exceptions take in a device's store. */
  byteCount: number;
}

const EVENT_TOTALS_SQL = `
  SELECT count(*)::integer AS "rowCount",
         coalesce(sum(
           ${STORED_EVENT_BYTES} + octet_length(to_json(concat(title, notes, location_text, rrule, time_zone))::text)
           + ${STORED_ID_BYTES} * (cardinality(member_ids) + num_nonnulls(place_id, series_id, subscription_id))
           + ${STORED_EXCEPTION_BYTES}
             * (SELECT count(*) FROM exceptions WHERE event_id = events.id AND deleted_at IS NULL)
         ), 0)::integer AS "byteCount"
  FROM events WHERE household_id = $1 AND deleted_at IS NULL`;

/** Measures every live event of the household, whoever may see it. */
export function measureEvents(database: Queryable, householdId: string): Promise<EventTotals> {
  return queryRow(database, EVENT_TOTALS_SQL, [householdId]);
}

export function measureEventsById(
  database: Queryable,
  householdId: string,
  ids: string[],
): Promise<EventTotals> {
  return queryRow(database, `${EVENT_TOTALS_SQL} AND id = ANY($2)`, [householdId, ids]);
}

export function measureSubscribedEvents(
  database: Queryable,
  householdId: string,
  subscriptionId: string,
): Promise<EventTotals> {
  return queryRow(database, `${EVENT_TOTALS_SQL} AND subscription_id = $2`, [householdId, subscriptionId]);
}

/** What remains of the household's limit on events and of its quota of bytes. */
export function getFreeCapacity(
  database: Queryable,
  householdId: string,
): Promise<{ rowCount: number; byteCount: number }> {
  return queryRow(
    database,
    `SELECT ($2 - coalesce(sum(live_count) FILTER (WHERE kind = 'events'), 0))::float8 AS "rowCount",
            (min(max_content_bytes) - coalesce(sum(live_bytes), 0))::float8 AS "byteCount"
     FROM households LEFT JOIN record_usage ON household_id = id WHERE id = $1`,
    [householdId, RECORD_LIMITS.events],
  );
}

export function listDirectPartRows(
  transaction: HouseholdTransaction,
  seriesIds: string[],
): Promise<Row<'events'>[]> {
  return selectRows(transaction, 'events', 'record.series_id = ANY($2)', [seriesIds]);
}

export function listExceptionRowsOfEvents(
  transaction: HouseholdTransaction,
  eventIds: string[],
): Promise<Row<'exceptions'>[]> {
  return selectRows(transaction, 'exceptions', 'record.event_id = ANY($2)', [eventIds]);
}

export async function listErasedIds(
  { client, householdId }: HouseholdTransaction,
  ids: string[],
): Promise<string[]> {
  const rows = await runQuery<{ id: string }>(
    client,
    'SELECT id FROM erased_records WHERE household_id = $1 AND id = ANY($2)',
    [householdId, ids],
  );
  return rows.map(({ id }) => id);
}
