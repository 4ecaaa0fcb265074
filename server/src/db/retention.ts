import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { RecordKind } from '@fridgeside/shared/records';
import { eraseSubscriptionUrls } from './calendarAccess';
import { runQuery, type Queryable } from './connection';
import { erasePrivateIdentities } from './importedSeries';
import { RECORD_TABLES } from './recordTables';
import type { HouseholdTransaction } from './revisions';

const ERASURE_CUTOFF_SQL = `now() - interval '30 days'`;
// Writes are refused at three times the quota, so a household near that has its deleted content erased early.
const NEAR_QUOTA_HOUSEHOLDS_SQL = `
  SELECT id FROM households JOIN record_usage ON household_id = id
  GROUP BY id HAVING sum(total_bytes) > 2 * max_content_bytes`;
const DELETION_CUTOFF_SQL = `(
  SELECT CASE WHEN count(*) > 0 THEN now() - interval '1 hour' ELSE ${ERASURE_CUTOFF_SQL} END
  FROM (${NEAR_QUOTA_HOUSEHOLDS_SQL}) near_quota WHERE near_quota.id = $1)`;

// An untick or an unskip has no content. Its row stays, because its stamp rejects a stale tick or skip.
const ERASABLE_KINDS = RECORD_KINDS.filter((kind) => RECORD_TABLES[kind].keyFields[0] === 'id');

const EXPIRY_STATEMENTS = [
  'DELETE FROM sign_in_codes WHERE expires_at < now()',
  'DELETE FROM invites WHERE expires_at < now()',
  'DELETE FROM rate_limit_hits WHERE expires_at < now()',
  'DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM viewers WHERE session_id = sessions.id)',
  `DELETE FROM revisions USING households
   WHERE households.id = revisions.household_id AND revisions.revision < households.revision
     AND revisions.created_at < now() - interval '180 days'`,
];

export async function deleteExpiredRows(database: Queryable): Promise<void> {
  for (const statement of EXPIRY_STATEMENTS) await runQuery(database, statement);
}

export async function listHouseholdsWithExpiredContent(database: Queryable): Promise<string[]> {
  const selects = [
    ...ERASABLE_KINDS.map(
      (kind) => `SELECT household_id AS id FROM ${kind} WHERE deleted_at < ${ERASURE_CUTOFF_SQL}`,
    ),
    `SELECT household_id FROM members WHERE left_at < ${ERASURE_CUTOFF_SQL}`,
    NEAR_QUOTA_HOUSEHOLDS_SQL,
  ];
  const rows = await runQuery<{ id: string }>(database, selects.join(' UNION '));
  return rows.map(({ id }) => id);
}

/** Deletes rows permanently, keeps their ids, and invalidates cursors that have not seen their last change. */
async function eraseRows(
  { client, householdId }: HouseholdTransaction,
  kind: RecordKind,
  conditionSql: string,
  values: unknown[] = [],
): Promise<void> {
  await runQuery(
    client,
    `WITH erased AS (DELETE FROM ${kind} WHERE household_id = $1 AND ${conditionSql} RETURNING id, revision),
          kept_ids AS (INSERT INTO erased_records SELECT $1, id FROM erased ON CONFLICT DO NOTHING)
     UPDATE households SET min_cursor_revision = greatest(min_cursor_revision, (SELECT max(revision) FROM erased))
     WHERE id = $1`,
    [householdId, ...values],
  );
}

export async function erasePrivateContent(transaction: HouseholdTransaction, userId: string): Promise<void> {
  await erasePrivateIdentities(transaction, userId);
  for (const kind of ['events', 'subscriptions'] as const) {
    await eraseRows(transaction, kind, `created_by = $2 AND visibility = 'private'`, [userId]);
  }
  await eraseSubscriptionUrls(transaction, userId);
}

export async function eraseExpiredContent(transaction: HouseholdTransaction): Promise<void> {
  const { client, householdId, revision } = transaction;
  await runQuery(
    client,
    `UPDATE events SET place_id = NULL, revision = $2
     WHERE household_id = $1
       AND place_id IN (SELECT id FROM contacts WHERE household_id = $1 AND deleted_at < ${DELETION_CUTOFF_SQL})`,
    [householdId, revision],
  );
  for (const kind of ERASABLE_KINDS)
    await eraseRows(transaction, kind, `deleted_at < ${DELETION_CUTOFF_SQL}`);
  const formerMembers = await runQuery<{ userId: string | null }>(
    client,
    `UPDATE members SET left_at = NULL
     WHERE household_id = $1 AND left_at < ${ERASURE_CUTOFF_SQL} RETURNING user_id AS "userId"`,
    [householdId],
  );
  for (const { userId } of formerMembers) {
    if (userId !== null) await erasePrivateContent(transaction, userId);
  }
}
