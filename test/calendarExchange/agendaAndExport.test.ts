import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { addRecord, startFileServer } from '../server/helpers';
import { createFamily } from '../support/accounts';
import { getAgenda } from './helpers';

const server = await startFileServer();

function listEntries(text) {
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

async function exportEntries(actor) {
  const response = await actor.http
    .get(`/households/${actor.householdId}/calendar.ics`)
    .expect('Content-Type', /^text\/calendar/);
  return listEntries(response.text);
}

async function publishFeed(actor) {
  return (await actor.callApi('POST', `/households/${actor.householdId}/feed`)).url;
}

test('the agenda holds an occurrence that only reaches into the window', async () => {
  const { owner } = await createFamily(server);
  await addRecord(owner, 'events', { title: 'Trip', start: '2027-02-27', end: '2027-03-01' });
  assert.deepEqual(await getAgenda(owner), ['2027-02-27 2027-03-01 Trip']);
});

test('a ten-year agenda of several chunks is complete', async () => {
  const { owner } = await createFamily(server);
  for (const title of ['A', 'B', 'C']) await addRecord(owner, 'events', { title, rrule: 'FREQ=DAILY' });
  assert.equal(new Set(await getAgenda(owner, '2028-01-01', '2037-12-31')).size, 3 * 3653);
});

test('the agenda refuses a window that is too long, reversed or unreadable', async () => {
  const { owner, householdId } = await createFamily(server);
  for (const to of ['2037-01-02', '2026-12-31', '2027-02-30']) {
    await owner.http.get(`/households/${householdId}/agenda?from=2027-01-01&to=${to}`).expect(400);
  }
});

test('a private event is in its creator’s export alone, marked private', async () => {
  const { owner, partner } = await createFamily(server);
  await addRecord(owner, 'events', { visibility: 'private' });
  const [entry] = await exportEntries(owner);
  assert.equal(entry.component.getFirstPropertyValue('class'), 'PRIVATE');
  assert.deepEqual(await exportEntries(partner), []);
});

test('text that looks like iCalendar stays text in the export', async () => {
  const { owner } = await createFamily(server);
  const text = `a;b,c\\n\nEND:VEVENT\nBEGIN:VEVENT\n${'🌮'.repeat(40)}`;
  await addRecord(owner, 'events', { title: text, notes: text, locationText: text });
  const entries = await exportEntries(owner);
  assert.deepEqual(
    entries.map(({ summary, description, location }) => [summary, description, location]),
    [[text, text, text]],
  );
});

test('the feed holds family events only, even of the adult who published it', async () => {
  const { owner } = await createFamily(server);
  await addRecord(owner, 'events');
  await addRecord(owner, 'events', { title: 'Therapy', visibility: 'private' });
  const response = await fetch(await publishFeed(owner));
  assert.deepEqual(
    listEntries(await response.text()).map(({ summary }) => summary),
    ['Swimming'],
  );
});

const REVOCATIONS = {
  'it is turned off': ({ owner, householdId }) => owner.callApi('DELETE', `/households/${householdId}/feed`),
  'a new one is made': ({ owner }) => publishFeed(owner),
  'its creator is removed': ({ owner, memberIds }) => owner.callApi('DELETE', `/members/${memberIds.sam}`),
};
for (const [name, revokeFeed] of Object.entries(REVOCATIONS)) {
  test(`a feed address stops working when ${name}`, async () => {
    const family = await createFamily(server);
    const url = await publishFeed(family.partner);
    await revokeFeed(family);
    assert.equal((await fetch(url)).status, 404);
  });
}
