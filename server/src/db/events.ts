import type { IsoDate } from '@fridgeside/shared/records';
import { selectRows, type Row } from './records';
import type { HouseholdTransaction } from './revisions';

/** Lists the events split from seriesId, directly or through other parts. */
export function listPartRows(transaction: HouseholdTransaction, seriesId: string): Promise<Row<'events'>[]> {
  return selectRows(
    transaction,
    'events',
    `record.id IN (
       WITH RECURSIVE parts AS (
         SELECT id FROM events WHERE series_id = $2 AND household_id = $1
         UNION
         SELECT events.id FROM events JOIN parts ON events.series_id = parts.id WHERE household_id = $1)
       SELECT id FROM parts)`,
    [seriesId],
  );
}

/** Lists the timed events that follow the household's zone. */
export function listHouseholdZoneEventRows(transaction: HouseholdTransaction): Promise<Row<'events'>[]> {
  return selectRows(transaction, 'events', 'NOT record.all_day AND record.time_zone IS NULL');
}

export function listExceptionRows(
  transaction: HouseholdTransaction,
  eventId: string,
  from: IsoDate,
): Promise<Row<'exceptions'>[]> {
  return selectRows(transaction, 'exceptions', 'record.event_id = $2 AND record.date >= $3', [eventId, from]);
}

export function listPlaceEventRows(
  transaction: HouseholdTransaction,
  placeId: string,
): Promise<Row<'events'>[]> {
  return selectRows(transaction, 'events', 'record.place_id = $2', [placeId]);
}
