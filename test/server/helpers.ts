import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { after } from 'node:test';
import { purgeExpiredData } from '@fridgeside/server/jobs/purge';
import pg from 'pg';
import { createUser, getSnapshot } from '../support/accounts';
import { startTestServer } from '../support/servers';
import { waitUntil } from '../support/waitUntil';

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

export function runPurge(server) {
  return purgeExpiredData(server.context, new AbortController().signal);
}

/** Opens the actor's stream, and keeps what it receives. */
export async function openStream(server, actor) {
  const request = get(`${server.url}/households/${actor.householdId}/stream`, {
    headers: { Authorization: `Bearer ${actor.token}` },
    agent: false,
  });
  const [response] = await once(request, 'response');
  assert.equal(response.statusCode, 200);
  const stream = {
    response,
    text: '',
    hasEnded: false,
    countChanges: () => stream.text.split('event: changed').length - 1,
    close: () => request.destroy(),
  };
  response.on('data', (chunk) => (stream.text += chunk)).on('close', () => (stream.hasEnded = true));
  return stream;
}

/** Runs lockSql in an open transaction, and returns a function that commits it. */
export async function holdLock(database, lockSql, values) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('BEGIN');
  await client.query(lockSql, values);
  return async () => {
    await client.query('COMMIT');
    await client.end();
  };
}

export function waitForBlockedQueries(database, count) {
  const blockedSql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return waitUntil(async () => (await database.query(blockedSql)).length >= count);
}
