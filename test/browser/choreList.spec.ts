import { addDays } from '@fridgeside/shared/dates/days';
import { addChore, getClockTime, listStoredRecords, MONDAY, pressButton } from './choreHelpers';
import { expect, test } from './fixtures';

const DEVICE_OPTIONS = { path: 'chores', now: getClockTime(0), hasTouch: true };
const SWIPE_STEP_COUNT = 10;

async function getSwipeStart(page) {
  const box = await page.getByRole('button', { name: 'Edit Bins' }).boundingBox();
  return { x: box.x + box.width - 40, y: box.y + box.height / 2 };
}

async function swipeByMouse(page, ...offsets) {
  const { x, y } = await getSwipeStart(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  for (const offset of offsets) await page.mouse.move(x + offset, y, { steps: SWIPE_STEP_COUNT });
  await page.mouse.up();
}

async function swipeByTouch(page, deltaX, deltaY = 0) {
  const { x, y } = await getSwipeStart(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const point = { x: x + (deltaX * step) / SWIPE_STEP_COUNT, y: y + (deltaY * step) / SWIPE_STEP_COUNT };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

for (const [pointerType, swipeRow] of Object.entries({ touch: swipeByTouch, mouse: swipeByMouse })) {
  test(`a ${pointerType} swipe deletes a chore, and Undo restores it with its tick`, async ({
    family,
    openDevice,
  }) => {
    const chore = await addChore(family);
    await family.owner.callApi('POST', `/chores/${chore.id}/completions`, { date: MONDAY });
    const page = await openDevice(family.owner, DEVICE_OPTIONS);

    await swipeRow(page, -220);
    await expect(page.getByText('No chores yet')).toBeVisible();
    await expect.poll(() => listStoredRecords(family, 'chores')).toEqual([]);

    await pressButton(page, 'Undo');
    await expect(page.getByRole('checkbox', { name: 'Bins' })).toBeChecked();
    await expect.poll(() => listStoredRecords(family, 'completions')).toMatchObject([{ choreId: chore.id }]);
  });

  test(`a short ${pointerType} swipe neither deletes a chore nor opens it`, async ({
    family,
    openDevice,
  }) => {
    await addChore(family);
    const page = await openDevice(family.owner, DEVICE_OPTIONS);

    await swipeRow(page, -70);
    await expect(page.getByRole('button', { name: 'Edit Bins' })).toBeEnabled();
    await page.getByRole('checkbox', { name: 'Bins' }).click();

    await expect(page.getByRole('checkbox', { name: 'Bins' })).toBeChecked();
  });
}

test('a mouse swipe that returns to its start does not open the chore', async ({ family, openDevice }) => {
  await addChore(family);
  const page = await openDevice(family.owner, DEVICE_OPTIONS);

  await swipeByMouse(page, -150, 0);
  await page.getByRole('radio', { name: 'Mine' }).click();

  await expect(page.getByText('No chores for Alex')).toBeVisible();
});

test('a vertical touch drag on a chore scrolls the list', async ({ family, openDevice }) => {
  for (const title of ['A', 'A', 'A', 'A', 'Bins', ...'CDEFGHIJKLMNOP']) await addChore(family, { title });
  const page = await openDevice(family.owner, DEVICE_OPTIONS);

  await swipeByTouch(page, -5, -300);

  await expect(page.getByRole('heading', { name: 'Mia' })).not.toBeInViewport();
});

test('the filter shows all chores, mine or one member’s', async ({ family, openDevice }) => {
  await addChore(family);
  await addChore(family, { title: 'Tax return', assigneeId: family.memberIds.alex });
  await addChore(family, { title: 'Gutters', assigneeId: null });
  const page = await openDevice(family.owner, DEVICE_OPTIONS);
  const headings = page.getByRole('heading', { level: 2 });

  await expect(headings).toHaveText(['Alex', 'Mia', 'Unassigned']);
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(headings).toHaveText(['Alex']);
  await page.getByRole('radio', { name: 'Mia' }).click();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Bins');
});

test('a chore added under a member’s filter is assigned to that member', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, DEVICE_OPTIONS);

  await page.getByRole('radio', { name: 'Leo' }).click();
  await pressButton(page, 'Add a chore');

  await expect(page.getByLabel('Assigned to').getByRole('radio', { name: 'Leo' })).toBeChecked();
});

test('a one-off chore ticked early completes its own day of the week', async ({ family, openDevice }) => {
  await addChore(family, { dueDate: addDays(MONDAY, 3) });
  const page = await openDevice(family.owner, DEVICE_OPTIONS);
  await page.getByRole('radio', { name: 'Mia' }).click();
  const thursday = page.getByRole('img', { name: 'Thursday' });
  await expect(thursday).toHaveAccessibleName('Thursday: 0 of 1 done');

  await page.getByRole('checkbox', { name: 'Bins' }).click();

  await expect(thursday).toHaveAccessibleName('Thursday: 1 of 1 done');
});

test('a one-off chore finished on an earlier day can be unticked', async ({ family, openDevice }) => {
  const chore = await addChore(family);
  await family.owner.callApi('POST', `/chores/${chore.id}/completions`, { date: MONDAY });
  const page = await openDevice(family.owner, { ...DEVICE_OPTIONS, now: getClockTime(3) });

  await pressButton(page, 'Show 1 finished');
  await page.getByRole('checkbox', { name: 'Bins' }).click();

  await expect(page.getByRole('checkbox', { name: 'Bins, late' })).not.toBeChecked();
  await expect.poll(() => listStoredRecords(family, 'completions')).toEqual([]);
});
