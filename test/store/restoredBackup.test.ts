import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startKiosk } from '../../mobile/src/store/actions/sessionActions';
import { flushPromises } from '../support/fakeClock';
import { buildCreate, buildDinner, buildUpdate, getDinner, listGroceryTexts } from '../support/writes';
import { disconnectDevice, KIOSK_SETTINGS, MINUTE_MS, reconnectDevice, startFamily } from './helpers';

function listOfferedLabels(device) {
  return device.replicaState.displacedWrites.map(({ label }) => label);
}

function resendWrites(device) {
  device.replica.resendDisplacedWrites();
  return flushPromises();
}

/** Both phones receive `writes`, and then the server loses them. No phone has noticed yet. */
async function loseWrites({ alex, household, clock }, ...writes) {
  const restoreBackup = household.createBackup();
  await clock.advanceTime(1000);
  await alex.enqueue(...writes);
  restoreBackup();
}

test('the offer to send lost records again outlasts a restart', async () => {
  const family = await startFamily();
  await loseWrites(family, buildCreate('groceries'));
  await family.alex.resume();
  await family.alex.restart();
  assert.deepEqual([listGroceryTexts(family.alex), listOfferedLabels(family.alex)], [[], ['milk']]);
});

test('a discarded offer does not return', async () => {
  const family = await startFamily();
  await loseWrites(family, buildCreate('groceries'));
  await family.alex.resume();
  family.alex.replica.discardDisplacedWrites();
  await flushPromises();
  await family.alex.restart();
  assert.deepEqual(listOfferedLabels(family.alex), []);
});

test('the offer leaves the second phone once the first has sent the records again', async () => {
  const family = await startFamily();
  const { alex, sam } = family;
  await loseWrites(family, buildCreate('groceries'), buildCreate('events'), buildDinner('Soup'));
  await Promise.all([alex.resume(), sam.resume()]);
  assert.equal(listOfferedLabels(sam).length, 3);
  await resendWrites(alex);
  assert.deepEqual([listGroceryTexts(sam), listOfferedLabels(sam)], [['milk'], []]);
});

test('a record sent again loses to an edit made after the restore', async () => {
  const family = await startFamily();
  const { alex, sam, clock } = family;
  await loseWrites(family, buildDinner('Soup'));
  await clock.advanceTime(MINUTE_MS);
  await sam.enqueue(buildDinner('Tacos'));
  await clock.advanceTime(MINUTE_MS);
  await resendWrites(alex);
  assert.equal(getDinner(alex), 'Tacos');
});

test('an event that the backup has as family turns private again without a tap', async () => {
  const family = await startFamily();
  const event = buildCreate('events');
  await family.alex.enqueue(event);
  await loseWrites(family, buildUpdate(event, { visibility: 'private' }));
  await family.alex.resume();
  await family.sam.resume();
  assert.equal(family.sam.data.events.size, 0);
});

test('a restore is noticed by a phone whose copy is damaged', async () => {
  const family = await startFamily();
  const { alex } = family;
  await loseWrites(family, buildCreate('groceries'));
  alex.storage.values.delete(alex.storage.listKeys('/copy/events/')[0]);
  await alex.restart();
  assert.deepEqual(listOfferedLabels(alex), ['milk']);
});

test('a write acknowledged after the backup is replayed although the cursor is still valid', async () => {
  const { alex, household } = await startFamily();
  const restoreBackup = household.createBackup();
  alex.network.dropRequests('getSnapshot');
  await alex.enqueue(buildCreate('groceries'));
  assert.equal(alex.replica.countUnsentWrites(), 0);
  restoreBackup();
  await reconnectDevice(alex);
  assert.deepEqual([listGroceryTexts(alex), alex.replicaState.pendingWrites], [['milk'], []]);
});

test('an offline edit of a lost record is sent again with the record', async () => {
  const family = await startFamily();
  const { alex } = family;
  const item = buildCreate('groceries');
  await loseWrites(family, item);
  await disconnectDevice(alex);
  await alex.enqueue(buildUpdate(item, { text: 'oat milk' }));
  await reconnectDevice(alex);
  await resendWrites(alex);
  assert.deepEqual([listGroceryTexts(alex), alex.replicaState.refusedWrites], [['oat milk'], []]);
});

test('a kill at any point of noticing a restore keeps the offer, once', async () => {
  let wasKilled = true;
  for (let mutationCount = 0; wasKilled; mutationCount++) {
    const family = await startFamily();
    const { alex } = family;
    await loseWrites(family, buildCreate('events'), buildCreate('groceries'));
    alex.storage.remainingMutationCount = mutationCount;
    await alex.resume();
    wasKilled = alex.storage.hasKilledApp;
    await alex.restart();
    assert.deepEqual(listOfferedLabels(alex), ['Swimming', 'milk'], `after ${mutationCount} mutations`);
  }
});

test('a kiosk keeps only what a kiosk may send', async () => {
  const family = await startFamily();
  const kiosk = await family.startDevice(family.alex.state.session.user.email);
  await startKiosk(kiosk.manager, KIOSK_SETTINGS);
  await loseWrites(family, buildCreate('events'), buildCreate('groceries'));
  await kiosk.resume();
  assert.deepEqual(listOfferedLabels(kiosk), ['milk']);
});
