import { addDays, countDaysBetween } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import {
  DEVICE_EVENT_BUDGET_BYTES,
  SUBSCRIPTION_BUDGET_BYTES,
  SUBSCRIPTION_HISTORY_DAYS,
} from '@fridgeside/shared/limits';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { IsoDate, Subscription } from '@fridgeside/shared/records';
import { measureEvents, measureSubscribedEvents } from '../../db/imports';
import { saveRows, type Row } from '../../db/records';
import type { HouseholdTransaction } from '../../db/revisions';
import { listSubscribedEventRows } from '../../db/subscriptions';
import { estimateStoredBytes, STORED_ID_BYTES } from '../../ical/parsedSeries';
import type { ParsedEvent, ParsedSeries } from '../../ical/types';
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
interface SubscribedEvent {
  event: ParsedEvent;
  skippedDates: IsoDate[];
  lastDate: IsoDate;
  /** In a device's store, without members. */
  byteCount: number;
}

export interface RankedEvents {
  rankedEvents: SubscribedEvent[];
  /** Includes the events that rankedEvents has no room for. */
  recentCount: number;
}

function createSubscribedEvent(
  event: ParsedEvent,
  skippedDates: IsoDate[],
  lastDate: IsoDate,
): SubscribedEvent {
  const byteCount = estimateStoredBytes({ main: event, parts: [], skippedDates });
  return { event, skippedDates, lastDate, byteCount };
}

function flattenSeries({ main, parts, skippedDates, lastDate }: ParsedSeries): SubscribedEvent[] {
  const partEvents = parts.map((part) =>
    createSubscribedEvent(main?.isPrivate ? { ...part, isPrivate: true } : part, [], part.end.slice(0, 10)),
  );
  return main ? [createSubscribedEvent(main, skippedDates, lastDate), ...partEvents] : partEvents;
}

/** The longest prefix of `items` that takes at most maxBytes, if each event refers to idCount other records. */
function takeFittingPrefix<Item extends SubscribedEvent>(
  items: Item[],
  maxBytes: number,
  idCount: number,
): Item[] {
  let freeBytes = maxBytes;
  for (const [index, { byteCount }] of items.entries()) {
    freeBytes -= byteCount + idCount * STORED_ID_BYTES;
    if (freeBytes < 0) return items.slice(0, index);
  }
  return items;
}

/** Counts the events that are recent enough to keep, and lists those that could fit, the nearest to today first. */
export async function rankSubscribedEvents(
  batches: AsyncIterable<ParsedSeries[]>,
  timeZone: string,
): Promise<RankedEvents> {
  const today = getZonedDate(Date.now(), timeZone);
  const oldestDate = addDays(today, -SUBSCRIPTION_HISTORY_DAYS);
  let rankedEvents: (SubscribedEvent & { distance: number })[] = [];
  let recentCount = 0;
  for await (const batch of batches) {
    for (const item of batch.flatMap(flattenSeries).filter(({ lastDate }) => lastDate >= oldestDate)) {
      const daysAhead = countDaysBetween(today, item.event.start.slice(0, 10));
      const daysAgo = countDaysBetween(item.lastDate, today);
      rankedEvents.push({ ...item, distance: Math.max(0, daysAhead, daysAgo * PAST_DISTANCE_WEIGHT) });
      recentCount++;
    }
    rankedEvents.sort((left, right) => left.distance - right.distance);
    rankedEvents = takeFittingPrefix(rankedEvents, SUBSCRIPTION_BUDGET_BYTES, 0);
  }
  return { rankedEvents, recentCount };
}

/** The longest prefix of rankedEvents that fits in the subscription's share of a device's store. */
export async function selectFittingEvents(
  { client, householdId }: HouseholdTransaction,
  subscription: Subscription,
  rankedEvents: SubscribedEvent[],
): Promise<SubscribedEvent[]> {
  const ownBytes = (await measureSubscribedEvents(client, householdId, subscription.id)).byteCount;
  const freeBytes = DEVICE_EVENT_BUDGET_BYTES - (await measureEvents(client, householdId)).byteCount;
  // A subscription keeps the space that it already has, even if other events have filled the rest since.
  const maxBytes = Math.min(SUBSCRIPTION_BUDGET_BYTES, ownBytes + Math.max(freeBytes, 0));
  // Each row stores the subscription's id beside its members'.
  return takeFittingPrefix(rankedEvents, maxBytes, subscription.memberIds.length + 1);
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
      id,
      subscriptionId,
      createdBy,
      memberIds,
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
