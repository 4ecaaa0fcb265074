import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createKeyAfter, planReorder, sortGroceries } from '@fridgeside/shared/groceries/ordering';
import { grocerySchema } from '@fridgeside/shared/schemas/groceries';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270302, numRuns: 2000 };
// The API accepts any printable ASCII, and two devices can make the same key.
const sortKeyArbitrary = fc.oneof(
  fc.constantFrom('Zz', 'a0', 'a0V', 'a1', 'a2', 'b00'),
  fc.stringMatching(/^a[01][!-~]{0,2}$/),
  fc.stringMatching(/^[!-~]{1,4}$/),
);

function buildItems(sortKeys) {
  return sortGroceries(sortKeys.map((sortKey, index) => ({ id: `item-${index}`, sortKey })));
}

function listIds(items) {
  return items.map(({ id }) => id);
}

function applyMove(items, fromIndex, toIndex) {
  const expectedItems = items.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, items[fromIndex]);
  const changes = planReorder(expectedItems, toIndex);
  const actualItems = sortGroceries(items.map((item) => changes.find(({ id }) => id === item.id) ?? item));
  return { changes, actualItems, expectedItems };
}

function isValidKey(sortKey) {
  return grocerySchema.shape.sortKey.safeParse(sortKey).success;
}

test('items sort by key in byte order, then by id', () => {
  assert.deepEqual(listIds(buildItems(['a0', 'Zz', 'a0'])), ['item-1', 'item-0', 'item-2']);
});

test('a move between distinct keys changes only the moved item', () => {
  assert.deepEqual(listIds(applyMove(buildItems(['a0', 'a1', 'a2']), 2, 1).changes), ['item-2']);
});

test('any move among any accepted keys gives the requested order', () => {
  const keysArbitrary = fc.array(sortKeyArbitrary, { minLength: 1 });
  fc.assert(
    fc.property(keysArbitrary, fc.nat(), fc.nat(), (sortKeys, from, to) => {
      const move = applyMove(buildItems(sortKeys), from % sortKeys.length, to % sortKeys.length);
      assert.deepEqual(listIds(move.actualItems), listIds(move.expectedItems));
      assert.ok(move.changes.every(({ sortKey }) => isValidKey(sortKey)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('thousands of moves into one gap never make a key that is too long', () => {
  let items = buildItems(['a0', 'a1', 'a2']);
  for (let moveCount = 0; moveCount < 4000; moveCount++) {
    items = applyMove(items, 2, 1).actualItems;
    assert.ok(isValidKey(items[1].sortKey));
  }
});

test('createKeyAfter returns a valid key that sorts after any accepted key', () => {
  fc.assert(
    fc.property(
      sortKeyArbitrary,
      (lastKey) => createKeyAfter(lastKey) > lastKey && isValidKey(createKeyAfter(lastKey)),
    ),
    PROPERTY_OPTIONS,
  );
});
