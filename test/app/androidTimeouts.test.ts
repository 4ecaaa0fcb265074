import assert from 'node:assert/strict';
import { test } from 'node:test';

let nowMs = 0;
let failureDelayMs = 0;

// React Native on Android fires `error`, and never `timeout`, when a request's timeout expires.
globalThis.XMLHttpRequest = class {
  onloadend = null;
  open() {}
  setRequestHeader() {}
  send() {
    nowMs += failureDelayMs;
    this.onerror({});
  }
};

// axios looks for XMLHttpRequest when it loads.
const { createRequestSender, REQUEST_TIMEOUT_MS } = await import('../../mobile/adapters/http/client');

function sendFailingRequest(context, delayMs, config = {}) {
  context.mock.method(performance, 'now', () => nowMs);
  failureDelayMs = delayMs;
  return createRequestSender({ serverUrl: 'http://127.0.0.1', token: null })({ url: '/health', ...config });
}

test('a network error at the deadline is a timeout', async (context) => {
  await assert.rejects(sendFailingRequest(context, REQUEST_TIMEOUT_MS), { reason: 'timeout' });
});

test('a network error before the deadline is not a timeout', async (context) => {
  await assert.rejects(sendFailingRequest(context, REQUEST_TIMEOUT_MS - 1), { reason: 'network' });
});

test('a request with a longer timeout has a later deadline', async (context) => {
  const request = sendFailingRequest(context, REQUEST_TIMEOUT_MS, { timeout: 2 * REQUEST_TIMEOUT_MS });
  await assert.rejects(request, { reason: 'network' });
});
