import { Worker } from 'node:worker_threads';
import { CALENDAR_PARSE_TIMEOUT_MS } from '@fridgeside/shared/limits';
import pLimit from 'p-limit';
import { ApiError } from '../errors';
import { CALENDAR_WORKER_URL } from '../paths';
import { createTooComplexError } from './errors';
import { unpackSeries } from './seriesBatches';
import type { ParsedCalendar, ParseRequest, WorkerMessage } from './types';

const MAX_RUNNING_WORKERS = 2;
const MAX_QUEUED_PARSES = 16;
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 6 };
const BUSY_RETRY_SECONDS = 30;

const limitConcurrency = pLimit(MAX_RUNNING_WORKERS);

async function runWorker(request: ParseRequest, timeoutMs: number): Promise<ParsedCalendar> {
  const { buffer, byteLength } = request.bytes;
  // A small Buffer shares its memory with others, so it is copied.
  const ownsMemory = buffer instanceof ArrayBuffer && buffer.byteLength === byteLength;
  const worker = new Worker(CALENDAR_WORKER_URL, {
    workerData: request,
    transferList: ownsMemory ? [buffer] : [],
    resourceLimits: WORKER_RESOURCE_LIMITS,
  });
  let timer: NodeJS.Timeout | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(() => reject(createTooComplexError()), timeoutMs);
      worker.on('error', (error: NodeJS.ErrnoException) =>
        reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? createTooComplexError() : error),
      );
      worker.on('message', (message: WorkerMessage) => {
        if (message.type === 'result')
          resolve({ ...message.summary, batches: unpackSeries(message.packedBatches) });
        else reject(new ApiError(message.status, message.code, message.message));
      });
    });
  } finally {
    clearTimeout(timer);
    await worker.terminate();
  }
}

/**
 * Runs parseCalendar in a short-lived thread, so that neither its time nor its memory affects other requests.
 * request.bytes moves to the thread and cannot be read afterwards.
 */
export async function parseInWorker(
  request: ParseRequest,
  timeoutMs: number = CALENDAR_PARSE_TIMEOUT_MS,
): Promise<ParsedCalendar> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_PARSES) {
    throw new ApiError(429, 'busy', 'The server is reading other calendars. Try again in a minute.', {
      retryAfterSeconds: BUSY_RETRY_SECONDS,
    });
  }
  return limitConcurrency(() => runWorker(request, timeoutMs));
}
