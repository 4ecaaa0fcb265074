import { test as baseTest, expect } from '@playwright/test';
import { createFamily } from '../support/accounts';
import { startChildProcess, startTestServer, startWithWebApp } from '../support/servers';

export { expect };

export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };

/** The storageState of a browser context that is signed in as the actor. */
export function buildStorageState(serverUrl, { token, user, householdId }) {
  const session = user
    ? { type: 'user', serverUrl, token, user, householdId }
    : { type: 'kiosk', serverUrl, token, householdId };
  const localStorage = [{ name: 'fridgeside.v1.session', value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: serverUrl, localStorage }] };
}

export async function createDeviceContext(
  browser,
  serverUrl,
  actor,
  { now = undefined, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    storageState: actor ? buildStorageState(serverUrl, actor) : undefined,
    ...contextOptions,
  });
  context.setDefaultTimeout(30_000);
  if (now) await context.clock.install({ time: new Date(now) });
  return context;
}

export const test = baseTest.extend({
  /** The release build, with its own database and mail server. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer(startChildProcess);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  family: async ({ server }, provide) => provide(await createFamily(server)),

  /**
   * openDevice(actor, options) opens the app in a new browser context, signed in as `actor` unless it is null.
   * Options are `path` under /app/, `now` for the device's clock, `serverUrl`, and any browser context option.
   * An uncaught error in any page fails the test.
   */
  openDevice: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await server.database.query('DELETE FROM rate_limit_hits');
    await provide(async (actor, { path = '', serverUrl = server.url, ...options } = {}) => {
      const context = await createDeviceContext(browser, serverUrl, actor, options);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await page.goto(`${serverUrl}/app/${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** The release web build, on a server whose calendar fetcher is a mock. */
export const testWithMockCalendars = test.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer(startWithWebApp);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
});

/** Signs in through Welcome, with the code from the real mail. */
export async function signInThroughWelcome(page, server, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).waitFor();
  await page.getByLabel('Code', { exact: true }).fill(server.mailbox.findLatestCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
}
