import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createFamily, createUser, getSnapshot } from '../support/accounts';
import {
  addRecord,
  holdLock,
  listStatuses,
  PROFILE,
  startFileServer,
  waitForBlockedQueries,
} from './helpers';

const server = await startFileServer();
let family, invite, guest;

beforeEach(async () => {
  [family, guest] = await Promise.all([createFamily(server), createUser(server)]);
  invite = await family.owner.callApi('POST', '/invites');
});

function sendJoinRequest(user, code = invite.code) {
  return user.http.post(`/invites/${encodeURIComponent(code)}/join`).send(PROFILE);
}

test('an invite has eight characters without look-alikes, a link and 48 hours', () => {
  assert.match(invite.code, /^[2-9AC-HJKMNP-RTV-Y]{8}$/);
  assert.equal(invite.url, `${server.url}/app/join/${invite.code}`);
  assert.equal(Math.round((Date.parse(invite.expiresAt) - Date.now()) / 3_600_000), 48);
});

test('looking an invite up shows the household name only', async () => {
  await guest.http.get(`/invites/${invite.code}`).expect(200, { householdName: 'The Riveras' });
});

test('joining adds an adult who sees the same grocery list', async () => {
  const item = await addRecord(family.owner, 'groceries');
  const { household, member } = (await sendJoinRequest(guest).expect(200)).body;
  assert.deepEqual([member.role, member.name, member.userId], ['adult', 'Robin', guest.user.id]);
  assert.deepEqual((await getSnapshot({ ...guest, householdId: household.id })).groceries, [item]);
});

test('a code ignores case, spaces and dashes', async () => {
  await sendJoinRequest(guest, ` ${invite.code.slice(0, 4)}-${invite.code.slice(4).toLowerCase()} `).expect(
    200,
  );
});

const SPENDING_ACTIONS = {
  used: async () => sendJoinRequest(await createUser(server)).expect(200),
  expired: () => server.database.query('UPDATE invites SET expires_at = now()'),
  cancelled: () => family.owner.callApi('DELETE', `/invites/${invite.code}`),
};

for (const [state, spendInvite] of Object.entries(SPENDING_ACTIONS)) {
  test(`an invite that is ${state} answers 410`, async () => {
    await spendInvite();
    await guest.http.get(`/invites/${invite.code}`).expect(410);
    assert.equal((await sendJoinRequest(guest).expect(410)).body.error.message, 'Invite no longer valid');
  });
}

test('of five users who join at once, one succeeds', async () => {
  const users = await Promise.all([1, 2, 3, 4, 5].map(() => createUser(server)));
  const responses = await Promise.all(users.map((user) => sendJoinRequest(user)));
  assert.deepEqual(listStatuses(responses), [200, 410, 410, 410, 410]);
});

test('a user who joins two households at once ends up in one', async () => {
  const otherInvite = await (await createFamily(server)).owner.callApi('POST', '/invites');
  const responses = await Promise.all([sendJoinRequest(guest), sendJoinRequest(guest, otherInvite.code)]);
  assert.deepEqual(listStatuses(responses), [200, 409]);
});

test('a refused join does not spend the invite', async () => {
  await sendJoinRequest(family.partner).expect(409);
  await sendJoinRequest(guest).expect(200);
});

test('the owner of another household cannot cancel an invite', async () => {
  await (await createFamily(server)).owner.callApi('DELETE', `/invites/${invite.code}`);
  await sendJoinRequest(guest).expect(200);
});

test('a removed former owner cannot rejoin with a code that they kept', async () => {
  const { owner, partner, householdId, memberIds } = family;
  await owner.callApi('PATCH', `/households/${householdId}`, { ownerId: partner.user.id });
  await partner.callApi('DELETE', `/members/${memberIds.alex}`);
  await sendJoinRequest(owner).expect(410);
});

test('an invite that is requested while its household is being deleted answers 404', async () => {
  const commit = await holdLock(server.database, 'DELETE FROM households WHERE id = $1', [
    family.householdId,
  ]);
  await Promise.all([
    family.owner.http.post('/invites').expect(404),
    waitForBlockedQueries(server.database, 1).finally(commit),
  ]);
});

test('after 20 wrong codes in an hour even a right one answers 429', async () => {
  for (let index = 0; index < 20; index++) await guest.http.get('/invites/AAAAAAAA').expect(410);
  await sendJoinRequest(guest).expect(429).expect('Retry-After', /^\d+$/);
});
