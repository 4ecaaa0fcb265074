import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { runJob } from '@fridgeside/server/jobs/index';
import { createLogger } from '@fridgeside/server/logger';
import { MIGRATIONS_DIRECTORY } from '@fridgeside/server/paths';
import supertest from 'supertest';
import { listStatuses, openStream } from '../server/helpers';
import { createFamily } from '../support/accounts';
import { waitUntil } from '../support/waitUntil';
import { createDeployment } from './deployment';
import { startLoad } from './load';

const environment = { TRUST_PROXY: '1', PUBLIC_URL: 'https://fridgeside.example.com/' };
const deployment = await createDeployment({ after });
const servers = await Promise.all([1, 2, 3].map(() => deployment.startProcess({ environment })));

function postCodeRequest(index) {
  return supertest(servers[index % servers.length].url).post('/auth/code');
}

test('processes that start together on an empty database apply each migration once', () => {
  const entries = servers.flatMap(({ logLines }) => logLines.map((line) => JSON.parse(line)));
  const appliedFiles = entries
    .filter(({ migration }) => migration)
    .map(({ migration }) => `${migration}.sql`);
  assert.deepEqual(appliedFiles, readdirSync(MIGRATIONS_DIRECTORY).sort());
});

test('devices on three processes converge', async (context) => {
  await (await startLoad(deployment, ...servers)).assertRecovered(context);
});

test('removing an adult ends their stream on another process', async () => {
  const family = await createFamily(servers[0]);
  const stream = await openStream(servers[1], family.partner);
  await family.owner.callApi('DELETE', `/members/${family.memberIds.sam}`);
  await waitUntil(() => stream.hasEnded);
});

test('the limit on codes per address holds across processes', async () => {
  const requests = Array.from({ length: 7 }, (_, index) =>
    postCodeRequest(index).send({ email: 'a@example.com' }),
  );
  assert.deepEqual(listStatuses(await Promise.all(requests)), [204, 204, 204, 204, 204, 429, 429]);
});

test('behind a proxy, the limit per IPv6 network holds across processes and spares other networks', async () => {
  const requestCode = (index, address) =>
    postCodeRequest(index)
      .set('X-Forwarded-For', `192.0.2.${index}, ${address}`)
      .send({ email: `${index}@example.com` });
  const requests = Array.from({ length: 61 }, (_, index) => requestCode(index, `2001:db8::${index}`));
  assert.deepEqual(listStatuses(await Promise.all(requests)), [...Array(60).fill(204), 429]);
  await requestCode(0, '2001:db8:0:1::1').expect(204);
});

test('an invite names the public address, whichever process made it', async () => {
  const { code, url } = await (await createFamily(servers[2])).owner.callApi('POST', '/invites');
  assert.equal(url, `https://fridgeside.example.com/app/join/${code}`);
});

test('a job is skipped while another connection runs it, and runs again afterwards', async () => {
  const context = { settings: { databaseUrl: deployment.database.url }, logger: createLogger('silent') };
  const runNames = [];
  const runTestJob = (run) => runJob(context, { name: 'test', run }, new AbortController().signal);
  await runTestJob(async () => {
    runNames.push('first');
    await runTestJob(async () => runNames.push('overlapping'));
  });
  await runTestJob(async () => runNames.push('later'));
  assert.deepEqual(runNames, ['first', 'later']);
});
