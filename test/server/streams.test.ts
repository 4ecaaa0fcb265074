import assert from 'node:assert/strict';
import { Writable } from 'node:stream';
import { beforeEach, test } from 'node:test';
import { StreamRegistry } from '@fridgeside/server/services/streamRegistry';
import { createFamily, createKiosk } from '../support/accounts';
import { waitUntil } from '../support/waitUntil';
import { addRecord, openStream, startFileServer } from './helpers';

const server = await startFileServer();
let family;

beforeEach(async () => {
  family = await createFamily(server);
});

class RecordedResponse extends Writable {
  text = '';

  writeHead() {}

  _write(chunk, _encoding, callback) {
    this.text += chunk;
    callback();
  }
}

/** A registry whose heartbeats run on the test's mock clock, with the access of the owner's session. */
async function createRegistry(context) {
  const [{ id: sessionId }] = (await family.owner.callApi('GET', '/devices')).devices;
  context.mock.timers.enable({ apis: ['setInterval'] });
  const registry = new StreamRegistry(server.context.pool, server.context.logger);
  return { registry, access: { sessionId, householdId: family.householdId, revision: 1 } };
}

test('a commit sends a changed event without content', async () => {
  const stream = await openStream(server, family.partner);
  await addRecord(family.owner, 'groceries');
  await waitUntil(() => stream.countChanges() > 0);
  assert.equal(stream.text.replaceAll(': heartbeat\n\n', ''), 'event: changed\ndata: {}\n\n');
});

test('a refused write, or one in another household, sends no event', async () => {
  const stream = await openStream(server, family.partner);
  await family.owner.http.post('/groceries').send({}).expect(400);
  await addRecord((await createFamily(server)).owner, 'groceries');
  await family.partner.callApi('POST', '/auth/sign-out');
  await waitUntil(() => stream.hasEnded);
  assert.equal(stream.countChanges(), 0);
});

const ACCESS_LOSSES = {
  'is removed': () => family.owner.callApi('DELETE', `/members/${family.memberIds.sam}`),
  'deletes their account': () => family.partner.callApi('DELETE', '/me'),
};

for (const [description, endAccess] of Object.entries(ACCESS_LOSSES)) {
  test(`when an adult ${description}, their stream ends and the others get an event`, async () => {
    const [ownerStream, stream] = [
      await openStream(server, family.owner),
      await openStream(server, family.partner),
    ];
    await endAccess();
    await waitUntil(() => stream.hasEnded && ownerStream.countChanges() > 0);
    assert.equal(ownerStream.hasEnded, false);
  });
}

test('the stream of a revoked kiosk ends', async () => {
  const stream = await openStream(server, await createKiosk(server, family));
  const { devices } = await family.owner.callApi('GET', '/devices');
  await family.owner.callApi('DELETE', `/devices/${devices.find(({ kiosk }) => kiosk).id}`);
  await waitUntil(() => stream.hasEnded);
});

test('a HEAD request for a stream is answered', async () => {
  await family.owner.http.head(`/households/${family.householdId}/stream`).timeout(10_000).expect(200);
});

test('a heartbeat comes every 15 seconds and repairs a missed signal', async (context) => {
  const { registry, access } = await createRegistry(context);
  const response = new RecordedResponse();
  registry.openStream(access, response);
  context.mock.timers.tick(15_000);
  await waitUntil(() => response.text.includes('changed'));
  assert.equal(response.text, ': heartbeat\n\n: heartbeat\n\nevent: changed\ndata: {}\n\n');
});

test('one household cannot use up the streams of a process', async (context) => {
  const { registry, access } = await createRegistry(context);
  for (let index = 0; index < 10_000; index++) registry.openStream(access, new RecordedResponse());
  assert.throws(() => registry.openStream(access, new RecordedResponse()), { status: 503 });
  assert.doesNotThrow(() => registry.openStream({ ...access, householdId: 'other' }, new RecordedResponse()));
});
