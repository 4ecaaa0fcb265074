import { expect } from '@playwright/test';
import { INSECURE_HOSTNAME } from '../support/chromium';

export function getInsecureUrl({ port }) {
  return `http://${INSECURE_HOSTNAME}:${port}`;
}

export async function waitForServiceWorker(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}
