import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';

const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 6 };

/** A worker exceeded its timeout or its heap. */
export class WorkerLimitError extends Error {}

/**
 * Runs a script in a short-lived thread, so that neither its time nor its memory affects other requests.
 * Resolves to the first message that it posts.
 */
export async function runWorker<Message>(
  scriptUrl: URL,
  input: Pick<WorkerOptions, 'workerData' | 'transferList'>,
  timeoutMs: number,
): Promise<Message> {
  const worker = new Worker(scriptUrl, { ...input, resourceLimits: RESOURCE_LIMITS });
  // An error after the message or the timeout would otherwise have no listener, and end the process.
  worker.on('error', () => undefined);
  try {
    const [message] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    return message as Message;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY' ? new WorkerLimitError(code) : error;
  } finally {
    await worker.terminate();
  }
}
