import { randomUUID } from 'node:crypto';
import { addDays } from '@fridgeside/shared/dates/days';
import { formatInstant, getZonedDate, resolveZonedDateTime } from '@fridgeside/shared/dates/zones';
import { createKiosk, getSnapshot } from '../support/accounts';
import { test as baseTest } from './fixtures';

const TIME_ZONE = 'America/New_York';

export const WALL = { width: 1280, height: 800 };
export const SMALL_WALL = { width: 1024, height: 600 };
export const TODAY = getZonedDate(Date.now(), TIME_ZONE);
export const TOMORROW = addDays(TODAY, 1);

/** The instant of a wall-clock time in the household's zone. */
export function getInstant(time, date = TODAY) {
  return formatInstant(resolveZonedDateTime({ date, time }, TIME_ZONE));
}

export function getExitCorner(page) {
  return page.getByRole('button', { name: 'Leave kiosk' });
}

export const test = baseTest.extend({
  /** openKiosk(options) opens the family's kiosk at noon today. Options are `lockdown` and openDevice's. */
  openKiosk: async ({ server, family, openDevice }, provide) => {
    await provide(async ({ lockdown = false, ...options } = {}) => {
      const kiosk = await createKiosk(server, family, { lockdown });
      const page = await openDevice(kiosk, { viewport: WALL, now: getInstant('12:00'), ...options });
      await getExitCorner(page).waitFor();
      return page;
    });
  },
});

/** Adds an event of 30 minutes. */
export function addEvent(family, title, start, fields = {}) {
  const end = formatInstant(Date.parse(start) + 30 * 60_000);
  return family.owner.callApi('PUT', `/events/${randomUUID()}`, { title, start, end, ...fields });
}

/** Adds a daily chore for Mia. */
export function addChore(family, title, fields = {}) {
  const defaults = { assigneeId: family.memberIds.mia, dueDate: TODAY, repeat: 'daily' };
  return family.owner.callApi('POST', '/chores', { title, ...defaults, ...fields });
}

export async function listServerRecords(family, kind) {
  return (await getSnapshot(family.partner))[kind];
}

export function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

export function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

export async function fillPinForm(page, pin, repeatedPin = pin) {
  await page.getByLabel('PIN', { exact: true }).fill(pin);
  await page.getByLabel('Confirm PIN').fill(repeatedPin);
}

/** `page` must show Kiosk Setup. */
export async function startKioskWithPin(page, pin) {
  await fillPinForm(page, pin);
  await page.getByRole('button', { name: 'Start Kiosk' }).click();
  await getExitCorner(page).waitFor();
}

export async function openPinPad(page) {
  await getExitCorner(page).hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
  await page.mouse.up();
}

export async function enterPin(page, pin) {
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
  await page.getByRole('button', { name: 'Unlock' }).click();
}

export function getReturnButton(page) {
  return page.getByRole('button', { name: 'Back to the wall' });
}

/** Unlike page.goBack, it does not wait for a navigation, which the app may undo. */
export async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await session.detach();
}
