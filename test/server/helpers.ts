import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { createUser, getSnapshot } from '../support/accounts';
import { startTestServer } from '../support/servers';

export const PROFILE = { displayName: 'Robin', colour: '#26A69A' };
export const NEW_HOUSEHOLD = { name: 'Test Home', timeZone: 'America/New_York', ...PROFILE };

/** The smallest valid body of each kind. The event is on a Tuesday, at 16:00 in New York. */
export const NEW_RECORDS = {
  events: { title: 'Swimming', start: '2027-03-02T21:00:00.000Z', end: '2027-03-02T22:00:00.000Z' },
  chores: { title: 'Feed the cat', dueDate: '2027-03-02' },
  groceries: { text: 'Milk' },
  contacts: { kind: 'place', name: 'Pool' },
};

/** Starts a server that closes after the calling file's tests. */
export async function startFileServer(startInstance) {
  const server = await startTestServer(startInstance);
  after(() => server.close());
  return server;
}

export function addRecord(actor, kind, fields = {}) {
  const body = { id: randomUUID(), ...NEW_RECORDS[kind], ...fields };
  return kind === 'events'
    ? actor.callApi('PUT', `/events/${body.id}`, body)
    : actor.callApi('POST', `/${kind}`, body);
}

export async function findRecord(actor, kind, id) {
  return (await getSnapshot(actor))[kind].find((record) => record.id === id);
}

/** Invites `user`, or else a new user, into the family. */
export async function addAdult(server, family, user) {
  const adult = user ?? (await createUser(server));
  const { code } = await family.owner.callApi('POST', '/invites');
  const { member } = await adult.callApi('POST', `/invites/${code}/join`, PROFILE);
  return { ...adult, householdId: family.householdId, memberId: member.id };
}

/** The header of an edit made `minute` minutes after a fixed time in the past. */
export function buildStamp(minute) {
  return { 'X-Edited-At': new Date(Date.UTC(2020, 0, 1, 0, minute)).toISOString() };
}

export function listStatuses(responses) {
  return responses.map(({ status }) => status).sort();
}
