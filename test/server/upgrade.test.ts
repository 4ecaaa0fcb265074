import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createActor, getSnapshot } from '../support/accounts';
import { startInProcess } from '../support/servers';
import { addRecord, startFileServer } from './helpers';

function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
}

/** Drops the fields that later versions have added. */
function pickKnownFields(record, knownRecord) {
  return Object.fromEntries(Object.keys(knownRecord).map((field) => [field, record[field]]));
}

const { token, cursor, writeId, records } = JSON.parse(readFixture('database-1.0.json'));
const server = await startFileServer(async ({ database, mailbox }) => {
  // The dump's sessions would otherwise expire as it ages.
  await database.query(`${readFixture('database-1.0.sql')} UPDATE public.sessions SET last_seen_at = now()`);
  return startInProcess({ database, mailbox });
});
const owner = createActor(server, token, { householdId: records.household.id });

test('a database from version 1.0 still holds every record', async () => {
  const exported = await owner.callApi('GET', `/households/${owner.householdId}/export`);
  for (const [name, value] of Object.entries(records)) {
    const expected = [value].flat();
    const actual = [exported[name]].flat().map((record) => pickKnownFields(record, expected[0]));
    assert.deepEqual(new Set(actual), new Set(expected), name);
  }
});

test('a write id from version 1.0 is still recognized', async () => {
  await owner.http.post('/groceries').set('X-Write-Id', writeId).send({ text: 'Milk' }).expect(204);
});

test('a cursor from version 1.0 continues after a new write', async () => {
  const item = await addRecord(owner, 'groceries');
  assert.deepEqual((await getSnapshot(owner, cursor)).groceries, [item]);
});
