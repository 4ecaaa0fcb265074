import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createFamily, getSnapshot } from '../support/accounts';
import { buildStamp, findRecord, listStatuses, NEW_RECORDS, startFileServer } from './helpers';

const TEXT_FIELDS = { events: 'title', chores: 'title', groceries: 'text', contacts: 'name' };
const DATE = '2027-03-09';

const server = await startFileServer();
let owner;

beforeEach(async () => {
  ({ owner } = await createFamily(server));
});

/** supertest sends the request when it is awaited. */
function buildWrite(minute, method, path, body) {
  return owner.http[method](path).set(buildStamp(minute)).send(body);
}

function buildEdit(minute, kind, id, changes) {
  return buildWrite(minute, kind === 'events' ? 'put' : 'patch', `/${kind}/${id}`, changes);
}

async function createAtMinuteZero(kind, fields = {}) {
  const id = randomUUID();
  const [method, path] = kind === 'events' ? ['put', `/events/${id}`] : ['post', `/${kind}`];
  await buildWrite(0, method, path, { ...NEW_RECORDS[kind], ...fields, id }).expect(200);
  return id;
}

/** Runs the test twice. `sendBoth` sends its two writes in the given order, then in reverse. */
function testBothOrders(title, runTest) {
  const sendInOrder = async (first, second) => [await first, await second];
  test(`${title}, in edit order`, () => runTest(sendInOrder));
  test(`${title}, in reverse order`, () => runTest((older, newer) => sendInOrder(newer, older)));
}

for (const [kind, field] of Object.entries(TEXT_FIELDS)) {
  testBothOrders(`${kind}: the later edit of a field wins`, async (sendBoth) => {
    const id = await createAtMinuteZero(kind);
    await sendBoth(
      buildEdit(1, kind, id, { [field]: 'Older' }),
      buildEdit(2, kind, id, { [field]: 'Newer' }),
    );
    assert.equal((await findRecord(owner, kind, id))[field], 'Newer');
  });

  testBothOrders(`${kind}: a later edit wins over a delete`, async (sendBoth) => {
    const id = await createAtMinuteZero(kind);
    await sendBoth(
      buildWrite(1, 'delete', `/${kind}/${id}`).expect(204),
      buildEdit(2, kind, id, { [field]: 'Kept' }),
    );
    assert.equal((await findRecord(owner, kind, id))[field], 'Kept');
  });

  testBothOrders(`${kind}: a later delete wins over an edit`, async (sendBoth) => {
    const id = await createAtMinuteZero(kind);
    await sendBoth(buildEdit(1, kind, id, { [field]: 'Stale' }), buildWrite(2, 'delete', `/${kind}/${id}`));
    assert.equal(await findRecord(owner, kind, id), undefined);
  });

  test(`${kind}: an edit that is older than the delete answers 404`, async () => {
    const id = await createAtMinuteZero(kind);
    await buildWrite(2, 'delete', `/${kind}/${id}`);
    await buildEdit(1, kind, id, NEW_RECORDS[kind]).expect(404);
  });

  test(`${kind}: a restore brings the content back unchanged`, async () => {
    const id = await createAtMinuteZero(kind);
    const record = await findRecord(owner, kind, id);
    await owner.callApi('DELETE', `/${kind}/${id}`);
    const { updatedAt } = await owner.callApi('POST', `/${kind}/${id}/restore`);
    assert.deepEqual(await findRecord(owner, kind, id), { ...record, updatedAt });
  });
}

testBothOrders('edits of different fields both survive', async (sendBoth) => {
  const id = await createAtMinuteZero('groceries');
  await sendBoth(
    buildEdit(1, 'groceries', id, { sortKey: 'Zz' }),
    buildEdit(2, 'groceries', id, { checked: true }),
  );
  const { sortKey, checked } = await findRecord(owner, 'groceries', id);
  assert.deepEqual([sortKey, checked], ['Zz', true]);
});

testBothOrders('the later dinner wins', async (sendBoth) => {
  const path = `/meals/${DATE}`;
  await sendBoth(
    buildWrite(1, 'put', path, { dinner: 'Soup' }),
    buildWrite(2, 'put', path, { dinner: 'Tacos' }),
  );
  assert.equal((await getSnapshot(owner)).meals[0].dinner, 'Tacos');
});

