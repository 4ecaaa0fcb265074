import { getSnapshot } from '../support/accounts';
import { expect, test } from './fixtures';
import {
  addItem,
  expectRows,
  fetchGroceryTexts,
  getButton,
  getQuickAdd,
  getRow,
  listNumberedTexts,
  openGroceries,
  seedGroceries,
} from './groceryHelpers';

const CLIPBOARD_OPTIONS = { permissions: ['clipboard-read', 'clipboard-write'] };

async function pasteText(page, text) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await getQuickAdd(page).press('ControlOrMeta+V');
}

test('Return adds an item and leaves the field empty and focused', async ({ family, openDevice }) => {
  const page = await openGroceries(openDevice, family.owner);
  await getQuickAdd(page).pressSequentially('milk\neggs\n');
  await expectRows(page, ['milk', 'eggs']);
  await expect(getQuickAdd(page)).toHaveValue('');
  await expect(getQuickAdd(page)).toBeFocused();
});

test('the Add button adds an item and returns the focus to the field', async ({ family, openDevice }) => {
  const page = await openGroceries(openDevice, family.owner);
  await getQuickAdd(page).fill('milk');
  await getButton(page, 'Add').click();
  await expectRows(page, ['milk']);
  await expect(getQuickAdd(page)).toBeFocused();
});

test('from Today, an item takes one tap and typing, and the card counts it', async ({
  family,
  openDevice,
}) => {
  await seedGroceries(family.owner, ['tea', { text: 'jam', checked: true }]);
  const page = await openDevice(family.owner);
  await getButton(page, 'Add grocery item').click();
  await expect(getQuickAdd(page)).toBeFocused();
  await page.keyboard.type('milk\n');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Groceries')).toHaveAccessibleDescription('2 items');
});

test('typed text and focus survive a sync and a resize', async ({ family, openDevice }) => {
  const page = await openGroceries(openDevice, family.owner);
  await getQuickAdd(page).pressSequentially('ban');
  await seedGroceries(family.partner, ['rice']);
  await page.setViewportSize({ width: 1000, height: 500 });
  await expectRows(page, ['rice']);
  await page.keyboard.type('anas');
  await expect(getQuickAdd(page)).toHaveValue('bananas');
});

test('the Return that confirms an input-method composition adds nothing', async ({ family, openDevice }) => {
  const page = await openGroceries(openDevice, family.owner);
  const session = await page.context().newCDPSession(page);
  await getQuickAdd(page).focus();
  await session.send('Input.imeSetComposition', { text: 'ぎゅうにゅう', selectionStart: 6, selectionEnd: 6 });
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '牛乳' });
  await expect(getQuickAdd(page)).toHaveValue('牛乳');
  await expectRows(page, []);
  await page.keyboard.press('Enter');
  await expectRows(page, ['牛乳']);
});

test('each row reads in its own direction', async ({ family, openDevice }) => {
  const page = await openGroceries(openDevice, family.owner);
  for (const [text, direction] of [
    ['חלב 3%', 'rtl'],
    ['خبز', 'rtl'],
    ['Tea', 'ltr'],
  ]) {
    await addItem(page, text);
    await expect(getRow(page, text).getByText(text)).toHaveCSS('direction', direction);
  }
});

test('a long word wraps within its row', async ({ family, openDevice }) => {
  const text = 'x'.repeat(60);
  await seedGroceries(family.owner, [text]);
  const page = await openGroceries(openDevice, family.owner);
  expect(await getRow(page, text).evaluate((row) => row.scrollWidth - row.clientWidth)).toBe(0);
});

test('over-long text gets a message and stays in the field', async ({ family, openDevice }) => {
  const page = await openGroceries(openDevice, family.owner);
  await addItem(page, 'x'.repeat(61));
  await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
  await expect(getQuickAdd(page)).toHaveValue('x'.repeat(61));
  await expectRows(page, []);
});

test('an item that is already on the list says so', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['Milk']);
  const page = await openGroceries(openDevice, family.owner);
  await addItem(page, 'milk');
  await expect(page.getByText('Already on the list: Milk')).toBeVisible();
  await expectRows(page, ['Milk']);
});

test('a new item is brought into view below many rows of wrapped text', async ({ family, openDevice }) => {
  const texts = listNumberedTexts(80).map(
    (text) => `${text}: the large bag of wholemeal bread flour, not white`,
  );
  await seedGroceries(family.owner, texts);
  const page = await openGroceries(openDevice, family.owner, { viewport: { width: 320, height: 568 } });
  await addItem(page, 'Milk');
  await expect(getRow(page, 'Milk')).toBeInViewport({ ratio: 1 });
});

