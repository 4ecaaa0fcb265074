import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createFamily, createKiosk, getSnapshot, KIOSK_PIN_HASH } from '../support/accounts';
import { addRecord, findRecord, startFileServer } from './helpers';

const server = await startFileServer();
let owner, kiosk;

beforeEach(async () => {
  const family = await createFamily(server);
  owner = family.owner;
  kiosk = await createKiosk(server, family, { lockdown: true });
});

test('only the snapshot of a kiosk holds the PIN hash', async () => {
  const { household } = await getSnapshot(owner);
  assert.deepEqual(
    [household.kioskPinSet, household.kioskLockdown, 'kioskPinHash' in household],
    [true, true, false],
  );
  assert.equal((await getSnapshot(kiosk)).household.kioskPinHash, KIOSK_PIN_HASH);
});

test('a PIN that the owner resets reaches the kiosk in its next snapshot', async () => {
  const pinHash = `cd34:${'0'.repeat(64)}`;
  const { cursor } = await getSnapshot(kiosk);
  await owner.callApi('PATCH', '/kiosk', { pinHash });
  const { household } = await getSnapshot(kiosk, cursor);
  assert.deepEqual([household.kioskPinHash, household.kioskLockdown], [pinHash, true]);
});

test('a plain PIN is refused in place of a hash', async () => {
  await owner.http.post('/kiosk/start').send({ pinHash: '1234', lockdown: false }).expect(400);
});

test('a kiosk gets places but not people', async () => {
  const place = await addRecord(owner, 'contacts');
  await addRecord(owner, 'contacts', { kind: 'person' });
  assert.deepEqual((await getSnapshot(kiosk)).contacts, [place]);
});

test('a kiosk cannot rename or move a grocery item', async () => {
  const { id } = await addRecord(kiosk, 'groceries');
  for (const changes of [{ text: 'Sweets' }, { checked: true, sortKey: 'b0' }]) {
    await kiosk.http.patch(`/groceries/${id}`).send(changes).expect(403);
  }
});

test('a kiosk cannot rename a grocery item by adding its id again', async () => {
  const item = await addRecord(owner, 'groceries');
  await addRecord(kiosk, 'groceries', { id: item.id, text: 'Sweets' });
  assert.deepEqual(await findRecord(owner, 'groceries', item.id), item);
});
