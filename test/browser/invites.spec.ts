import { createUser } from '../support/accounts';
import { INSECURE_HOSTNAME } from '../support/chromium';
import { expect, test } from './fixtures';
import {
  createInvite,
  enterInviteCode,
  expectToday,
  getButton,
  loseNextResponse,
  submitJoinForm,
} from './householdSteps';

const readShownCode = (page) => page.getByText(/^[A-Z\d]{8}$/).innerText();

test('acceptance check 3: a typed code joins one adult, and is then no longer valid', async ({
  openDevice,
  server,
  family,
}) => {
  await family.owner.callApi('POST', '/groceries', { text: 'Oat milk' });
  const ownerPage = await openDevice(family.owner, { path: 'household' });
  await getButton(ownerPage, 'Invite Adult').click();
  const code = await readShownCode(ownerPage);

  const secondPage = await openDevice(await createUser(server));
  await getButton(secondPage, 'Scan Invite').click();
  await enterInviteCode(secondPage, code);
  await expect(secondPage.getByRole('heading', { name: 'The Riveras' })).toBeVisible();
  await submitJoinForm(secondPage);
  await getButton(secondPage, 'Groceries').click();
  await expect(secondPage.getByRole('checkbox', { name: 'Oat milk' })).toBeVisible();
  await expect(ownerPage.getByText('Jo has joined')).toBeVisible();

  const thirdPage = await openDevice(await createUser(server), { path: 'scan' });
  await enterInviteCode(thirdPage, code);
  await expect(thirdPage.getByText('Invite no longer valid')).toBeVisible();
});

const INPUT_FORMATS = {
  'a lower-case code with a dash and spaces': ({ code }) =>
    ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(),
  'a pasted message with the link': ({ url }) => `Join us on Fridgeside: ${url}. See you!`,
};

for (const [description, formatInvite] of Object.entries(INPUT_FORMATS)) {
  test(`${description} opens the invite`, async ({ openDevice, server, family }) => {
    const page = await openDevice(await createUser(server), { path: 'scan' });
    await enterInviteCode(page, formatInvite(await createInvite(family)));
    await expect(page.getByRole('heading', { name: 'The Riveras' })).toBeVisible();
  });
}

test('without a camera, Scan Invite asks for the code', async ({ openDevice, server }) => {
  const page = await openDevice(await createUser(server), { path: 'scan' });
  await expect(page.getByText('The camera is not available')).toBeVisible();
  await expect(page.getByLabel('Invite code')).toBeEditable();
});

test('an invite that expires while the form is open is refused', async ({ openDevice, server, family }) => {
  const { code } = await createInvite(family);
  const page = await openDevice(await createUser(server), { path: `join/${code}` });
  await page.getByLabel('Your name').waitFor();
  await server.database.query('UPDATE invites SET expires_at = now() WHERE household_id = $1', [
    family.householdId,
  ]);
  await submitJoinForm(page);
  await expect(page.getByRole('alert')).toHaveText('Invite no longer valid');
});

test('retrying Join after a lost response opens the household', async ({ openDevice, server, family }) => {
  const { code } = await createInvite(family);
  const page = await openDevice(await createUser(server), { path: `join/${code}` });
  await loseNextResponse(page, '**/invites/*/join');
  await submitJoinForm(page);
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');
  await getButton(page, 'Join').click();
  await expectToday(page);
});

test('reopening Invite Adult shows the same code', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await getButton(page, 'Invite Adult').click();
  const code = await readShownCode(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Invite Adult').click();
  expect(await readShownCode(page)).toBe(code);
});

test('a cancelled invite stops working and is not shown again', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await getButton(page, 'Invite Adult').click();
  const code = await readShownCode(page);
  await getButton(page, 'Cancel invite').click();
  await getButton(page, 'Invite Adult').click();
  expect(await readShownCode(page)).not.toBe(code);
  await family.partner.http.get(`/invites/${code}`).expect(410);
});

test('over plain HTTP, Share copies a message that Scan Invite accepts', async ({
  openDevice,
  server,
  family,
}) => {
  const serverUrl = `http://${INSECURE_HOSTNAME}:${server.port}`;
  const ownerPage = await openDevice(family.owner, { path: 'household/invite', serverUrl });
  await getButton(ownerPage, 'Share').click();
  await expect(ownerPage.getByText('Copied')).toBeVisible();

  const page = await openDevice(await createUser(server), { path: 'scan', serverUrl });
  await page.getByLabel('Invite code').press('ControlOrMeta+V');
  await getButton(page, 'Continue').click();
  await submitJoinForm(page);
  await expectToday(page);
});
