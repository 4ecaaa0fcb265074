import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCreate, buildDinner, buildUpdate, getDinner, listGroceryTexts } from '../support/writes';
import {
  DAY_MS,
  disconnectDevice,
  HOUR_MS,
  MINUTE_MS,
  reconnectDevice,
  restartOffline,
  startFamily,
} from './helpers';

test('Monday’s dinner, sent on Friday, does not overwrite Wednesday’s', async () => {
  const { alex, sam, clock } = await startFamily();
  await disconnectDevice(alex);
  await alex.enqueue(buildDinner('Soup'));
  clock.timeMs += 2 * DAY_MS;
  await sam.enqueue(buildDinner('Tacos'));
  clock.timeMs += 2 * DAY_MS;
  await reconnectDevice(alex);
  assert.equal(getDinner(alex), 'Tacos');
});

for (const [direction, clockSkewMs] of [
  ['ahead', 400 * DAY_MS],
  ['behind', -400 * DAY_MS],
]) {
  test(`a clock that is a year ${direction} stamps the true time, also after an offline restart`, async () => {
    const { alex, clock } = await startFamily();
    alex.clockSkewMs = clockSkewMs;
    await alex.resume();
    clock.timeMs += HOUR_MS;
    await restartOffline(alex);
    await alex.enqueue(buildDinner('Soup'));
    assert.equal(Date.parse(alex.replicaState.pendingWrites[0].editedAt), clock.timeMs);
  });
}

test('a snapshot that is handled only when the phone wakes does not backdate later edits', async () => {
  const { alex, sam, clock } = await startFamily();
  alex.network.delayResponses(100, 'getSnapshot');
  await alex.resume();
  alex.network.clearFaults();
  alex.network.dropRequests();
  clock.timeMs += HOUR_MS;
  await sam.enqueue(buildDinner('Soup'));
  await clock.advanceTime(MINUTE_MS);
  await alex.enqueue(buildDinner('Tacos'));
  await reconnectDevice(alex);
  assert.equal(getDinner(sam), 'Tacos');
});

test('an edit beats the value on screen although the clock was set back offline', async () => {
  const { alex, sam, clock } = await startFamily();
  await sam.enqueue(buildDinner('Soup'));
  await disconnectDevice(alex);
  alex.clockSkewMs = -DAY_MS;
  await alex.enqueue(buildDinner('Tacos'));
  await clock.advanceTime(1000);
  await reconnectDevice(alex);
  assert.equal(getDinner(sam), 'Tacos');
});

test('the queue keeps its order when the clock moves back between restarts', async () => {
  const { alex, sam, clock } = await startFamily();
  const item = buildCreate('groceries');
  await disconnectDevice(alex);
  for (const write of [
    item,
    buildUpdate(item, { text: 'oat milk' }),
    buildUpdate(item, { text: 'soy milk' }),
  ]) {
    await alex.enqueue(write);
    alex.clockSkewMs -= HOUR_MS;
    await alex.restart();
  }
  await clock.advanceTime(1000);
  await reconnectDevice(alex);
  assert.deepEqual(listGroceryTexts(sam), ['soy milk']);
  assert.deepEqual(alex.replicaState.refusedWrites, []);
});

test('an edit stamped by a clock set forward offline does not block later edits', async () => {
  const { alex, sam, clock } = await startFamily();
  await disconnectDevice(alex);
  alex.clockSkewMs = 400 * DAY_MS;
  await alex.enqueue(buildDinner('Soup'));
  await reconnectDevice(alex);
  await clock.advanceTime(1000);
  await sam.enqueue(buildDinner('Tacos'));
  assert.equal(getDinner(alex), 'Tacos');
});
