import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays } from '@fridgeside/shared/dates/days';
import { createFamily, createKiosk, getSnapshot } from '../support/accounts';
import { addRecord, holdLock, runPurge, startFileServer, waitForBlockedQueries } from './helpers';

const TODAY = new Date().toISOString().slice(0, 10);

const server = await startFileServer();
let family, owner, partner;

beforeEach(async () => {
  family = await createFamily(server);
  ({ owner, partner } = family);
});

async function getCursor(actor = owner) {
  return (await getSnapshot(actor)).cursor;
}

test('a snapshot without a cursor is full', async () => {
  const snapshot = await owner.callApi('GET', `/households/${family.householdId}/snapshot`);
  assert.deepEqual([snapshot.full, snapshot.members.length, snapshot.removed], [true, 4, []]);
  assert.equal(new Date(snapshot.serverTime).toISOString(), snapshot.serverTime);
});

test('an unchanged snapshot has the same cursor and every list, empty', async () => {
  const fullSnapshot = await getSnapshot(owner);
  const snapshot = await getSnapshot(owner, fullSnapshot.cursor);
  assert.deepEqual(snapshot, { ...fullSnapshot, full: false, members: [], serverTime: snapshot.serverTime });
});

test('a snapshot holds only what changed after the cursor', async () => {
  await addRecord(owner, 'chores');
  const { id } = await addRecord(owner, 'groceries');
  const cursor = await getCursor();
  await partner.callApi('DELETE', `/groceries/${id}`);
  const item = await addRecord(partner, 'groceries');
  const { full, chores, groceries, removed } = await getSnapshot(owner, cursor);
  assert.deepEqual([full, chores, groceries, removed], [false, [], [item], [{ kind: 'groceries', id }]]);
});

const CHILD_KINDS = [
  ['events', 'exceptions', (id) => owner.callApi('PUT', `/events/${id}/exceptions/${TODAY}`)],
  ['chores', 'completions', (id) => owner.callApi('POST', `/chores/${id}/completions`, { date: TODAY })],
];

for (const [parentKind, kind, addChild] of CHILD_KINDS) {
  test(`removed ${kind} are named by parent and date`, async () => {
    const { id } = await addRecord(owner, parentKind);
    await addChild(id);
    const cursor = await getCursor();
    await owner.callApi('DELETE', `/${parentKind}/${id}/${kind}/${TODAY}`);
    assert.deepEqual((await getSnapshot(owner, cursor)).removed, [{ kind, id: `${id}:${TODAY}` }]);
  });

  test(`${kind} are hidden with their parent and sent again when it comes back`, async () => {
    const { id } = await addRecord(owner, parentKind);
    const child = await addChild(id);
    await owner.callApi('DELETE', `/${parentKind}/${id}`);
    const snapshot = await getSnapshot(owner);
    assert.deepEqual(snapshot[kind], []);
    await owner.callApi('POST', `/${parentKind}/${id}/restore`);
    assert.deepEqual((await getSnapshot(owner, snapshot.cursor))[kind], [child]);
  });
}

const BAD_CURSORS = {
  malformed: () => 'not a cursor\0',
  'out of range': async () => (await getCursor()).replace(/^\d+/, '9'.repeat(30)),
  'from another adult': () => getCursor(partner),
  'from a kiosk': async () => getCursor(await createKiosk(server, family)),
  'from another household': async () => getCursor((await createFamily(server)).owner),
  'too old': async () => {
    const cursor = await getCursor();
    await addRecord(owner, 'chores');
    await server.database.query(`UPDATE revisions SET created_at = now() - interval '181 days'`);
    await runPurge(server);
    return cursor;
  },
};

for (const [description, createCursor] of Object.entries(BAD_CURSORS)) {
  test(`a cursor that is ${description} gets a full snapshot`, async () => {
    const item = await addRecord(owner, 'groceries');
    const { full, rolledBack, groceries } = await getSnapshot(owner, await createCursor());
    assert.deepEqual([full, rolledBack, groceries], [true, false, [item]]);
  });
}

test('a full snapshot leaves out old completions of repeating chores only', async () => {
  const [oldDate, recentDate] = [addDays(TODAY, -95), addDays(TODAY, -90)];
  const dailyChore = await addRecord(owner, 'chores', { repeat: 'daily' });
  const singleChore = await addRecord(owner, 'chores');
  const tickChore = ({ id }, date) => owner.callApi('POST', `/chores/${id}/completions`, { date });
  await tickChore(dailyChore, oldDate);
  const expected = [await tickChore(dailyChore, recentDate), await tickChore(singleChore, oldDate)];
  assert.deepEqual(new Set((await getSnapshot(owner)).completions), new Set(expected));
});

test('a transaction that commits late is not missed', async () => {
  const { id } = await addRecord(owner, 'groceries');
  const commit = await holdLock(server.database, 'SELECT FROM groceries WHERE id = $1 FOR UPDATE', [id]);
  const slowWrite = owner.callApi('PATCH', `/groceries/${id}`, { text: 'Slow' });
  await waitForBlockedQueries(server.database, 1);
  const laterWrite = addRecord(partner, 'chores');
  await waitForBlockedQueries(server.database, 2);
  const cursor = await getCursor();
  await commit();
  const [item, chore] = await Promise.all([slowWrite, laterWrite]);
  const { groceries, chores } = await getSnapshot(owner, cursor);
  assert.deepEqual([groceries, chores], [[item], [chore]]);
});

test('a snapshot during splits never shows a part without its skip', async () => {
  const { id } = await addRecord(owner, 'events', { rrule: 'FREQ=DAILY' });
  const splitAndRead = async (_, index) => {
    const split = { date: addDays('2027-03-03', index), scope: 'one', event: {} };
    const [snapshot] = await Promise.all([
      getSnapshot(partner),
      owner.callApi('POST', `/events/${id}/split`, split),
    ]);
    assert.equal(snapshot.events.length - 1, snapshot.exceptions.length);
  };
  await Promise.all(Array.from({ length: 30 }, splitAndRead));
});
