import type { RecordByKind, RecordKind } from '@fridgeside/shared/records';
import { buildLookupStatement, runBatchedLookup, runBatchedStatement } from './batchedQueries';
import { queryRow, runQuery } from './connection';
import { RECORD_SQL } from './recordSql';
import type { HouseholdTransaction } from './revisions';

const REWRITE_BATCH_SIZE = 2000;

export type RowRewriter<Kind extends RecordKind> = (row: Row<Kind>) => Row<Kind>;

/** A record with its merge state. */
export interface Row<Kind extends RecordKind> {
  record: RecordByKind[Kind];
  /** Edit stamps in epoch milliseconds, by stamp name. */
  stamps: Record<string, number>;
  isDeleted: boolean;
}

/** What decides whether a record can be inserted. */
export interface InsertState {
  /** True if the id belongs to a record of this kind in any household, or to one that this household erased. */
  isIdTaken: boolean;
  /** As countLiveRows counts. */
  liveCount: number;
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
    `SELECT ${RECORD_SQL[kind].rowSelectList}
     FROM ${kind} record WHERE record.household_id = $1 AND (${conditionSql})`,
    [householdId, ...values],
  );
}

export function findRow<Kind extends RecordKind>(
  { client, householdId }: HouseholdTransaction,
  kind: Kind,
  ...keyValues: string[]
): Promise<Row<Kind> | undefined> {
  return runBatchedLookup(client, RECORD_SQL[kind].findStatement, { householdId, keyValues });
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
  const inputs = rows.map(({ record, stamps, isDeleted }) => ({
    ...record,
    householdId,
    revision,
    stamps,
    isDeleted,
  }));
  await runBatchedStatement(client, RECORD_SQL[kind].upsertStatement, inputs);
}

/** Replaces each row that selectRows would return. It holds one batch at a time, because a household can be large. */
export async function rewriteRows<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  conditionSql: string,
  values: unknown[],
  rewriteRow: RowRewriter<Kind>,
): Promise<void> {
  const { ids } = await queryRow<{ ids: string[] }>(
    transaction.client,
    `SELECT coalesce(json_agg(record.id), '[]') AS ids
     FROM ${kind} record WHERE record.household_id = $1 AND (${conditionSql})`,
    [transaction.householdId, ...values],
  );
  while (ids.length > 0) {
    const rows = await findRowsById(transaction, kind, ids.splice(0, REWRITE_BATCH_SIZE));
    await saveRows(transaction, kind, rows.map(rewriteRow));
  }
}

function buildCountSql(kind: RecordKind): string {
  const whereSql = 'WHERE household_id = input."householdId"';
  // A removed member's row is never deleted, so it must not count towards the limit.
  if (kind === 'members') return `SELECT count(*) FROM members ${whereSql} AND active`;
  // An untick leaves a row that no quota covers, so it counts.
  if (kind === 'completions') return `SELECT count(*) FROM completions ${whereSql}`;
  return `SELECT coalesce(min(live_count), 0) FROM record_usage ${whereSql} AND kind = '${kind}'`;
}

/** Counts the rows that RECORD_LIMITS applies to. */
export async function countLiveRows(
  { client, householdId }: HouseholdTransaction,
  kind: RecordKind,
): Promise<number> {
  const { liveCount } = await queryRow<{ liveCount: number }>(
    client,
    `SELECT (${buildCountSql(kind)})::integer AS "liveCount" FROM (SELECT $1::uuid AS "householdId") input`,
    [householdId],
  );
  return liveCount;
}

export async function readInsertState(
  { client, householdId }: HouseholdTransaction,
  kind: RecordKind,
  id: string,
): Promise<InsertState> {
  const statement = buildLookupStatement(
    '"householdId" uuid, id uuid',
    `SELECT (SELECT count(*) > 0 FROM ${kind} WHERE id = input.id)
         OR (SELECT count(*) > 0 FROM erased_records WHERE household_id = input."householdId" AND id = input.id)
            AS "isIdTaken",
            (${buildCountSql(kind)})::integer AS "liveCount"`,
  );
  // A SELECT without FROM always returns a row.
  return (await runBatchedLookup(client, statement, { householdId, id })) as InsertState;
}
