import type { Household } from '@fridgeside/shared/records';
import type { Queryable } from '../../db/connection';
import {
  listEventSchedules,
  listVisibleEventsById,
  type EventSchedule,
  type EventViewer,
} from '../../db/eventSchedules';
import { getHousehold } from '../../db/households';
import { escapeText, serializeLines } from '../../ical/contentLines';
import { findExportedEventId, serializeEvent } from '../../ical/serializeEvent';
import { serializeZone } from '../../ical/serializeZone';
import type { ParsedSeries } from '../../ical/types';
import { iterateInTimeSlices, splitIntoBatches } from '../batches';

const EVENTS_PER_QUERY = 200;

/** Only timed series name a zone; single events are written in UTC. `schedules` is ordered by start. */
function mapFirstYearsByZone(schedules: EventSchedule[], householdZone: string): Map<string, number> {
  const timedSeries = schedules.filter(({ allDay, rrule }) => !allDay && rrule !== null).reverse();
  return new Map(
    timedSeries.map(({ timeZone, start }) => [timeZone ?? householdZone, Number(start.slice(0, 4))]),
  );
}

async function* generateCalendarText(
  database: Queryable,
  viewer: EventViewer,
  { name, timeZone }: Household,
  schedules: EventSchedule[],
): AsyncGenerator<string> {
  yield serializeLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Fridgeside//Fridgeside//EN',
    `X-WR-CALNAME:${escapeText(name)}`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
  ]);
  for await (const [zone, firstYear] of iterateInTimeSlices(mapFirstYearsByZone(schedules, timeZone))) {
    yield serializeZone(zone, firstYear);
  }
  for (const batch of splitIntoBatches(schedules, EVENTS_PER_QUERY)) {
    const skippedDatesById = new Map(batch.map(({ id, skippedDates }) => [id, skippedDates]));
    const events = await listVisibleEventsById(database, viewer, [...skippedDatesById.keys()]);
    let text = '';
    for await (const event of iterateInTimeSlices(events)) {
      text += serializeEvent(event, skippedDatesById.get(event.id) ?? [], timeZone);
    }
    yield text;
  }
  yield serializeLines(['END:VCALENDAR']);
}

/** Returns, in chunks, an iCalendar file of the events that `viewer` may see. */
export async function openCalendarExport(
  database: Queryable,
  viewer: EventViewer,
): Promise<AsyncIterable<string>> {
  const household = await getHousehold(database, viewer.householdId);
  return generateCalendarText(database, viewer, household, await listEventSchedules(database, viewer));
}

/** Drops the series that are exports of events which `viewer` still has, since they would appear twice. */
export async function* excludeOwnExports<Series extends ParsedSeries>(
  database: Queryable,
  viewer: EventViewer,
  batches: Iterable<Series[]>,
): AsyncGenerator<Series[]> {
  for await (const batch of iterateInTimeSlices(batches)) {
    const exportedIds = batch.flatMap(({ uid }) => findExportedEventId(uid) ?? []);
    const ownEvents =
      exportedIds.length > 0 ? await listVisibleEventsById(database, viewer, exportedIds) : [];
    const ownIds = new Set<string | null>(ownEvents.map(({ id }) => id));
    yield batch.filter(({ uid }) => !ownIds.has(findExportedEventId(uid)));
  }
}
