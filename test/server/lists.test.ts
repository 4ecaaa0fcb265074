import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createFamily, getSnapshot } from '../support/accounts';
import { addRecord, findRecord, NEW_RECORDS, startFileServer } from './helpers';

const DATE = NEW_RECORDS.chores.dueDate;

const server = await startFileServer();
let owner, partner, memberIds;

beforeEach(async () => {
  ({ owner, partner, memberIds } = await createFamily(server));
});

for (const kind of ['chores', 'groceries', 'contacts']) {
  test(`POST /${kind} without an id gets one and answers with the stored record`, async () => {
    const record = await owner.callApi('POST', `/${kind}`, NEW_RECORDS[kind]);
    assert.deepEqual(await findRecord(partner, kind, record.id), record);
  });

  test(`POST /${kind} cannot take an id of another household`, async () => {
    const { id } = await addRecord((await createFamily(server)).owner, kind);
    await owner.http
      .post(`/${kind}`)
      .send({ ...NEW_RECORDS[kind], id })
      .expect(404);
  });
}

test('a chore for an unknown member is kept, unassigned', async () => {
  assert.equal((await addRecord(owner, 'chores', { assigneeId: randomUUID() })).assigneeId, null);
});

test('a completion is by the assignee unless it names another member', async () => {
  const { id } = await addRecord(owner, 'chores', { assigneeId: memberIds.mia });
  const tickChore = async (doneBy) =>
    (await owner.callApi('POST', `/chores/${id}/completions`, { date: DATE, doneBy })).doneBy;
  assert.deepEqual([await tickChore(), await tickChore(memberIds.leo)], [memberIds.mia, memberIds.leo]);
});

test('two devices that tick the same chore make one completion', async () => {
  const { id } = await addRecord(owner, 'chores');
  await Promise.all(
    [owner, partner].map((actor) => actor.callApi('POST', `/chores/${id}/completions`, { date: DATE })),
  );
  assert.equal((await getSnapshot(owner)).completions.length, 1);
});

test('a grocery item without a sortKey goes last in byte order', async () => {
  for (const sortKey of ['a5', 'Zz']) await addRecord(owner, 'groceries', { sortKey });
  assert.ok((await addRecord(owner, 'groceries')).sortKey > 'a5');
});

test('simultaneous adds all persist, with distinct keys', async () => {
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => addRecord(index % 2 ? owner : partner, 'groceries')),
  );
  assert.equal(new Set((await getSnapshot(owner)).groceries.map(({ sortKey }) => sortKey)).size, 20);
});

test('two grocery items can have the same key', async () => {
  for (const actor of [owner, partner]) await addRecord(actor, 'groceries', { sortKey: 'a0' });
  assert.deepEqual(
    (await getSnapshot(owner)).groceries.map(({ sortKey }) => sortKey),
    ['a0', 'a0'],
  );
});

test('clearing deletes only the listed items that are still checked', async () => {
  const listedItem = await addRecord(owner, 'groceries', { checked: true });
  const uncheckedItem = await addRecord(owner, 'groceries', { text: 'Unchecked' });
  await addRecord(owner, 'groceries', { text: 'Unlisted', checked: true });
  await owner.http
    .post('/groceries/clear')
    .send({ ids: [listedItem.id, uncheckedItem.id, randomUUID()] })
    .expect(204);
  assert.deepEqual((await getSnapshot(owner)).groceries.map(({ text }) => text).sort(), [
    'Unchecked',
    'Unlisted',
  ]);
});

test('an item that two devices clear counts as one purchase', async () => {
  const { id } = await addRecord(owner, 'groceries', { checked: true });
  for (const actor of [owner, partner]) await actor.callApi('POST', '/groceries/clear', { ids: [id] });
  assert.deepEqual(
    (await getSnapshot(owner)).purchases.map(({ text, purchaseCount }) => [text, purchaseCount]),
    [['Milk', 1]],
  );
});

test('a day has one dinner, trimmed, by its last author', async () => {
  await owner.callApi('PUT', `/meals/${DATE}`, { dinner: 'Soup' });
  const meal = await partner.callApi('PUT', `/meals/${DATE}`, { dinner: ' Tacos ' });
  assert.deepEqual([meal.dinner, meal.updatedBy], ['Tacos', partner.user.id]);
  assert.deepEqual((await getSnapshot(owner)).meals, [meal]);
});

for (const [description, dinner, status] of [
  ['no text', '', 200],
  ['79 letters and an emoji', `${'a'.repeat(79)}🌮`, 200],
  ['80 family emoji', '👨‍👩‍👧‍👦'.repeat(80), 200],
  ['81 letters', 'a'.repeat(81), 400],
  ['one letter with 5,000 combining marks', `a${'\u0301'.repeat(5000)}`, 400],
  ['an unpaired surrogate', 'a\ud800', 400],
]) {
  test(`a dinner of ${description} answers ${status}`, async () => {
    await owner.http.put(`/meals/${DATE}`).send({ dinner }).expect(status);
    assert.equal((await getSnapshot(owner)).meals[0]?.dinner, status === 200 ? dinner : undefined);
  });
}

test('a dinner on 30 February is refused', async () => {
  await owner.http.put('/meals/2027-02-30').send({ dinner: 'Soup' }).expect(400);
});

test('a place keeps its coordinates exactly', async () => {
  const { id } = await addRecord(owner, 'contacts', { lat: 40.748817123456, lng: -180 });
  const { lat, lng } = await findRecord(owner, 'contacts', id);
  assert.deepEqual([lat, lng], [40.748817123456, -180]);
});

test('text that looks like SQL, JSON or HTML comes back unchanged', async () => {
  const note = `'); DROP TABLE contacts; -- "}],"removed":[ \\u0000 $1 <script>\u2028\u0001.`;
  const { id } = await addRecord(owner, 'contacts', { note });
  assert.equal((await findRecord(owner, 'contacts', id)).note, note);
});
