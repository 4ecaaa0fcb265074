import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { mock, test } from 'node:test';
import { API_MARKER_HEADER } from '@fridgeside/shared/wire';
import { createHttpBackend } from '../../mobile/adapters/http/backend';
import { UnreachableError } from '../support/commonjs/appErrors';
import { FakeClock } from '../support/fakeClock';
import { MemoryServer } from '../support/memoryServer/memoryServer';
import { buildCreate } from '../support/writes';

const HOUSEHOLD_ID = randomUUID();
const STAMPED_WRITE = {
  id: randomUUID(),
  editedAt: '2027-03-10T15:00:00.000Z',
  write: buildCreate('groceries'),
};
const LOGIN_PAGE = '<!doctype html><title>Guest Wi-Fi</title>';
const ERROR_JSON = JSON.stringify({ error: { code: 'household_not_found', message: 'Not now.' } });

/** Connects the real HTTP adapter to a loopback server that answers with handleRequest. */
async function connectToServer(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const onUnauthorized = mock.fn();
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    server,
    onUnauthorized,
    backend: createHttpBackend({ serverUrl, token: 'token', onUnauthorized }, fetch),
  };
}

function createResponder(status, body, headers = {}) {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

const FOREIGN_RESPONDERS = {
  'a Wi-Fi login page sent with 200': createResponder(200, LOGIN_PAGE),
  'a Wi-Fi login page sent with 401': createResponder(401, LOGIN_PAGE),
  'a Wi-Fi login page sent with 511': createResponder(511, LOGIN_PAGE),
  'a redirect to a Wi-Fi login page': (request, response) =>
    request.url === '/login'
      ? response.end(LOGIN_PAGE)
      : response.writeHead(302, { Location: '/login' }).end(),
  'an empty 204 from a hotspot': createResponder(204),
  'a proxy’s 404 in the shape of an API error': createResponder(404, ERROR_JSON),
  'a proxy’s 502': createResponder(502, 'Bad Gateway'),
};

for (const [description, handleRequest] of Object.entries(FOREIGN_RESPONDERS)) {
  test(`${description} counts as being offline`, async (context) => {
    const { backend, onUnauthorized } = await connectToServer(context, handleRequest);
    await assert.rejects(backend.sendWrite(HOUSEHOLD_ID, STAMPED_WRITE), UnreachableError);
    await assert.rejects(backend.getSnapshot(HOUSEHOLD_ID, null), UnreachableError);
    await assert.rejects(backend.readStream(HOUSEHOLD_ID, {}), UnreachableError);
    assert.equal(onUnauthorized.mock.callCount(), 0);
  });
}

test('a snapshot that a proxy cuts short counts as being offline', async (context) => {
  const { backend } = await connectToServer(
    context,
    createResponder(200, '{"cursor":"1', { [API_MARKER_HEADER]: '1' }),
  );
  await assert.rejects(backend.getSnapshot(HOUSEHOLD_ID, null), UnreachableError);
});

test('the API’s own 401 is reported', async (context) => {
  const { backend, onUnauthorized } = await connectToServer(
    context,
    createResponder(401, ERROR_JSON, { [API_MARKER_HEADER]: '1' }),
  );
  await assert.rejects(backend.getAccount(), { status: 401 });
  assert.equal(onUnauthorized.mock.callCount(), 1);
});

test('an error carries its Retry-After delay', async (context) => {
  const headers = { [API_MARKER_HEADER]: '1', 'Retry-After': '30' };
  const { backend } = await connectToServer(context, createResponder(429, ERROR_JSON, headers));
  await assert.rejects(backend.sendWrite(HOUSEHOLD_ID, STAMPED_WRITE), { status: 429, retryAfterMs: 30_000 });
});

test('aborting ends a hung request', async (context) => {
  const { backend, server } = await connectToServer(context, () => undefined);
  const controller = new AbortController();
  server.on('request', () => controller.abort());
  await assert.rejects(backend.sendWrite(HOUSEHOLD_ID, STAMPED_WRITE, controller.signal), {
    reason: 'network',
  });
});

test('the in-memory server has the same methods as the HTTP adapter', async (context) => {
  const { backend } = await connectToServer(context, () => undefined);
  const handlers = new MemoryServer(new FakeClock()).createHandlers(null);
  assert.deepEqual(Object.keys(handlers).sort(), Object.keys(backend).sort());
});

test('a refused calendar export reports the server’s reason', async (context) => {
  const { backend } = await connectToServer(
    context,
    createResponder(429, ERROR_JSON, { [API_MARKER_HEADER]: '1' }),
  );
  await assert.rejects(backend.exportCalendar(HOUSEHOLD_ID), { status: 429, message: 'Not now.' });
});
