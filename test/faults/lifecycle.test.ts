import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { addRecord, holdLock, openStream, waitForBlockedQueries } from '../server/helpers';
import { createFamily } from '../support/accounts';
import { startInProcess } from '../support/servers';
import { waitUntil } from '../support/waitUntil';
import { createDeployment } from './deployment';

/** The name and address of a database beside the deployment's own. */
function describeSiblingDatabase({ database }) {
  const ownName = new pg.Client(database.url).database;
  return { name: `${ownName}_other`, url: database.url.replace(ownName, `${ownName}_other`) };
}

test('on SIGTERM streams end, a running write is answered, and the exit code is 0', async (context) => {
  const deployment = await createDeployment(context);
  const server = await deployment.startProcess();
  const { owner } = await createFamily(server);
  const stream = await openStream(server, owner);
  const commit = await holdLock(deployment.database, 'SELECT FROM households FOR UPDATE');
  const runningWrite = addRecord(owner, 'groceries');
  await waitForBlockedQueries(deployment.database, 1);
  const exited = server.close('SIGTERM');
  await waitUntil(() => stream.hasEnded).finally(commit);
  assert.equal((await runningWrite).text, 'Milk');
  assert.equal(await exited, 0);
});

test('an invalid setting ends the process with exit code 1', async (context) => {
  const deployment = await createDeployment(context);
  await assert.rejects(
    deployment.startProcess({ environment: { TRUST_PROXY: 'yes' } }),
    /exited with code 1/,
  );
});

test('a missing database stops the start with a message that names the setting', async (context) => {
  const deployment = await createDeployment(context);
  const database = describeSiblingDatabase(deployment);
  await assert.rejects(
    startInProcess({ ...deployment, database }),
    new RegExp(`DATABASE_URL.*${database.name}`),
  );
});

test('a database that cannot store emoji stops the start', async (context) => {
  const deployment = await createDeployment(context);
  const database = describeSiblingDatabase(deployment);
  await deployment.database.query(
    `CREATE DATABASE ${database.name} TEMPLATE template0 ENCODING 'LATIN1' LOCALE 'C'`,
  );
  deployment.addCleanup(() => deployment.database.query(`DROP DATABASE ${database.name}`));
  await assert.rejects(startInProcess({ ...deployment, database }), /encoding is LATIN1, not UTF8/);
});
