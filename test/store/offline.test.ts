import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCreate, buildCreates, buildDelete, buildUpdate, listGroceryTexts } from '../support/writes';
import { countChecked, disconnectDevice, MINUTE_MS, reconnectDevice, startFamily } from './helpers';

test('a restart shows all 25 items while every request hangs', async () => {
  const { alex } = await startFamily();
  await alex.enqueue(...buildCreates('groceries', 25));
  alex.network.hangRequests();
  await alex.restart();
  assert.equal(alex.data.groceries.size, 25);
});

test('an item added offline survives a kill and reaches the other phone once, with no tap', async () => {
  const { alex, sam, clock } = await startFamily();
  await disconnectDevice(alex);
  await alex.enqueue(buildCreate('groceries', { text: 'oats' }));
  await alex.restart();
  assert.deepEqual(listGroceryTexts(alex), ['oats']);
  alex.network.clearFaults();
  await clock.advanceTime(10_000);
  assert.deepEqual(listGroceryTexts(sam), ['oats']);
  assert.deepEqual(alex.storage.listKeys('/pending/'), []);
});

test('ticks do not flicker while older snapshots arrive', async () => {
  const { alex, clock } = await startFamily();
  const items = buildCreates('groceries', 6);
  await alex.enqueue(...items);
  alex.network.delayResponses(1500, 'getSnapshot');
  await alex.resume();
  const shownCounts = [0];
  alex.replica.store.subscribe(({ data }) => {
    if (countChecked(data) !== shownCounts.at(-1)) shownCounts.push(countChecked(data));
  });
  for (const item of items) {
    await alex.enqueue(buildUpdate(item, { checked: true }));
    await clock.advanceTime(333);
  }
  await clock.advanceTime(5000);
  assert.deepEqual(shownCounts, [0, 1, 2, 3, 4, 5, 6]);
  assert.deepEqual(alex.replicaState.pendingWrites, []);
});

test('12 ticks each arrive once when half of the responses are lost', async () => {
  const { alex, sam, clock, household } = await startFamily();
  const items = buildCreates('groceries', 12);
  await alex.enqueue(...items);
  const commitCount = household.commitIds.size;
  let responseCount = 0;
  alex.network.dropResponses('*', () => responseCount++ % 2 === 0);
  await alex.enqueue(...items.map((item) => buildUpdate(item, { checked: true })));
  await clock.advanceTime(5 * MINUTE_MS);
  assert.equal(countChecked(sam.data), 12);
  assert.equal(household.commitIds.size, commitCount + 12);
  assert.equal(alex.state.session.type, 'user');
});

test('the queue drains while every snapshot fails', async () => {
  const { alex, sam } = await startFamily();
  alex.network.dropRequests('getSnapshot');
  await alex.enqueue(...buildCreates('groceries', 40));
  assert.equal(sam.data.groceries.size, 40);
  assert.equal(alex.network.listSentWrites().length, 40);
});

test('2,000 queued writes replay in order after a restart', async () => {
  const { alex, sam } = await startFamily();
  const item = buildCreate('groceries');
  const renames = Array.from({ length: 2000 }, (_, index) => buildUpdate(item, { text: `milk ${index}` }));
  await disconnectDevice(alex);
  await alex.enqueue(item, ...renames);
  await alex.restart();
  alex.network.requests = [];
  await reconnectDevice(alex);
  assert.deepEqual(
    alex.network.listSentWrites().map(({ write }) => write),
    [item, ...renames],
  );
  assert.deepEqual(listGroceryTexts(sam), ['milk 1999']);
});

test('a slow server shows as offline until it answers', async () => {
  const { alex, clock } = await startFamily();
  alex.network.delayResponses(10_000, 'sendWrite');
  await alex.enqueue(buildCreate('groceries'));
  await clock.advanceTime(5000);
  assert.equal(alex.isOffline, true);
  await clock.advanceTime(5000);
  assert.equal(alex.isOffline, false);
});

test('hung requests are replaced at once when the network changes', async () => {
  const { alex, sam } = await startFamily();
  alex.network.hangRequests();
  await alex.resume();
  await alex.enqueue(buildCreate('groceries', { text: 'oats', sortKey: 'a1' }));
  await sam.enqueue(buildCreate('groceries', { text: 'rice', sortKey: 'a2' }));
  await reconnectDevice(alex);
  assert.deepEqual(listGroceryTexts(alex), ['oats', 'rice']);
  assert.deepEqual(listGroceryTexts(sam), ['oats', 'rice']);
});

test('a hung request is replaced when the stream reaches the server again', async () => {
  const { alex, sam, clock } = await startFamily();
  alex.network.hangRequests('sendWrite');
  await disconnectDevice(alex);
  await alex.enqueue(buildCreate('groceries'));
  alex.network.clearFaults();
  await clock.advanceTime(3000);
  assert.deepEqual(listGroceryTexts(sam), ['milk']);
});

test('replacing an open request does not show the offline banner', async () => {
  const { alex, clock } = await startFamily();
  const statuses = [];
  alex.state.household.sync.status.subscribe((status) => statuses.push(status));
  alex.network.delayResponses(500, 'getSnapshot');
  await alex.resume();
  await alex.resume();
  await clock.advanceTime(2000);
  assert.deepEqual(statuses, []);
});

test('a stream that dies silently is noticed within a minute', async () => {
  const { alex, clock } = await startFamily();
  alex.network.hangRequests();
  await clock.advanceTime(MINUTE_MS);
  assert.equal(alex.isOffline, true);
});

test('a create whose response was lost does not bring back an item that someone has deleted', async () => {
  const { alex, sam, clock } = await startFamily();
  const item = buildCreate('groceries');
  alex.network.dropResponses('sendWrite');
  await alex.enqueue(item);
  await clock.advanceTime(1000);
  await sam.enqueue(buildDelete(item));
  assert.deepEqual(listGroceryTexts(alex), []);
  await clock.advanceTime(10_000);
  assert.equal(alex.isOffline, false);
});

test('a stopped store leaves no timer and no stream', async () => {
  const { alex, sam, clock, household } = await startFamily();
  await disconnectDevice(alex);
  await alex.enqueue(buildCreate('groceries'));
  await clock.advanceTime(MINUTE_MS);
  await Promise.all([alex.kill(), sam.kill()]);
  assert.equal(clock.countTimers(), 0);
  assert.equal(household.streams.size, 0);
});
