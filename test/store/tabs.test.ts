import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signOut, startKiosk } from '../../mobile/src/store/actions/sessionActions';
import { flushPromises } from '../support/fakeClock';
import { buildCreate, buildCreates, buildUpdate, listGroceryTexts } from '../support/writes';
import {
  disconnectDevice,
  KIOSK_SETTINGS,
  openSecondTab,
  reconnectDevice,
  restartOffline,
  startFamily,
} from './helpers';

async function startTwoTabs() {
  const family = await startFamily();
  return { ...family, firstTab: family.alex, secondTab: await openSecondTab(family.alex) };
}

test('items added offline in two tabs show in both and arrive once', async () => {
  const { firstTab, secondTab, sam, household } = await startTwoTabs();
  const commitCount = household.commitIds.size;
  await disconnectDevice(firstTab);
  await Promise.all([
    firstTab.enqueue(buildCreate('groceries', { text: 'oats', sortKey: 'a1' })),
    secondTab.enqueue(buildCreate('groceries', { text: 'rice', sortKey: 'a2' })),
  ]);
  for (const tab of [firstTab, secondTab]) assert.deepEqual(listGroceryTexts(tab), ['oats', 'rice']);
  await Promise.all([firstTab, secondTab].map(reconnectDevice));
  assert.deepEqual(listGroceryTexts(sam), ['oats', 'rice']);
  assert.equal(household.commitIds.size, commitCount + 2);
  assert.deepEqual(firstTab.storage.listKeys('/pending/'), []);
});

test('a tab sends a closed tab’s write before its own edit of the same item', async () => {
  const { firstTab, secondTab, sam } = await startTwoTabs();
  const item = buildCreate('groceries');
  await disconnectDevice(firstTab);
  await firstTab.enqueue(item);
  await firstTab.kill();
  await secondTab.enqueue(buildUpdate(item, { text: 'oat milk' }));
  await reconnectDevice(secondTab);
  assert.deepEqual(listGroceryTexts(sam), ['oat milk']);
});

test('a copy that two tabs saved in turns opens whole', async () => {
  const { firstTab, secondTab, sam } = await startTwoTabs();
  for (const item of buildCreates('groceries', 150)) await sam.enqueue(item);
  await secondTab.kill();
  await restartOffline(firstTab);
  assert.deepEqual(firstTab.data.groceries, sam.data.groceries);
});

test('signing out offline in one tab signs the other out', async () => {
  const { firstTab, secondTab } = await startTwoTabs();
  await disconnectDevice(firstTab);
  await signOut(firstTab.manager);
  await reconnectDevice(secondTab);
  assert.equal(secondTab.state.session.type, 'signedOut');
  assert.deepEqual(secondTab.storage.listKeys('/copy/'), []);
});

test('starting the kiosk in one tab turns the other into the kiosk too', async () => {
  const { firstTab, secondTab } = await startTwoTabs();
  await firstTab.enqueue(buildCreate('events', { title: 'Therapy', visibility: 'private' }));
  await startKiosk(firstTab.manager, KIOSK_SETTINGS);
  await flushPromises();
  assert.deepEqual(secondTab.state.session, firstTab.state.session);
  assert.equal(secondTab.data.events.size, 0);
  assert.doesNotMatch(secondTab.storage.getText(), /Therapy/);
});
