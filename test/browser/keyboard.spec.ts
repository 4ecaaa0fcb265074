import { addSampleContent } from '../../dev/server/sampleContent';
import { getButton, getDay, getEventRow, getField, NOW } from './calendarHelpers';
import { expect, test } from './fixtures';
import { expectRows, seedGroceries } from './groceryHelpers';

const MAX_TAB_COUNT = 60;

function isFocused(locator) {
  return locator.evaluate((element) => element === document.activeElement);
}

/** Presses Tab until `control` has the focus, which must then be visible. */
async function tabToControl(control) {
  for (let count = 0; count < MAX_TAB_COUNT && !(await isFocused(control)); count++)
    await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

async function activateControl(control, key = 'Enter') {
  await tabToControl(control);
  await control.page().keyboard.press(key);
}

async function openRepeatSheet(family, openDevice) {
  const page = await openDevice(family.owner, { path: 'event' });
  await activateControl(getButton(page, 'Repeat, None'));
  await expect(getButton(page, 'Close')).toBeFocused();
  return page;
}

test('an opened screen focuses its title', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner);
  await activateControl(getButton(page, 'Chores'));
  await expect(page.getByRole('heading', { level: 1, name: 'Chores' })).toBeFocused();
});

for (const [opener, closer] of [
  ['Meals', 'Back'],
  ['Add chore', 'Cancel'],
]) {
  test(`${closer} returns the focus to the control that opened the screen`, async ({
    family,
    openDevice,
  }) => {
    const page = await openDevice(family.owner);
    await activateControl(getButton(page, opener));
    await activateControl(getButton(page, closer));
    await expect(getButton(page, opener)).toBeFocused();
  });
}

test('Tab wraps around inside a sheet', async ({ family, openDevice }) => {
  const page = await openRepeatSheet(family, openDevice);
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Close')).toBeFocused();
});

test('Escape closes a sheet and returns the focus to its row', async ({ family, openDevice }) => {
  const page = await openRepeatSheet(family, openDevice);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Repeat, None')).toBeFocused();
});

test('a screen opened from a sheet focuses its title', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'calendar' });
  await activateControl(getButton(page, 'Calendar options'));
  await activateControl(getButton(page, 'Week and Clock'));
  await expect(page.getByRole('heading', { level: 1, name: 'Week and Clock' })).toBeFocused();
});

test('the arrow keys move through the month', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'calendar', now: NOW });
  await tabToControl(getButton(page, 'Next month'));
  for (const key of ['Tab', 'ArrowDown', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(getDay(page, 'Wednesday 10 March, selected')).toBeFocused();
});

test('the arrow keys move through a group of choices', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'chores' });
  await tabToControl(page.getByRole('radio', { name: 'All' }));
  for (const key of ['ArrowRight', 'Space']) await page.keyboard.press(key);
  await expect(page.getByRole('radio', { name: 'Mine' })).toBeChecked();
});

test('a focused switch has a visible outline', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'event' });
  const toggle = page.getByRole('switch', { name: 'All day' });
  await tabToControl(toggle);
  await expect(toggle.locator('..')).toHaveCSS('outline-style', 'solid');
});

test('signing in works by keyboard', async ({ server, family, openDevice }) => {
  const { email } = family.owner.user;
  const page = await openDevice(null);
  await getField(page, 'Email').waitFor();
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${email}\n`);
  await expect(getField(page, 'Code')).toBeFocused();
  await page.keyboard.type(`${server.mailbox.findLatestCode(email)}\n`);
  await expect(page.getByRole('heading', { level: 1, name: 'Today' })).toBeFocused();
});

test('a weekly event is added by keyboard', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOW });
  await activateControl(getButton(page, 'Add event'));
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Choir');
  await activateControl(page.getByRole('switch', { name: 'All day' }), 'Space');
  await activateControl(getButton(page, 'Repeat, None'));
  await activateControl(page.getByRole('radio', { name: 'Weekly' }), 'Space');
  await expect(getButton(page, 'Repeat, Weekly')).toBeFocused();
  await activateControl(page.getByRole('checkbox', { name: 'Mia' }), 'Space');
  await activateControl(getButton(page, 'Save'));
  await expect(getEventRow(page, 'Choir')).toHaveAccessibleName('Choir, All day, Mia');
});

test('a chore ticked by keyboard keeps the focus', async ({ family, openDevice }) => {
  await addSampleContent(family, Date.now());
  const page = await openDevice(family.owner);
  await activateControl(page.getByRole('checkbox', { name: 'Tidy toys' }), 'Space');
  await expect(page.getByRole('checkbox', { name: 'Tidy toys', checked: true })).toBeFocused();
});

test('a grocery item is reordered by keyboard', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['A', 'B', 'C']);
  const page = await openDevice(family.owner, { path: 'groceries' });
  await activateControl(getButton(page, 'Edit C'));
  await activateControl(getButton(page, 'Move to top'));
  await page.keyboard.press('Escape');
  await expectRows(page, ['C', 'A', 'B']);
  await expect(getButton(page, 'Edit C')).toBeFocused();
});

test('Tab continues from a grocery item that was ticked off the list', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['A', 'B', 'C']);
  const page = await openDevice(family.owner, { path: 'groceries' });
  await activateControl(page.getByRole('checkbox', { name: 'B' }), 'Space');
  await expect(page.getByRole('checkbox', { name: 'B' })).toBeHidden();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('checkbox', { name: 'C' })).toBeFocused();
});

test('Ctrl+Z undoes a delete while its toast shows', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['A', 'B']);
  const page = await openDevice(family.owner, { path: 'groceries' });
  await activateControl(getButton(page, 'Edit A'));
  await activateControl(getButton(page, 'Delete'));
  await expectRows(page, ['B']);
  await page.keyboard.press('Control+z');
  await expectRows(page, ['A', 'B']);
});
