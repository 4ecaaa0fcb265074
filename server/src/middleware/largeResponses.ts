import type { ServerResponse } from 'node:http';
import { finished, pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';

/** A body up to this size is sent without queueing. */
export const MAX_ORDINARY_RESPONSE_BYTES = 6 * 1024 * 1024;

// Memory belongs to the process, so the queues do too. A body takes the most while it is being read.
const limitResponses = pLimit(2);
const limitReads = pLimit(1);
const SEND_TIMEOUT_MS = 120_000;
const MAX_JOINED_PART_LENGTH = 16_384;

/** Sends the concatenation of `parts`. Large parts are sent as buffers, so that the heap neither copies nor keeps them. */
export function sendJsonText(response: ServerResponse, parts: string[]): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (parts.every((part) => part.length <= MAX_JOINED_PART_LENGTH)) {
    response.end(parts.join(''));
    return;
  }
  const buffers = parts.map((part) => Buffer.from(part));
  response.setHeader(
    'Content-Length',
    buffers.reduce((byteCount, buffer) => byteCount + buffer.length, 0),
  );
  for (const buffer of buffers) response.write(buffer);
  response.end();
}

/** Queues `send`, which reads and sends a body as large as a household, so that few are in memory at once. */
export function sendLargeResponse(response: ServerResponse, send: () => Promise<void>): Promise<void> {
  return limitResponses(async () => {
    if (response.destroyed) return;
    await limitReads(send);
    const timer = setTimeout(() => response.destroy(), SEND_TIMEOUT_MS);
    await Promise.allSettled([finished(response)]);
    clearTimeout(timer);
  });
}

/** Sends a body as fast as the client reads it. */
export async function sendChunks(response: ServerResponse, chunks: AsyncIterable<string>): Promise<void> {
  const timer = setTimeout(() => response.destroy(), SEND_TIMEOUT_MS);
  try {
    await pipeline(chunks, response);
  } catch (error) {
    // A client that disconnects or stops reading is no server fault.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  } finally {
    clearTimeout(timer);
  }
}
