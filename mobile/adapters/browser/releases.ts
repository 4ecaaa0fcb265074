import { API_MARKER_HEADER } from '@fridgeside/shared/wire';
import { millisecondsInMinute } from 'date-fns/constants';
import { trackUserActivity } from './userActivity';

const PAGE_URL = '/app/index.html';
const SERVICE_WORKER_URL = '/app/service-worker.js';
const CHECK_INTERVAL_MS = 5 * millisecondsInMinute;

/** True if a reload would run other scripts. Like a reload, it asks the service worker if there is one. */
async function isPageOutdated(scriptPaths: string[]): Promise<boolean> {
  const response = await fetch(PAGE_URL);
  if (!response.ok || !response.headers.has(API_MARKER_HEADER)) return false;
  const html = await response.text();
  return scriptPaths.some((path) => !html.includes(path));
}

/** `task` rejects when the server is unreachable, and the next periodic check tries again. */
function runInBackground(task: () => Promise<void>): void {
  task().catch(() => undefined);
}

/**
 * Installs the service worker, and reloads into a new release when that interrupts nobody.
 * Queued writes are in storage, so the new release sends them.
 */
export function watchForReleases(): void {
  const activity = trackUserActivity();
  const scripts = document.querySelectorAll<HTMLScriptElement>('body > script[src^="/app/"]');
  const scriptPaths = Array.from(scripts, (script) => new URL(script.src).pathname);
  const canInterrupt = (): boolean => activity.isIdle() && !activity.hasUnsavedInput();
  // Absent over plain HTTP.
  const hasServiceWorker = 'serviceWorker' in navigator;
  let registration: ServiceWorkerRegistration | undefined;

  async function applyRelease(): Promise<void> {
    if (!canInterrupt()) return;
    if (registration?.waiting) registration.waiting.postMessage({ type: 'SKIP_WAITING' });
    else if ((await isPageOutdated(scriptPaths)) && canInterrupt()) window.location.reload();
  }

  async function downloadRelease(): Promise<void> {
    registration ??= await navigator.serviceWorker.register(SERVICE_WORKER_URL);
    await registration.update();
    registration.installing?.addEventListener('statechange', () => runInBackground(applyRelease));
    if (registration.waiting) await applyRelease();
  }

  /** A lazy chunk is missing once the server, or another tab's worker, has moved to a new release. */
  async function recoverFromMissingChunk(): Promise<void> {
    if ((await isPageOutdated(scriptPaths)) && !activity.hasUnsavedInput()) window.location.reload();
  }

  function handleResourceError({ target }: Event): void {
    if (target instanceof HTMLScriptElement) runInBackground(recoverFromMissingChunk);
  }

  window.addEventListener('error', handleResourceError, { capture: true });
  setInterval(() => runInBackground(applyRelease), CHECK_INTERVAL_MS);
  if (!hasServiceWorker) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => runInBackground(applyRelease));
  window.addEventListener('load', () => runInBackground(downloadRelease));
  setInterval(() => runInBackground(downloadRelease), CHECK_INTERVAL_MS);
}
