import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addRecord } from '../server/helpers';
import { buildRequest, createRouteFixture, ROUTE_TABLE, sendRequest } from '../server/routeTable';
import { createFamily, getSnapshot } from '../support/accounts';
import { startInProcess } from '../support/servers';
import { createDeployment } from './deployment';
import { startLoad } from './load';
import { createPrivateCluster } from './privateCluster';

test('no write is lost or doubled when PostgreSQL crashes five times', async (context) => {
  const deployment = await createDeployment(context, createPrivateCluster);
  const load = await startLoad(deployment, await deployment.startProcess(), await deployment.startProcess());
  for (let round = 0; round < 5; round++) {
    await deployment.database.crashCluster();
    await load.waitUntilOffline();
    await deployment.database.startCluster();
    await load.waitForProgress();
  }
  await load.assertRecovered(context);
});

test('while PostgreSQL is down every route answers 503, never a 4xx', async (context) => {
  const deployment = await createDeployment(context, createPrivateCluster);
  const server = { ...(await startInProcess(deployment)), database: deployment.database };
  deployment.addCleanup(server.close);
  const fixture = await createRouteFixture(server);
  await deployment.database.crashCluster();
  for (const row of ROUTE_TABLE) {
    const { status } = await sendRequest(server, fixture.callers.owner, buildRequest(fixture, row));
    assert.equal(status, 503, row[0]);
  }
});

test('after a backup is restored, a newer cursor is recognized even once its revision is reused', async (context) => {
  const deployment = await createDeployment(context, createPrivateCluster);
  const { url, getUrl, runTool, query } = deployment.database;
  const server = await deployment.startProcess();
  const { owner } = await createFamily(server);
  await addRecord(owner, 'groceries', { text: 'Backed up' });
  await runTool('pg_dump', '--format=custom', '--file=backup', url);
  await addRecord(owner, 'groceries', { text: 'Lost' });
  const { cursor } = await getSnapshot(owner);
  await server.close();
  await query('CREATE DATABASE restored');
  await runTool('pg_restore', '--single-transaction', '--dbname', getUrl('restored'), 'backup');
  await deployment.startProcess({ port: server.port, database: { url: getUrl('restored') } });
  await addRecord(owner, 'groceries', { text: 'New' });
  const { full, rolledBack, groceries } = await getSnapshot(owner, cursor);
  assert.deepEqual(
    [full, rolledBack, groceries.map(({ text }) => text).sort()],
    [true, true, ['Backed up', 'New']],
  );
});
