import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { runWorker, WorkerLimitError } from '@fridgeside/server/services/workers';

const EXIT_TIMEOUT_MS = 60_000;
const ERROR_POST_DELAY_MS = 200;
const FAILING_SCRIPT = `
  import { workerData } from 'node:worker_threads';
  process.on('exit', () => {
    Atomics.store(workerData, 0, 1);
    Atomics.notify(workerData, 0);
  });
  throw new Error('worker failure');`;

test('a worker that fails as it times out causes no uncaught exception', async () => {
  const scriptUrl = new URL(`data:text/javascript,${encodeURIComponent(FAILING_SCRIPT)}`);
  const exitFlag = new Int32Array(new SharedArrayBuffer(4));
  // This thread blocks in the check phase until the worker has failed, so the timeout fires before the error event.
  await setImmediate();
  const result = runWorker(scriptUrl, { workerData: exitFlag }, 1);
  Atomics.wait(exitFlag, 0, 0, EXIT_TIMEOUT_MS);
  // The worker posts its error just after its exit event.
  Atomics.wait(exitFlag, 0, 1, ERROR_POST_DELAY_MS);
  await assert.rejects(result, WorkerLimitError);
});
