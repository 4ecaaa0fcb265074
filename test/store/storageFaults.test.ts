import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOut, startKiosk } from '../../mobile/src/store/actions/sessionActions';
import { OWNER_EMAIL } from '../support/memoryServer/memoryFamily';
import {
  buildCreate,
  buildCreates,
  buildDelete,
  buildDinner,
  buildUpdate,
  getDinner,
  listGroceryTexts,
} from '../support/writes';
import {
  disconnectDevice,
  KIOSK_SETTINGS,
  reconnectDevice,
  restartOffline,
  signInAs,
  startFamily,
} from './helpers';

const CORRUPTIONS = {
  truncated: (json) => json.slice(0, json.length / 2),
  empty: () => '',
  null: () => 'null',
  'of another shape': () => '{"rows":[1],"fields":7,"partTags":3}',
};

function fillStorage({ storage }) {
  storage.quota = storage.getUsedLength();
}

test('a kill at any point of a sync loses nothing, offline or afterwards', async () => {
  let mutationCount = 0;
  for (let wasKilled = true; wasKilled; mutationCount++) {
    const { alex, sam, clock } = await startFamily();
    const [deletedItem, ...keptItems] = buildCreates('groceries', 60);
    const ownItem = buildCreate('groceries');
    await alex.enqueue(deletedItem, ...keptItems);
    await disconnectDevice(alex);
    await alex.enqueue(ownItem, buildDinner('Soup'), buildDinner('Tacos'));
    await clock.advanceTime(1000);
    // Enough new items that the groceries' one part has to split.
    await sam.enqueue(buildDelete(deletedItem), buildCreate('events'), ...buildCreates('groceries', 80));
    alex.storage.remainingMutationCount = mutationCount;
    await reconnectDevice(alex);
    wasKilled = alex.storage.hasKilledApp;

    await restartOffline(alex);
    const missingItems = [ownItem, ...keptItems].filter(({ id }) => !alex.data.groceries.has(id));
    assert.deepEqual([missingItems, getDinner(alex)], [[], 'Tacos'], `after ${mutationCount} mutations`);
    await reconnectDevice(alex);
    assert.equal(alex.data.groceries.size, 140);
    assert.deepEqual(alex.data, sam.data, `after ${mutationCount} mutations`);
  }
  assert.ok(mutationCount > 10);
});

for (const [description, corruptValue] of Object.entries(CORRUPTIONS)) {
  test(`any stored part that is ${description} is fetched again, and the queue is unharmed`, async () => {
    const { alex, sam } = await startFamily();
    await alex.enqueue(buildCreate('groceries'), buildCreate('events'), buildCreate('chores'));
    for (const [index, key] of alex.storage.listKeys('/copy/').entries()) {
      await disconnectDevice(alex);
      await alex.enqueue(buildDinner(`Dinner ${index}`));
      alex.storage.values.set(key, corruptValue(alex.storage.values.get(key)));
      await alex.restart();
      await reconnectDevice(alex);
      assert.equal(getDinner(sam), `Dinner ${index}`);
      assert.deepEqual(alex.data, sam.data, key);
    }
  });
}

test('a corrupt part leaves the other lists readable offline', async () => {
  const { alex } = await startFamily();
  await alex.enqueue(buildCreate('groceries'), buildCreate('events'));
  alex.storage.values.set(alex.storage.listKeys('/copy/events/')[0], '{');
  await restartOffline(alex);
  assert.deepEqual(listGroceryTexts(alex), ['milk']);
});

for (const [description, corruptValue] of Object.entries({
  ...CORRUPTIONS,
  'of an unknown type': (json) => json.replace('"create"', '"merge"'),
  'of an unknown kind': (json) => json.replace('"groceries"', '"recipes"'),
})) {
  test(`a queued write that is ${description} is reported, and the others are sent`, async () => {
    const { alex, sam } = await startFamily();
    await disconnectDevice(alex);
    await alex.enqueue(buildCreate('groceries'), buildCreate('groceries', { text: 'oats' }));
    const [key] = alex.storage.listKeys('/pending/');
    alex.storage.values.set(key, corruptValue(alex.storage.values.get(key)));
    await alex.restart();
    await reconnectDevice(alex);
    assert.deepEqual(listGroceryTexts(sam), ['oats']);
    assert.equal(alex.replicaState.corruptWriteCount, 1);
  });
}