test('a pasted list becomes items, and Undo removes them', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['Tea']);
  const page = await openGroceries(openDevice, family.owner, CLIPBOARD_OPTIONS);
  await pasteText(page, '• Milk\r\n\r\n2. Eggs\r\n- [ ] tea\r\n☐ 1.5 kg rice');
  await expectRows(page, ['Tea', 'Milk', 'Eggs', '1.5 kg rice']);
  await expect(page.getByText('Added 3 items, 1 already on the list')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectRows(page, ['Tea']);
});

test('a pasted line that is too long stays in the field while the others are added', async ({
  family,
  openDevice,
}) => {
  const page = await openGroceries(openDevice, family.owner, CLIPBOARD_OPTIONS);
  await pasteText(page, `Milk\n${'x'.repeat(61)}\nEggs`);
  await expectRows(page, ['Milk', 'Eggs']);
  await expect(getQuickAdd(page)).toHaveValue('x'.repeat(61));
  await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
});

test('a cleared item is suggested, and choosing it keeps the focus in the field', async ({
  family,
  openDevice,
}) => {
  const { Bananas } = await seedGroceries(family.owner, [{ text: 'Bananas', checked: true }]);
  await family.owner.callApi('POST', '/groceries/clear', { ids: [Bananas.id] });
  const page = await openGroceries(openDevice, family.owner);
  await getQuickAdd(page).fill('ban');
  await getButton(page, 'Bananas').click();
  await expectRows(page, ['Bananas']);
  await expect(getQuickAdd(page)).toHaveValue('');
  await expect(getQuickAdd(page)).toBeFocused();
});

test('a checked item collapses below the list, and unchecking restores its position', async ({
  family,
  openDevice,
}) => {
  await seedGroceries(family.owner, ['A', 'B', 'C']);
  const page = await openGroceries(openDevice, family.owner);
  await getRow(page, 'A').click();
  await expectRows(page, ['B', 'C']);
  await getButton(page, 'Checked (1)').click();
  await expectRows(page, ['B', 'C', 'A']);
  await getRow(page, 'A').click();
  await expectRows(page, ['A', 'B', 'C']);
});

test('Clear checked removes only checked items, and Undo restores them', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, [{ text: 'A', checked: true }, 'B', { text: 'C', checked: true }]);
  const page = await openGroceries(openDevice, family.owner);
  await getButton(page, 'Clear checked').click();
  await expect.poll(() => fetchGroceryTexts(family.owner)).toEqual(['B']);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Checked (2)')).toBeVisible();
  await expect.poll(() => fetchGroceryTexts(family.owner)).toEqual(['A', 'B', 'C']);
});

test('closing the edit sheet saves the new name', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['Milk']);
  const page = await openGroceries(openDevice, family.owner);
  await getButton(page, 'Edit Milk').click();
  await page.getByLabel('Item name').fill(' Oat  milk ');
  await getButton(page, 'Close').click();
  await expect.poll(() => fetchGroceryTexts(family.owner)).toEqual(['Oat milk']);
});

test('saving an item that another phone deleted meanwhile puts it back', async ({ family, openDevice }) => {
  const { Milk } = await seedGroceries(family.owner, ['Milk']);
  const page = await openGroceries(openDevice, family.owner);
  await getButton(page, 'Edit Milk').click();
  await page.getByLabel('Item name').fill('Oat milk');
  await family.partner.callApi('DELETE', `/groceries/${Milk.id}`);
  await expect(page.getByText('Someone removed this item.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect.poll(() => fetchGroceryTexts(family.owner)).toEqual(['Oat milk']);
});

test('Undo restores a deleted item to its position', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['A', 'B', 'C']);
  const page = await openGroceries(openDevice, family.owner);
  await getButton(page, 'Edit B').click();
  await getButton(page, 'Delete').click();
  await expectRows(page, ['A', 'C']);
  await getButton(page, 'Undo').click();
  await expectRows(page, ['A', 'B', 'C']);
});

test('re-adding a checked item unchecks it, and outlasts another phone’s earlier Clear checked', async ({
  family,
  openDevice,
}) => {
  const { Apples } = await seedGroceries(family.owner, [{ text: 'Apples', checked: true }]);
  const partnerPage = await openGroceries(openDevice, family.partner);
  await partnerPage.context().setOffline(true);
  await getButton(partnerPage, 'Clear checked').click();
  const page = await openGroceries(openDevice, family.owner);
  await addItem(page, 'apples ');
  await expectRows(page, ['Apples']);
  await partnerPage.context().setOffline(false);
  await expectRows(partnerPage, ['Apples']);
  expect((await getSnapshot(family.owner)).groceries).toMatchObject([{ id: Apples.id, checked: false }]);
});
