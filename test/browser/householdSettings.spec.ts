import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { createKiosk, createUser, getSnapshot } from '../support/accounts';
import { expect, test } from './fixtures';
import { createSoleAdult, getButton, getHouseholdId, pressAndConfirm } from './householdSteps';

/** Leaves one write in the queue. */
async function queueUnsentChild(page) {
  await page.route('**/members', (route) => route.abort());
  await getButton(page, 'Add Child').click();
  await page.getByLabel('Name', { exact: true }).fill('Zoe');
  await page.keyboard.press('Enter');
  await getButton(page, 'Zoe').waitFor();
}

async function renameHousehold(page, name) {
  await getButton(page, 'Household name').click();
  await page.getByRole('textbox', { name: 'Household name' }).fill(name);
  await getButton(page, 'Save').click();
}

async function changeTimeZone(page, city) {
  await getButton(page, 'Time zone').click();
  await getButton(page, 'Save').waitFor();
  await getButton(page, 'Time zone').click();
  await page.getByLabel('Search').fill(city);
  await page.getByRole('radio', { name: city }).click();
  await getButton(page, 'Save').click();
}

test('a new household name shows on every device', async ({ openDevice, family }) => {
  const ownerPage = await openDevice(family.owner, { path: 'household' });
  const partnerPage = await openDevice(family.partner);
  await renameHousehold(ownerPage, 'Casa Rivera');
  await expect(ownerPage.getByRole('heading', { name: 'Casa Rivera' })).toBeVisible();
  await expect(partnerPage.getByText('Casa Rivera')).toBeVisible();
});

test('a failed rename shows the error and keeps the typed name', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await page.route(`**/households/${family.householdId}`, (route) => route.abort());
  await renameHousehold(page, 'Casa Rivera');
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await expect(page.getByRole('textbox', { name: 'Household name' })).toHaveValue('Casa Rivera');
});

test('a time zone change waits for queued writes', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await queueUnsentChild(page);
  await changeTimeZone(page, 'Tokyo');
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  expect((await getSnapshot(family.owner)).household.timeZone).toBe('America/New_York');

  await page.unroute('**/members');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Zoe')).toBeVisible();
  expect((await getSnapshot(family.owner)).household.timeZone).toBe('Asia/Tokyo');
});

test('a sole adult deletes the household', async ({ openDevice, server }) => {
  const owner = await createSoleAdult(server);
  const page = await openDevice(owner, { path: 'household' });
  await pressAndConfirm(page, 'Delete household');
  await expect(getButton(page, 'Create Household')).toBeVisible();
  expect(await getHouseholdId(owner)).toBeNull();
});

test('signing out leaves no token or household content on the device', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await pressAndConfirm(page, 'Sign out');
  await expect(getButton(page, 'Send code')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(family.owner.token);
  expect(storedText).not.toContain('Riveras');
});

test('signing out warns of unsent changes, and staying keeps them', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await queueUnsentChild(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('lose 1 unsent change');
  await getButton(page, 'Stay signed in').click();
  await page.unroute('**/members');
  await expect
    .poll(async () => (await getSnapshot(family.owner)).members.map(({ name }) => name))
    .toContain('Zoe');
});

test('signing out another device ends its session', async ({ openDevice, server, family }) => {
  const otherDevice = await createUser(server, family.partner.user.email);
  const page = await openDevice(family.partner, { path: 'household' });
  await getButton(page, 'Devices').click();
  await pressAndConfirm(page, 'Test phone', 'Sign it out');
  await expect(page.getByText('Last used')).toBeHidden();
  await expect(page.getByText('This device')).toBeVisible();
  await otherDevice.http.get('/me').expect(401);
});

test('a kiosk that the owner signs out says why', async ({ openDevice, server, family }) => {
  const kioskPage = await openDevice(await createKiosk(server, family));
  const page = await openDevice(family.owner, { path: 'household/devices' });
  await pressAndConfirm(page, 'Wall tablet', 'Sign it out');
  await expect(kioskPage.getByText('This tablet is no longer a kiosk')).toBeVisible();
});

test('a failed device list can be loaded again', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await page.route('**/devices', (route) => route.abort());
  await getButton(page, 'Devices').click();
  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  await page.unroute('**/devices');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('This device')).toBeVisible();
});

test('the export holds the user’s private events and nobody else’s', async ({ openDevice, family }) => {
  const event = { allDay: true, start: '2027-03-02', end: '2027-03-02', visibility: 'private' };
  await family.owner.callApi('PUT', `/events/${randomUUID()}`, { ...event, title: 'Buy Sam’s present' });
  await family.partner.callApi('PUT', `/events/${randomUUID()}`, { ...event, title: 'Therapy' });
  const page = await openDevice(family.partner, { path: 'household' });
  const download = page.waitForEvent('download');
  await getButton(page, 'Export data').click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    household: { name: 'The Riveras' },
    events: [{ title: 'Therapy' }],
  });
});

test('an adult deletes their account', async ({ openDevice, server, family }) => {
  const page = await openDevice(family.partner, { path: 'household' });
  await pressAndConfirm(page, 'Delete account');
  await expect(getButton(page, 'Send code')).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();
  expect(
    await server.database.query('SELECT id FROM users WHERE email = $1', [family.partner.user.email]),
  ).toEqual([]);
});

test('the owner must hand over before deleting their account', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('Hand over first');
});
