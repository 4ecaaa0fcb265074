import { addDays } from '@fridgeside/shared/dates/days';
import {
  addChore,
  getClockTime,
  getMemberCheckboxes,
  listStoredRecords,
  MONDAY,
  pressButton,
} from './choreHelpers';
import { expect, test } from './fixtures';

async function listCompletionDates(family) {
  return (await listStoredRecords(family, 'completions')).map(({ date }) => date);
}

test('acceptance check 4: a weekly chore ticked on Today is done, and next week’s is open', async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family.owner, { now: getClockTime(0) });
  await pressButton(page, 'Add chore');
  await page.getByLabel('Title').fill('Water the plants');
  await page.getByRole('radio', { name: 'Mia' }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await pressButton(page, 'Save');
  const checkbox = getMemberCheckboxes(page, 'Mia');

  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await expect
    .poll(() => listStoredRecords(family, 'completions'))
    .toMatchObject([{ date: MONDAY, doneBy: family.memberIds.mia }]);

  await page.clock.setSystemTime(getClockTime(7));
  await expect(checkbox).not.toBeChecked();
  await expect(checkbox).toHaveAccessibleName('Water the plants');
});

test('a weekly chore missed three times needs one late tick and keeps its weekday', async ({
  family,
  openDevice,
}) => {
  await addChore(family, { repeat: 'weekly' });
  const page = await openDevice(family.owner, { now: getClockTime(16) });
  const checkbox = getMemberCheckboxes(page, 'Mia');
  await expect(checkbox).toContainText('Late, due Mon');

  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await expect.poll(() => listCompletionDates(family)).toEqual([addDays(MONDAY, 14)]);

  await page.clock.setSystemTime(getClockTime(17));
  await expect(page.getByText('No chores today')).toBeVisible();
  await page.clock.setSystemTime(getClockTime(21));
  await expect(checkbox).not.toBeChecked();
});

test('a daily chore ticked at 23:30 on a clock-change day is open again after midnight', async ({
  family,
  openDevice,
}) => {
  await addChore(family, { repeat: 'daily', dueDate: '2027-03-01' });
  const page = await openDevice(family.owner, { now: '2027-03-14T23:30:00-04:00', timezoneId: 'UTC' });
  const checkbox = getMemberCheckboxes(page, 'Mia');

  const [response] = await Promise.all([page.waitForResponse('**/completions'), checkbox.click()]);
  expect(await response.json()).toMatchObject({ date: '2027-03-14' });
  await expect(checkbox).toBeChecked();

  await page.clock.setSystemTime(new Date('2027-03-15T00:10:00-04:00'));
  await expect(checkbox).not.toBeChecked();
});

test('an offline tick shows at once and reaches another device on reconnect', async ({
  family,
  openDevice,
}) => {
  await addChore(family);
  const page = await openDevice(family.owner, { now: getClockTime(0) });
  const otherPage = await openDevice(family.partner, { now: getClockTime(0) });
  const checkbox = getMemberCheckboxes(page, 'Mia');
  await checkbox.waitFor();

  await page.context().setOffline(true);
  await checkbox.click();
  await expect(checkbox).toBeChecked();

  await page.context().setOffline(false);
  await expect(getMemberCheckboxes(otherPage, 'Mia')).toBeChecked();
});

test('a crowded day shows every member, with open chores first and the rest on request', async ({
  family,
  openDevice,
}) => {
  const doneChore = await addChore(family, { title: 'Already done' });
  await family.owner.callApi('POST', `/chores/${doneChore.id}/completions`, { date: MONDAY });
  for (let index = 0; index < 199; index++) await addChore(family, { title: `Chore ${index}` });
  await addChore(family, { assigneeId: null });
  const page = await openDevice(family.owner, { now: getClockTime(0) });

  await expect(page.getByText('1 of 200 done')).toBeVisible();
  await expect(getMemberCheckboxes(page, 'Unassigned')).toHaveCount(1);
  await expect(getMemberCheckboxes(page, 'Mia')).toHaveCount(16);
  await expect(getMemberCheckboxes(page, 'Mia').first()).not.toBeChecked();
  await pressButton(page, 'Show 20 more');
  await expect(getMemberCheckboxes(page, 'Mia')).toHaveCount(36);
});
