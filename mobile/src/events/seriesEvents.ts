import { getSeries, listStartDays } from '@fridgeside/shared/calendar/series';
import { listSeriesParts, type SplitScope } from '@fridgeside/shared/calendar/timing';
import { formatDay, parseDay, type EpochDay } from '@fridgeside/shared/dates/days';
import { getChildKey } from '@fridgeside/shared/recordKeys';
import type { HouseholdEvent, IsoDate } from '@fridgeside/shared/records';
import type { HouseholdData } from '../store/householdData';

export type SeriesScope = SplitScope | 'all';

/** The occurrence that an edit or a delete starts from, with the records around it. */
export interface OpenOccurrence extends Pick<HouseholdData, 'events' | 'exceptions'> {
  event: HouseholdEvent;
  /** The occurrence's start date in its series' zone. */
  date: IsoDate;
  /** The household's zone. */
  timeZone: string;
}

export function isDaySkipped(
  exceptions: HouseholdData['exceptions'],
  eventId: string,
  day: EpochDay,
): boolean {
  return exceptions.has(getChildKey(eventId, formatDay(day)));
}

/** Points at the latest record with the open occurrence: a part, if the series was split after the editor opened. */
export function refreshOpenOccurrence(openOccurrence: OpenOccurrence): OpenOccurrence {
  const day = parseDay(openOccurrence.date);
  const hasOccurrence = (event: HouseholdEvent): boolean =>
    listStartDays(getSeries(event, openOccurrence.timeZone), day, day).length > 0;
  const latestEvent = openOccurrence.events.get(openOccurrence.event.id) ?? openOccurrence.event;
  if (hasOccurrence(latestEvent)) return { ...openOccurrence, event: latestEvent };
  const parts = listSeriesParts(openOccurrence.events.values(), openOccurrence.event.id);
  return {
    ...openOccurrence,
    event: parts.find((part) => part.rrule !== null && hasOccurrence(part)) ?? latestEvent,
  };
}

/**
 * Lists the records that a person sees as one series: the event's earliest ancestor and every part split from it,
 * ancestors first. A record with another visibility is left out, so that private text is never copied to it.
 */
export function listSeriesEvents({ events, event }: OpenOccurrence): HouseholdEvent[] {
  const ancestorIds = new Set([event.id, event.seriesId ?? event.id]);
  for (const id of ancestorIds) ancestorIds.add(events.get(id)?.seriesId ?? id);
  const rootId = [...ancestorIds].pop() ?? event.id;
  const root = events.get(rootId);
  const seriesEvents = [...(root ? [root] : []), ...listSeriesParts(events.values(), rootId)];
  if (!events.has(event.id)) seriesEvents.push(event);
  return seriesEvents.filter(({ visibility }) => visibility === event.visibility);
}

/** The events whose parent is not in the list. A delete or a change of visibility spreads from them to the rest. */
export function listRootEvents(seriesEvents: HouseholdEvent[]): HouseholdEvent[] {
  const ids = new Set(seriesEvents.map(({ id }) => id));
  return seriesEvents.filter(({ seriesId }) => seriesId === null || !ids.has(seriesId));
}

/** True when `event` has a start day before the open occurrence's. */
export function hasEarlierStart(event: HouseholdEvent, { date, timeZone }: OpenOccurrence): boolean {
  const series = getSeries(event, timeZone);
  return listStartDays(series, series.startDay, parseDay(date) - 1).length > 0;
}

/** "This and following" is left out on the first occurrence, where it equals "all". */
export function listSeriesScopes(openOccurrence: OpenOccurrence): SeriesScope[] {
  const seriesEvents = listSeriesEvents(openOccurrence);
  if (openOccurrence.event.rrule === null && seriesEvents.length === 1) return ['one'];
  return seriesEvents.some((event) => hasEarlierStart(event, openOccurrence))
    ? ['one', 'following', 'all']
    : ['one', 'all'];
}
