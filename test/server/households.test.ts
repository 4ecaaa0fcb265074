import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFamily, createKiosk, createUser, getSnapshot } from '../support/accounts';
import { addRecord, findRecord, listStatuses, NEW_HOUSEHOLD, startFileServer } from './helpers';

const server = await startFileServer();

test('creating a household makes the user its owner and only member', async () => {
  const user = await createUser(server);
  const { household, member } = await user.callApi('POST', '/households', {
    ...NEW_HOUSEHOLD,
    countryCode: 'us',
  });
  assert.deepEqual(household, {
    id: household.id,
    name: 'Test Home',
    timeZone: 'America/New_York',
    ownerId: user.user.id,
    countryCode: 'US',
    kioskLockdown: false,
    kioskPinSet: false,
  });
  assert.equal(member.role, 'owner');
  assert.deepEqual((await getSnapshot({ ...user, householdId: household.id })).members, [member]);
});

test('simultaneous creates make one household', async () => {
  const user = await createUser(server);
  const responses = await Promise.all([1, 2, 3].map(() => user.http.post('/households').send(NEW_HOUSEHOLD)));
  assert.deepEqual(listStatuses(responses), [200, 409, 409]);
});

for (const [field, value] of [
  ['name', ' '],
  ['displayName', 'x'.repeat(31)],
  ['colour', 'red'],
  ['timeZone', 'Mars/Olympus'],
  ['countryCode', 'USA'],
]) {
  test(`an invalid ${field} is refused at its field`, async () => {
    const user = await createUser(server);
    const { body } = await user.http
      .post('/households')
      .send({ ...NEW_HOUSEHOLD, [field]: value })
      .expect(400);
    assert.equal(body.error.field, field);
  });
}

test('a time zone is stored in its standard letter case, and an alias is not renamed', async () => {
  const { owner, householdId } = await createFamily(server);
  const setZone = async (timeZone) =>
    (await owner.callApi('PATCH', `/households/${householdId}`, { timeZone })).timeZone;
  assert.equal(await setZone('europe/lonDON'), 'Europe/London');
  for (const name of ['Asia/Kolkata', 'America/Port_of_Spain', 'UTC'])
    assert.equal(await setZone(name), name);
});

test('a new zone keeps timed events, private ones too, at their wall-clock times', async () => {
  const { owner, partner, householdId } = await createFamily(server);
  await addRecord(partner, 'events', { visibility: 'private' });
  const { cursor } = await getSnapshot(partner);
  await owner.callApi('PATCH', `/households/${householdId}`, { timeZone: 'Europe/London' });
  const [{ start, end }] = (await getSnapshot(partner, cursor)).events;
  assert.deepEqual([start, end], ['2027-03-02T16:00:00.000Z', '2027-03-02T17:00:00.000Z']);
});

test('a new zone leaves all-day events on their days', async () => {
  const { owner, householdId } = await createFamily(server);
  const event = await addRecord(owner, 'events', { allDay: true, start: '2027-03-19', end: '2027-03-21' });
  await owner.callApi('PATCH', `/households/${householdId}`, { timeZone: 'Pacific/Auckland' });
  assert.deepEqual(await findRecord(owner, 'events', event.id), event);
});

test('an event that is restored after a zone change has its wall-clock time', async () => {
  const { owner, householdId } = await createFamily(server);
  const { id } = await addRecord(owner, 'events');
  await owner.callApi('DELETE', `/events/${id}`);
  await owner.callApi('PATCH', `/households/${householdId}`, { timeZone: 'Europe/London' });
  assert.equal((await owner.callApi('POST', `/events/${id}/restore`)).start, '2027-03-02T16:00:00.000Z');
});

test('handing over ownership moves the rights of the owner', async () => {
  const { owner, partner, householdId } = await createFamily(server);
  await owner.callApi('PATCH', `/households/${householdId}`, { ownerId: partner.user.id });
  await owner.http.post('/invites').expect(403);
  await partner.http.post('/invites').expect(200);
});

test('ownership cannot go to a stranger or a removed adult', async () => {
  const { owner, partner, householdId, memberIds } = await createFamily(server);
  await owner.callApi('DELETE', `/members/${memberIds.sam}`);
  for (const { user } of [partner, await createUser(server)]) {
    await owner.http.patch(`/households/${householdId}`).send({ ownerId: user.id }).expect(400);
  }
});

test('a sole adult deletes the household with its content and kiosks', async () => {
  const family = await createFamily(server);
  const { owner, householdId, memberIds } = family;
  const kiosk = await createKiosk(server, family);
  await addRecord(owner, 'events', { placeId: (await addRecord(owner, 'contacts')).id });
  const chore = await addRecord(owner, 'chores', { assigneeId: memberIds.mia });
  await owner.callApi('POST', `/chores/${chore.id}/completions`, { date: chore.dueDate });
  await owner.callApi('DELETE', `/members/${memberIds.sam}`);
  await owner.http.delete(`/households/${householdId}`).expect(204);
  assert.equal((await owner.callApi('GET', '/me')).householdId, null);
  await kiosk.http.get(`/households/${householdId}/snapshot`).expect(401);
  assert.deepEqual(
    await server.database.query('SELECT FROM events WHERE household_id = $1', [householdId]),
    [],
  );
});
