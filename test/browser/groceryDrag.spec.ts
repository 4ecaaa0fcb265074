import { expect, test } from './fixtures';
import {
  addItem,
  dragRow,
  expectRows,
  fetchGroceryTexts,
  getButton,
  getHandle,
  getRow,
  listNumberedTexts,
  openGroceries,
  pressAndMove,
  seedGroceries,
} from './groceryHelpers';

for (const pointerType of ['mouse', 'touch']) {
  const deviceOptions = { hasTouch: pointerType === 'touch' };

  test(`acceptance check 5: dragging C to the top by ${pointerType} orders both devices C, A, B`, async ({
    family,
    openDevice,
  }) => {
    await seedGroceries(family.owner, ['A', 'B', 'C']);
    const page = await openGroceries(openDevice, family.owner, deviceOptions);
    const partnerPage = await openGroceries(openDevice, family.partner);
    await dragRow(page, 'C', -2, pointerType);
    await expectRows(page, ['C', 'A', 'B']);
    await expectRows(partnerPage, ['C', 'A', 'B']);
  });

  test(`a drag by ${pointerType} far down a 500-row list lands where it is dropped`, async ({
    family,
    openDevice,
  }) => {
    const texts = listNumberedTexts(500);
    await seedGroceries(family.owner, texts);
    const page = await openGroceries(openDevice, family.owner, deviceOptions);
    // Adding a listed item scrolls to it.
    await addItem(page, 'Item 400');
    await expect(getRow(page, 'Item 400')).toBeInViewport();
    await expect(page.getByText('Already on the list')).toBeHidden();
    await dragRow(page, 'Item 400', -3, pointerType);
    const expectedTexts = texts.toSpliced(399, 1).toSpliced(396, 0, 'Item 400');
    await expect.poll(() => fetchGroceryTexts(family.owner)).toEqual(expectedTexts);
  });

  test(`a drag by ${pointerType} works after one that ended where it began`, async ({
    family,
    openDevice,
  }) => {
    await seedGroceries(family.owner, ['A', 'B', 'C']);
    const page = await openGroceries(openDevice, family.owner, deviceOptions);
    await dragRow(page, 'B', 0, pointerType);
    await dragRow(page, 'B', 0.3, pointerType);
    await addItem(page, 'D');
    await expectRows(page, ['A', 'B', 'C', 'D']);
    await dragRow(page, 'A', 2, pointerType);
    await expectRows(page, ['B', 'C', 'A', 'D']);
  });
}

test('holding a dragged row at the bottom edge scrolls the list to its end', async ({
  family,
  openDevice,
}) => {
  const [firstText, ...otherTexts] = listNumberedTexts(60);
  await seedGroceries(family.owner, [firstText, ...otherTexts]);
  const page = await openGroceries(openDevice, family.owner);
  const pointer = await pressAndMove(getHandle(page, firstText), 13);
  await expect(getRow(page, 'Item 60')).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await expect.poll(async () => (await getRow(page, 'Item 60').boundingBox()).y).toBeLessThan(700);
  await pointer.release();
  await expect.poll(() => fetchGroceryTexts(family.owner)).toEqual([...otherTexts, firstText]);
});

test('a row dragged from the end of a long list reaches the top', async ({ family, openDevice }) => {
  const texts = listNumberedTexts(60);
  await seedGroceries(family.owner, texts);
  const page = await openGroceries(openDevice, family.owner, { hasTouch: true });
  await addItem(page, 'Milk');
  await expect(getRow(page, 'Milk')).toBeInViewport();
  const pointer = await pressAndMove(getHandle(page, 'Milk'), -12, 'touch');
  await expect(getRow(page, 'Item 1')).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await expect(getRow(page, 'Milk')).toBeInViewport();
  await expect.poll(async () => (await getRow(page, 'Item 1').boundingBox()).y).toBeGreaterThan(170);
  await pointer.release();
  await expect.poll(() => fetchGroceryTexts(family.owner)).toEqual(['Milk', ...texts]);
});

test('a swipe outside the handles scrolls the list', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, listNumberedTexts(30));
  const page = await openGroceries(openDevice, family.owner, { hasTouch: true });
  const pointer = await pressAndMove(getRow(page, 'Item 10'), -7, 'touch');
  await pointer.release();
  await expect(getRow(page, 'Item 1')).not.toBeInViewport();
  await expect(getRow(page, 'Item 10')).not.toBeChecked();
});

test('the list follows other devices again after the system cancels a touch on a handle', async ({
  family,
  openDevice,
}) => {
  await seedGroceries(family.owner, ['A', 'B']);
  const page = await openGroceries(openDevice, family.owner, { hasTouch: true });
  const pointer = await pressAndMove(getHandle(page, 'B'), 0, 'touch');
  await pointer.cancel();
  await seedGroceries(family.partner, ['C']);
  await expectRows(page, ['A', 'B', 'C']);
});

test('a move and another phone’s tick in mid-drag both survive', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['milk', 'rice', 'bread', 'eggs']);
  const page = await openGroceries(openDevice, family.owner);
  const partnerPage = await openGroceries(openDevice, family.partner);
  const pointer = await pressAndMove(getHandle(page, 'eggs'), -3);
  await getRow(partnerPage, 'rice').click();
  await expect(getRow(page, 'rice')).toBeChecked();
  await pointer.release();
  for (const devicePage of [page, partnerPage]) {
    await expectRows(devicePage, ['eggs', 'milk', 'bread']);
    await expect(getButton(devicePage, 'Checked (1)')).toBeVisible();
  }
});

test('a row that another phone deletes in mid-drag is gone after the drop', async ({
  family,
  openDevice,
}) => {
  const { A, C } = await seedGroceries(family.owner, ['A', 'B', 'C']);
  const page = await openGroceries(openDevice, family.owner);
  const pointer = await pressAndMove(getHandle(page, 'C'), -2);
  await family.partner.callApi('DELETE', `/groceries/${C.id}`);
  await family.partner.callApi('PATCH', `/groceries/${A.id}`, { text: 'Apples' });
  await expect(getRow(page, 'Apples')).toBeVisible();
  await pointer.release();
  await expectRows(page, ['Apples', 'B']);
});

test('an item dropped between two that were added offline has the same position on both phones', async ({
  family,
  openDevice,
}) => {
  await seedGroceries(family.owner, ['tea']);
  const pages = [
    await openGroceries(openDevice, family.owner),
    await openGroceries(openDevice, family.partner),
  ];
  for (const page of pages) await page.context().setOffline(true);
  await addItem(pages[0], 'jam');
  await addItem(pages[1], 'ham');
  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) await expect(page.getByRole('checkbox')).toHaveCount(3);
  const [, secondText, thirdText] = await fetchGroceryTexts(family.owner);
  await expect(pages[0].getByText('Offline — changes will sync')).toBeHidden();
  await dragRow(pages[0], 'tea', 1);
  for (const page of pages) await expectRows(page, [secondText, 'tea', thirdText]);
});

test('the edit sheet’s buttons reorder without dragging', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['A', 'B', 'C', 'D']);
  const page = await openGroceries(openDevice, family.owner);
  await getButton(page, 'Edit D').press('Enter');
  await getButton(page, 'Move to top').press('Enter');
  await getButton(page, 'Move down').press('Enter');
  await expect(page.getByText('Position 2 of 4')).toBeVisible();
  await page.keyboard.press('Escape');
  await expectRows(page, ['A', 'D', 'B', 'C']);
});
