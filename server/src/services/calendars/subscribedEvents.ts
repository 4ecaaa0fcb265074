import { addDays, countDaysBetween } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import {
  DEVICE_EVENT_BUDGET_BYTES,
  SUBSCRIPTION_BUDGET_BYTES,
  SUBSCRIPTION_HISTORY_DAYS,
} from '@fridgeside/shared/limits';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { IsoDate, Subscription } from '@fridgeside/shared/records';
import { listEventSizes } from '../../db/imports';
import { saveRows, type Row } from '../../db/records';
import type { HouseholdTransaction } from '../../db/revisions';
import { listSubscribedEventRows } from '../../db/subscriptions';
import { estimateStoredBytes } from '../../ical/parsedSeries';
import type { ParsedEvent, ParsedSeries } from '../../ical/types';
import { iterateInTimeSlices } from '../batches';
import { buildRow } from '../records';
import { deriveId } from '../secrets';
import {
  applySourceFields,
  listExceptionChanges,
  loadExceptionRowsByEventId,
  pickSourceFields,
} from './sourceRows';

// When space is short, an event a week ago ranks with one a month ahead.
const PAST_DISTANCE_WEIGHT = 4;

/** A main event or a part. Subscribed events cannot be edited, so parts need no link to their series. */
export interface SubscribedEvent {
  event: ParsedEvent;
  skippedDates: IsoDate[];
  lastDate: IsoDate;
}

function flattenSeries({ main, parts, skippedDates, lastDate }: ParsedSeries): SubscribedEvent[] {
  const partEvents = parts.map((part) => ({
    event: { ...part, isPrivate: part.isPrivate || main?.isPrivate === true },
    skippedDates: [],
    lastDate: part.end.slice(0, 10),
  }));
  return main ? [{ event: main, skippedDates, lastDate }, ...partEvents] : partEvents;
}

/** Lists the events that are recent enough to keep, the nearest to today first. */
export async function rankSubscribedEvents(
  seriesList: ParsedSeries[],
  timeZone: string,
): Promise<SubscribedEvent[]> {
  const today = getZonedDate(Date.now(), timeZone);
  const oldestDate = addDays(today, -SUBSCRIPTION_HISTORY_DAYS);
  const rankedEvents: (SubscribedEvent & { distance: number })[] = [];
  for await (const series of iterateInTimeSlices(seriesList)) {
    for (const item of flattenSeries(series).filter(({ lastDate }) => lastDate >= oldestDate)) {
      const daysAhead = countDaysBetween(today, item.event.start.slice(0, 10));
      const daysAgo = countDaysBetween(item.lastDate, today);
      rankedEvents.push({ ...item, distance: Math.max(0, daysAhead, daysAgo * PAST_DISTANCE_WEIGHT) });
    }
  }
  return rankedEvents.sort((left, right) => left.distance - right.distance);
}

/** A subscription keeps the space that it already has, even if other events have filled the rest since. */
async function getAvailableBytes({ client, householdId }: HouseholdTransaction, id: string): Promise<number> {
  let ownBytes = 0;
  let otherBytes = 0;
  for (const { subscriptionId, byteCount } of await listEventSizes(client, householdId)) {
    if (subscriptionId === id) ownBytes += byteCount;
    else otherBytes += byteCount;
  }
  return Math.min(SUBSCRIPTION_BUDGET_BYTES, Math.max(ownBytes, DEVICE_EVENT_BUDGET_BYTES - otherBytes));
}

/** The longest prefix of rankedEvents that fits in the subscription's share of a device's store. */
export async function selectFittingEvents(
  transaction: HouseholdTransaction,
  subscription: Subscription,
  rankedEvents: SubscribedEvent[],
): Promise<SubscribedEvent[]> {
  let freeBytes = await getAvailableBytes(transaction, subscription.id);
  // Each row stores the subscription's id beside its members'.
  const idCount = subscription.memberIds.length + 1;
  for (const [index, { event, skippedDates }] of rankedEvents.entries()) {
    freeBytes -= estimateStoredBytes({ main: event, parts: [], skippedDates }, idCount);
    if (freeBytes < 0) return rankedEvents.slice(0, index);
  }
  return rankedEvents;
}

/** Derived from the content, because some sites give every entry a new UID on each download. */
function getSubscribedEventId(subscriptionId: string, event: ParsedEvent): string {
  const { title, start, end, rrule, recurrenceEnd, locationText, isPrivate } = event;
  return deriveId(
    subscriptionId,
    JSON.stringify([title, start, end, rrule, recurrenceEnd, locationText, isPrivate]),
  );
}

/** Makes the subscription's rows match `items`, writing only the differences. Returns the ids marked private. */
export async function replaceSubscribedEvents(
  transaction: HouseholdTransaction,
  subscription: Subscription,
  items: SubscribedEvent[],
  householdZone: string,
): Promise<string[]> {
  const { id: subscriptionId, createdBy, memberIds } = subscription;
  const itemsById = new Map(items.map((item) => [getSubscribedEventId(subscriptionId, item.event), item]));
  const storedRows = await listSubscribedEventRows(transaction, subscriptionId);
  const storedRowsById = new Map(storedRows.map((row) => [row.record.id, row]));
  const exceptionRowsById = await loadExceptionRowsByEventId(transaction, [...itemsById.keys()]);

  const eventRows: Row<'events'>[] = storedRows
    .filter(({ record }) => !itemsById.has(record.id))
    .map((row) => ({ ...row, isDeleted: true }));
  for (const [id, { event, skippedDates }] of itemsById) {
    const isSingle = event.rrule === null && skippedDates.length === 0;
    const fields = {
      ...RECORD_DEFAULTS.events,
      ...pickSourceFields(event),
      // Having a zone pins the event to its instant when the household changes zone. A floating one moves.
      timeZone: isSingle && event.timeZone !== null ? householdZone : event.timeZone,
      visibility: event.isPrivate ? 'private' : subscription.visibility,
      ...{ id, subscriptionId, createdBy, memberIds },
    };
    const storedRow = storedRowsById.get(id);
    const row = storedRow
      ? applySourceFields(storedRow, fields, transaction.stamp)
      : buildRow<'events'>(transaction, fields);
    if (row !== storedRow) eventRows.push(row);
  }
  await saveRows(transaction, 'events', eventRows);
  await saveRows(
    transaction,
    'exceptions',
    [...itemsById].flatMap(([id, { skippedDates }]) =>
      listExceptionChanges(transaction, id, exceptionRowsById.get(id) ?? [], skippedDates),
    ),
  );
  return [...itemsById].filter(([, { event }]) => event.isPrivate).map(([id]) => id);
}
