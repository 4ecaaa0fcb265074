import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createFamily, getSnapshot } from '../support/accounts';
import { addAdult, addRecord, findRecord, NEW_RECORDS, runPurge, startFileServer } from './helpers';

const server = await startFileServer();
let family, owner;

beforeEach(async () => {
  family = await createFamily(server);
  owner = family.owner;
});

async function purgeAfterDays(dayCount, table, column = 'deleted_at') {
  await server.database.query(`UPDATE ${table} SET ${column} = ${column} - make_interval(days => $1)`, [
    dayCount,
  ]);
  await runPurge(server);
}

async function addDeletedRecord(kind) {
  const { id } = await addRecord(owner, kind);
  await owner.callApi('DELETE', `/${kind}/${id}`);
  return id;
}

for (const kind of Object.keys(NEW_RECORDS)) {
  test(`deleted ${kind} can be restored after 29 days`, async () => {
    const id = await addDeletedRecord(kind);
    await purgeAfterDays(29, kind);
    await owner.http.post(`/${kind}/${id}/restore`).expect(200);
  });

  test(`deleted ${kind} are erased after 30 days, and their ids stay unusable`, async () => {
    const id = await addDeletedRecord(kind);
    await purgeAfterDays(30, kind);
    await assert.rejects(addRecord(owner, kind, { id }), /returned 404/);
    assert.deepEqual(await server.database.query(`SELECT FROM ${kind} WHERE id = $1`, [id]), []);
  });
}

test('only a device that missed a delete gets a full snapshot after the erasure', async () => {
  const { id } = await addRecord(owner, 'groceries');
  const staleCursor = (await getSnapshot(owner)).cursor;
  await owner.callApi('DELETE', `/groceries/${id}`);
  const currentCursor = (await getSnapshot(owner)).cursor;
  await purgeAfterDays(30, 'groceries');
  assert.equal((await getSnapshot(owner, staleCursor)).full, true);
  assert.equal((await getSnapshot(owner, currentCursor)).full, false);
});

test('an event keeps its location text when its place is erased', async () => {
  const place = await addRecord(owner, 'contacts');
  const event = await addRecord(owner, 'events', { placeId: place.id, locationText: '1 Pool Road' });
  await owner.callApi('DELETE', `/contacts/${place.id}`);
  await purgeAfterDays(30, 'contacts');
  assert.deepEqual(await findRecord(owner, 'events', event.id), { ...event, placeId: null });
});

for (const [dayCount, eventCount] of [
  [29, 2],
  [30, 1],
]) {
  test(`an adult who rejoins after ${dayCount} days finds ${eventCount} of their two events`, async () => {
    for (const visibility of ['private', 'family']) await addRecord(family.partner, 'events', { visibility });
    await owner.callApi('DELETE', `/members/${family.memberIds.sam}`);
    await purgeAfterDays(dayCount, 'members', 'left_at');
    await addAdult(server, family, family.partner);
    assert.equal((await getSnapshot(family.partner)).events.length, eventCount);
  });
}

for (const [table, column, dayCount] of [
  ['sign_in_codes', 'expires_at', 1],
  ['invites', 'expires_at', 3],
  ['rate_limit_hits', 'expires_at', 2],
  ['sessions', 'last_seen_at', 181],
]) {
  test(`${table} are purged once they have expired, and no sooner`, async () => {
    await owner.callApi('POST', '/auth/code', { email: owner.user.email });
    await runPurge(server);
    assert.notDeepEqual(await server.database.query(`SELECT FROM ${table}`), []);
    await purgeAfterDays(dayCount, table, column);
    assert.deepEqual(await server.database.query(`SELECT FROM ${table}`), []);
  });
}

test('write ids are purged after 180 days, and the current cursor still continues', async () => {
  const { cursor } = await getSnapshot(owner);
  await purgeAfterDays(181, 'revisions', 'created_at');
  const rows = await server.database.query('SELECT FROM revisions WHERE household_id = $1', [
    family.householdId,
  ]);
  await addRecord(owner, 'groceries');
  assert.deepEqual([rows.length, (await getSnapshot(owner, cursor)).full], [1, false]);
});
