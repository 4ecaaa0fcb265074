import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import { buildLookupStatement, runBatchedLookup } from './batchedQueries';
import { runQuery } from './connection';
import type { HouseholdTransaction } from './revisions';

const LAST_SORT_KEY_STATEMENT = buildLookupStatement(
  '"householdId" uuid',
  'SELECT max(sort_key) AS "sortKey" FROM groceries WHERE household_id = "householdId" AND deleted_at IS NULL',
);

export async function findLastSortKey({ client, householdId }: HouseholdTransaction): Promise<string | null> {
  const row = await runBatchedLookup<{ sortKey: string | null }>(client, LAST_SORT_KEY_STATEMENT, {
    householdId,
  });
  return row?.sortKey ?? null;
}

/** Keeps the most recently bought texts. */
export async function deleteSurplusPurchases({
  client,
  householdId,
  revision,
}: HouseholdTransaction): Promise<void> {
  await runQuery(
    client,
    `UPDATE purchases SET deleted_at = now(), revision = $2
     WHERE household_id = $1 AND id IN (
       SELECT id FROM purchases WHERE household_id = $1 AND deleted_at IS NULL ORDER BY updated_at DESC OFFSET $3)`,
    [householdId, revision, RECORD_LIMITS.purchases],
  );
}
