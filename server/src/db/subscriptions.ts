import type { SubscriptionDetails } from '@fridgeside/shared/calendarExchange';
import type { Subscription } from '@fridgeside/shared/records';
import { runQuery, type Queryable } from './connection';
import { selectRows, type Row } from './records';
import { buildVisibleCondition, RECORD_SQL } from './recordSql';
import type { HouseholdTransaction } from './revisions';
import type { HouseholdUser } from './sessions';

export interface SubscriptionKey {
  householdId: string;
  id: string;
}

interface SubscriptionSource extends SubscriptionKey, SubscriptionDetails {
  privateEventIds: string[];
}

// A former member's calendar must not keep flowing into the household.
const ACTIVE_SOURCES_SQL = `
  SELECT source.household_id AS "householdId", source.subscription_id AS id, source.url,
         source.private_event_ids AS "privateEventIds", source.skipped_entries AS skipped
  FROM subscription_sources source
  JOIN subscriptions ON subscriptions.id = source.subscription_id AND subscriptions.household_id = source.household_id
  JOIN members ON members.user_id = subscriptions.created_by AND members.household_id = source.household_id
  WHERE subscriptions.deleted_at IS NULL AND members.active`;

export async function findVisibleSubscription(
  database: Queryable,
  { householdId, userId }: HouseholdUser,
  id: string,
): Promise<Subscription | undefined> {
  const [row] = await runQuery<Row<'subscriptions'>>(
    database,
    `SELECT ${RECORD_SQL.subscriptions.rowSelectList} FROM subscriptions record, (SELECT $2::uuid AS user_id) viewer
     WHERE record.household_id = $1 AND record.id = $3 AND ${buildVisibleCondition('subscriptions')}`,
    [householdId, userId, id],
  );
  return row?.record;
}

export async function findActiveSource(
  database: Queryable,
  { householdId, id }: SubscriptionKey,
): Promise<SubscriptionSource | undefined> {
  const [source] = await runQuery<SubscriptionSource>(
    database,
    `${ACTIVE_SOURCES_SQL} AND source.household_id = $1 AND source.subscription_id = $2`,
    [householdId, id],
  );
  return source;
}

/** Lists the subscriptions that have had no fetch for minAgeMinutes, the longest waiting first. */
export function listDueSubscriptions(database: Queryable, minAgeMinutes: number): Promise<SubscriptionKey[]> {
  return runQuery<SubscriptionKey>(
    database,
    `SELECT "householdId", id FROM (
       ${ACTIVE_SOURCES_SQL} AND source.attempted_at < now() - make_interval(mins => $1)
       ORDER BY source.attempted_at) due`,
    [minAgeMinutes],
  );
}

export async function recordFetchAttempt(
  database: Queryable,
  { householdId, id }: SubscriptionKey,
): Promise<void> {
  await runQuery(
    database,
    'UPDATE subscription_sources SET attempted_at = now() WHERE household_id = $1 AND subscription_id = $2',
    [householdId, id],
  );
}

export async function saveSource(database: Queryable, source: SubscriptionSource): Promise<void> {
  await runQuery(
    database,
    `INSERT INTO subscription_sources (household_id, subscription_id, url, private_event_ids, skipped_entries)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (subscription_id, household_id) DO UPDATE SET private_event_ids = $4, skipped_entries = $5`,
    [source.householdId, source.id, source.url, source.privateEventIds, JSON.stringify(source.skipped)],
  );
}

export async function deleteSource(database: Queryable, { householdId, id }: SubscriptionKey): Promise<void> {
  await runQuery(
    database,
    'DELETE FROM subscription_sources WHERE household_id = $1 AND subscription_id = $2',
    [householdId, id],
  );
}

export function listSubscribedEventRows(
  transaction: HouseholdTransaction,
  subscriptionId: string,
): Promise<Row<'events'>[]> {
  return selectRows(transaction, 'events', 'record.subscription_id = $2 AND record.deleted_at IS NULL', [
    subscriptionId,
  ]);
}
