import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_CLEARED_IDS, MAX_PASTED_ITEMS } from '@fridgeside/shared/groceries/rules';
import {
  addGroceries,
  clearCheckedGroceries,
  listUncheckedIds,
  moveGrocery,
  toggleGrocery,
} from '../../mobile/src/store/actions/groceryActions';
import { EMPTY_DATA } from '../../mobile/src/store/householdData';
import { applyWrites } from '../../mobile/src/store/sync/applyWrites';

/** A replica without storage that records its writes. Each initial item's id is its text. */
function createRecordingReplica(texts, checked = false) {
  const items = texts.map((text, index) => [text, { id: text, text, checked, sortKey: `a${index}` }]);
  let data = { ...EMPTY_DATA, groceries: new Map(items) };
  const writes = [];
  return {
    writes,
    createId: randomUUID,
    getData: () => data,
    enqueue(...newWrites) {
      writes.push(...newWrites);
      data = applyWrites(
        data,
        newWrites.map((write) => ({ write })),
        { householdId: 'home', userId: null },
      );
    },
  };
}

function listUncheckedTexts(replica) {
  return listUncheckedIds(replica).map((id) => replica.getData().groceries.get(id).text);
}

test('pasted lines join the end of the list in order, without repeats', () => {
  const replica = createRecordingReplica(['Tea']);
  addGroceries(replica, 'Milk\nEggs\nmilk\nTEA');
  assert.deepEqual(listUncheckedTexts(replica), ['Tea', 'Milk', 'Eggs']);
});

test('re-adding and ticking send only `checked`, as a kiosk must', () => {
  const replica = createRecordingReplica(['Apples'], true);
  addGroceries(replica, 'apples ');
  toggleGrocery(replica, 'Apples');
  assert.deepEqual(
    replica.writes.map(({ changes }) => changes),
    [{ checked: false }, { checked: true }],
  );
});

test('re-adding an unchecked item says again that it is needed, in case another phone has checked it', () => {
  const replica = createRecordingReplica(['Apples']);
  assert.equal(addGroceries(replica, 'apples').additions[0].outcome, 'duplicate');
  assert.deepEqual(
    replica.writes.map(({ changes }) => changes),
    [{ checked: false }],
  );
});

test('undoing a paste deletes its new items and checks the others again', () => {
  const replica = createRecordingReplica(['Apples'], true);
  addGroceries(replica, 'apples\nMilk').undo();
  assert.deepEqual(
    [...replica.getData().groceries.values()].map(({ text, checked }) => [text, checked]),
    [['Apples', true]],
  );
});

test('a paste over the limit is refused whole', () => {
  const replica = createRecordingReplica([]);
  const input = 'Milk\n'.repeat(MAX_PASTED_ITEMS + 1);
  assert.deepEqual(addGroceries(replica, input).rejection, {
    text: input,
    message: 'Paste 500 items or fewer at a time.',
  });
  assert.deepEqual(replica.writes, []);
});

test('an item dropped after a row that was deleted meanwhile follows the row before that', () => {
  const replica = createRecordingReplica(['A', 'C', 'D']);
  moveGrocery(replica, 'D', 2, ['A', 'B', 'C', 'D']);
  assert.deepEqual(listUncheckedTexts(replica), ['A', 'D', 'C']);
});

test('a drop at the same position writes nothing', () => {
  const replica = createRecordingReplica(['A', 'B']);
  moveGrocery(replica, 'B', 1);
  assert.deepEqual(replica.writes, []);
});

test('clearing more items than one request holds takes several writes', () => {
  const replica = createRecordingReplica(
    Array.from({ length: MAX_CLEARED_IDS + 1 }, () => randomUUID()),
    true,
  );
  clearCheckedGroceries(replica);
  assert.deepEqual(
    replica.writes.map(({ ids }) => ids.length),
    [MAX_CLEARED_IDS, 1],
  );
});
