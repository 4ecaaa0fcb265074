import { randomUUID } from 'node:crypto';
import { createFamily, createKiosk, createUser } from '../support/accounts';
import { INSECURE_HOSTNAME } from '../support/chromium';
import { expect, signInThroughWelcome, test } from './fixtures';
import {
  createInvite,
  createSoleAdult,
  enterInviteCode,
  expectToday,
  getButton,
  getHouseholdId,
  pressAndConfirm,
  submitJoinForm,
} from './householdSteps';

test('an invite link survives a reload and signing in', async ({ openDevice, server, family }) => {
  const { code } = await createInvite(family);
  const page = await openDevice(null, { path: `join/${code}` });
  await expect(page.getByText('You have an invite')).toBeVisible();
  await page.reload();
  await signInThroughWelcome(page, server, `${randomUUID()}@example.com`);
  await submitJoinForm(page);
  await expectToday(page);
});

test('the link that a member joined with opens Today afterwards', async ({ openDevice, server, family }) => {
  const { code, url } = await createInvite(family);
  const page = await openDevice(await createUser(server), { path: `join/${code}` });
  await submitJoinForm(page);
  await expectToday(page);
  await expect(page).toHaveURL(`${server.url}/app/`);
  await page.goto(url);
  await getButton(page, 'Household').click();
  await expect(getButton(page, 'Jo')).toBeVisible();
});

test('an invite that the user backs out of is not reopened', async ({ openDevice, server, family }) => {
  const { code } = await createInvite(family);
  const page = await openDevice(await createUser(server), { path: `join/${code}` });
  await page.getByLabel('Your name').waitFor();
  await page.goBack();
  await getButton(page, 'Create Household').waitFor();
  await page.reload();
  await getButton(page, 'Create Household').click();
  await expect(page.getByLabel('Household name')).toBeVisible();
});

test('a running kiosk ignores an invite link', async ({ openDevice, server, family }) => {
  const { code } = await createInvite(family);
  const page = await openDevice(await createKiosk(server, family), { path: `join/${code}` });
  await expect(page.getByLabel('Add an item')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(code);
});

test('a sole adult deletes a mistaken household, then joins', async ({ openDevice, server, family }) => {
  const { code } = await createInvite(family);
  const page = await openDevice(await createSoleAdult(server), { path: `join/${code}` });
  await pressAndConfirm(page, 'Delete household');
  await submitJoinForm(page);
  await expectToday(page);
});

test('an invalid invite does not offer deleting the household', async ({ openDevice, server }) => {
  const page = await openDevice(await createSoleAdult(server), { path: 'join/AAAA2222' });
  await expect(page.getByText('Invite no longer valid')).toBeVisible();
  await expect(getButton(page, 'Delete household')).toBeHidden();
  await getButton(page, 'Close').click();
  await expectToday(page, 'Mistake');
});

test('the household is kept if the invite is cancelled before the deletion', async ({
  openDevice,
  server,
  family,
}) => {
  const { code } = await createInvite(family);
  const adult = await createSoleAdult(server);
  const page = await openDevice(adult, { path: `join/${code}` });
  await getButton(page, 'Delete household').waitFor();
  await family.owner.callApi('DELETE', `/invites/${code}`);
  await pressAndConfirm(page, 'Delete household');
  await expect(page.getByRole('alert')).toHaveText('Invite no longer valid');
  expect(await getHouseholdId(adult)).toBe(adult.householdId);
});

test('an owner who opens their own invite is not offered deleting the household', async ({
  openDevice,
  server,
}) => {
  const owner = await createSoleAdult(server);
  const { code } = await createInvite({ owner });
  const page = await openDevice(owner, { path: `join/${code}` });
  await expect(page.getByText('You are already in Mistake')).toBeVisible();
  await expect(getButton(page, 'Delete household')).toBeHidden();
});

test('an adult of another household leaves it, then joins', async ({ openDevice, server, family }) => {
  const { code } = await createInvite(family);
  const { partner } = await createFamily(server);
  const page = await openDevice(partner, { path: `join/${code}` });
  await pressAndConfirm(page, 'Leave household', 'Leave');
  await submitJoinForm(page);
  await expect.poll(() => getHouseholdId(partner)).toBe(family.householdId);
});

test('an invite from another server asks first, and that server gets no token', async ({
  openDevice,
  server,
}) => {
  const otherHost = `${INSECURE_HOSTNAME}:${server.port}`;
  const page = await openDevice(await createUser(server), { path: 'scan' });
  const requests = [];
  page.on('request', (request) => {
    if (request.url().includes(otherHost) || request.url().includes('AAAA2222')) requests.push(request);
  });
  await enterInviteCode(page, `http://${otherHost}/app/join/AAAA2222`);
  await expect(page.getByText(`another server, ${otherHost}`)).toBeVisible();
  expect(requests).toEqual([]);
  await getButton(page, `Continue to ${otherHost}`).click();
  await expect(page.getByText('You have an invite')).toBeVisible();
  expect(requests.filter((request) => request.headers().authorization)).toEqual([]);
});
