import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { addRecord, openStream } from '../server/helpers';
import { startMailbox } from '../support/mailbox';
import { waitUntil } from '../support/waitUntil';
import { startDatabaseProxy } from './databaseProxy';
import { createDeployment } from './deployment';
import { startLoad } from './load';

const OWN_BACKENDS_SQL = 'FROM pg_stat_activity WHERE datname = current_database()';
const LISTENERS_SQL = `${OWN_BACKENDS_SQL} AND application_name = 'fridgeside-listener'`;

test('no write is lost or doubled when the server is killed three times', async (context) => {
  const deployment = await createDeployment(context);
  let server = await deployment.startProcess();
  const load = await startLoad(deployment, server);
  for (let round = 0; round < 3; round++) {
    await server.close('SIGKILL');
    await load.waitUntilOffline();
    server = await deployment.startProcess({ port: server.port });
    await load.waitForProgress();
  }
  await load.assertRecovered(context);
});

test('changes cross processes again after their LISTEN connections drop', async (context) => {
  const deployment = await createDeployment(context);
  const servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  const load = await startLoad(deployment, ...servers);
  const droppedRows = await deployment.database.query(
    `SELECT pid, pg_terminate_backend(pid) ${LISTENERS_SQL}`,
  );
  assert.equal(droppedRows.length, 2);
  const newListenersSql = `SELECT ${LISTENERS_SQL} AND pid <> ALL($1) AND query LIKE 'LISTEN%'`;
  const droppedIds = droppedRows.map(({ pid }) => pid);
  await waitUntil(async () => (await deployment.database.query(newListenersSql, [droppedIds])).length === 2);
  await load.assertRecovered(context);

  const stream = await openStream(servers[1], load.family.partner);
  // Heartbeats alone could not deliver this many events before the timeout.
  for (let index = 0; index < 10; index++) await addRecord(load.family.owner, 'chores');
  await waitUntil(() => stream.countChanges() >= 10);
});

test('while the database hangs /health answers 503, and afterwards everything resumes', async (context) => {
  const deployment = await createDeployment(context);
  const proxy = await startDatabaseProxy(deployment);
  const server = await deployment.startProcess({ database: proxy });
  const load = await startLoad(deployment, server);
  proxy.holdTraffic();
  await supertest(server.url).get('/health').timeout(9000).expect(503);
  await load.waitUntilOffline();
  proxy.releaseTraffic();
  await load.assertRecovered(context);
  await supertest(server.url).get('/health').expect(200);
});

test('a mail outage stops only new sign-ins, and uses up none of their tries', async (context) => {
  const deployment = await createDeployment(context);
  const server = await deployment.startProcess();
  const load = await startLoad(deployment, server);
  const http = supertest(server.url);
  const email = 'robin@example.com';
  await deployment.mailbox.close();
  for (let index = 0; index < 6; index++) await http.post('/auth/code').send({ email }).expect(503);
  await load.assertRecovered(context);
  deployment.mailbox = await startMailbox(deployment.mailbox.port);
  await http.post('/auth/code').send({ email }).expect(204);
  await http
    .post('/auth/verify')
    .send({ email, code: deployment.mailbox.findLatestCode(email) })
    .expect(200);
});
