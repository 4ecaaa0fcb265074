import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { getNetworkKey } from '@fridgeside/server/services/addresses';
import { MAX_JSON_BODY_BYTES, RECORD_LIMITS } from '@fridgeside/shared/limits';
import { addSampleContent } from '../../dev/server/sampleContent';
import { createFamily, getSnapshot } from '../support/accounts';
import { addRecord, runPurge, startFileServer } from './helpers';
import { sendRequest } from './routeTable';

const LONG_NOTES = { notes: 'x'.repeat(10_000) };

const server = await startFileServer();
let family, owner;

beforeEach(async () => {
  family = await createFamily(server);
  owner = family.owner;
});

/** The default leaves room for one event with LONG_NOTES. */
function setQuota(byteCount = 20_000) {
  return server.database.query('UPDATE households SET max_content_bytes = $2 WHERE id = $1', [
    family.householdId,
    byteCount,
  ]);
}

async function addDeletedEvent() {
  const { id } = await addRecord(owner, 'events', LONG_NOTES);
  await owner.callApi('DELETE', `/events/${id}`);
  return id;
}

test('a body over the size limit answers 413', async () => {
  await owner.http
    .post('/groceries')
    .send({ text: 'x'.repeat(MAX_JSON_BODY_BYTES) })
    .expect(413);
});

test('a body with too many values answers 413, however they are nested', async () => {
  const body = `{"text":"Milk","extra":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
  await owner.http.post('/groceries').type('json').send(body).expect(413);
});

test('the size limit applies to a compressed body after inflation', async () => {
  const body = gzipSync(JSON.stringify({ text: 'x'.repeat(10_000_000) }));
  const request = { method: 'POST', path: '/groceries', body, headers: { 'content-encoding': 'gzip' } };
  assert.equal((await sendRequest(server, owner, request)).status, 413);
});

test('a full household refuses a new record', async () => {
  await setQuota();
  await addRecord(owner, 'events', LONG_NOTES);
  await assert.rejects(addRecord(owner, 'events', LONG_NOTES), /413.*household_full/);
});

test('neither an edit, a split nor a restore gets around the quota', async () => {
  await setQuota();
  const deletedId = await addDeletedEvent();
  const [smallEvent, largeEvent] = [
    await addRecord(owner, 'events'),
    await addRecord(owner, 'events', LONG_NOTES),
  ];
  await owner.http.put(`/events/${smallEvent.id}`).send(LONG_NOTES).expect(413);
  await owner.http
    .post(`/events/${largeEvent.id}/split`)
    .send({ date: '2027-03-02', scope: 'one', event: {} })
    .expect(413);
  await owner.http.post(`/events/${deletedId}/restore`).expect(413);
});

test('text counts at its escaped size', async () => {
  await setQuota();
  await assert.rejects(addRecord(owner, 'events', { notes: '\u0001'.repeat(5000) }), /413/);
});

test('a household over its quota can still tick, hide, delete and remove members', async () => {
  const [item, chore, event] = await Promise.all(
    ['groceries', 'chores', 'events'].map((kind) => addRecord(owner, kind)),
  );
  await setQuota(1);
  await owner.http.patch(`/groceries/${item.id}`).send({ checked: true }).expect(200);
  await owner.http.post(`/chores/${chore.id}/completions`).send({ date: chore.dueDate }).expect(200);
  await owner.http.put(`/events/${event.id}`).send({ visibility: 'private' }).expect(200);
  await owner.http.delete(`/events/${event.id}`).expect(204);
  await family.partner.http.delete('/me').expect(204);
});

test('deleted content is bounded too, and the purge then frees it after an hour', async () => {
  await setQuota();
  for (let index = 0; index < 5; index++) await addDeletedEvent();
  await assert.rejects(addDeletedEvent(), /413/);
  await server.database.query(`UPDATE events SET deleted_at = deleted_at - interval '1 hour'`);
  await runPurge(server);
  await assert.doesNotReject(addDeletedEvent());
});

test('the counted size is close to the size of the snapshot', async () => {
  await addSampleContent(family, Date.now());
  const snapshot = await getSnapshot(owner);
  const rows = await server.database.query(
    `SELECT kind, live_bytes / live_count AS "bytesPerRecord" FROM record_usage
     WHERE household_id = $1 AND kind IN ('events', 'chores', 'groceries', 'meals', 'contacts')`,
    [family.householdId],
  );
  assert.equal(rows.length, 5);
  for (const { kind, bytesPerRecord } of rows) {
    const ratio =
      (bytesPerRecord * snapshot[kind].length) / Buffer.byteLength(JSON.stringify(snapshot[kind]));
    assert.ok(ratio > 0.9 && ratio < 1.25, `${kind}: ${ratio}`);
  }
});

test('the recorded usage equals the rows after every kind of change', async () => {
  const [renamed, cleared, restored, erased] = await Promise.all(
    [1, 2, 3, 4].map(() => addRecord(owner, 'groceries', { checked: true })),
  );
  await owner.callApi('PATCH', `/groceries/${renamed.id}`, { text: 'Oat milk 🥛' });
  await owner.callApi('POST', '/groceries/clear', { ids: [cleared.id, restored.id, erased.id] });
  await owner.callApi('POST', `/groceries/${restored.id}/restore`);
  await server.database.query('DELETE FROM groceries WHERE id = $1', [erased.id]);
  const [recorded, expected] = await server.database.query(
    `SELECT live_count, live_bytes, total_bytes FROM record_usage WHERE household_id = $1 AND kind = 'groceries'
     UNION ALL
     SELECT 2, sum(byte_count) FILTER (WHERE deleted_at IS NULL), sum(byte_count)
     FROM groceries WHERE household_id = $1`,
    [family.householdId],
  );
  assert.deepEqual(recorded, expected);
});

test('the count limit refuses a new record and a restored one', async () => {
  const deletedId = await addDeletedEvent();
  await server.database.query(
    `UPDATE record_usage SET live_count = $2 WHERE household_id = $1 AND kind = 'events'`,
    [family.householdId, RECORD_LIMITS.events],
  );
  await assert.rejects(addRecord(owner, 'events'), /413.*too_many_records/);
  await owner.http.post(`/events/${deletedId}/restore`).expect(413);
});

test('removing a member makes room for another at the member limit', async () => {
  const addChild = () => owner.http.post('/members').send({ name: 'Ada', colour: '#112233' });
  for (let count = 4; count < RECORD_LIMITS.members; count++) await addChild().expect(200);
  await addChild().expect(413);
  await owner.callApi('DELETE', `/members/${family.memberIds.mia}`);
  await addChild().expect(200);
});

test('addresses of one client share a rate limit', () => {
  for (const addresses of [
    ['2001:db8:1:2::1', '2001:DB8:1:2:ffff:0:0:9', '[2001:db8:1:2::7]:443'],
    ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.1:50123'],
  ]) {
    assert.equal(new Set(addresses.map(getNetworkKey)).size, 1);
  }
});

test('different clients have separate rate limits', () => {
  const addresses = ['2001:db8:1:2::1', '2001:db8:1:3::1', '::ffff:192.0.2.1', '::ffff:192.0.2.2'];
  assert.equal(new Set(addresses.map(getNetworkKey)).size, addresses.length);
});
