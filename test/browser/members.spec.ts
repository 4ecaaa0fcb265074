import { randomUUID } from 'node:crypto';
import { getSnapshot } from '../support/accounts';
import { expect, test } from './fixtures';
import { createSoleAdult, getButton, getHouseholdId, pressAndConfirm } from './householdSteps';

async function saveName(page, name) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Save').click();
}

async function findMember(actor, name) {
  return (await getSnapshot(actor)).members.find((member) => member.name === name);
}

test('acceptance check 2: a child added by name appears with the child role', async ({
  openDevice,
  server,
}) => {
  const owner = await createSoleAdult(server, 'Test Home');
  const page = await openDevice(owner);
  await getButton(page, 'Household').click();
  await getButton(page, 'Add Child').click();
  await saveName(page, 'Mia');
  await expect(getButton(page, 'Mia, Child')).toBeVisible();
  await expect.poll(() => findMember(owner, 'Mia')).toMatchObject({ role: 'child', userId: null });
});

test('an adult changes their own name and colour', async ({ openDevice, family }) => {
  const page = await openDevice(family.partner, { path: 'household' });
  await getButton(page, 'Sam').click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await saveName(page, 'Sammy');
  await expect.poll(() => findMember(family.owner, 'Sammy')).toMatchObject({ colour: '#4DD0E1' });
});

test('renaming a member keeps a colour that was changed meanwhile', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: `household/members/${family.memberIds.sam}` });
  await page.getByLabel('Name', { exact: true }).waitFor();
  await family.partner.callApi('PATCH', `/members/${family.memberIds.sam}`, { colour: '#4DD0E1' });
  await saveName(page, 'Sammy');
  await expect.poll(() => findMember(family.owner, 'Sammy')).toMatchObject({ colour: '#4DD0E1' });
});

test('removing a member explains its effects, then applies them', async ({ openDevice, family }) => {
  const { owner, memberIds } = family;
  const date = '2027-03-02';
  await owner.callApi('POST', '/chores', { title: 'Bins', dueDate: date, assigneeId: memberIds.mia });
  const event = { title: 'Swim', allDay: true, start: date, end: date, memberIds: [memberIds.mia] };
  await owner.callApi('PUT', `/events/${randomUUID()}`, event);
  const page = await openDevice(owner, { path: 'household' });
  await getButton(page, 'Mia').click();
  await getButton(page, 'Remove from household').click();
  await expect(page.getByRole('dialog')).toContainText(
    'chores become Unassigned, and Mia is taken off events',
  );
  await getButton(page, 'Remove').click();

  await expect(getButton(page, 'Leo')).toBeVisible();
  await expect(getButton(page, 'Mia')).toBeHidden();
  expect(await getSnapshot(owner)).toMatchObject({
    chores: [{ assigneeId: null }],
    events: [{ memberIds: [] }],
  });
});

test('a child whose creation is still queued is removed only after it is sent', async ({
  openDevice,
  family,
}) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await page.route('**/members', (route) => route.abort());
  await getButton(page, 'Add Child').click();
  await saveName(page, 'Zoe');
  await getButton(page, 'Zoe').click();
  await pressAndConfirm(page, 'Remove from household', 'Remove');
  await expect(page.getByRole('alert')).toContainText('Cannot reach the server');

  await page.unroute('**/members');
  await pressAndConfirm(page, 'Remove from household', 'Remove');
  await expect.poll(() => findMember(family.owner, 'Zoe')).toMatchObject({ active: false });
});

test('a removed adult is told, and their device is wiped', async ({ openDevice, family }) => {
  const page = await openDevice(family.partner, { path: 'household' });
  await getButton(page, 'Sam').waitFor();
  await family.owner.callApi('DELETE', `/members/${family.memberIds.sam}`);
  await expect(page.getByText('You are no longer in your household')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Riveras');
});

test('handing over ownership moves the owner’s actions to the other adult', async ({
  openDevice,
  family,
}) => {
  const ownerPage = await openDevice(family.owner, { path: 'household' });
  const partnerPage = await openDevice(family.partner, { path: 'household' });
  await getButton(ownerPage, 'Sam').click();
  await pressAndConfirm(ownerPage, 'Make owner', 'Hand over');
  await expect(getButton(ownerPage, 'Alex, Adult · You')).toBeVisible();
  await expect(getButton(ownerPage, 'Invite Adult')).toBeHidden();
  await expect(getButton(partnerPage, 'Invite Adult')).toBeVisible();
});

test('the owner must hand over before leaving', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household' });
  await pressAndConfirm(page, 'Leave household', 'Make Sam the owner');
  await expect(getButton(page, 'Alex, Adult · You')).toBeVisible();
  expect(await getHouseholdId(family.owner)).toBe(family.householdId);

  await pressAndConfirm(page, 'Leave household', 'Leave');
  await expect(getButton(page, 'Create Household')).toBeVisible();
  expect(await findMember(family.partner, 'Alex')).toMatchObject({ active: false });
});

test('an adult sees none of the owner’s actions', async ({ openDevice, family }) => {
  const page = await openDevice(family.partner, { path: 'household' });
  await getButton(page, 'Sam').waitFor();
  const ownerLabels = [
    'Alex',
    'Mia',
    'Add Child',
    'Invite Adult',
    'Kiosk Setup',
    'Household name',
    'Time zone',
    'Delete household',
  ];
  for (const label of ownerLabels) await expect(getButton(page, label)).toBeHidden();
});

for (const path of ['household/add-child', 'household/invite', 'household/edit']) {
  test(`an adult who types ${path} is told that it is the owner’s`, async ({ openDevice, family }) => {
    const page = await openDevice(family.partner, { path });
    await expect(page.getByText('Only the household’s owner can')).toBeVisible();
  });
}

test('the address of an unknown member opens Household', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { path: 'household/members/unknown' });
  await expect(getButton(page, 'Add Child')).toBeVisible();
});
