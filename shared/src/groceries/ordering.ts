import { generateNKeysBetween } from 'fractional-indexing';
import { MAX_SORT_KEY_LENGTH } from '../limits';
import type { GroceryItem } from '../records';
import { compareStrings } from '../text';

const NON_BASE_62_CHARACTER = /[^0-9A-Za-z]/;

type SortPosition = Pick<GroceryItem, 'id' | 'sortKey'>;

function compareGroceries(left: SortPosition, right: SortPosition): number {
  return compareStrings(left.sortKey, right.sortKey) || compareStrings(left.id, right.id);
}

export function sortGroceries<Item extends SortPosition>(items: Iterable<Item>): Item[] {
  return Array.from(items).sort(compareGroceries);
}

/** Returns null when a bound is not a fractional index, which the API allows, or a key would be too long. */
function generateKeys(lowerKey: string | null, upperKey: string | null, keyCount: number): string[] | null {
  // The library does not validate digits, and returns keys out of order for other characters.
  if (NON_BASE_62_CHARACTER.test(`${lowerKey ?? ''}${upperKey ?? ''}`)) return null;
  try {
    const keys = generateNKeysBetween(lowerKey, upperKey, keyCount);
    return keys.every((key) => key.length <= MAX_SORT_KEY_LENGTH) ? keys : null;
  } catch {
    return null;
  }
}

export function createKeyAfter(lastKey: string | null): string {
  return generateKeys(lastKey, null, 1)?.[0] ?? `${lastKey}V`.slice(0, MAX_SORT_KEY_LENGTH);
}

function assignKeys(items: SortPosition[], keys: string[]): SortPosition[] {
  return items.map(({ id, sortKey }, index) => ({ id, sortKey: keys[index] ?? sortKey }));
}

/**
 * Returns the new keys that make `items`, which is sorted except for the item at movedIndex,
 * sort as given. Usually that is one key; neighbours with equal keys get new keys too.
 */
export function planReorder(items: SortPosition[], movedIndex: number): SortPosition[] {
  const lowerKey = items[movedIndex - 1]?.sortKey ?? null;
  let upperIndex = movedIndex + 1;
  while (items[upperIndex]?.sortKey === lowerKey) upperIndex++;
  const keys = generateKeys(lowerKey, items[upperIndex]?.sortKey ?? null, upperIndex - movedIndex);
  if (keys) return assignKeys(items.slice(movedIndex, upperIndex), keys);
  return assignKeys(items, generateNKeysBetween(null, null, items.length));
}
