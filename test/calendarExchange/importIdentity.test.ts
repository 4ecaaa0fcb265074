import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startFileServer } from '../server/helpers';
import { createFamily, getSnapshot } from '../support/accounts';
import { buildCalendar, buildEntry } from '../support/calendarFiles';
import { importText, listDays } from './helpers';

const server = await startFileServer();

function buildBins(day, uid = randomUUID(), ...lines) {
  return buildEntry('Bins', `UID:${uid}`, `DTSTART:202703${day}`, ...lines);
}

for (const [name, createUid] of [
  ['changes every UID', randomUUID],
  ['has no UIDs', () => ''],
  ['gives every entry one UID', () => 'bins'],
]) {
  test(`a newer file that ${name} updates its entries and adds only the new one`, async () => {
    const { owner } = await createFamily(server);
    await importText(owner, buildCalendar(buildBins('02', createUid())));
    const newerText = buildCalendar(
      buildBins('02', createUid(), 'LOCATION:Kerb'),
      buildBins('09', createUid()),
    );
    const { added, updated } = await importText(owner, newerText);
    assert.deepEqual([added, updated, await listDays(owner)], [1, 1, ['02 Bins', '09 Bins']]);
  });
}

for (const [name, method, body, expectedDays] of [
  ['renamed', 'PUT', { title: 'Blue bin' }, ['02 Blue bin']],
  ['deleted', 'DELETE', undefined, []],
]) {
  test(`a ${name} event stays so when its UID changes`, async () => {
    const { owner } = await createFamily(server);
    await importText(owner, buildCalendar(buildBins('02')));
    await owner.callApi(method, `/events/${(await getSnapshot(owner)).events[0].id}`, body);
    await importText(owner, buildCalendar(buildBins('02')));
    assert.deepEqual(await listDays(owner), expectedDays);
  });
}

test('a cancellation applies although its UID has changed', async () => {
  const { owner } = await createFamily(server);
  await importText(owner, buildCalendar(buildBins('02')));
  await importText(owner, buildCalendar(buildBins('02', randomUUID(), 'STATUS:CANCELLED')));
  assert.deepEqual(await listDays(owner), []);
});

test('a new entry that looks like one still in the file is a second event', async () => {
  const { owner } = await createFamily(server);
  await importText(owner, buildCalendar(buildBins('02', 'first')));
  await importText(owner, buildCalendar(buildBins('02', 'second'), buildBins('02', 'first')));
  assert.deepEqual(await listDays(owner), ['02 Bins', '02 Bins']);
});

test('a known UID beats a matching title and start', async () => {
  const { owner } = await createFamily(server);
  await importText(owner, buildCalendar(buildBins('02', 'first'), buildBins('09', 'second')));
  await importText(owner, buildCalendar(buildBins('09', 'first')));
  assert.deepEqual(await listDays(owner), ['09 Bins', '09 Bins']);
});

test('files imported for different children keep their look-alike events apart', async () => {
  const { owner, memberIds } = await createFamily(server);
  await importText(owner, buildCalendar(buildBins('02')), `memberIds=${memberIds.mia}`);
  await importText(owner, buildCalendar(buildBins('02')), `memberIds=${memberIds.leo}`);
  assert.deepEqual(await listDays(owner), ['02 Bins', '02 Bins']);
});

test('an entry never matches the private import of another adult', async () => {
  const { owner, partner } = await createFamily(server);
  await importText(owner, buildCalendar(buildBins('02')), '');
  const { added, warnings } = await importText(partner, buildCalendar(buildBins('02')));
  assert.deepEqual([added, warnings], [1, []]);
});

test('deleting an account erases the content keys of its private imports', async () => {
  const { partner, householdId } = await createFamily(server);
  await importText(partner, buildCalendar(buildBins('02', 'private', 'CLASS:PRIVATE'), buildBins('09')));
  await partner.callApi('DELETE', '/me');
  const rows = await server.database.query('SELECT FROM imported_series WHERE household_id = $1', [
    householdId,
  ]);
  assert.equal(rows.length, 1);
});
