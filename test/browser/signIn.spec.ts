import { randomUUID } from 'node:crypto';
import { expect, signInThroughWelcome, test } from './fixtures';
import { expectToday, getButton } from './householdSteps';

const getEmailField = (page) => page.getByLabel('Email', { exact: true });
const getCodeField = (page) => page.getByLabel('Code', { exact: true });

async function requestCode(page, email = `${randomUUID()}@example.com`) {
  await getEmailField(page).fill(email);
  await getButton(page, 'Send code').click();
  return email;
}

async function openCodeForm(openDevice, server) {
  const page = await openDevice(null);
  const email = await requestCode(page);
  await getCodeField(page).waitFor();
  return { page, code: server.mailbox.findLatestCode(email) };
}

async function submitCode(page, code) {
  await getCodeField(page).fill(code);
  await getButton(page, 'Sign in').click();
}

test('a code pasted with spaces signs in', async ({ openDevice, server }) => {
  const { page, code } = await openCodeForm(openDevice, server);
  await submitCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(getButton(page, 'Create Household')).toBeVisible();
});

test('the first code still signs in after Resend', async ({ openDevice, server }) => {
  const { page, code } = await openCodeForm(openDevice, server);
  await getButton(page, 'Resend').click();
  await expect(page.getByText('Sent again')).toBeVisible();
  await submitCode(page, code);
  await expect(getButton(page, 'Create Household')).toBeVisible();
});

test('a wrong code shows an inline error and stays in its field', async ({ openDevice, server }) => {
  const { page, code } = await openCodeForm(openDevice, server);
  const wrongCode = code === '000000' ? '111111' : '000000';
  await submitCode(page, wrongCode);
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await expect(getCodeField(page)).toHaveValue(wrongCode);
});

test('a malformed email shows an inline error and stays in its field', async ({ openDevice }) => {
  const page = await openDevice(null);
  await requestCode(page, 'jo@example');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expect(getEmailField(page)).toHaveValue('jo@example');
});

test('an unreachable server is reported', async ({ openDevice }) => {
  const page = await openDevice(null);
  await page.route('**/auth/code', (route) => route.abort());
  await requestCode(page);
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
});

// XMLHttpRequest's timeout ignores a fake clock, so this test waits for the real one.
test('a hanging request shows progress, times out and can be retried', async ({ openDevice }) => {
  const page = await openDevice(null);
  let requestCount = 0;
  await page.route('**/auth/code', (route) => (++requestCount === 1 ? undefined : route.continue()));
  await requestCode(page);
  await expect(getButton(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 30_000 });
  await getButton(page, 'Send code').click();
  await expect(getCodeField(page)).toBeVisible();
});

test('a member who signs in goes straight to Today', async ({ openDevice, server, family }) => {
  const page = await openDevice(null);
  await signInThroughWelcome(page, server, family.partner.user.email);
  await expectToday(page);
});

test('the session survives a start with the server unreachable', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner);
  await expectToday(page);
  await page.route('**/households/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline — changes will sync')).toBeVisible();
  await expectToday(page);
});

test('a 401 returns to Welcome, says why and wipes the copy', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner);
  await expectToday(page);
  await family.owner.callApi('POST', '/auth/sign-out');
  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect(getEmailField(page)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Riveras');
});
