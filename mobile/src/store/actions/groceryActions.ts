import { createKeyAfter, planReorder, sortGroceries } from '@fridgeside/shared/groceries/ordering';
import { parsePastedList } from '@fridgeside/shared/groceries/pastedList';
import { GROCERY_TEXT_RULE, MAX_CLEARED_IDS, MAX_PASTED_ITEMS } from '@fridgeside/shared/groceries/rules';
import type { GroceryItem } from '@fridgeside/shared/records';
import { findTextError, getMatchKey } from '@fridgeside/shared/text';
import type { Write } from '../../api/writes';
import type { Replica } from '../sync/replica';
import type { Undo } from './recordActions';

export interface GroceryAddition {
  id: string;
  text: string;
  /** `duplicate` means that the item was already on the list, unchecked. */
  outcome: 'created' | 'unchecked' | 'duplicate';
}

export interface AddGroceriesResult {
  additions: GroceryAddition[];
  /** The input that was not added, to be left in the field, with the user-facing reason. */
  rejection: { text: string; message: string } | null;
  /** Deletes items, which a kiosk may not do. */
  undo: Undo;
}

function listItems(replica: Replica): GroceryItem[] {
  return sortGroceries(replica.getData().groceries.values());
}

function buildCheckedWrite(id: string, checked: boolean): Write {
  return { type: 'update', kind: 'groceries', id, changes: { checked } };
}

/** Where an unchecked and a checked item have the same key, the unchecked one is kept. */
function indexByMatchKey(items: GroceryItem[]): Map<string, GroceryItem> {
  const itemsByKey = new Map<string, GroceryItem>();
  for (const item of items) {
    const key = getMatchKey(item.text);
    if (!item.checked || !itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return itemsByKey;
}

function addValidTexts(replica: Replica, texts: string[]): GroceryAddition[] {
  const items = listItems(replica);
  const itemsByKey = indexByMatchKey(items);
  const additionsByKey = new Map<string, GroceryAddition>();
  const writes: Write[] = [];
  let sortKey = items[items.length - 1]?.sortKey ?? null;
  for (const text of texts) {
    const key = getMatchKey(text);
    if (additionsByKey.has(key)) continue;
    const item = itemsByKey.get(key);
    if (item) {
      // Also for a duplicate, which another phone may have checked or cleared while this one was offline.
      writes.push(buildCheckedWrite(item.id, false));
      additionsByKey.set(key, {
        id: item.id,
        text: item.text,
        outcome: item.checked ? 'unchecked' : 'duplicate',
      });
    } else {
      const id = replica.createId();
      sortKey = createKeyAfter(sortKey);
      writes.push({ type: 'create', kind: 'groceries', id, content: { text, checked: false, sortKey } });
      additionsByKey.set(key, { id, text, outcome: 'created' });
    }
  }
  if (writes.length > 0) replica.enqueue(...writes);
  return [...additionsByKey.values()];
}

function revertAdditions(replica: Replica, additions: GroceryAddition[]): void {
  const writes = additions
    .filter(({ outcome }) => outcome !== 'duplicate')
    .map(({ id, outcome }): Write =>
      outcome === 'created' ? { type: 'delete', kind: 'groceries', id } : buildCheckedWrite(id, true),
    );
  replica.enqueue(...writes);
}

/**
 * Adds each line of `input` at the end of the list, or unchecks the item that already has its text.
 * It only creates items and sets `checked`, so a kiosk may call it.
 */
export function addGroceries(replica: Replica, input: string): AddGroceriesResult {
  const texts = parsePastedList(input);
  if (texts.length > MAX_PASTED_ITEMS) {
    const message = `Paste ${MAX_PASTED_ITEMS} items or fewer at a time.`;
    return { additions: [], rejection: { text: input, message }, undo: () => undefined };
  }
  const isValid = (text: string): boolean => findTextError(text, GROCERY_TEXT_RULE) === null;
  const additions = addValidTexts(replica, texts.filter(isValid));
  const invalidTexts = texts.length === 0 ? [''] : texts.filter((text) => !isValid(text));
  const [message] = invalidTexts.map((text) => findTextError(text, GROCERY_TEXT_RULE));
  return {
    additions,
    rejection: message ? { text: invalidTexts.join('\n'), message } : null,
    undo: () => revertAdditions(replica, additions),
  };
}

/** Writes only `checked`, so a kiosk may call it. */
export function toggleGrocery(replica: Replica, id: string): void {
  const item = replica.getData().groceries.get(id);
  if (item) replica.enqueue(buildCheckedWrite(id, !item.checked));
}

/** `text` must satisfy GROCERY_TEXT_RULE. */
export function renameGrocery(replica: Replica, id: string, text: string): void {
  if (replica.getData().groceries.get(id)?.text === text) return;
  replica.enqueue({ type: 'update', kind: 'groceries', id, changes: { text } });
}

export function listUncheckedIds(replica: Replica): string[] {
  return listItems(replica)
    .filter((item) => !item.checked)
    .map((item) => item.id);
}

/**
 * Moves an item to toIndex of displayedIds, the order that the user saw. The list may have changed since,
 * so the item goes after the nearest displayed predecessor that still exists.
 */
export function moveGrocery(
  replica: Replica,
  id: string,
  toIndex: number,
  displayedIds: string[] = listUncheckedIds(replica),
): void {
  const { groceries } = replica.getData();
  const movedItem = groceries.get(id);
  if (!movedItem || displayedIds[toIndex] === id) return;
  const predecessorId = displayedIds
    .filter((otherId) => otherId !== id)
    .slice(0, toIndex)
    .filter((otherId) => groceries.has(otherId))
    .pop();
  const items = listItems(replica).filter((item) => item !== movedItem);
  const movedIndex = items.findIndex((item) => item.id === predecessorId) + 1;
  items.splice(movedIndex, 0, movedItem);
  replica.enqueue(
    ...planReorder(items, movedIndex).map((position): Write => ({
      type: 'update',
      kind: 'groceries',
      id: position.id,
      changes: { sortKey: position.sortKey },
    })),
  );
}

export function clearCheckedGroceries(replica: Replica): { clearedCount: number; undo: Undo } {
  const items = listItems(replica).filter((item) => item.checked);
  for (let start = 0; start < items.length; start += MAX_CLEARED_IDS) {
    const ids = items.slice(start, start + MAX_CLEARED_IDS).map((item) => item.id);
    replica.enqueue({ type: 'clearGroceries', ids });
  }
  const restoreWrites = items.map((item): Write => ({
    type: 'restore',
    kind: 'groceries',
    id: item.id,
    records: { groceries: [item] },
  }));
  return { clearedCount: items.length, undo: () => replica.enqueue(...restoreWrites) };
}
