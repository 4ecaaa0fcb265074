import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiRouters } from '@fridgeside/server/routes/index';
import { getSnapshot } from '../support/accounts';
import { startFileServer } from './helpers';
import { buildRequest, CALLERS, createRouteFixture, OK, ROUTE_TABLE, sendRequest } from './routeTable';

const OUTSIDERS = ['removedAdult', 'otherOwner', 'nobody'];
// These change an outsider's own member record.
const MEMBERSHIP_ROUTES = ['POST /invites/:code/join', 'DELETE /me'];

const server = await startFileServer();

function listAppRoutes() {
  return createApiRouters(server.context).flatMap(([mountPath, router]) =>
    router.stack.flatMap(({ route }) => {
      const path = `/${`${mountPath}/${route.path}`.split('/').filter(Boolean).join('/')}`;
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${path}`);
    }),
  );
}

async function getRevision(fixture) {
  const [{ revision }] = await server.database.query('SELECT revision FROM households WHERE id = $1', [
    fixture.ids.households,
  ]);
  return revision;
}

test('the route table lists every route of the app', () => {
  const tableRoutes = ROUTE_TABLE.map(([route]) => route.split('?')[0]);
  assert.deepEqual(tableRoutes.sort(), listAppRoutes().sort());
});

for (const row of ROUTE_TABLE) {
  const [route, statuses] = row;
  test(`${route} answers each kind of caller as its table row says`, async () => {
    const fixture = await createRouteFixture(server);
    const expected = Object.fromEntries(CALLERS.map((name, index) => [name, statuses[index]]));
    // Refused callers go first, while the record that the request names is still unchanged.
    const callerNames = CALLERS.toSorted((left, right) => (expected[left] === OK) - (expected[right] === OK));
    const actual = {};
    for (const name of callerNames) {
      const revision = await getRevision(fixture);
      const { status } = await sendRequest(server, fixture.callers[name], buildRequest(fixture, row));
      actual[name] = status < 300 ? OK : status;
      const canWrite =
        actual[name] === OK && (!OUTSIDERS.includes(name) || MEMBERSHIP_ROUTES.includes(route));
      if (!canWrite) assert.equal(await getRevision(fixture), revision, `${name} changed the household`);
    }
    assert.deepEqual(actual, expected);
  });
}

for (const row of ROUTE_TABLE.filter(([route]) => route.includes(' /events/'))) {
  test(`${row[0]} answers 404 for another adult's private event`, async () => {
    const fixture = await createRouteFixture(server);
    const { owner, adult } = fixture.callers;
    await owner.callApi('PUT', `/events/${fixture.ids.events}`, { visibility: 'private' });
    const { cursor } = await getSnapshot(owner);
    const { status, text } = await sendRequest(server, adult, buildRequest(fixture, row));
    assert.deepEqual([status, JSON.parse(text).error.code], [404, 'not_found']);
    assert.equal((await getSnapshot(owner)).cursor, cursor);
  });
}
