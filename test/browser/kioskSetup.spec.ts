import { expect } from './fixtures';
import {
  addEvent,
  enterPin,
  fillPinForm,
  getExitCorner,
  getInstant,
  getReturnButton,
  openPinPad,
  readLocalStorage,
  startKioskWithPin,
  test,
  WALL,
} from './kioskFixtures';

const SETUP_OPTIONS = { path: 'kiosk/setup', viewport: WALL, now: getInstant('12:00') };

test('acceptance check 8: starting kiosk mode shows the family event and not the private one', async ({
  family,
  openDevice,
}) => {
  await addEvent(family, 'Film night', getInstant('19:00'));
  await addEvent(family, 'Therapy', getInstant('15:00'), { visibility: 'private' });
  const page = await openDevice(family.owner, { ...SETUP_OPTIONS, path: '' });
  await expect(page.getByText('Therapy')).toBeVisible();

  await page.getByRole('button', { name: 'Household' }).click();
  await page.getByRole('button', { name: 'Kiosk Setup' }).click();
  await startKioskWithPin(page, '1234');

  await expect(page.getByText('Film night')).toBeVisible();
  await expect(page.getByText('Therapy')).toHaveCount(0);
});

test('starting the kiosk leaves no adult token, private event or PIN in the device’s storage', async ({
  family,
  openDevice,
}) => {
  await addEvent(family, 'Film night', getInstant('19:00'));
  await addEvent(family, 'Therapy', getInstant('15:00'), { visibility: 'private' });
  const page = await openDevice(family.owner, SETUP_OPTIONS);
  await expect.poll(() => readLocalStorage(page)).toContain('Therapy');

  await startKioskWithPin(page, '739152');

  await expect.poll(() => readLocalStorage(page)).toContain('Film night');
  const storage = await readLocalStorage(page);
  for (const secret of ['Therapy', family.owner.token, family.owner.user.email])
    expect(storage).not.toContain(secret);
  expect(storage).not.toMatch(/\b739152\b/);
});

test('starting the kiosk revokes the owner’s token', async ({ family, openDevice }) => {
  await startKioskWithPin(await openDevice(family.owner, SETUP_OPTIONS), '1234');
  await expect.poll(async () => (await family.owner.http.get('/me')).status).toBe(401);
});

test('setup names what is wrong with a PIN', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, SETUP_OPTIONS);
  const lengthMessage = 'Use 4 to 6 digits (0–9).';
  for (const [pin, repeatedPin, expectedMessage] of [
    ['123', '123', lengthMessage],
    ['1234', '1235', 'The two PINs do not match.'],
    ['1234567', '1234567', lengthMessage],
    ['12ab', '12ab', lengthMessage],
  ]) {
    await fillPinForm(page, pin, repeatedPin);
    await page.getByRole('button', { name: 'Start Kiosk' }).click();
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
  }
});

test('setup without a network says so and keeps the owner signed in', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, SETUP_OPTIONS);
  await fillPinForm(page, '1234');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Start Kiosk' }).click();

  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  expect(await readLocalStorage(page)).toContain(family.owner.token);
});

test('lockdown shows the steps for each system’s single-app mode', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, SETUP_OPTIONS);
  await page.getByRole('switch', { name: 'Lockdown' }).click();
  await page.getByRole('radio', { name: 'Android' }).click();
  await expect(page.getByText('App pinning')).toBeVisible();
  await page.getByRole('radio', { name: 'iPad' }).click();
  await expect(page.getByText('Guided Access')).toBeVisible();
});

for (const path of ['kiosk/setup', 'kiosk/pin']) {
  test(`an adult who is not the owner gets no form at ${path}`, async ({ family, openDevice }) => {
    const page = await openDevice(family.partner, { path });
    await expect(page.getByText(/^Only .* can/)).toBeVisible();
    await expect(page.getByLabel('Confirm PIN')).toHaveCount(0);
  });
}

test('a PIN that the owner resets from a phone replaces the old one on the wall', async ({
  family,
  openDevice,
  openKiosk,
}) => {
  const kioskPage = await openKiosk();
  const readKioskState = () => kioskPage.evaluate(() => localStorage.getItem('fridgeside.v1.kiosk'));
  const stateBeforeReset = await readKioskState();
  const phone = await openDevice(family.owner, { path: 'household' });

  await phone.getByRole('button', { name: 'Reset Kiosk PIN' }).click();
  await fillPinForm(phone, '005678');
  await phone.getByRole('button', { name: 'Save PIN' }).click();

  await expect(phone).toHaveURL(/\/app\/household$/);
  await expect.poll(readKioskState).not.toBe(stateBeforeReset);
  await openPinPad(kioskPage);
  await enterPin(kioskPage, '1234');
  await expect(kioskPage.getByRole('alert')).toHaveText('Wrong PIN. 4 tries left.');
  await enterPin(kioskPage, '005678');
  await expect(getReturnButton(kioskPage)).toBeVisible();
});

test('a wall tablet that the owner revokes from a phone wipes itself', async ({
  family,
  openDevice,
  openKiosk,
}) => {
  await addEvent(family, 'Film night', getInstant('19:00'));
  const kioskPage = await openKiosk();
  await expect.poll(() => readLocalStorage(kioskPage)).toContain('Film night');
  const phone = await openDevice(family.owner, { path: 'household/devices' });

  await phone.getByRole('button', { name: 'Wall tablet' }).click();
  await phone.getByRole('button', { name: 'Sign it out' }).click();

  await expect(kioskPage.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(getExitCorner(kioskPage).or(getReturnButton(kioskPage))).toHaveCount(0);
  const storage = await readLocalStorage(kioskPage);
  for (const text of ['Film night', 'Mia', 'pinHash', family.householdId])
    expect(storage).not.toContain(text);
});
