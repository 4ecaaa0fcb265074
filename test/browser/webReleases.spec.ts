import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startInProcess } from '../support/servers';
import { expect } from './fixtures';
import { addItem } from './groceryHelpers';
import { getCheckbox, listServerRecords, test as kioskTest } from './kioskFixtures';
import { getInsecureUrl, waitForServiceWorker } from './webAppHelpers';

const BUILD_DIRECTORY = new URL('../../mobile/dist/web', import.meta.url);
const FIRST_SCRIPT_DIRECTORY = '_expo/static/js/web/';
const NEXT_SCRIPT_DIRECTORY = '_expo/static/js/next/';
// Longer than both the check interval and the idle timeout.
const IDLE_DURATION = '11:00';

/** Gives every script a new address and removes the old ones, as a new build does. */
function deployNextRelease(directory) {
  renameSync(join(directory, FIRST_SCRIPT_DIRECTORY), join(directory, NEXT_SCRIPT_DIRECTORY));
  const paths = readdirSync(directory, { recursive: true }).filter((path) => /\.(js|html)$/.test(path));
  for (const path of paths) {
    const source = readFileSync(join(directory, path), 'utf8')
      .replaceAll(FIRST_SCRIPT_DIRECTORY, NEXT_SCRIPT_DIRECTORY)
      .replace('url:"index.html",revision:"', '$&next');
    writeFileSync(join(directory, path), source);
  }
}

const test = kioskTest.extend({
  /** A second server on the same database, with its own copy of the web app. */
  site: async ({ server }, provide, testInfo) => {
    const webAppDirectory = testInfo.outputPath('web');
    cpSync(BUILD_DIRECTORY, webAppDirectory, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    const instance = await startInProcess({ ...server, port: 0, webAppDirectory });
    await provide({ ...instance, deployNextRelease: () => deployNextRelease(webAppDirectory) });
    await instance.close();
    rmSync(webAppDirectory, { recursive: true });
  },
});

function getNextReleaseScript(page) {
  return page.locator(`body > script[src*="${NEXT_SCRIPT_DIRECTORY}"]`).first();
}

async function waitForDownloadedRelease(page) {
  const getWaitingState = async () => (await navigator.serviceWorker.getRegistration()).waiting?.state;
  await expect.poll(() => page.evaluate(getWaitingState)).toBe('installed');
}

/** A new worker activates when the old one is idle. Under a debugger a worker has no idle timeout, so this stops it. */
async function expectNextRelease(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('ServiceWorker.enable');
  await expect(async () => {
    try {
      await expect(getNextReleaseScript(page)).toBeAttached({ timeout: 8000 });
    } catch (error) {
      await session.send('ServiceWorker.stopAllWorkers');
      throw error;
    }
  }).toPass({ timeout: 40_000 });
}

for (const isSecure of [true, false]) {
  test(`a kiosk ${isSecure ? 'with a service worker' : 'on plain http'} takes a new release and keeps its queued writes`, async ({
    site,
    family,
    openKiosk,
  }) => {
    const kioskPage = await openKiosk({
      serverUrl: isSecure ? site.url : getInsecureUrl(site),
      serviceWorkers: 'allow',
    });
    if (isSecure) await waitForServiceWorker(kioskPage);
    await kioskPage.context().route('**/groceries', (route) => route.abort());
    await addItem(kioskPage, 'Milk');

    site.deployNextRelease();
    await kioskPage.clock.fastForward(IDLE_DURATION);

    await expectNextRelease(kioskPage);
    await expect(getCheckbox(kioskPage, 'Milk')).toBeVisible();
    expect(await listServerRecords(family, 'groceries')).toEqual([]);
    await kioskPage.context().unrouteAll();
    await expect.poll(() => listServerRecords(family, 'groceries')).toMatchObject([{ text: 'Milk' }]);
  });
}

test('a new release waits until the text being typed is gone', async ({ site, openKiosk }) => {
  const kioskPage = await openKiosk({ serverUrl: site.url, serviceWorkers: 'allow' });
  await waitForServiceWorker(kioskPage);
  await kioskPage.getByLabel('Add an item').fill('Oat milk');

  site.deployNextRelease();
  await kioskPage.clock.fastForward(IDLE_DURATION);
  await waitForDownloadedRelease(kioskPage);
  await kioskPage.clock.fastForward(IDLE_DURATION);

  await kioskPage.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(getCheckbox(kioskPage, 'Oat milk')).toBeVisible();
  await expect(getNextReleaseScript(kioskPage)).not.toBeAttached();
  await kioskPage.clock.fastForward(IDLE_DURATION);
  await expectNextRelease(kioskPage);
});

test('a reload takes a new release', async ({ site, family, openDevice }) => {
  const page = await openDevice(family.owner, { serverUrl: site.url, serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  site.deployNextRelease();
  await page.reload();
  await expectNextRelease(page);
});

test('a page whose lazy chunk went with the old release reloads into the new one', async ({
  site,
  family,
  openDevice,
}) => {
  const page = await openDevice(family.owner, { serverUrl: getInsecureUrl(site) });
  const chunkRoute = new Promise((resolve) =>
    page.route(`**/${FIRST_SCRIPT_DIRECTORY}screenChunk-*`, resolve),
  );
  await page.goto(`${getInsecureUrl(site)}/app/kiosk/setup`, { waitUntil: 'commit' });
  const route = await chunkRoute;

  site.deployNextRelease();
  await route.continue();

  await expect(page.getByRole('button', { name: 'Start Kiosk' })).toBeVisible();
  await expectNextRelease(page);
});
