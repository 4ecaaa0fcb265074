import { CALENDAR_PARSE_TIMEOUT_MS } from '@fridgeside/shared/limits';
import pLimit from 'p-limit';
import { ApiError } from '../errors';
import { CALENDAR_WORKER_URL } from '../paths';
import { runWorker, WorkerLimitError } from '../services/workers';
import { createTooComplexError } from './errors';
import { unpackSeries } from './seriesBatches';
import type { ParsedCalendar, ParseRequest, WorkerMessage } from './types';

const MAX_RUNNING_WORKERS = 2;
const MAX_QUEUED_PARSES = 16;
const BUSY_RETRY_SECONDS = 30;

const limitConcurrency = pLimit(MAX_RUNNING_WORKERS);

async function runParser(request: ParseRequest, timeoutMs: number): Promise<ParsedCalendar> {
  const { buffer, byteLength } = request.bytes;
  // A small Buffer shares its memory with others, so it is copied.
  const ownsMemory = buffer instanceof ArrayBuffer && buffer.byteLength === byteLength;
  const input = { workerData: request, transferList: ownsMemory ? [buffer] : [] };
  const message = await runWorker<WorkerMessage>(CALENDAR_WORKER_URL, input, timeoutMs).catch(
    (error: unknown) => {
      throw error instanceof WorkerLimitError ? createTooComplexError() : error;
    },
  );
  if (message.type === 'refusal') throw new ApiError(message.status, message.code, message.message);
  return { ...message.summary, batches: unpackSeries(message.packedBatches) };
}

/** Runs parseCalendar in a worker. request.bytes moves to its thread and cannot be read afterwards. */
export async function parseInWorker(
  request: ParseRequest,
  timeoutMs: number = CALENDAR_PARSE_TIMEOUT_MS,
): Promise<ParsedCalendar> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_PARSES) {
    throw new ApiError(429, 'busy', 'The server is reading other calendars. Try again in a minute.', {
      retryAfterSeconds: BUSY_RETRY_SECONDS,
    });
  }
  return limitConcurrency(() => runParser(request, timeoutMs));
}