test('a corrupt session leads to Welcome and keeps the queue for the same user', async () => {
  const { alex, sam } = await startFamily();
  await disconnectDevice(alex);
  await alex.enqueue(buildCreate('groceries'));
  alex.storage.values.set(alex.storage.listKeys('session')[0], '{"type":');
  await alex.restart();
  assert.equal(alex.state.session.type, 'signedOut');
  await reconnectDevice(alex);
  await signInAs(alex, OWNER_EMAIL);
  assert.deepEqual(listGroceryTexts(sam), ['milk']);
});

test('full storage gives up stored events to keep a new write', async () => {
  const { alex } = await startFamily();
  await alex.enqueue(buildCreate('groceries'), ...buildCreates('events', 10));
  await disconnectDevice(alex);
  fillStorage(alex);
  await alex.enqueue(buildDinner('Tacos'));
  assert.deepEqual(
    [alex.replicaState.isStorageFailing, alex.replicaState.isStoredCopyPartial],
    [false, true],
  );
  await alex.restart();
  assert.deepEqual([getDinner(alex), listGroceryTexts(alex)], ['Tacos', ['milk']]);
  await reconnectDevice(alex);
  assert.equal(alex.data.events.size, 10);
});

test('a write that cannot be stored is reported, and is stored once there is space', async () => {
  const { alex, clock } = await startFamily();
  await disconnectDevice(alex);
  alex.storage.quota = 0;
  await alex.enqueue(buildCreate('groceries'));
  assert.equal(alex.replicaState.isStorageFailing, true);
  alex.storage.quota = Infinity;
  await clock.advanceTime(10_000);
  assert.equal(alex.replicaState.isStorageFailing, false);
  await alex.restart();
  assert.deepEqual([listGroceryTexts(alex), alex.data.members.size], [['milk'], 2]);
});

test('a write that cannot be stored is still sent', async () => {
  const { alex, sam } = await startFamily();
  alex.storage.quota = 0;
  await alex.enqueue(buildCreate('groceries'));
  assert.deepEqual(listGroceryTexts(sam), ['milk']);
  assert.equal(alex.replicaState.isStorageFailing, false);
});

test('a calendar that does not fit leaves the lists stored and the queue empty', async () => {
  const { alex, sam } = await startFamily();
  alex.storage.quota = 20_000;
  await sam.enqueue(...buildCreates('events', 100));
  await alex.enqueue(buildCreate('groceries'));
  assert.equal(alex.data.events.size, 100);
  assert.deepEqual(alex.storage.listKeys('/pending/'), []);
  await restartOffline(alex);
  assert.deepEqual(listGroceryTexts(alex), ['milk']);
});

test('an event made private leaves storage although the new copy does not fit', async () => {
  const { alex, sam } = await startFamily();
  const event = buildCreate('events', { title: 'Therapy' });
  await alex.enqueue(event);
  await disconnectDevice(sam);
  fillStorage(sam);
  await alex.enqueue(buildUpdate(event, { visibility: 'private' }), ...buildCreates('groceries', 20));
  await reconnectDevice(sam);
  assert.doesNotMatch(sam.storage.getText(), /Therapy/);
});

test('a kiosk started on full storage survives a restart, with its PIN', async () => {
  const { alex: kiosk } = await startFamily();
  await kiosk.enqueue(...buildCreates('events', 10));
  fillStorage(kiosk);
  await startKiosk(kiosk.manager, KIOSK_SETTINGS);
  await restartOffline(kiosk);
  assert.equal(kiosk.state.session.type, 'kiosk');
  assert.equal(kiosk.manager.kiosk.store.getState().pinHash, KIOSK_SETTINGS.pinHash);
});

test('signing in works when nothing can be stored', async () => {
  const { alex } = await startFamily();
  await signOut(alex.manager);
  alex.storage.quota = 0;
  await signInAs(alex, OWNER_EMAIL);
  assert.equal(alex.data.household.name, 'The Riveras');
  assert.equal(alex.replicaState.isStoredCopyPartial, true);
});