testBothOrders('a later untick wins over a tick', async (sendBoth) => {
  const path = `/chores/${await createAtMinuteZero('chores')}/completions`;
  await sendBoth(buildWrite(1, 'post', path, { date: DATE }), buildWrite(2, 'delete', `${path}/${DATE}`));
  assert.deepEqual((await getSnapshot(owner)).completions, []);
});

testBothOrders('a later skip wins over bringing the occurrence back', async (sendBoth) => {
  const path = `/events/${await createAtMinuteZero('events', { rrule: 'FREQ=DAILY' })}/exceptions/${DATE}`;
  await sendBoth(buildWrite(1, 'delete', path), buildWrite(2, 'put', path));
  assert.equal((await getSnapshot(owner)).exceptions.length, 1);
});

for (const [description, changes, survives] of [
  ['unchecking', { checked: false }, true],
  ['checking', { checked: true }, false],
  ['moving', { sortKey: 'b0' }, false],
]) {
  testBothOrders(
    `${description} an item after a clear ${survives ? 'keeps' : 'does not keep'} it`,
    async (sendBoth) => {
      const id = await createAtMinuteZero('groceries', { checked: true });
      await sendBoth(
        buildWrite(1, 'post', '/groceries/clear', { ids: [id] }),
        buildEdit(2, 'groceries', id, changes),
      );
      assert.equal((await findRecord(owner, 'groceries', id)) !== undefined, survives);
    },
  );
}

test('the timing fields of an event share one stamp', async () => {
  const id = await createAtMinuteZero('events');
  await buildEdit(2, 'events', id, { end: '2027-03-02T23:00:00Z' });
  const { rrule, notes } = (await buildEdit(1, 'events', id, { rrule: 'FREQ=DAILY', notes: 'Kept' })).body;
  assert.deepEqual([rrule, notes], [null, 'Kept']);
});

test('an edit with an equal stamp applies', async () => {
  const id = await createAtMinuteZero('groceries');
  assert.equal((await buildEdit(0, 'groceries', id, { text: 'Oats' })).body.text, 'Oats');
});

test('a stamp in the future is capped at now', async () => {
  await owner.http
    .put(`/meals/${DATE}`)
    .set('X-Edited-At', '9000-01-01T00:00:00Z')
    .send({ dinner: 'Soup' })
    .expect(200);
  assert.equal((await owner.callApi('PUT', `/meals/${DATE}`, { dinner: 'Tacos' })).dinner, 'Tacos');
});

test('a POST does not create a deleted id afresh', async () => {
  const id = await createAtMinuteZero('groceries');
  await owner.callApi('DELETE', `/groceries/${id}`);
  await owner.http.post('/groceries').send({ id, text: 'Milk' }).expect(404);
});

function addWithWriteId(actor, writeId, text = 'Milk') {
  return actor.http.post('/groceries').set('X-Write-Id', writeId).send({ text });
}

test('a repeated write id answers 204 and changes nothing', async () => {
  const writeId = randomUUID();
  await addWithWriteId(owner, writeId).expect(200);
  const { cursor } = await getSnapshot(owner);
  await addWithWriteId(owner, writeId).expect(204);
  assert.equal((await getSnapshot(owner)).cursor, cursor);
});

test('simultaneous copies of a write apply once', async () => {
  const writeId = randomUUID();
  assert.deepEqual(
    listStatuses(await Promise.all([1, 2, 3].map(() => addWithWriteId(owner, writeId)))),
    [200, 204, 204],
  );
});

test('a refused write does not use up its id', async () => {
  const writeId = randomUUID();
  await addWithWriteId(owner, writeId, '').expect(400);
  await addWithWriteId(owner, writeId).expect(200);
});

test('a write id of another household is no replay', async () => {
  const writeId = randomUUID();
  await addWithWriteId((await createFamily(server)).owner, writeId).expect(200);
  await addWithWriteId(owner, writeId).expect(200);
});
