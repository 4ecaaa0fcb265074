import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createFamily } from '../support/accounts';
import { FakeClock } from '../support/fakeClock';
import { FakeStorage } from '../support/fakeStorage';
import { startHttpDevice } from '../support/httpDevice';
import { MemoryNetwork } from '../support/memoryServer/memoryNetwork';
import { MemoryServer } from '../support/memoryServer/memoryServer';
import { startTestServer } from '../support/servers';
import { TestDevice } from '../support/testDevice';

// What the first release stored on a phone that was offline. Every later release must open it unedited.
const { storedValues, shownRecords } = JSON.parse(
  readFileSync(new URL('../fixtures/device-store-v1.json', import.meta.url), 'utf8'),
);
const FIRST_QUEUED_STAMP = '2027-03-10T15:01:00.000Z';
const SCOPE_PATTERN = /(?<=^fridgeside\/v1\/)[^/]+\/[^/]+\/[^/]+/;

function createFixtureStorage(transformKey = (key) => key) {
  return new FakeStorage(
    new Map(Object.entries(storedValues).map(([key, value]) => [transformKey(key), JSON.stringify(value)])),
  );
}

async function openFixtureOffline() {
  const clock = new FakeClock();
  const device = new TestDevice(new MemoryNetwork(new MemoryServer(clock)), clock, createFixtureStorage());
  device.network.dropRequests();
  await device.start();
  return device;
}

function listShownRecords() {
  return Object.entries(shownRecords).flatMap(([kind, records]) =>
    Object.entries(records).map(([key, record]) => ({ kind, key, record })),
  );
}

/** A later release may add fields. */
function assertHasFields(actualRecord, expectedFields) {
  assert.deepEqual(actualRecord, { ...actualRecord, ...expectedFields });
}

test('a format 1 store opens offline with every kind of record', async () => {
  const device = await openFixtureOffline();
  assert.equal(device.data.household.name, 'The Riveras');
  for (const { kind, key, record } of listShownRecords()) assertHasFields(device.data[kind].get(key), record);
  for (const [kind, records] of Object.entries(shownRecords))
    assert.equal(device.data[kind].size, Object.keys(records).length, kind);
});

test('a format 1 store keeps its queued, refused and displaced writes', async () => {
  const { pendingWrites, refusedWrites, displacedWrites } = (await openFixtureOffline()).replicaState;
  assert.equal(pendingWrites.length, 31);
  assert.deepEqual(
    [...refusedWrites, ...displacedWrites].map(({ label }) => label),
    ['Feed the dog', 'tea'],
  );
});

test('the server applies a format 1 queue, with writes of every type, as the device showed it', async (context) => {
  const server = await startTestServer();
  const { owner } = await createFamily(server);
  const scope = `${encodeURIComponent(server.url)}/${owner.householdId}/${owner.user.id}`;
  const device = await startHttpDevice(
    server,
    owner,
    createFixtureStorage((key) => key.replace(SCOPE_PATTERN, scope)),
  );
  context.after(() => device.kill().then(server.close));
  const queuedRecords = listShownRecords().filter(({ record }) => record.updatedAt >= FIRST_QUEUED_STAMP);
  assert.equal(queuedRecords.length, 12);
  for (const {
    kind,
    key,
    record: { householdId: _householdId, updatedAt: _updatedAt, ...fields },
  } of queuedRecords) {
    const authorFields = ['createdBy', 'addedBy', 'updatedBy'].filter((field) => field in fields);
    for (const field of authorFields) fields[field] = owner.user.id;
    assertHasFields(device.data[kind].get(key), fields);
  }
  assert.deepEqual(
    device.replicaState.refusedWrites.map(({ label }) => label),
    ['Feed the dog'],
  );
});
