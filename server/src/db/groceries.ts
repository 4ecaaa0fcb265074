import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import { queryRow, runQuery } from './connection';
import type { HouseholdTransaction } from './revisions';

export async function findLastSortKey({ client, householdId }: HouseholdTransaction): Promise<string | null> {
  const { sortKey } = await queryRow<{ sortKey: string | null }>(
    client,
    'SELECT max(sort_key) AS "sortKey" FROM groceries WHERE household_id = $1 AND deleted_at IS NULL',
    [householdId],
  );
  return sortKey;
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
