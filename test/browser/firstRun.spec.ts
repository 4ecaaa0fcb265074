import { randomUUID } from 'node:crypto';
import { createUser, getSnapshot } from '../support/accounts';
import { expect, signInThroughWelcome, test } from './fixtures';
import { expectToday, getButton, getHouseholdId, loseNextResponse, pressAndConfirm } from './householdSteps';

async function submitHousehold(page) {
  await page.getByLabel('Household name').fill('Test Home');
  await page.getByLabel('Your name').fill('Jo');
  await getButton(page, 'Create').click();
}

async function getCreatedHousehold(page, user) {
  await expectToday(page, 'Test Home');
  return (await getSnapshot({ ...user, householdId: await getHouseholdId(user) })).household;
}

test('acceptance check 1: a new household shows three empty states on Today', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice(null);
  await signInThroughWelcome(page, server, `${randomUUID()}@example.com`);
  await getButton(page, 'Create Household').click();
  await submitHousehold(page);
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await expect(page.getByText('Dinner not planned — add it')).toBeVisible();
  await expect(page.getByText('No chores today')).toBeVisible();
});

test('a new household takes the device’s time zone and country', async ({ openDevice, server }) => {
  const user = await createUser(server);
  const page = await openDevice(user, { path: 'create', timezoneId: 'Asia/Calcutta', locale: 'en-IN' });
  await submitHousehold(page);
  expect(await getCreatedHousehold(page, user)).toMatchObject({
    timeZone: expect.stringMatching(/^Asia\/(Calcutta|Kolkata)$/),
    countryCode: 'IN',
  });
});

test('a time zone is found by a city that is not in its name', async ({ openDevice, server }) => {
  const user = await createUser(server);
  const page = await openDevice(user, { path: 'create' });
  await getButton(page, 'Time zone').click();
  await page.getByLabel('Search').fill('hamburg ');
  await page.getByRole('radio', { name: 'Berlin' }).click();
  await submitHousehold(page);
  expect((await getCreatedHousehold(page, user)).timeZone).toBe('Europe/Berlin');
});

test('each missing name is reported at its field', async ({ openDevice, server }) => {
  const page = await openDevice(await createUser(server), { path: 'create' });
  await getButton(page, 'Create').click();
  await expect(page.getByRole('alert')).toHaveText(['Give your household a name.', 'Enter a name.']);
});

test('retrying Create after a lost response opens the household', async ({ openDevice, server }) => {
  const page = await openDevice(await createUser(server), { path: 'create' });
  await loseNextResponse(page, '**/households');
  await submitHousehold(page);
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await getButton(page, 'Create').click();
  await expectToday(page, 'Test Home');
});

for (const label of ['Sign out', 'Delete account']) {
  test(`${label} ends the session of a user without a household`, async ({ openDevice, server }) => {
    const user = await createUser(server);
    const page = await openDevice(user);
    await pressAndConfirm(page, label);
    await expect(getButton(page, 'Send code')).toBeVisible();
    await expect.poll(async () => (await user.http.get('/me')).status).toBe(401);
  });
}
