import { randomUUID } from 'node:crypto';
import { formatInstant } from '@fridgeside/shared/dates/zones';
import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import { getRecordKey } from '@fridgeside/shared/recordKeys';
import type { RecordByKind, RecordKind } from '@fridgeside/shared/records';
import { countLiveRows, findRow, readInsertState, saveRows, type InsertState, type Row } from '../db/records';
import type { HouseholdTransaction } from '../db/revisions';
import { ApiError, createNotFoundError } from '../errors';
import { mergeChanges, mergeExistence, overwriteFields, type Changes } from './merge';

type NewRecord<Kind extends RecordKind> = Omit<RecordByKind[Kind], 'householdId' | 'updatedAt'>;

export function buildRow<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  fields: NewRecord<Kind>,
): Row<Kind> {
  const record = {
    ...fields,
    householdId: transaction.householdId,
    updatedAt: formatInstant(transaction.stamp),
  };
  return { record: record as RecordByKind[Kind], stamps: {}, isDeleted: false };
}

function requireWithinLimit(kind: RecordKind, rowCount: number): void {
  const limit = RECORD_LIMITS[kind];
  if (rowCount <= limit) return;
  const message = `A household can hold up to ${limit.toLocaleString('en')} ${kind}. Delete some first.`;
  throw new ApiError(413, 'too_many_records', message);
}

export async function requireCapacity(
  transaction: HouseholdTransaction,
  kind: RecordKind,
  addedCount: number = 1,
): Promise<void> {
  requireWithinLimit(kind, (await countLiveRows(transaction, kind)) + addedCount);
}

/** Finds a row, deleted or not, or throws a 404. */
export async function getRow<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  id: string,
): Promise<Row<Kind>> {
  const row = await findRow(transaction, kind, id);
  if (!row) throw createNotFoundError();
  return row;
}

/** Saves a row that must exist after its merge, and returns its record. */
export async function saveLiveRow<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  row: Row<Kind>,
): Promise<RecordByKind[Kind]> {
  if (row.isDeleted) throw createNotFoundError();
  await saveRows(transaction, kind, [row]);
  return row.record;
}

/** Like saveLiveRow, for a merge into storedRow, which may have restored it. */
export async function saveMergedRow<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  storedRow: Row<Kind>,
  mergedRow: Row<Kind>,
): Promise<RecordByKind[Kind]> {
  if (storedRow.isDeleted && !mergedRow.isDeleted) await requireCapacity(transaction, kind);
  return saveLiveRow(transaction, kind, mergedRow);
}

/** Inserts a record whose id has no row in the household. Only the fields in `changes` get stamps. */
export async function insertRecord<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  fields: NewRecord<Kind> & { id: string },
  changes: Changes<Kind>,
  knownState?: InsertState,
): Promise<RecordByKind[Kind]> {
  const { isIdTaken, liveCount } = knownState ?? (await readInsertState(transaction, kind, fields.id));
  if (isIdTaken) throw createNotFoundError();
  requireWithinLimit(kind, liveCount + 1);
  return saveLiveRow(
    transaction,
    kind,
    mergeChanges(kind, buildRow<Kind>(transaction, fields), changes, transaction.stamp),
  );
}

/**
 * Handles a POST. `changes` is what the caller sent, and `fields` is that with defaults filled in.
 * For an id that exists it is an edit, except that it never restores a deleted record.
 */
export async function createRecord<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  input: { id: string | undefined; changes: Changes<Kind>; fields: Omit<NewRecord<Kind>, 'id'> },
): Promise<RecordByKind[Kind]> {
  const { id = randomUUID(), changes, fields } = input;
  const state = await readInsertState(transaction, kind, id);
  if (!state.isIdTaken) {
    return insertRecord(
      transaction,
      kind,
      { ...fields, id } as NewRecord<Kind> & { id: string },
      changes,
      state,
    );
  }
  const row = await getRow(transaction, kind, id);
  if (row.isDeleted) throw createNotFoundError();
  return saveLiveRow(transaction, kind, mergeChanges(kind, row, changes, transaction.stamp));
}

export async function editRecord<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  id: string,
  changes: Changes<Kind>,
): Promise<RecordByKind[Kind]> {
  const row = await getRow(transaction, kind, id);
  return saveMergedRow(transaction, kind, row, mergeChanges(kind, row, changes, transaction.stamp));
}

export async function deleteRecord(
  transaction: HouseholdTransaction,
  kind: RecordKind,
  id: string,
): Promise<void> {
  const row = await getRow(transaction, kind, id);
  await saveRows(transaction, kind, [mergeExistence(row, false, transaction.stamp)]);
}

export async function restoreRecord<Kind extends RecordKind>(
  transaction: HouseholdTransaction,
  kind: Kind,
  id: string,
): Promise<RecordByKind[Kind]> {
  const row = await getRow(transaction, kind, id);
  return saveMergedRow(transaction, kind, row, mergeExistence(row, true, transaction.stamp));
}

/**
 * Sets or clears a tick or a skip, and returns the record if it exists afterwards.
 * Clearing always leaves a row, whose stamp rejects an older write that arrives later.
 */
export async function toggleChildRecord<Kind extends 'exceptions' | 'completions'>(
  transaction: HouseholdTransaction,
  kind: Kind,
  fields: NewRecord<Kind>,
  exists: boolean,
): Promise<RecordByKind[Kind] | undefined> {
  const newRow = buildRow<Kind>(transaction, fields);
  const storedRow = await findRow(transaction, kind, ...getRecordKey(kind, newRow.record).split(':'));
  // Counting years of ticks is slow, and this path cannot reach the limit in fewer revisions than that.
  if (!storedRow && transaction.revision > RECORD_LIMITS[kind]) await requireCapacity(transaction, kind);
  let row = mergeExistence(storedRow ?? newRow, exists, transaction.stamp);
  if (row !== storedRow) {
    row = overwriteFields(row, newRow.record);
    await saveRows(transaction, kind, [row]);
  }
  return row.isDeleted ? undefined : row.record;
}
