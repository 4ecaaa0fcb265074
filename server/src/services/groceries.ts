import { createKeyAfter } from '@fridgeside/shared/groceries/ordering';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { GroceryContent, GroceryItem } from '@fridgeside/shared/records';
import { getMatchKey } from '@fridgeside/shared/text';
import { deleteSurplusPurchases, findLastSortKey } from '../db/groceries';
import { findRow, findRowsById, saveRows } from '../db/records';
import { createForbiddenError } from '../errors';
import type { Write } from '../middleware/writes';
import { mergeExistence } from './merge';
import { buildRow, createRecord, editRecord } from './records';
import { deriveId } from './secrets';

type GroceryChanges = Partial<GroceryContent>;

export async function addGroceryItem(
  write: Write,
  { id, ...changes }: GroceryChanges & { text: string; id?: string },
): Promise<GroceryItem> {
  // A POST for an existing id is an edit, and a kiosk may not edit an item's text or position.
  const protectedRow = write.role === 'kiosk' && id ? await findRow(write, 'groceries', id) : undefined;
  if (protectedRow && !protectedRow.isDeleted) return protectedRow.record;
  const sortKey = changes.sortKey ?? createKeyAfter(await findLastSortKey(write));
  const fields = { ...RECORD_DEFAULTS.groceries, ...changes, sortKey, addedBy: write.userId };
  return createRecord(write, 'groceries', { id, changes, fields });
}

export function editGroceryItem(write: Write, id: string, changes: GroceryChanges): Promise<GroceryItem> {
  if (write.role === 'kiosk' && Object.keys(changes).some((field) => field !== 'checked')) {
    throw createForbiddenError('The kiosk can only add and tick items.');
  }
  return editRecord(write, 'groceries', id, changes);
}

function getPurchaseId(text: string): string {
  return deriveId('purchase', getMatchKey(text));
}

async function recordPurchases(write: Write, texts: string[]): Promise<void> {
  const storedRows = await findRowsById(write, 'purchases', texts.map(getPurchaseId));
  const rowsById = new Map(storedRows.map((row) => [row.record.id, row]));
  for (const text of texts) {
    const id = getPurchaseId(text);
    const purchaseCount = (rowsById.get(id)?.record.purchaseCount ?? 0) + 1;
    rowsById.set(id, buildRow<'purchases'>(write, { id, text, purchaseCount }));
  }
  await saveRows(write, 'purchases', [...rowsById.values()]);
  await deleteSurplusPurchases(write);
}

/** Deletes the listed items that are still checked, and remembers their texts for suggestions. */
export async function clearGroceryItems(write: Write, ids: string[]): Promise<void> {
  const checkedRows = (await findRowsById(write, 'groceries', ids)).filter((row) => row.record.checked);
  const mergedRows = checkedRows.map((row) => mergeExistence(row, false, write.stamp));
  await saveRows(write, 'groceries', mergedRows);
  const clearedRows = mergedRows.filter((row, index) => row.isDeleted && !checkedRows[index]?.isDeleted);
  await recordPurchases(
    write,
    clearedRows.map(({ record }) => record.text),
  );
}
