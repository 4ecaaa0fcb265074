import type { RecordByKind, RecordKind } from '@fridgeside/shared/records';
import type { RecordLists } from '@fridgeside/shared/wire';
import { queryRow, runQuery, type Queryable } from './connection';
import { buildVisibleCondition, RECORD_SQL } from './recordSql';
import type { HouseholdTransaction } from './revisions';

/** A record with its merge state. */
export interface Row<Kind extends RecordKind> {
  record: RecordByKind[Kind];
  /** Edit stamps in epoch milliseconds, by stamp name. */
  stamps: Record<string, number>;
  isDeleted: boolean;
}

/** Selects rows, deleted ones included. conditionSql refers to `record` and to parameters from $2 on. */
export function selectRows<Kind extends RecordKind>(
  { client, householdId }: HouseholdTransaction,
  kind: Kind,
  conditionSql: string,
  values: unknown[] = [],
): Promise<Row<Kind>[]> {
  return runQuery<Row<Kind>>(
    client,
    `SELECT (SELECT row_to_json(fields) FROM (SELECT ${RECORD_SQL[kind].selectList}) fields) AS record,
            record.stamps, record.deleted_at IS NOT NULL AS "isDeleted"
     FROM ${kind} record WHERE record.household_id = $1 AND (${conditionSql})`,
    [householdId, ...values],
  );
}

export async function findRow<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  ...keyValues: string[]
): Promise<Row<Kind> | undefined> {
  const [row] = await selectRows(transaction, kind, RECORD_SQL[kind].keyCondition, keyValues);
  return row;
}

export function findRowsById<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  ids: string[],
): Promise<Row<Kind>[]> {
  return selectRows(transaction, kind, 'record.id = ANY($2)', [ids]);
}

/** Inserts or replaces rows, which must have distinct keys, at the transaction's revision. */
export async function saveRows<Kind extends RecordKind>(
  { client, householdId, revision }: HouseholdTransaction,
  kind: Kind,
  rows: Row<Kind>[],
): Promise<void> {
  if (rows.length === 0) return;
  const input = rows.map(({ record, stamps, isDeleted }) => ({ ...record, stamps, isDeleted }));
  await runQuery(client, RECORD_SQL[kind].upsertStatement, [householdId, revision, JSON.stringify(input)]);
}

function buildCountSql(kind: RecordKind): string {
  // A removed member stays for good, so it must not use up the limit.
  if (kind === 'members') return 'SELECT count(*) FROM members WHERE household_id = $1 AND active';
  // An untick leaves a row that no quota covers, so it counts.
  if (kind === 'completions') return 'SELECT count(*) FROM completions WHERE household_id = $1';
  return `SELECT live_count FROM record_usage WHERE household_id = $1 AND kind = '${kind}'`;
}

/** Counts the rows that RECORD_LIMITS applies to. */
export async function countLiveRows(
  { client, householdId }: HouseholdTransaction,
  kind: RecordKind,
): Promise<number> {
  const { rowCount } = await queryRow<{ rowCount: number }>(
    client,
    `SELECT coalesce((${buildCountSql(kind)}), 0)::integer AS "rowCount"`,
    [householdId],
  );
  return rowCount;
}

/** True if the id belongs to a record of this kind in any household, or to one that this household erased. */
export async function isIdTaken(
  { client, householdId }: HouseholdTransaction,
  kind: RecordKind,
  id: string,
): Promise<boolean> {
  const { isTaken } = await queryRow<{ isTaken: boolean }>(
    client,
    `SELECT EXISTS (SELECT FROM ${kind} WHERE id = $2)
         OR EXISTS (SELECT FROM erased_records WHERE household_id = $1 AND id = $2) AS "isTaken"`,
    [householdId, id],
  );
  return isTaken;
}

/** Lists, from one consistent state, what a user may see. A null userId sees what a kiosk does. */
export function listVisibleRecords<Kind extends RecordKind>(
  database: Queryable,
  kinds: Kind[],
  viewer: { householdId: string; userId: string | null },
): Promise<Pick<RecordLists, Kind>> {
  const lists = kinds.map(
    (kind) => `(
      SELECT coalesce(json_agg(fields), '[]') FROM (
        SELECT ${RECORD_SQL[kind].selectList} FROM ${kind} record
        WHERE record.household_id = $1 AND ${buildVisibleCondition(kind)}) fields) AS ${kind}`,
  );
  return queryRow<Pick<RecordLists, Kind>>(
    database,
    `SELECT ${lists.join(', ')} FROM (SELECT $2::uuid AS user_id, true AS includes_history) viewer`,
    [viewer.householdId, viewer.userId],
  );
}
