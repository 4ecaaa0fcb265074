import { readdirSync, readFileSync } from 'node:fs';
import { addSampleContent } from '../../dev/server/sampleContent';
import { expect } from './fixtures';
import { addItem } from './groceryHelpers';
import {
  enterPin,
  getExitCorner,
  getReturnButton,
  listServerRecords,
  openPinPad,
  startKioskWithPin,
  test,
} from './kioskFixtures';
import { getInsecureUrl, waitForServiceWorker } from './webAppHelpers';

const SCREENS_DIRECTORY = new URL('../../mobile/src/screens/', import.meta.url);

/** Reads the route files as text, because importing them would load React Native. */
function listHouseholdPaths(family) {
  return readdirSync(SCREENS_DIRECTORY)
    .map((area) => readFileSync(new URL(`${area}/routes.ts`, SCREENS_DIRECTORY), 'utf8'))
    .flatMap((source) => [...source.matchAll(/path: '(.*?)',\s+gates: \['household'\]/g)])
    .map(([, path]) => path.replace(/:\w+\??/, family.memberIds.mia));
}

async function visitEveryScreen(page, serverUrl, family) {
  test.slow();
  const paths = listHouseholdPaths(family);
  expect(paths).toEqual(expect.arrayContaining(['', 'chores/edit', 'kiosk/setup']));
  for (const path of paths) {
    await page.goto(`${serverUrl}/app/${path}`);
    await expect(
      page.getByRole('button', { name: path === '' ? 'Household' : /^(Back|Cancel)$/ }).first(),
    ).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await expect(page.getByText(/This screen (could not be loaded|stopped working)/)).toHaveCount(0);
    expect(new URL(page.url()).pathname).toBe(`/app/${path}`);
  }
}

test('the manifest describes a standalone app whose icons load', async ({ openDevice }) => {
  const page = await openDevice(null, { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  const session = await page.context().newCDPSession(page);

  const { errors, manifest } = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Fridgeside',
    display: 'kStandalone',
    startUrl: page.url(),
    scope: page.url(),
  });
  const touchIconUrl = await page.locator('link[rel=apple-touch-icon]').evaluate((link) => link.href);
  for (const url of [touchIconUrl, ...manifest.icons.map((icon) => icon.url)]) {
    expect((await page.request.get(url)).headers()['content-type']).toBe('image/png');
  }
});

test('scripts are served precompressed and immutable, and the service worker is revalidated', async ({
  server,
  request,
}) => {
  const [scriptPath] = (await (await request.get(`${server.url}/app/`)).text()).match(/\/app\/[^"]+\.js/);
  for (const encoding of ['br', 'gzip']) {
    const response = await request.get(server.url + scriptPath, { headers: { 'Accept-Encoding': encoding } });
    expect(response.headers()).toMatchObject({
      'content-encoding': encoding,
      'cache-control': expect.stringContaining('immutable'),
    });
  }
  expect((await request.get(`${server.url}/app/service-worker.js`)).headers()['cache-control']).toBe(
    'no-cache',
  );
});

test('every screen’s address opens with no network', async ({ server, family, openDevice }) => {
  const page = await openDevice(family.owner, { serviceWorkers: 'allow' });
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await visitEveryScreen(page, server.url, family);
});

test('the kiosk restarts, and its PIN works, with no network', async ({ openKiosk }) => {
  const kioskPage = await openKiosk({ serviceWorkers: 'allow' });
  await waitForServiceWorker(kioskPage);
  await kioskPage.context().setOffline(true);

  await kioskPage.reload();

  await expect(getExitCorner(kioskPage)).toBeVisible();
  await openPinPad(kioskPage);
  await enterPin(kioskPage, '1234');
  await expect(getReturnButton(kioskPage)).toBeVisible();
});

test('no screen contacts another host or violates the content security policy', async ({
  server,
  family,
  openDevice,
}) => {
  await addSampleContent(family, Date.now());
  const page = await openDevice(family.owner, { serviceWorkers: 'allow' });
  const origins = new Set();
  const violations = [];
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.exposeFunction('reportViolation', (violation) => violations.push(violation));
  await page.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) =>
      window.reportViolation(`${violatedDirective} ${blockedURI} in ${sourceFile}`),
    );
  });

  await visitEveryScreen(page, server.url, family);
  await page.goto(`${server.url}/app/kiosk/setup`);
  await startKioskWithPin(page, '1234');

  expect([...origins]).toEqual([server.url]);
  expect(violations).toEqual([]);
});

test('over plain http every screen opens', async ({ server, family, openDevice }) => {
  const serverUrl = getInsecureUrl(server);
  await visitEveryScreen(await openDevice(family.owner, { serverUrl }), serverUrl, family);
});

test('over plain http a kiosk starts, saves an item and is left with its PIN', async ({
  server,
  family,
  openDevice,
}) => {
  const page = await openDevice(family.owner, { serverUrl: getInsecureUrl(server), path: 'kiosk/setup' });
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await page.getByRole('switch', { name: 'Lockdown' }).click();

  await startKioskWithPin(page, '24680');
  await addItem(page, 'Milk');

  await expect.poll(() => listServerRecords(family, 'groceries')).toMatchObject([{ text: 'Milk' }]);
  await openPinPad(page);
  await enterPin(page, '24680');
  await expect(getReturnButton(page)).toBeVisible();
});
