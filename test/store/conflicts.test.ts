import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addGroceries,
  clearCheckedGroceries,
  moveGrocery,
  toggleGrocery,
} from '../../mobile/src/store/actions/groceryActions';
import { deleteRecord } from '../../mobile/src/store/actions/recordActions';
import { pickChangedEventFields } from '../../mobile/src/store/changedFields';
import { buildCompletion, buildCreate, buildUpdate, listGroceryTexts } from '../support/writes';
import { disconnectDevice, MINUTE_MS, reconnectDevice, startFamily } from './helpers';

async function addItems(device, ...texts) {
  const { additions } = addGroceries(device.replica, texts.join('\n'));
  await device.clock.advanceTime(1000);
  return additions.map(({ id }) => id);
}

/** Saves the way that the editor does, from the whole form. */
function editEvent(device, event, fields) {
  const before = device.data.events.get(event.id);
  return device.enqueue(buildUpdate(event, pickChangedEventFields(before, { ...before, ...fields })));
}

test('items cleared offline stay gone although another phone moved one later', async () => {
  const { alex, sam, clock } = await startFamily();
  const ids = await addItems(alex, 'apples', 'bread', 'carrots', 'dates', 'eggs');
  await disconnectDevice(alex);
  for (const id of ids) toggleGrocery(alex.replica, id);
  clearCheckedGroceries(alex.replica);
  await clock.advanceTime(MINUTE_MS);
  moveGrocery(sam.replica, ids[4], 0);
  await clock.advanceTime(MINUTE_MS);
  await reconnectDevice(alex);
  assert.deepEqual([alex, sam].map(listGroceryTexts), [[], []]);
});

test('notes changed offline and a time changed on another phone both survive', async () => {
  const { alex, sam, clock } = await startFamily();
  const event = buildCreate('events');
  await alex.enqueue(event);
  await disconnectDevice(alex);
  await editEvent(sam, event, { start: '2027-03-16T19:00:00.000Z' });
  await clock.advanceTime(MINUTE_MS);
  await editEvent(alex, event, { notes: 'Bring goggles' });
  await reconnectDevice(alex);
  for (const device of [alex, sam]) {
    const { start, notes } = device.data.events.get(event.id);
    assert.deepEqual({ start, notes }, { start: '2027-03-16T19:00:00.000Z', notes: 'Bring goggles' });
  }
});

test('a start and an end changed on different phones are not mixed', async () => {
  const { alex, sam, clock } = await startFamily();
  const event = buildCreate('events');
  await alex.enqueue(event);
  await disconnectDevice(alex);
  await editEvent(alex, event, { start: '2027-03-16T20:45:00.000Z' });
  await clock.advanceTime(MINUTE_MS);
  await editEvent(sam, event, { end: '2027-03-16T20:15:00.000Z' });
  await reconnectDevice(alex);
  const { start, end } = alex.data.events.get(event.id);
  assert.deepEqual({ start, end }, { start: event.content.start, end: '2027-03-16T20:15:00.000Z' });
});

test('a move and another phone’s tick both survive', async () => {
  const { alex, sam } = await startFamily();
  const [riceId, , eggsId] = await addItems(alex, 'rice', 'tea', 'eggs');
  await disconnectDevice(alex);
  moveGrocery(alex.replica, eggsId, 0);
  toggleGrocery(sam.replica, riceId);
  await reconnectDevice(alex);
  for (const device of [alex, sam]) {
    assert.deepEqual(listGroceryTexts(device), ['eggs', 'rice', 'tea']);
    assert.equal(device.data.groceries.get(riceId).checked, true);
  }
});

test('an item dropped between two that were added offline has the same position on both phones', async () => {
  const { alex, sam, clock } = await startFamily();
  const [teaId] = await addItems(alex, 'tea');
  await Promise.all([alex, sam].map(disconnectDevice));
  await addItems(alex, 'oats');
  await addItems(sam, 'rice');
  await Promise.all([alex, sam].map(reconnectDevice));
  const [, firstText, lastText] = listGroceryTexts(alex);
  moveGrocery(alex.replica, teaId, 1);
  await clock.advanceTime(1000);
  for (const device of [alex, sam]) assert.deepEqual(listGroceryTexts(device), [firstText, 'tea', lastText]);
});

test('undoing a delete offline shows the chore with its ticks, before and after syncing', async () => {
  const { alex, sam, clock } = await startFamily();
  const chore = buildCreate('chores');
  await alex.enqueue(chore, buildCompletion(chore.id, '2027-03-09'));
  const undoDelete = deleteRecord(alex.replica, 'chores', chore.id);
  await clock.advanceTime(1000);
  assert.equal(sam.data.completions.size, 0);
  await disconnectDevice(alex);
  undoDelete();
  assert.equal(alex.data.completions.size, 1);
  await reconnectDevice(alex);
  assert.deepEqual([alex.data.completions.size, sam.data.completions.size], [1, 1]);
});

test('an event made private leaves the other phone’s screen and storage, with its exceptions', async () => {
  const { alex, sam } = await startFamily();
  const event = buildCreate('events', { rrule: 'FREQ=DAILY' });
  await alex.enqueue(event, { type: 'setException', eventId: event.id, date: '2027-03-17', isSkipped: true });
  assert.ok(sam.storage.getText().includes(event.id));
  await alex.enqueue(buildUpdate(event, { visibility: 'private' }));
  assert.deepEqual([sam.data.events.size, sam.data.exceptions.size], [0, 0]);
  assert.ok(!sam.storage.getText().includes(event.id));
});
