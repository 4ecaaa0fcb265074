import { getSeries } from '@fridgeside/shared/calendar/series';
import { endSeriesBefore, listSeriesParts, pickTiming } from '@fridgeside/shared/calendar/timing';
import { formatDay, parseDay } from '@fridgeside/shared/dates/days';
import type { HouseholdEvent, IsoDate } from '@fridgeside/shared/records';
import { deleteRecord, type Undo } from '../store/actions/recordActions';
import type { Replica } from '../store/sync/replica';
import {
  hasEarlierStart,
  listRootEvents,
  listSeriesEvents,
  type OpenOccurrence,
  type SeriesScope,
} from './seriesEvents';

function skipOccurrence(replica: Replica, eventId: string, date: IsoDate): Undo {
  replica.enqueue({ type: 'setException', eventId, date, isSkipped: true });
  return () => replica.enqueue({ type: 'setException', eventId, date, isSkipped: false });
}

/** Removes the event's occurrences from the open one's date on, and keeps its record and its parts. */
function truncateEvent(replica: Replica, event: HouseholdEvent, { date, timeZone }: OpenOccurrence): Undo {
  const { id } = event;
  if (event.rrule === null)
    return skipOccurrence(replica, id, formatDay(getSeries(event, timeZone).startDay));
  replica.enqueue({ type: 'update', kind: 'events', id, changes: endSeriesBefore(event, date) });
  return () => replica.enqueue({ type: 'update', kind: 'events', id, changes: pickTiming(event) });
}

function deleteTrees(replica: Replica, events: HouseholdEvent[]): Undo[] {
  return listRootEvents(events).map(({ id }) => deleteRecord(replica, 'events', id));
}

function deleteOne(replica: Replica, { event, events, date }: OpenOccurrence): Undo {
  const isStandalone = event.rrule === null && listSeriesParts(events.values(), event.id).length === 0;
  return isStandalone ? deleteRecord(replica, 'events', event.id) : skipOccurrence(replica, event.id, date);
}

function deleteFollowing(replica: Replica, openOccurrence: OpenOccurrence): Undo[] {
  const seriesEvents = listSeriesEvents(openOccurrence);
  // A delete takes the event's parts with it, so it applies only when none of them is earlier.
  const deletedEvents = seriesEvents.filter((event) =>
    [event, ...listSeriesParts(seriesEvents, event.id)].every(
      (part) => !hasEarlierStart(part, openOccurrence),
    ),
  );
  const truncatedEvents = seriesEvents.filter(
    (event) =>
      !deletedEvents.includes(event) &&
      getSeries(event, openOccurrence.timeZone).lastStartDay >= parseDay(openOccurrence.date),
  );
  return [
    ...truncatedEvents.map((event) => truncateEvent(replica, event, openOccurrence)),
    ...deleteTrees(replica, deletedEvents),
  ];
}

export function deleteOccurrences(
  replica: Replica,
  openOccurrence: OpenOccurrence,
  scope: SeriesScope,
): Undo {
  if (scope === 'one') return deleteOne(replica, openOccurrence);
  const undos =
    scope === 'all'
      ? deleteTrees(replica, listSeriesEvents(openOccurrence))
      : deleteFollowing(replica, openOccurrence);
  return () => undos.forEach((undo) => undo());
}
