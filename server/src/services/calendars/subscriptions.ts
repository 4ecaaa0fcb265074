import { randomUUID } from 'node:crypto';
import type { SubscriptionDetails } from '@fridgeside/shared/calendarExchange';
import type { Subscription, SubscriptionContent } from '@fridgeside/shared/records';
import type { NewSubscription } from '@fridgeside/shared/schemas/calendarExchange';
import type { Queryable } from '../../db/connection';
import { findRow, saveRows } from '../../db/records';
import type { HouseholdUser } from '../../db/sessions';
import {
  deleteSource,
  findActiveSource,
  findVisibleSubscription,
  listSubscribedEventRows,
} from '../../db/subscriptions';
import { createForbiddenError, createNotFoundError } from '../../errors';
import type { UserWrite } from '../../middleware/writes';
import { mergeChanges } from '../merge';
import { getRow, insertRecord, saveLiveRow } from '../records';
import { filterMemberIds } from '../references';
import { applySourceFields } from './sourceRows';
import { saveDownloadedCalendar, type DownloadedCalendar } from './subscriptionRefresh';

const DEFAULT_NAME = 'Calendar';

/** Throws a 404 for a subscription that is missing, deleted or another adult's private one. */
export async function getVisibleSubscription(
  database: Queryable,
  viewer: HouseholdUser,
  id: string,
): Promise<Subscription> {
  const subscription = await findVisibleSubscription(database, viewer, id);
  if (!subscription) throw createNotFoundError();
  return subscription;
}

export async function getSubscriptionDetails(
  database: Queryable,
  viewer: HouseholdUser,
  id: string,
): Promise<SubscriptionDetails> {
  const subscription = await getVisibleSubscription(database, viewer, id);
  const source = await findActiveSource(database, subscription);
  if (!source || subscription.createdBy !== viewer.userId) throw createNotFoundError();
  return { url: source.url, skipped: source.skipped };
}

export async function createSubscription(
  write: UserWrite,
  { id = randomUUID(), name, memberIds, visibility }: NewSubscription,
  calendar: DownloadedCalendar,
): Promise<Subscription> {
  // A device repeats the request with the same id after a lost response.
  if (await findRow(write, 'subscriptions', id)) return getVisibleSubscription(write.client, write, id);
  const content = {
    name: name || (calendar.name ?? DEFAULT_NAME),
    memberIds: await filterMemberIds(write, memberIds),
    visibility,
  };
  const status = { refreshedAt: new Date(write.stamp).toISOString(), refreshError: null, omittedCount: 0 };
  await insertRecord(write, 'subscriptions', { ...content, ...status, id, createdBy: write.userId }, content);
  return saveDownloadedCalendar(write, await getRow(write, 'subscriptions', id), calendar);
}

export async function editSubscription(
  write: UserWrite,
  id: string,
  requestedChanges: Partial<SubscriptionContent>,
): Promise<Subscription> {
  const previous = await getVisibleSubscription(write.client, write, id);
  const changes = { ...requestedChanges };
  if (previous.createdBy !== write.userId) {
    if ((changes.visibility ?? previous.visibility) !== previous.visibility) {
      throw createForbiddenError('Only the person who added this calendar can change who sees it.');
    }
    delete changes.visibility;
  }
  if (changes.memberIds) changes.memberIds = await filterMemberIds(write, changes.memberIds);
  const row = mergeChanges('subscriptions', await getRow(write, 'subscriptions', id), changes, write.stamp);
  const { memberIds, visibility } = row.record;

  const privateIds = new Set((await findActiveSource(write.client, previous))?.privateEventIds);
  const eventRows = (await listSubscribedEventRows(write, id)).flatMap((eventRow) => {
    const takesVisibility = visibility !== previous.visibility && !privateIds.has(eventRow.record.id);
    const changedRow = applySourceFields(
      eventRow,
      { memberIds, ...(takesVisibility && { visibility }) },
      write.stamp,
    );
    return changedRow === eventRow ? [] : [changedRow];
  });
  await saveRows(write, 'events', eventRows);
  return saveLiveRow(write, 'subscriptions', row);
}

/** Erases the URL at once. There is no undo, since subscribing again brings everything back. */
export async function deleteSubscription(write: UserWrite, id: string): Promise<void> {
  const subscriptionRow = await getRow(write, 'subscriptions', id);
  const { visibility, createdBy } = subscriptionRow.record;
  if (visibility === 'private' && createdBy !== write.userId) throw createNotFoundError();
  await deleteSource(write.client, subscriptionRow.record);
  await saveRows(write, 'subscriptions', [{ ...subscriptionRow, isDeleted: true }]);
  const eventRows = await listSubscribedEventRows(write, id);
  await saveRows(
    write,
    'events',
    eventRows.map((row) => ({ ...row, isDeleted: true })),
  );
}
