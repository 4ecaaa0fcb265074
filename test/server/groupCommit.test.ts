import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readSnapshotHead } from '@fridgeside/server/db/snapshots';
import { GroupCommitQueue } from '@fridgeside/server/db/writeTransactions';
import { addGroceryItem } from '@fridgeside/server/services/groceries';
import { hashSecret } from '@fridgeside/server/services/secrets';
import { sortGroceries } from '@fridgeside/shared/groceries/ordering';
import { createFamily, getSnapshot } from '../support/accounts';
import { holdLock, startFileServer } from './helpers';

const server = await startFileServer();

async function createOwners(count) {
  const families = await Promise.all(Array.from({ length: count }, () => createFamily(server)));
  return families.map(({ owner }) => owner);
}

/** A write that adds a grocery item, then runs onAdded, and resolves to its transaction's id. */
function buildAdd({ token }, text, { writeId = null, onAdded } = {}) {
  async function apply(client, begun) {
    if (begun.revision !== null) await addGroceryItem({ ...begun, client, stamp: begun.nowMs }, { text });
    const { rows } = await client.query('SELECT txid_current() AS id');
    await onAdded?.(client);
    return rows[0].id;
  }
  return { tokenHash: hashSecret(token), writeId, apply };
}

function enqueueTogether(...writes) {
  const queue = new GroupCommitQueue(server.context.pool);
  return writes.map((write) => queue.enqueueWrite(write));
}

async function listTexts(owner) {
  return sortGroceries((await getSnapshot(owner)).groceries).map(({ text }) => text);
}

async function listErrorStatuses(results) {
  return (await Promise.allSettled(results)).map(({ reason }) => reason?.status);
}

test('simultaneous writes share a transaction, and each reaches only its own household', async () => {
  const owners = await createOwners(3);
  const writes = owners.map((owner, index) => buildAdd(owner, `Item ${index}`));
  assert.equal(new Set(await Promise.all(enqueueTogether(...writes))).size, 1);
  assert.deepEqual(await Promise.all(owners.map(listTexts)), [['Item 0'], ['Item 1'], ['Item 2']]);
});

test('one household’s writes in a group apply in order', async () => {
  const [owner] = await createOwners(1);
  const texts = [...'ABCDEFGH'];
  await Promise.all(enqueueTogether(...texts.map((text) => buildAdd(owner, text))));
  assert.deepEqual(await listTexts(owner), texts);
});

test('a write and its replay in one group apply once', async () => {
  const [owner] = await createOwners(1);
  const write = buildAdd(owner, 'Milk', { writeId: randomUUID() });
  await Promise.all(enqueueTogether(write, write));
  assert.deepEqual(await listTexts(owner), ['Milk']);
});

test('a full household and an unknown token fail no other write of their group', async () => {
  const [owner, fullOwner] = await createOwners(2);
  await server.database.query('UPDATE households SET max_content_bytes = 0 WHERE id = $1', [
    fullOwner.householdId,
  ]);
  const writes = [fullOwner, { token: 'unknown' }, owner].map((actor) => buildAdd(actor, 'Milk'));
  assert.deepEqual(await listErrorStatuses(enqueueTogether(...writes)), [413, 401, undefined]);
  assert.deepEqual([await listTexts(fullOwner), await listTexts(owner)], [[], ['Milk']]);
});

test('a write that fails after saving stores nothing, and the rest of its group is stored once', async () => {
  const [owner] = await createOwners(1);
  const onAdded = () => Promise.reject({ status: 400 });
  const results = enqueueTogether(
    buildAdd(owner, 'A'),
    buildAdd(owner, 'B', { onAdded }),
    buildAdd(owner, 'C'),
  );
  assert.deepEqual(await listErrorStatuses(results), [undefined, 400, undefined]);
  assert.deepEqual((await listTexts(owner)).sort(), ['A', 'C']);
});

test('a group whose commit fails is not attempted again', async () => {
  const [owner] = await createOwners(1);
  const onAdded = (client) =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())').catch(() => undefined);
  const results = enqueueTogether(buildAdd(owner, 'A'), buildAdd(owner, 'B', { onAdded }));
  assert.deepEqual(await listErrorStatuses(results), [503, 503]);
  assert.deepEqual(await listTexts(owner), []);
});

test('a locked household delays only its own write', async () => {
  const [lockedOwner, owner] = await createOwners(2);
  const releaseLock = await holdLock(server.database, 'SELECT FROM households WHERE id = $1 FOR UPDATE', [
    lockedOwner.householdId,
  ]);
  const [lockedResult, result] = enqueueTogether(buildAdd(lockedOwner, 'A'), buildAdd(owner, 'B'));
  await result;
  await releaseLock();
  await lockedResult;
  assert.deepEqual([await listTexts(lockedOwner), await listTexts(owner)], [['A'], ['B']]);
});

test('a hung group does not block the next', async () => {
  const [hungOwner, owner] = await createOwners(2);
  const queue = new GroupCommitQueue(server.context.pool);
  const onAdded = () => queue.enqueueWrite(buildAdd(owner, 'B'));
  await queue.enqueueWrite(buildAdd(hungOwner, 'A', { onAdded }));
  assert.deepEqual(await listTexts(owner), ['B']);
});

test('lookups that share a statement each get their own row', async () => {
  const [first, second] = await createOwners(2);
  const actors = [{ token: 'unknown' }, second, first, { token: 'unknown' }, second];
  const snapshotHeads = await Promise.all(
    actors.map(({ token }) => readSnapshotHead(server.context.pool, hashSecret(token))),
  );
  assert.deepEqual(
    snapshotHeads.map((head) => head?.userId),
    actors.map(({ user }) => user?.id),
  );
});
