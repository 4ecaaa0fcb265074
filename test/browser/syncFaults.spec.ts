import { createFamily } from '../support/accounts';
import { startRestorableServer } from '../support/restorableServer';
import { startChildProcess } from '../support/servers';
import { expect, test } from './fixtures';
import {
  addItem,
  expectRows,
  fetchGroceryTexts,
  getButton,
  getQuickAdd,
  getRow,
  openGroceries,
  seedGroceries,
} from './groceryHelpers';

const OFFLINE_TEXT = 'Offline — changes will sync';

function isApiUrl(url) {
  return !url.pathname.startsWith('/app');
}

/** Cuts the API off, and still lets the app's own files load. */
function blockApi(page) {
  return page.context().route(isApiUrl, (route) => route.abort());
}

async function openSecondTab(page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await getQuickAdd(tab).waitFor();
  return tab;
}

function fillLocalStorage(page) {
  return page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // The next, shorter length may fit.
      }
    }
  });
}

test('items added offline in two tabs show in both, and arrive once after one tab closes', async ({
  openDevice,
  family,
}) => {
  const firstTab = await openGroceries(openDevice, family.owner);
  const secondTab = await openSecondTab(firstTab);
  await blockApi(firstTab);
  await addItem(firstTab, 'oats');
  await expectRows(secondTab, ['oats']);
  await addItem(secondTab, 'rice');
  await expectRows(firstTab, ['oats', 'rice']);
  await firstTab.close();
  await secondTab.context().unrouteAll();
  await expect.poll(() => fetchGroceryTexts(family.partner)).toEqual(['oats', 'rice']);
});

test('a Wi-Fi login page counts as offline and confirms nothing', async ({ openDevice, family }) => {
  const page = await openGroceries(openDevice, family.owner);
  await page
    .context()
    .route(isApiUrl, (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }));
  await addItem(page, 'oats');
  await expect(page.getByText(OFFLINE_TEXT)).toBeVisible();
  await page.reload();
  await expectRows(page, ['oats']);
  await page.context().unrouteAll();
  await expect.poll(() => fetchGroceryTexts(family.partner)).toEqual(['oats']);
  await expect(page.getByText(OFFLINE_TEXT)).toBeHidden();
});

test('with storage full, the user is told and an offline item still survives a reload', async ({
  openDevice,
  family,
}) => {
  const page = await openGroceries(openDevice, family.owner);
  await blockApi(page);
  await fillLocalStorage(page);
  await addItem(page, 'oats');
  await expect(page.getByText('This device’s storage is full.')).toBeVisible();
  await page.reload();
  await expectRows(page, ['oats']);
  await page.evaluate(() => localStorage.removeItem('filler'));
  await page.context().unrouteAll();
  await expect.poll(() => fetchGroceryTexts(family.partner)).toEqual(['oats']);
  await expect(page.getByText('This device’s storage is full.')).toBeHidden();
});

test('a screen that crashes offers a way back, and the queue survives', async ({ openDevice, family }) => {
  const page = await openGroceries(openDevice, family.owner);
  const isGroceriesUrl = (url) => url.pathname === '/groceries';
  await page.route(isGroceriesUrl, (route) => route.abort());
  await page.route('**/snapshot*', async (route) => {
    const response = await route.fetch();
    // An object in place of a name cannot be rendered.
    await route.fulfill({ response, body: (await response.text()).replace('"Dentist"', '{}') });
  });
  await addItem(page, 'oats');
  await family.partner.callApi('POST', '/contacts', { kind: 'person', name: 'Dentist' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Address Book').click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await getButton(page, 'Go back').click();
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await expect.poll(() => fetchGroceryTexts(family.partner)).toEqual(['oats']);
});

test('the user is told what was not saved, and why', async ({ openDevice, family }) => {
  const { milk } = await seedGroceries(family.owner, ['milk']);
  const page = await openGroceries(openDevice, family.owner);
  await blockApi(page);
  await getRow(page, 'milk').click();
  await family.partner.callApi('DELETE', `/groceries/${milk.id}`);
  await page.context().unrouteAll();
  await expect(page.getByText('Not saved: milk')).toBeVisible();
  await getButton(page, 'See why').click();
  await expect(page.getByText('milk: It is no longer there.')).toBeVisible();
  await getButton(page, 'Got it').click();
  await expect(page.getByText('Not saved: milk')).toBeHidden();
});

const testWithBackup = test.extend({
  restorableServer: async ({}, provide) => {
    const server = await startRestorableServer(startChildProcess);
    await provide(server);
    await server.close();
  },
});

testWithBackup(
  'after an older backup is restored, the phone offers its newer items and sends them again',
  async ({ restorableServer, openDevice }) => {
    const family = await createFamily(restorableServer);
    await seedGroceries(family.owner, ['milk']);
    await restorableServer.createBackup();
    const page = await openGroceries(openDevice, family.owner, { serverUrl: restorableServer.url });
    await seedGroceries(family.partner, ['oats', 'rice']);
    await expectRows(page, ['milk', 'oats', 'rice']);

    await restorableServer.restoreBackup();
    await expect(page.getByText('The server has lost 2 changes that this device has')).toBeVisible();
    await getButton(page, 'Review').click();
    await expect(page.getByText('The server was restored from an older backup')).toContainText('oats');
    await getButton(page, 'Send again').click();
    await expect.poll(() => fetchGroceryTexts(family.partner)).toEqual(['milk', 'oats', 'rice']);
    await expect(getButton(page, 'Review')).toBeHidden();
  },
);
