import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../errors';
import { splitIntoBatches } from '../services/batches';
import { parseCalendar } from './parseCalendar';
import type { ParseRequest, WorkerMessage } from './types';

const SERIES_PER_MESSAGE = 500;

function postMessage(message: WorkerMessage): void {
  parentPort?.postMessage(message);
}

try {
  const { series, ...summary } = parseCalendar(workerData as ParseRequest);
  for (const batch of splitIntoBatches(series, SERIES_PER_MESSAGE))
    postMessage({ type: 'batch', series: batch });
  postMessage({ type: 'summary', summary });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  postMessage({ type: 'refusal', status: error.status, code: error.code, message: error.message });
}
