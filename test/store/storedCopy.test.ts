import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@fridgeside/shared/dates/days';
import { buildCompletion, buildCreates, buildUpdate } from '../support/writes';
import { DAY_MS, disconnectDevice, reconnectDevice, restartOffline, startFamily } from './helpers';

const MEGABYTE = 1_000_000;

/** Sends the writes, and then fetches one snapshot for all of them. */
async function enqueueBatch(device, writes) {
  device.network.delayResponses(100, 'getSnapshot');
  await device.enqueue(...writes);
  device.network.clearFaults();
  await device.clock.advanceTime(100);
}

test('a tick rewrites one part of the copy, and the manifest last', async () => {
  const { alex, sam } = await startFamily();
  const items = buildCreates('groceries', 500);
  await sam.kill();
  await enqueueBatch(alex, items);
  await alex.restart();
  alex.storage.writtenKeys = [];
  await alex.enqueue(buildUpdate(items[0], { checked: true }));
  const partKeys = alex.storage.writtenKeys.filter((key) => /\/copy\/\w+\//.test(key));
  assert.ok(alex.storage.listKeys('/copy/groceries/').length >= 8);
  assert.equal(partKeys.length, 1);
  assert.match(alex.storage.writtenKeys.at(-1), /\/manifest$/);
});

test('a tick keeps the identity of every other record', async () => {
  const { alex } = await startFamily();
  const [tickedItem, otherItem] = buildCreates('groceries', 2);
  await alex.enqueue(tickedItem, otherItem, ...buildCreates('events', 1));
  const dataBefore = alex.data;
  await alex.enqueue(buildUpdate(tickedItem, { checked: true }));
  assert.equal(alex.data.events, dataBefore.events);
  assert.equal(alex.data.groceries.get(otherItem.id), dataBefore.groceries.get(otherItem.id));
});

test('parts stay under 1 MB with the longest notes', async () => {
  const { alex, sam } = await startFamily();
  await sam.kill();
  await enqueueBatch(
    alex,
    buildCreates('events', 60, () => ({ notes: '牛'.repeat(10_000) })),
  );
  await restartOffline(alex);
  assert.equal(alex.data.events.size, 60);
  assert.ok(
    Math.max(...[...alex.storage.values.values()].map((value) => Buffer.byteLength(value))) < MEGABYTE,
  );
});

test('a restart continues from the stored cursor', async () => {
  const { alex } = await startFamily();
  await alex.enqueue(...buildCreates('groceries', 3));
  alex.network.requests = [];
  await alex.restart();
  const snapshotRequests = alex.network.requests.filter(({ methodName }) => methodName === 'getSnapshot');
  assert.ok(snapshotRequests.length > 0);
  assert.ok(snapshotRequests.every(({ parameters: [, cursor] }) => cursor !== null));
});

test('15 daily chores ticked for three years open whole offline, within the storage limits', async () => {
  const { alex, sam, clock } = await startFamily();
  const chores = buildCreates('chores', 15);
  alex.storage.quota = MEGABYTE;
  await sam.kill();
  await alex.enqueue(...chores);
  let lastDate = '2027-03-10';
  for (let quarterIndex = 0; quarterIndex < 12; quarterIndex++) {
    const dates = Array.from({ length: 92 }, (_, index) => addDays(lastDate, index + 1));
    lastDate = dates.at(-1);
    clock.timeMs += dates.length * DAY_MS;
    await enqueueBatch(
      alex,
      dates.flatMap((date) => chores.map(({ id }) => buildCompletion(id, date))),
    );
  }
  const dataBefore = alex.data;
  await restartOffline(alex);
  assert.deepEqual(alex.data, dataBefore);
  assert.equal(alex.data.chores.size, 15);
  assert.equal(alex.data.completions.size, 15 * 91);
  assert.ok(alex.data.completions.has(`${chores[0].id}:${lastDate}`));
});

test('a one-off chore keeps its tick however old', async () => {
  const { alex, clock } = await startFamily();
  const [chore] = buildCreates('chores', 1, () => ({ repeat: 'none' }));
  await alex.enqueue(chore, buildCompletion(chore.id, '2027-03-01'));
  await disconnectDevice(alex);
  clock.timeMs += 400 * DAY_MS;
  await alex.enqueue(buildUpdate(chore, { title: 'Fix the gate' }));
  await reconnectDevice(alex);
  assert.equal(alex.data.completions.size, 1);
});
