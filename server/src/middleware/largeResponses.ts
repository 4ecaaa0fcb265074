import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream/promises';
import pLimit from 'p-limit';

/** A body up to this size is sent without waiting for a turn. */
export const MAX_ORDINARY_RESPONSE_BYTES = 6 * 1024 * 1024;

// Memory belongs to the process, so the queue does too.
const limitConcurrency = pLimit(2);
const SEND_TIMEOUT_MS = 120_000;

/** Queues `send`, which reads and sends a body as large as a household, so that few are in memory at once. */
export function sendLargeResponse(response: ServerResponse, send: () => Promise<void>): Promise<void> {
  return limitConcurrency(async () => {
    if (response.destroyed) return;
    await send();
    const timer = setTimeout(() => response.destroy(), SEND_TIMEOUT_MS);
    await Promise.allSettled([finished(response)]);
    clearTimeout(timer);
  });
}
