import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { MAX_JSON_BODY_BYTES, RECORD_LIMITS } from '@fridgeside/shared/limits';
import { addRecord, listStatuses, openStream } from '../server/helpers';
import { createFamily, getSnapshot } from '../support/accounts';
import { waitUntil } from '../support/waitUntil';
import { buildCreates } from '../support/writes';
import { createDeployment } from './deployment';
import { startDevice } from './load';

const HEAP_LIMIT_MB = 256;

/** Runs against the release build with a capped heap, and reports the peak resident memory where Linux tells it. */
function testWithHeapLimit(title, runTest) {
  test(title, async (context) => {
    const deployment = await createDeployment(context);
    const environment = { NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}` };
    const server = await deployment.startProcess({ fromSource: false, environment });
    await runTest({ deployment, server, ...(await createFamily(server)) });
    const statusPath = `/proc/${server.processId}/status`;
    if (existsSync(statusPath)) context.diagnostic(/VmHWM.*/.exec(readFileSync(statusPath, 'utf8'))[0]);
  });
}

/** Adds `count` copies of a table's only row. `overrides` maps a column to SQL, which can use `copy_index`. */
async function copyRow(database, table, count, overrides = { id: 'gen_random_uuid()' }) {
  const [{ byte_count, ...row }] = await database.query(`SELECT * FROM ${table}`);
  const columns = Object.keys(row);
  await database.query(
    `INSERT INTO ${table} (${columns}) SELECT ${columns.map((name) => overrides[name] ?? name)}
     FROM ${table}, generate_series(1, $1) AS copy_index`,
    [count],
  );
}

async function fillQuota(database, owner, fields) {
  await addRecord(owner, 'events', fields);
  const [{ count }] = await database.query(
    `SELECT floor((max_content_bytes - (SELECT sum(live_bytes) FROM record_usage)) / byte_count) AS count
     FROM households, events`,
  );
  await copyRow(database, 'events', Math.min(count, RECORD_LIMITS.events - 1));
  await assert.rejects(addRecord(owner, 'events', fields), /returned 413/);
}

async function fillCompletions(database, owner) {
  const { id } = await addRecord(owner, 'chores');
  await owner.callApi('POST', `/chores/${id}/completions`, { date: '2027-03-02' });
  await copyRow(database, 'completions', RECORD_LIMITS.completions - 1, { date: 'date + copy_index' });
  await database.query('UPDATE households SET revision = revision + $1', [RECORD_LIMITS.completions]);
  await owner.http.post(`/chores/${id}/completions`).send({ date: '2027-03-01' }).expect(413);
}

/** Downloads six snapshots and two exports at once. */
async function downloadHousehold(server, { token, householdId }, minByteCount) {
  const downloadResource = async (name) => {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(`${server.url}/households/${householdId}/${name}`, { headers });
    let byteCount = 0;
    for await (const chunk of response.body) byteCount += chunk.length;
    assert.ok(byteCount > minByteCount, `${name}: status ${response.status}, ${byteCount} bytes`);
  };
  await Promise.all([...Array(6).fill('snapshot'), 'export', 'export'].map(downloadResource));
}

for (const [description, fields] of [
  ['the longest notes', { notes: `${'x'.repeat(9999)}🌮` }],
  ['the most events', { title: '🌮' }],
]) {
  testWithHeapLimit(`a household with ${description} is downloaded, moved and deleted`, async (family) => {
    const { server, owner, householdId, memberIds } = family;
    await fillQuota(server.database, owner, { ...fields, memberIds: [memberIds.sam] });
    await downloadHousehold(server, owner, 25e6);
    await owner.http.patch(`/households/${householdId}`).send({ timeZone: 'Asia/Tokyo' }).expect(200);
    await owner.http.delete(`/members/${memberIds.sam}`).expect(204);
    await owner.http.delete(`/households/${householdId}`).expect(204);
  });
}

testWithHeapLimit(
  'a household at its quota with the most completions is downloaded',
  async ({ server, owner }) => {
    await fillCompletions(server.database, owner);
    await fillQuota(server.database, owner, { notes: `${'x'.repeat(9999)}🌮` });
    await downloadHousehold(server, owner, 90e6);
  },
);

testWithHeapLimit(
  'the longest grocery list refuses one more item, and is cleared',
  async ({ server, owner }) => {
    await addRecord(owner, 'groceries', { checked: true });
    await copyRow(server.database, 'groceries', RECORD_LIMITS.groceries - 1);
    await owner.http.post('/groceries').send({ text: 'Oats' }).expect(413);
    const ids = (await getSnapshot(owner)).groceries.slice(0, 5000).map(({ id }) => id);
    await owner.http.post('/groceries/clear').send({ ids }).expect(204);
    await owner.http.post('/groceries').send({ text: 'Oats' }).expect(200);
  },
);

testWithHeapLimit('a device replays 2,000 queued writes', async ({ deployment, server, owner }) => {
  const device = await startDevice(deployment, server, owner);
  await device.enqueue(...buildCreates('groceries', 2000));
  await waitUntil(() => device.replica.countUnsentWrites() === 0, 300_000);
  assert.equal((await getSnapshot(owner)).groceries.length, 2000);
});

testWithHeapLimit('5,000 streams on one token all get a change', async ({ server, owner }) => {
  const streams = [];
  while (streams.length < 5000) {
    streams.push(...(await Promise.all(Array.from({ length: 100 }, () => openStream(server, owner)))));
  }
  await addRecord(owner, 'groceries');
  await waitUntil(() => streams.every((stream) => stream.countChanges() > 0));
});

for (const [description, text, status] of [
  ['empty objects', Array(Math.floor(MAX_JSON_BODY_BYTES / 3) - 10).fill({}), 413],
  ['text', `🌮${'x'.repeat(MAX_JSON_BODY_BYTES - 20)}`, 400],
]) {
  testWithHeapLimit(`200 simultaneous bodies full of ${description} are refused`, async ({ owner }) => {
    const body = JSON.stringify({ text });
    const requests = Array.from({ length: 200 }, () => owner.http.post('/groceries').type('json').send(body));
    assert.deepEqual(listStatuses(await Promise.all(requests)), Array(200).fill(status));
  });
}
