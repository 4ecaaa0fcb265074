import { parentPort, workerData } from 'node:worker_threads';
import { ApiError } from '../errors';
import { parseCalendar } from './parseCalendar';
import { packSeries } from './seriesBatches';
import type { ParseRequest, WorkerMessage } from './types';

function postMessage(message: WorkerMessage): void {
  parentPort?.postMessage(message);
}

try {
  const { series, getSummary } = parseCalendar(workerData as ParseRequest);
  const packedBatches = packSeries(series);
  postMessage({ type: 'result', packedBatches, summary: getSummary() });
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  postMessage({ type: 'refusal', status: error.status, code: error.code, message: error.message });
}
