import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createFamily, createKiosk, getSnapshot } from '../support/accounts';
import { addRecord, buildStamp, NEW_RECORDS, startFileServer } from './helpers';

const server = await startFileServer();
let owner, creator, otherViewers;

beforeEach(async () => {
  const family = await createFamily(server);
  ({ owner, partner: creator } = family);
  otherViewers = [owner, await createKiosk(server, family)];
});

/** Runs `action`, and returns the incremental snapshot that each other viewer gets afterwards. */
async function observeChanges(action) {
  const snapshots = await Promise.all(otherViewers.map((viewer) => getSnapshot(viewer)));
  await action();
  return Promise.all(otherViewers.map((viewer, index) => getSnapshot(viewer, snapshots[index].cursor)));
}

async function addSeriesWithSkip(visibility) {
  const id = randomUUID();
  const body = { ...NEW_RECORDS.events, rrule: 'FREQ=WEEKLY', visibility };
  await creator.http.put(`/events/${id}`).set(buildStamp(0)).send(body).expect(200);
  await creator.callApi('PUT', `/events/${id}/exceptions/2027-03-09`);
  return id;
}

async function splitSeries(id, event = {}) {
  const split = { date: '2027-03-16', scope: 'following', event };
  return (await creator.http.post(`/events/${id}/split`).set(buildStamp(1)).send(split).expect(200)).body.id;
}

function setVisibility(id, visibility) {
  return creator.callApi('PUT', `/events/${id}`, { visibility });
}

async function assertOthersSee(expectedIds) {
  for (const viewer of otherViewers) {
    assert.deepEqual(
      (await getSnapshot(viewer)).events.map(({ id }) => id),
      expectedIds,
    );
  }
}

test('a private event and its exceptions are in no full snapshot or export of others', async () => {
  const id = await addSeriesWithSkip('private');
  const bodies = await Promise.all([
    ...otherViewers.map((viewer) => getSnapshot(viewer)),
    owner.callApi('GET', `/households/${owner.householdId}/export`),
  ]);
  assert.ok(!JSON.stringify(bodies).includes(id));
  assert.equal((await getSnapshot(creator)).exceptions.length, 1);
});

test('not even the id of a private event reaches others, through its whole life', async () => {
  let id;
  for (const action of [
    async () => (id = await addSeriesWithSkip('private')),
    () => creator.callApi('DELETE', `/events/${id}/exceptions/2027-03-09`),
    () => splitSeries(id, { visibility: 'family' }),
    () => creator.callApi('DELETE', `/events/${id}`),
    () => creator.callApi('POST', `/events/${id}/restore`),
  ]) {
    assert.ok(!JSON.stringify(await observeChanges(action)).includes(id));
  }
});

test('a family event that turns private reaches others as removed', async () => {
  const id = await addSeriesWithSkip('family');
  for (const { events, exceptions, removed } of await observeChanges(() => setVisibility(id, 'private'))) {
    assert.deepEqual([events, exceptions, removed], [[], [], [{ kind: 'events', id }]]);
  }
});

test('a private event that turns family reaches others with its exceptions', async () => {
  const id = await addSeriesWithSkip('private');
  for (const { events, exceptions } of await observeChanges(() => setVisibility(id, 'family'))) {
    assert.deepEqual([events.length, exceptions.length], [1, 1]);
  }
});

test('a hidden event answers exactly as a missing one does', async () => {
  const { body } = await owner.http.delete(`/events/${randomUUID()}`);
  await owner.http.delete(`/events/${await addSeriesWithSkip('private')}`).expect(404, body);
});

test('only the creator changes the visibility, by edit or by split', async () => {
  const id = await addSeriesWithSkip('family');
  const event = { visibility: 'private' };
  await owner.http.put(`/events/${id}`).send(event).expect(403);
  await owner.http.post(`/events/${id}/split`).send({ date: '2027-03-16', scope: 'one', event }).expect(403);
});

test('a later edit by another adult does not outrank an offline change to private', async () => {
  const id = await addSeriesWithSkip('family');
  await owner.callApi('PUT', `/events/${id}`, { title: 'Diving', visibility: 'family' });
  await creator.http.put(`/events/${id}`).set(buildStamp(1)).send({ visibility: 'private' });
  await assertOthersSee([]);
});

test('parts, and parts of parts, turn private with their series', async () => {
  const id = await addSeriesWithSkip('family');
  await splitSeries(await splitSeries(id));
  await setVisibility(id, 'private');
  await assertOthersSee([]);
});

test('a stale edit does not publish a part whose series has turned private since', async () => {
  const id = await addSeriesWithSkip('family');
  const partId = await splitSeries(id);
  await setVisibility(id, 'private');
  await creator.http.put(`/events/${partId}`).set(buildStamp(2)).send({ visibility: 'family' }).expect(200);
  await assertOthersSee([]);
});

test('a part that was made private stays so when its series turns family', async () => {
  const id = await addSeriesWithSkip('family');
  await splitSeries(id, { visibility: 'private' });
  for (const visibility of ['private', 'family']) await setVisibility(id, visibility);
  await assertOthersSee([id]);
});

test('a deleted private event that a full PUT brings back is still private', async () => {
  const id = await addSeriesWithSkip('private');
  await creator.callApi('DELETE', `/events/${id}`);
  await creator.callApi('PUT', `/events/${id}`, NEW_RECORDS.events);
  await assertOthersSee([]);
});

test('a place that becomes a person is removed from the kiosk only', async () => {
  const { id } = await addRecord(owner, 'contacts');
  const snapshots = await observeChanges(() => owner.callApi('PATCH', `/contacts/${id}`, { kind: 'person' }));
  assert.deepEqual(
    snapshots.map(({ removed }) => removed),
    [[], [{ kind: 'contacts', id }]],
  );
});

test('no snapshot holds an email address', async () => {
  for (const viewer of otherViewers) assert.doesNotMatch(JSON.stringify(await getSnapshot(viewer)), /@/);
});
