import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCreate, buildDelete, buildUpdate, listGroceryTexts } from '../support/writes';
import { disconnectDevice, MINUTE_MS, reconnectDevice, startFamily } from './helpers';

function listRefusals(device) {
  return device.replicaState.refusedWrites.map(({ label, refusalMessage }) => [label, refusalMessage]);
}

/** Sam queues the writes that buildWrites returns for an event, which Alex then makes private. */
async function writeToHiddenEvent(buildWrites) {
  const { alex, sam } = await startFamily();
  const event = buildCreate('events');
  await alex.enqueue(event);
  await disconnectDevice(sam);
  await sam.enqueue(...buildWrites(event));
  await alex.enqueue(buildUpdate(event, { visibility: 'private' }));
  await reconnectDevice(sam);
  return { alex, sam };
}

for (const status of [400, 403, 404, 409, 410, 413]) {
  test(`a write refused with ${status} is dropped, and the user is told what and why`, async () => {
    const { alex } = await startFamily();
    alex.network.respondWithStatus(status, 'sendWrite', { message: 'The list is full.' });
    await alex.enqueue(buildCreate('groceries'));
    assert.deepEqual(listGroceryTexts(alex), []);
    assert.deepEqual(listRefusals(alex), [['milk', 'The list is full.']]);
    assert.equal(alex.isOffline, false);
  });
}

for (const status of [408, 429, 500, 503]) {
  test(`a write answered with ${status} waits and is sent again`, async () => {
    const { alex, sam, clock } = await startFamily();
    alex.network.respondWithStatus(status);
    await alex.enqueue(buildCreate('groceries'));
    await clock.advanceTime(MINUTE_MS);
    assert.equal(alex.isOffline, true);
    alex.network.clearFaults();
    await clock.advanceTime(10_000);
    assert.deepEqual(listGroceryTexts(sam), ['milk']);
    assert.equal(alex.isOffline, false);
  });
}

test('nothing is sent before Retry-After has passed, whatever the user does', async () => {
  const { alex, sam, clock } = await startFamily();
  alex.network.respondWithStatus(429, 'sendWrite', { retryAfterMs: 30_000 });
  await alex.enqueue(buildCreate('groceries'));
  await reconnectDevice(alex);
  await alex.enqueue(buildCreate('groceries'));
  await clock.advanceTime(29_999);
  assert.equal(alex.network.listSentWrites().length, 1);
  await clock.advanceTime(1000);
  assert.equal(sam.data.groceries.size, 2);
});

test('a refused write does not hold up the writes behind it', async () => {
  const { alex, sam } = await writeToHiddenEvent((event) => [
    buildUpdate(event, { notes: 'Towel' }),
    buildCreate('groceries'),
  ]);
  assert.deepEqual(listRefusals(sam), [['Swimming', 'It is no longer there.']]);
  assert.deepEqual(listGroceryTexts(alex), ['milk']);
});

test('deleting what is already gone is not reported', async () => {
  const { sam } = await writeToHiddenEvent((event) => [buildDelete(event)]);
  assert.deepEqual(listRefusals(sam), []);
  assert.deepEqual(sam.replicaState.pendingWrites, []);
});

test('a refusal outlasts restarts until it is dismissed', async () => {
  const { sam } = await writeToHiddenEvent((event) => [buildUpdate(event, { notes: 'Towel' })]);
  await sam.restart();
  assert.equal(listRefusals(sam).length, 1);
  sam.replica.dismissRefusals();
  await sam.clock.advanceTime(1000);
  await sam.restart();
  assert.deepEqual(listRefusals(sam), []);
});

test('dismissing keeps a refusal that arrived while the user was reading', async () => {
  const { alex } = await startFamily();
  alex.network.respondWithStatus(413, 'sendWrite', { message: 'The list is full.' });
  await alex.enqueue(buildCreate('groceries'));
  const readWrites = alex.replicaState.refusedWrites;
  await alex.enqueue(buildCreate('groceries', { text: 'oats' }));
  alex.replica.dismissRefusals(readWrites);
  assert.deepEqual(listRefusals(alex), [['oats', 'The list is full.']]);
});
