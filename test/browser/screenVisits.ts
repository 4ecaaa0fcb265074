import { API_MARKER_HEADER } from '@fridgeside/shared/wire';
import { expect } from '@playwright/test';

const LOAD_TIMEOUT_MS = 30_000;

export function isApiUrl({ pathname }) {
  return !pathname.startsWith('/app/');
}

export function blockApi(page) {
  return page.route(isApiUrl, (route) => route.abort());
}

/** Returns a route handler that responds with an error in the API's format. */
export function createErrorHandler(status, message) {
  const json = { error: { code: 'mock', message } };
  return (route) => route.fulfill({ status, json, headers: { [API_MARKER_HEADER]: '1' } });
}

async function waitForStableScreen(page) {
  const sheet = page.getByRole('dialog');
  // A row stays busy behind the sheet that it opened.
  const scope = (await sheet.isVisible()) ? sheet : page;
  await expect(scope.getByRole('progressbar')).toHaveCount(0, { timeout: LOAD_TIMEOUT_MS });
  // A trial click waits until the sheet has stopped moving.
  const closeButton = sheet.getByRole('button', { name: 'Close', exact: true });
  if (await closeButton.isVisible()) await closeButton.click({ trial: true });
  await page.evaluate(() => document.fonts.ready);
}

export async function openScreen(page, { path, title }, ids) {
  const resolvedPath = path.replace(/\{(\w+)\}/, (_, key) => ids[key]);
  await page.goto(`/app/${resolvedPath}`);
  await expect(page).toHaveTitle(`${title} · Fridgeside`, { timeout: LOAD_TIMEOUT_MS });
  await waitForStableScreen(page);
}

/** Opens a row of the screen table and each of its states, and awaits onState(name) for each. */
export async function visitScreen(page, row, ids, onState) {
  if (row.blocksApi) await blockApi(page);
  await openScreen(page, row, ids);
  await onState(row.name);
  for (const [stateName, steps] of Object.entries(row.states)) {
    for (const runStep of steps) await runStep(page);
    await waitForStableScreen(page);
    await onState(`${row.name} ${stateName}`);
    if (await page.getByRole('dialog').isVisible()) await page.keyboard.press('Escape');
  }
  await page.unrouteAll();
}
