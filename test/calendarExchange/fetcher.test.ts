import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createCalendarFetcher } from '@fridgeside/server/services/calendars/calendarFetcher';
import { MAX_CALENDAR_FILE_BYTES, MAX_CALENDAR_REDIRECTS } from '@fridgeside/shared/limits';

// A pre-shared key gives real TLS without a certificate.
const KEY = randomBytes(32);
const TLS_OPTIONS = { ciphers: 'PSK+HIGH', maxVersion: 'TLSv1.2' };
const CLIENT_OPTIONS = {
  ...TLS_OPTIONS,
  pskCallback: () => ({ psk: KEY, identity: 'test' }),
  checkServerIdentity: () => undefined,
};
const LOOPBACK_OPTIONS = { ...CLIENT_OPTIONS, allowIPAddressList: ['127.0.0.1'] };
const fetchFromLoopback = createCalendarFetcher({ agentOptions: LOOPBACK_OPTIONS });

async function startSite(context, handleRequest) {
  const server = createServer({ ...TLS_OPTIONS, pskCallback: () => KEY }, handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  const site = { url: `https://127.0.0.1:${server.address().port}/`, connectionCount: 0 };
  server.on('connection', () => site.connectionCount++);
  return site;
}

const sendCalendar = (_request, response) => response.end('calendar');
const createRedirect = (location) => (_request, response) => response.writeHead(302, { location }).end();

test('a redirect is followed to the calendar', async (context) => {
  const target = await startSite(context, sendCalendar);
  const site = await startSite(context, createRedirect(target.url));
  assert.equal(String(await fetchFromLoopback(site.url)), 'calendar');
});

test('a loopback address is refused before any connection', async (context) => {
  const site = await startSite(context, sendCalendar);
  await assert.rejects(
    createCalendarFetcher({ agentOptions: CLIENT_OPTIONS })(site.url),
    /public https address/,
  );
  assert.equal(site.connectionCount, 0);
});

test('the address filter also judges the target of a redirect', async (context) => {
  const target = await startSite(context, sendCalendar);
  const site = await startSite(context, createRedirect(target.url));
  const agentOptions = { ...LOOPBACK_OPTIONS, filter: () => site.connectionCount === 0 };
  await assert.rejects(createCalendarFetcher({ agentOptions })(site.url), /public https address/);
  assert.deepEqual([site.connectionCount, target.connectionCount], [1, 0]);
});

test('a redirect to plain http is refused', async (context) => {
  const target = await startSite(context, sendCalendar);
  const site = await startSite(context, createRedirect(target.url.replace('https', 'http')));
  await assert.rejects(fetchFromLoopback(site.url), /does not use https/);
});

test('a proxy in the environment is not used', async (context) => {
  const [site, proxy] = [await startSite(context, sendCalendar), await startSite(context, sendCalendar)];
  const environment = process.env;
  context.after(() => (process.env = environment));
  process.env = { https_proxy: proxy.url };
  await fetchFromLoopback(site.url);
  assert.equal(proxy.connectionCount, 0);
});

test('a redirect loop stops at the limit', async (context) => {
  const site = await startSite(context, createRedirect('/again'));
  await assert.rejects(fetchFromLoopback(site.url), /too many times/);
  assert.equal(site.connectionCount, MAX_CALENDAR_REDIRECTS + 1);
});

test('a body that never ends times out', async (context) => {
  const site = await startSite(context, (_request, response) => response.write('BEGIN:'));
  await assert.rejects(
    createCalendarFetcher({ agentOptions: LOOPBACK_OPTIONS, timeoutMs: 300 })(site.url),
    /too long/,
  );
});

test('the size limit applies after decompression', async (context) => {
  const body = gzipSync(Buffer.alloc(MAX_CALENDAR_FILE_BYTES + 1));
  const site = await startSite(context, (_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(body),
  );
  await assert.rejects(fetchFromLoopback(site.url), { status: 413 });
});
