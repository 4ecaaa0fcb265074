import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Resolves once `condition`, which may be async, is truthy. */
export async function waitUntil(condition, timeoutMs = 60_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadlineMs) throw new Error(`Still false after ${timeoutMs} ms: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
