import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFamily, createKiosk, createUser, getSnapshot } from '../support/accounts';
import { waitUntil } from '../support/waitUntil';
import { addRecord, findRecord, NEW_HOUSEHOLD, startFileServer } from './helpers';

const server = await startFileServer();

function setIdleDays(actor, dayCount) {
  return server.database.query(
    'UPDATE sessions SET last_seen_at = now() - make_interval(days => $2) WHERE token_hash = sha256($1)',
    [actor.token, dayCount],
  );
}

async function listDevices(actor) {
  return (await actor.callApi('GET', '/devices')).devices;
}

test('the owner lists their own devices and the kiosks, and another adult only their own', async () => {
  const family = await createFamily(server);
  await createKiosk(server, family);
  const describeDevices = async (actor) => (await listDevices(actor)).map(({ kiosk, name }) => [kiosk, name]);
  assert.deepEqual(await describeDevices(family.owner), [
    [false, 'Test phone'],
    [true, 'Wall tablet'],
  ]);
  assert.deepEqual(await describeDevices(family.partner), [[false, 'Test phone']]);
});

test('a revoked device is signed out', async () => {
  const lostPhone = await createUser(server);
  const [{ id }] = await listDevices(lostPhone);
  const newPhone = await createUser(server, lostPhone.user.email);
  await newPhone.http.delete(`/devices/${id}`).expect(204);
  await lostPhone.http.get('/me').expect(401);
});

test('a session that is unused for 180 days has expired', async () => {
  const user = await createUser(server);
  await setIdleDays(user, 180);
  await user.http.get('/me').expect(401);
});

test('a snapshot extends a kiosk session', async () => {
  const family = await createFamily(server);
  const kiosk = await createKiosk(server, family);
  await setIdleDays(kiosk, 179);
  const { serverTime } = await getSnapshot(kiosk);
  await waitUntil(async () => (await listDevices(family.owner))[1].lastSeenAt >= serverTime);
});

test('deleting an account ends all of its sessions', async () => {
  const phone = await createUser(server);
  const laptop = await createUser(server, phone.user.email);
  await phone.http.delete('/me').expect(204);
  await laptop.http.get('/me').expect(401);
});

test('the address of a deleted account starts a new one', async () => {
  const { partner } = await createFamily(server);
  await partner.http.delete('/me').expect(204);
  const { user, householdId } = await createUser(server, partner.user.email);
  assert.notEqual(user.id, partner.user.id);
  assert.equal(householdId, null);
});

test('deleting an account erases its private events and keeps its family events', async () => {
  const { partner } = await createFamily(server);
  await addRecord(partner, 'events', { visibility: 'private' });
  const { id } = await addRecord(partner, 'events');
  await partner.http.delete('/me').expect(204);
  const rows = await server.database.query('SELECT id FROM events WHERE created_by = $1', [partner.user.id]);
  assert.deepEqual(rows, [{ id }]);
});

test('deleting an account leaves an inactive member without its name', async () => {
  const { owner, partner, memberIds } = await createFamily(server);
  await partner.http.delete('/me').expect(204);
  const { name, active } = await findRecord(owner, 'members', memberIds.sam);
  assert.deepEqual([name, active], ['Former member', false]);
});

test('deleting the account of a sole owner deletes the household', async () => {
  const owner = await createUser(server);
  const { household } = await owner.callApi('POST', '/households', NEW_HOUSEHOLD);
  await owner.http.delete('/me').expect(204);
  assert.deepEqual(await server.database.query('SELECT FROM households WHERE id = $1', [household.id]), []);
});
