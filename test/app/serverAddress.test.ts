import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createHttpBackend } from '../../mobile/adapters/http/backend';
import { findRespondingServer, listCandidateOrigins } from '../../mobile/src/lib/serverAddress';
import { startTestServer } from '../support/servers';

const connectBackend = (connection) => createHttpBackend(connection, fetch);

for (const [address, expectedOrigins] of [
  [' Family.Example.com/ ', ['https://family.example.com']],
  ['https://family.example.com/app/household', ['https://family.example.com']],
  ['HTTP://family.example.com:8080', ['http://family.example.com:8080']],
  ['192.168.1.20:3000', ['https://192.168.1.20:3000', 'http://192.168.1.20:3000']],
  ['１９２．１６８．１．２０', ['https://192.168.1.20', 'http://192.168.1.20']],
  ['nas:3000/app', ['https://nas:3000', 'http://nas:3000']],
  ['fridge.local', ['https://fridge.local', 'http://fridge.local']],
  ['https://fridge.local', ['https://fridge.local']],
  ['192.168.1.20.example.com', ['https://192.168.1.20.example.com']],
  ['', []],
  ['our server', []],
  ['jo@example.com', []],
  ['ftp://family.example.com', []],
]) {
  test(`the address "${address}" means ${JSON.stringify(expectedOrigins)}`, () => {
    assert.deepEqual(listCandidateOrigins(address), expectedOrigins);
  });
}

test('finds a plain HTTP server from an address without a scheme', async (context) => {
  const server = await startTestServer();
  context.after(() => server.close());
  const origins = listCandidateOrigins(`127.0.0.1:${server.port}`);
  assert.equal(await findRespondingServer(origins, connectBackend), server.url);
});

test('another product with a health route is not a Fridgeside server', async (context) => {
  const server = createServer((_request, response) => response.end('{"status":"ok"}')).listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');
  assert.equal(
    await findRespondingServer([`http://127.0.0.1:${server.address().port}`], connectBackend),
    null,
  );
});
