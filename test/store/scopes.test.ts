import assert from 'node:assert/strict';
import { test } from 'node:test';
import { acceptInvite, signOut, startKiosk } from '../../mobile/src/store/actions/sessionActions';
import { UnreachableError } from '../support/commonjs/appErrors';
import { flushPromises } from '../support/fakeClock';
import { OWNER_EMAIL, PARTNER_EMAIL } from '../support/memoryServer/memoryFamily';
import {
  buildCreate,
  buildCreates,
  buildDinner,
  buildUpdate,
  getDinner,
  listGroceryTexts,
} from '../support/writes';
import {
  countChecked,
  disconnectDevice,
  expireSession,
  KIOSK_SETTINGS,
  reconnectDevice,
  restartOffline,
  signInAs,
  startFamily,
} from './helpers';

const PROFILE = { displayName: 'Kim', colour: '#FFD54F' };

function buildPrivateEvent() {
  return buildCreate('events', { title: 'Therapy', visibility: 'private' });
}

async function expireWithQueuedTicks() {
  const family = await startFamily();
  const items = buildCreates('groceries', 30);
  await family.alex.enqueue(buildPrivateEvent(), ...items);
  await disconnectDevice(family.alex);
  await family.alex.enqueue(...items.map((item) => buildUpdate(item, { checked: true })));
  await expireSession(family.alex);
  return family;
}

async function prepareInvitedUser() {
  const { alex, startDevice } = await startFamily();
  return { invite: await alex.state.backend.createInvite(), kim: await startDevice('kim@example.com') };
}

test('a 401 signs the user out and wipes the copy', async () => {
  const { alex } = await expireWithQueuedTicks();
  assert.deepEqual([alex.state.session.type, alex.state.endReason], ['signedOut', 'sessionExpired']);
  assert.doesNotMatch(alex.storage.getText(), /Therapy/);
});

test('30 ticks queued when the session expired arrive after the same user signs in', async () => {
  const { alex, sam } = await expireWithQueuedTicks();
  await alex.restart();
  await signInAs(alex, OWNER_EMAIL);
  assert.equal(countChecked(sam.data), 30);
});

test('ticks queued by one user are neither shown to nor sent for another', async () => {
  const { alex: sharedPhone } = await expireWithQueuedTicks();
  sharedPhone.network.requests = [];
  await signInAs(sharedPhone, PARTNER_EMAIL);
  assert.deepEqual([sharedPhone.data.groceries.size, countChecked(sharedPhone.data)], [30, 0]);
  assert.deepEqual(sharedPhone.network.listSentWrites(), []);
});

test('text that a closing screen saves after a 401 is sent when the user signs in again', async () => {
  const { alex, sam } = await startFamily();
  const { replica } = alex;
  await expireSession(alex);
  replica.enqueue(buildDinner('Tacos'));
  await flushPromises();
  assert.deepEqual(alex.storage.listKeys('/copy/'), []);
  await signInAs(alex, OWNER_EMAIL);
  assert.equal(getDinner(sam), 'Tacos');
});

test('signing out leaves nothing of the household, even if a closing screen saves afterwards', async () => {
  const { alex } = await startFamily();
  const { replica } = alex;
  await alex.enqueue(buildPrivateEvent());
  await signOut(alex.manager);
  replica.enqueue(buildPrivateEvent());
  await flushPromises();
  assert.deepEqual(alex.storage.listKeys(replica.scope.householdId), []);
});

test('a snapshot that arrives after signing out is not stored', async () => {
  const { alex, clock } = await startFamily();
  alex.network.delayResponses(1000, 'getSnapshot');
  await alex.enqueue(buildPrivateEvent());
  await signOut(alex.manager);
  await clock.advanceTime(5000);
  assert.doesNotMatch(alex.storage.getText(), /Therapy/);
});

test('a removed adult’s phone wipes its copy and its queue', async () => {
  const { alex, sam, household } = await startFamily();
  await disconnectDevice(sam);
  await sam.enqueue(buildCreate('groceries'));
  await alex.state.backend.removeMember(household.findMember(sam.replica.scope.userId).id);
  await reconnectDevice(sam);
  assert.deepEqual([sam.state.household, sam.state.endReason], [null, 'householdGone']);
  assert.deepEqual(sam.storage.listKeys(household.id), []);
});

for (const [action, endSession] of [
  ['signing out', (manager) => signOut(manager)],
  ['starting the kiosk', (manager) => startKiosk(manager, KIOSK_SETTINGS)],
]) {
  test(`a kill at any point of ${action} leaves either the owner signed in or nothing of theirs`, async () => {
    let wasKilled = true;
    for (let mutationCount = 0; wasKilled; mutationCount++) {
      const { alex } = await startFamily();
      const { token } = alex.state.session;
      await alex.enqueue(buildPrivateEvent());
      alex.storage.remainingMutationCount = mutationCount;
      void endSession(alex.manager);
      await flushPromises();
      wasKilled = alex.storage.hasKilledApp;
      await restartOffline(alex);
      const storedText = alex.storage.getText();
      const isOwnerSignedIn = alex.state.session.type === 'user';
      assert.equal(storedText.includes('Therapy'), isOwnerSignedIn, `after ${mutationCount} mutations`);
      assert.equal(storedText.includes(token), isOwnerSignedIn, `after ${mutationCount} mutations`);
    }
  });
}

test('an edit made while the kiosk is starting is sent first', async () => {
  const { alex, sam, clock } = await startFamily();
  alex.network.delayResponses(1000, 'startKiosk');
  alex.network.delayResponses(2000, 'sendWrite');
  const kioskStart = startKiosk(alex.manager, KIOSK_SETTINGS);
  await clock.advanceTime(500);
  await alex.enqueue(buildDinner('Soup'), buildDinner('Tacos'));
  await clock.advanceTime(10_000);
  await kioskStart;
  assert.equal(getDinner(sam), 'Tacos');
  assert.equal(alex.state.session.type, 'kiosk');
});

test('the kiosk does not start while a write cannot be sent', async () => {
  const { alex } = await startFamily();
  alex.network.dropRequests('sendWrite');
  await alex.enqueue(buildCreate('groceries'));
  await assert.rejects(startKiosk(alex.manager, KIOSK_SETTINGS), UnreachableError);
  assert.equal(alex.state.session.type, 'user');
  assert.deepEqual(listGroceryTexts(alex), ['milk']);
});

test('the PIN hash stays out of the kiosk’s stored copy', async () => {
  const { alex: kiosk } = await startFamily();
  await startKiosk(kiosk.manager, KIOSK_SETTINGS);
  await flushPromises();
  const copyText = kiosk.storage
    .listKeys('/copy/')
    .map((key) => kiosk.storage.values.get(key))
    .join();
  assert.match(copyText, /The Riveras/);
  assert.ok(!copyText.includes(KIOSK_SETTINGS.pinHash));
});

test('a 410 on joining reaches the caller', async () => {
  const { invite, kim } = await prepareInvitedUser();
  kim.network.respondWithStatus(410, 'acceptInvite');
  await assert.rejects(acceptInvite(kim.manager, invite.code, PROFILE), { status: 410 });
  assert.equal(kim.state.household, null);
});

test('joining again after a lost response opens the household', async () => {
  const { invite, kim } = await prepareInvitedUser();
  kim.network.dropResponses('acceptInvite');
  await assert.rejects(acceptInvite(kim.manager, invite.code, PROFILE), UnreachableError);
  kim.network.clearFaults();
  await acceptInvite(kim.manager, invite.code, PROFILE);
  await flushPromises();
  assert.equal(kim.data.household.name, 'The Riveras');
});
