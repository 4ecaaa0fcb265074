import { expect, test } from './fixtures';
import {
  addItem,
  expectRows,
  fetchGroceryTexts,
  listNumberedTexts,
  openGroceries,
  seedGroceries,
} from './groceryHelpers';

const OFFLINE_BANNER = 'Offline — changes will sync';

function isApiUrl(url) {
  return !url.pathname.startsWith('/app/');
}

test('acceptance check 6: an item added offline shows at once, and on the other device after reconnecting', async ({
  family,
  openDevice,
}) => {
  const page = await openGroceries(openDevice, family.owner);
  const partnerPage = await openGroceries(openDevice, family.partner);
  await page.context().setOffline(true);
  await addItem(page, 'milk');
  await expectRows(page, ['milk']);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expectRows(partnerPage, []);
  await page.context().setOffline(false);
  await expectRows(partnerPage, ['milk']);
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('after a restart with every request hanging, the whole list is there', async ({
  family,
  openDevice,
}) => {
  const texts = listNumberedTexts(25);
  await seedGroceries(family.owner, texts);
  const page = await openGroceries(openDevice, family.owner);
  await expectRows(page, texts);
  await page.route(isApiUrl, () => undefined);
  await page.reload();
  await expectRows(page, texts);
});

test('an item added offline survives closing the app, and reaches the other phone once', async ({
  family,
  openDevice,
}) => {
  const page = await openGroceries(openDevice, family.owner);
  const partnerPage = await openGroceries(openDevice, family.partner);
  const [context, url] = [page.context(), page.url()];
  await context.route(isApiUrl, (route) => route.abort());
  await addItem(page, 'oats');
  await expectRows(page, ['oats']);
  await page.close();
  const reopenedPage = await context.newPage();
  await reopenedPage.goto(url);
  await expectRows(reopenedPage, ['oats']);
  await context.unroute(isApiUrl);
  await expectRows(partnerPage, ['oats']);
  expect(await fetchGroceryTexts(family.owner)).toEqual(['oats']);
});
