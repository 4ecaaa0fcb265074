import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getAssigneeId } from '@fridgeside/shared/chores/schedule';
import { addDays, listDates } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import { createFamily, getSnapshot } from '../support/accounts';
import { addAdult, addRecord, findRecord, NEW_HOUSEHOLD, startFileServer } from './helpers';

const TODAY = getZonedDate(Date.now(), NEW_HOUSEHOLD.timeZone);

const server = await startFileServer();
let family, owner, partner, memberIds;

beforeEach(async () => {
  family = await createFamily(server);
  ({ owner, partner, memberIds } = family);
});

function removeMember(id) {
  return owner.http.delete(`/members/${id}`).expect(204);
}

test('a new member is a child, whatever role and user the body names', async () => {
  const body = { name: ' Ada ', colour: '#112233', role: 'owner', userId: partner.user.id };
  const { name, role, userId, active } = await owner.callApi('POST', '/members', body);
  assert.deepEqual([name, role, userId, active], ['Ada', 'child', null, true]);
});

test('an adult edits their own name but not their role', async () => {
  const member = await partner.callApi('PATCH', `/members/${memberIds.sam}`, {
    name: 'Sammy',
    role: 'owner',
  });
  assert.deepEqual([member.name, member.role], ['Sammy', 'adult']);
});

test('an adult who leaves stays as an inactive member', async () => {
  await partner.http.delete(`/members/${memberIds.sam}`).expect(204);
  assert.equal((await partner.callApi('GET', '/me')).householdId, null);
  assert.equal((await findRecord(owner, 'members', memberIds.sam)).active, false);
});

test('the owner can leave only after handing over', async () => {
  await owner.http.delete(`/members/${memberIds.alex}`).expect(409);
  await owner.callApi('PATCH', `/households/${family.householdId}`, { ownerId: partner.user.id });
  await removeMember(memberIds.alex);
});

test('removing a member unassigns their open chores and leaves the done ones', async () => {
  const openChore = await addRecord(owner, 'chores', { assigneeId: memberIds.mia });
  const doneChore = await addRecord(owner, 'chores', { assigneeId: memberIds.mia });
  await owner.callApi('POST', `/chores/${doneChore.id}/completions`, { date: doneChore.dueDate });
  const { cursor } = await getSnapshot(partner);
  await removeMember(memberIds.mia);
  assert.deepEqual((await getSnapshot(partner, cursor)).chores, [{ ...openChore, assigneeId: null }]);
});

/** A daily chore that started with Mia's turn, followed by Leo's and Sam's. */
function addRotatingChore(elapsedDayCount) {
  const rotationIds = [memberIds.mia, memberIds.leo, memberIds.sam];
  return addRecord(owner, 'chores', {
    repeat: 'daily',
    dueDate: addDays(TODAY, -elapsedDayCount),
    rotationIds,
  });
}

async function listNextAssignees(choreId, from) {
  const chore = await findRecord(owner, 'chores', choreId);
  return listDates(from, 3).map((date) => getAssigneeId(chore, date));
}

test('removing a member from a rotation leaves today’s turn with the member who has it', async () => {
  const { id } = await addRotatingChore(1);
  await removeMember(memberIds.mia);
  assert.deepEqual(await listNextAssignees(id, TODAY), [memberIds.leo, memberIds.sam, memberIds.leo]);
});

test('a removed member’s open turn passes to the next member', async () => {
  const { id } = await addRotatingChore(4);
  await removeMember(memberIds.leo);
  assert.deepEqual(await listNextAssignees(id, TODAY), [memberIds.sam, memberIds.mia, memberIds.sam]);
});

test('a removed member’s completed turn does not count as the next member’s', async () => {
  const { id } = await addRotatingChore(0);
  await owner.callApi('POST', `/chores/${id}/completions`, { date: TODAY });
  await removeMember(memberIds.mia);
  assert.deepEqual(await listNextAssignees(id, addDays(TODAY, 1)), [
    memberIds.leo,
    memberIds.sam,
    memberIds.leo,
  ]);
});

test('removing a member takes them out of events, including the private events of others', async () => {
  const fields = { memberIds: [memberIds.mia, memberIds.leo], visibility: 'private' };
  const { id } = await addRecord(partner, 'events', fields);
  await removeMember(memberIds.mia);
  assert.deepEqual((await findRecord(partner, 'events', id)).memberIds, [memberIds.leo]);
});

test('a removed member cannot be edited', async () => {
  await removeMember(memberIds.mia);
  await owner.http.patch(`/members/${memberIds.mia}`).send({ name: 'Back' }).expect(404);
});

test('the private events of a removed adult are hidden until they rejoin', async () => {
  const event = await addRecord(partner, 'events', { visibility: 'private' });
  await removeMember(memberIds.sam);
  assert.deepEqual((await getSnapshot(owner)).events, []);
  await addAdult(server, family, partner);
  assert.deepEqual((await getSnapshot(partner)).events, [event]);
});

test('a write that was queued in a former household does not reach the new one', async () => {
  await removeMember(memberIds.sam);
  await partner.callApi('POST', '/households', NEW_HOUSEHOLD);
  await partner.http
    .post('/groceries')
    .set('X-Household-Id', family.householdId)
    .send({ text: 'Milk' })
    .expect(404);
});
