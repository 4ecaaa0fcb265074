import { EVENT_TIMING_FIELDS } from '@fridgeside/shared/recordDefaults';
import type { EventTiming, HouseholdEvent, IsoDate } from '@fridgeside/shared/records';
import { runQuery, type Queryable } from './connection';
import { buildVisibleCondition, RECORD_SQL } from './recordSql';

/** A null userId sees family events only. */
export interface EventViewer {
  householdId: string;
  userId: string | null;
}

/** An event without its long text, so that a whole household's fit in memory. */
export interface EventSchedule extends EventTiming {
  id: string;
  title: string;
  skippedDates: IsoDate[];
}

const VISIBLE_EVENTS_SQL = `
  SELECT ${RECORD_SQL.events.selectList} FROM events record, (SELECT $2::uuid AS user_id) viewer
  WHERE record.household_id = $1 AND ${buildVisibleCondition('events')}`;

export function listEventSchedules(database: Queryable, viewer: EventViewer): Promise<EventSchedule[]> {
  return runQuery<EventSchedule>(
    database,
    `SELECT id, title, ${EVENT_TIMING_FIELDS.map((field) => `"${field}"`).join(', ')},
            coalesce(skipped.dates, '[]') AS "skippedDates"
     FROM (${VISIBLE_EVENTS_SQL}) event
     LEFT JOIN LATERAL (
       SELECT json_agg(date ORDER BY date) FILTER (WHERE household_id = $1 AND deleted_at IS NULL) AS dates
       FROM exceptions WHERE event_id = event.id) skipped ON true
     ORDER BY "start", id`,
    [viewer.householdId, viewer.userId],
  );
}

export function listVisibleEventsById(
  database: Queryable,
  viewer: EventViewer,
  ids: string[],
): Promise<HouseholdEvent[]> {
  return runQuery<HouseholdEvent>(database, `${VISIBLE_EVENTS_SQL} AND record.id = ANY($3)`, [
    viewer.householdId,
    viewer.userId,
    ids,
  ]);
}
