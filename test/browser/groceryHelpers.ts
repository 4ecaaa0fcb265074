import { sortGroceries } from '@fridgeside/shared/groceries/ordering';
import { getSnapshot } from '../support/accounts';
import { expect } from './fixtures';

const ROW_HEIGHT = 52;

export function listNumberedTexts(count) {
  return Array.from({ length: count }, (_, index) => `Item ${index + 1}`);
}

/** Adds items through the API, in order. An entry is a text or a request body. Returns the records by text. */
export async function seedGroceries(actor, entries) {
  const itemsByText = {};
  for (const entry of entries) {
    const item = await actor.callApi(
      'POST',
      '/groceries',
      typeof entry === 'string' ? { text: entry } : entry,
    );
    itemsByText[item.text] = item;
  }
  return itemsByText;
}

/** The texts of the server's items, in list order. */
export async function fetchGroceryTexts(actor) {
  return sortGroceries((await getSnapshot(actor)).groceries).map((item) => item.text);
}

export function getQuickAdd(page) {
  return page.getByRole('textbox', { name: 'Add an item' });
}

export function getRow(page, text) {
  return page.getByRole('checkbox', { name: text, exact: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openGroceries(openDevice, actor, options = {}) {
  const page = await openDevice(actor, { path: 'groceries', ...options });
  await getQuickAdd(page).waitFor();
  return page;
}

export async function addItem(page, text) {
  await getQuickAdd(page).fill(text);
  await getQuickAdd(page).press('Enter');
}

export async function expectRows(page, expectedTexts) {
  const readTexts = () => page.getByRole('checkbox').evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  await expect.poll(readTexts).toEqual(expectedTexts);
}

async function createPointer(page, pointerType) {
  if (pointerType === 'mouse') {
    return {
      press: (x, y) => page.mouse.move(x, y).then(() => page.mouse.down()),
      move: (x, y) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    press: (x, y) => dispatchTouch('touchStart', [{ x, y }]),
    move: (x, y) => dispatchTouch('touchMove', [{ x, y }]),
    release: () => dispatchTouch('touchEnd', []),
    cancel: () => dispatchTouch('touchCancel', []),
  };
}

/** Presses `target` and moves by rowCount rows, upwards if negative. Returns the pointer, still pressed. */
export async function pressAndMove(target, rowCount, pointerType = 'mouse') {
  const page = target.page();
  const pointer = await createPointer(page, pointerType);
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const stepCount = 8;
  await pointer.press(x, y);
  for (let step = 1; step <= stepCount; step++) {
    await pointer.move(x, y + (rowCount * ROW_HEIGHT * step) / stepCount);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  // The gesture library reports the first move outside the list as a leave, without its position.
  await pointer.move(x + 1, y + rowCount * ROW_HEIGHT);
  return pointer;
}

export function getHandle(page, text) {
  return page.getByRole('img', { name: `Drag ${text}`, exact: true });
}

export async function dragRow(page, text, rowCount, pointerType = 'mouse') {
  const pointer = await pressAndMove(getHandle(page, text), rowCount, pointerType);
  await pointer.release();
}
