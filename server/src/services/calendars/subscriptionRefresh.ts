import type { SkippedEntry } from '@fridgeside/shared/calendarExchange';
import { formatInstant } from '@fridgeside/shared/dates/zones';
import type { Subscription } from '@fridgeside/shared/records';
import type { ServerContext } from '../../context';
import { getHousehold } from '../../db/households';
import { saveRows, type Row } from '../../db/records';
import type { HouseholdTransaction } from '../../db/revisions';
import {
  findActiveSource,
  recordFetchAttempt,
  saveSource,
  type SubscriptionKey,
} from '../../db/subscriptions';
import { ApiError } from '../../errors';
import { parseInWorker } from '../../ical/parseInWorker';
import { overwriteFields } from '../merge';
import { getRow, saveLiveRow } from '../records';
import { runServerWrite } from '../serverWrites';
import { excludeOwnExports } from './calendarExport';
import { createFetchError } from './calendarFetcher';
import {
  rankSubscribedEvents,
  replaceSubscribedEvents,
  selectFittingEvents,
  type RankedEvents,
} from './subscribedEvents';

const MAX_NAMED_ENTRIES = 10;

export interface DownloadedCalendar extends RankedEvents {
  url: string;
  name: string | null;
  householdZone: string;
  skipped: SkippedEntry[];
}

/** True for a failure of the remote calendar, as opposed to one of this server. */
export function isSourceError(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 400 || error.status === 413);
}

/** Fetches and parses, without holding any lock. Rejects unless the copy is good enough to replace the last one. */
export async function downloadCalendar(
  { pool, fetchCalendar }: ServerContext,
  { householdId, url }: { householdId: string; url: string },
  signal?: AbortSignal,
): Promise<DownloadedCalendar> {
  const bytes = await fetchCalendar(url, signal);
  const { timeZone } = await getHousehold(pool, householdId);
  const { name, batches, skipped, isTruncated } = await parseInWorker({ bytes, timeZone }).catch(
    (error: unknown) => {
      const isOtherContent = error instanceof ApiError && error.code === 'not_a_calendar';
      throw isOtherContent
        ? createFetchError('The address gives a web page or a sign-in page, not a calendar.')
        : error;
    },
  );
  if (isTruncated) throw createFetchError('The calendar’s site sent only part of it.');
  const [firstBatch] = batches;
  if (!firstBatch && skipped.length > 0) throw createFetchError('None of the calendar’s events can be read.');
  const foreignBatches = excludeOwnExports(pool, { householdId, userId: null }, batches);
  return {
    url,
    name,
    householdZone: timeZone,
    skipped,
    ...(await rankSubscribedEvents(foreignBatches, timeZone)),
  };
}

export async function saveDownloadedCalendar(
  transaction: HouseholdTransaction,
  row: Row<'subscriptions'>,
  { url, householdZone, rankedEvents, recentCount, skipped }: DownloadedCalendar,
): Promise<Subscription> {
  const items = await selectFittingEvents(transaction, row.record, rankedEvents);
  if (items.length === 0 && recentCount > 0) {
    throw new ApiError(
      413,
      'too_large',
      'Your phones have no room for more events. Remove a calendar or old events.',
    );
  }
  const refreshedAt = formatInstant(transaction.stamp);
  const omittedCount = skipped.length + recentCount - items.length;
  const subscription = await saveLiveRow(
    transaction,
    'subscriptions',
    overwriteFields(row, { refreshedAt, refreshError: null, omittedCount }),
  );
  const privateEventIds = await replaceSubscribedEvents(transaction, subscription, items, householdZone);
  await saveSource(transaction.client, {
    ...subscription,
    url,
    privateEventIds,
    skipped: skipped.slice(0, MAX_NAMED_ENTRIES),
  });
  return subscription;
}

/** A failure of the source keeps the stored events and is recorded on the subscription. */
export async function refreshSubscription(
  context: ServerContext,
  key: SubscriptionKey,
  signal?: AbortSignal,
): Promise<void> {
  const source = await findActiveSource(context.pool, key);
  if (!source) return;

  const updateIfActive = (
    update: (transaction: HouseholdTransaction, row: Row<'subscriptions'>) => Promise<unknown>,
  ): Promise<void> =>
    runServerWrite(context, key.householdId, async (transaction) => {
      // The subscription or its creator can have been removed during the download.
      if (await findActiveSource(transaction.client, key)) {
        await update(transaction, await getRow(transaction, 'subscriptions', key.id));
      }
    });

  await recordFetchAttempt(context.pool, key);
  try {
    const calendar = await downloadCalendar(context, source, signal);
    await updateIfActive((transaction, row) => saveDownloadedCalendar(transaction, row, calendar));
  } catch (error) {
    if (signal?.aborted) return;
    if (!isSourceError(error)) throw error;
    context.logger.info({ subscriptionId: key.id, code: error.code }, 'subscription refresh failed');
    await updateIfActive((transaction, row) =>
      saveRows(transaction, 'subscriptions', [overwriteFields(row, { refreshError: error.message })]),
    );
  }
}
