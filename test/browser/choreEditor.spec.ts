import { createFamily } from '../support/accounts';
import { addChore, getClockTime, getMemberCheckboxes, listStoredRecords, pressButton } from './choreHelpers';
import { expect, test } from './fixtures';

function getEditorOptions(chore, dayOffset = 0) {
  return { path: `chores/edit?choreId=${chore.id}`, now: getClockTime(dayOffset) };
}

test('a weekly chore added in Auckland starts on its due date and keeps that weekday', async ({
  server,
  openDevice,
}) => {
  const family = await createFamily(server, 'Pacific/Auckland');
  const page = await openDevice(family.owner, { now: '2027-03-10T09:00:00+13:00' });
  await pressButton(page, 'Add chore');
  await page.getByLabel('Title').fill('Bins');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByLabel('Due date', { exact: true }).fill('2027-03-16');
  await expect(page.getByText('Tuesdays. Next due Tue 16 Mar.')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('No chores today')).toBeVisible();
  await page.clock.setSystemTime(new Date('2027-03-23T09:00:00+13:00'));
  await expect(getMemberCheckboxes(page, 'Unassigned')).toHaveAccessibleName('Bins');
});

test('school days in every other week start on the first day that fits', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'chores/edit', now: '2027-03-06T09:00:00-05:00' });
  await page.getByLabel('Title').fill('Pack lunch');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('switch', { name: 'School days' }).click();
  await page.getByRole('switch', { name: 'Every other week' }).click();

  await expect(page.getByText('School days, every other week. Next due Mon 8 Mar.')).toBeVisible();
  await pressButton(page, 'Save');
  await expect
    .poll(() => listStoredRecords(family, 'chores'))
    .toMatchObject([{ dueDate: '2027-03-08', weekdays: [1, 2, 3, 4, 5], intervalWeeks: 2 }]);
});

test('members take turns in the order in which they were chosen', async ({ family, openDevice }) => {
  const page = await openDevice(
    family.owner,
    getEditorOptions(await addChore(family, { repeat: 'daily' }), 1),
  );
  await page.getByRole('switch', { name: 'Take turns' }).click();
  await page.getByRole('checkbox', { name: 'Leo' }).click();
  await expect(page.getByText('Mia’s turn is next, then Leo.')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getMemberCheckboxes(page, 'Mia')).toHaveAccessibleName('Bins');
  await page.clock.setSystemTime(getClockTime(2));
  await expect(getMemberCheckboxes(page, 'Leo')).toHaveAccessibleName('Bins');
});

test('turns with one member cannot be saved', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, getEditorOptions(await addChore(family, { repeat: 'daily' })));

  await page.getByRole('switch', { name: 'Take turns' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Choose two or more members to take turns.')).toBeVisible();
});

test('a paused chore leaves Today and returns to the member whose turn it was', async ({
  family,
  openDevice,
}) => {
  const { mia, leo } = family.memberIds;
  const chore = await addChore(family, { repeat: 'daily', rotationIds: [mia, leo] });
  const page = await openDevice(family.owner, getEditorOptions(chore));

  await page.getByRole('switch', { name: 'Pause' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('No chores today')).toBeVisible();
  await page.clock.setSystemTime(getClockTime(7));
  await expect(getMemberCheckboxes(page, 'Mia')).toHaveAccessibleName('Bins');
});

test('a chosen picture shows on Today', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, getEditorOptions(await addChore(family)));

  await pressButton(page, 'Picture, None');
  await page.getByRole('radio', { name: 'Broom' }).click();
  await pressButton(page, 'Save');

  await expect(getMemberCheckboxes(page, 'Mia')).toContainText('🧹');
});

test('saving keeps what another adult changed while the editor was open', async ({ family, openDevice }) => {
  const chore = await addChore(family, { repeat: 'weekly' });
  const page = await openDevice(family.owner, getEditorOptions(chore, 9));
  const partnerChanges = { assigneeId: family.memberIds.leo, dueDate: '2027-03-02' };

  await page.getByLabel('Title').fill('Recycling');
  await family.partner.callApi('PATCH', `/chores/${chore.id}`, partnerChanges);
  await pressButton(page, 'Save');

  await expect
    .poll(() => listStoredRecords(family, 'chores'))
    .toMatchObject([{ title: 'Recycling', ...partnerChanges }]);
});

test('leaving the Chore Editor with changes asks first', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, getEditorOptions(await addChore(family)));
  await page.getByRole('radio', { name: 'Daily' }).click();

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('radio', { name: 'Daily' })).toBeChecked();
});

test('the editor’s button deletes a chore, with Undo', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, getEditorOptions(await addChore(family)));

  await pressButton(page, 'Delete chore');
  await expect(page.getByText('No chores today')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getMemberCheckboxes(page, 'Mia')).toHaveAccessibleName('Bins');
});

test('the address of a missing chore shows a notice instead of a form', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, getEditorOptions({ id: 'missing' }));

  await expect(page.getByText('This chore is no longer here')).toBeVisible();
});

test('a chore for each child gives every child their own', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'chores/edit' });
  await page.getByLabel('Title').fill('Make the bed');
  await page.getByRole('radio', { name: 'Each child' }).click();
  await pressButton(page, 'Save');

  await getMemberCheckboxes(page, 'Mia').click();
  await expect(getMemberCheckboxes(page, 'Mia')).toBeChecked();
  await expect(getMemberCheckboxes(page, 'Leo')).not.toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});
