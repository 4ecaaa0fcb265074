import { addDays } from '@fridgeside/shared/dates/days';
import { createUser } from '../support/accounts';
import {
  addEvent,
  DENTIST,
  getButton,
  getEventRow,
  getField,
  listStoredEvents,
  NOW,
  WEEKLY_LESSON,
} from './calendarHelpers';
import { addChore, getClockTime, MONDAY } from './choreHelpers';
import { expect, test } from './fixtures';

async function createSoleOwner(server) {
  const user = await createUser(server);
  const body = { name: 'Test Home', timeZone: 'America/New_York', displayName: 'Jo', colour: '#26A69A' };
  await user.callApi('POST', '/households', body);
  return { ...user, ...(await user.callApi('GET', '/me')) };
}

test('the evening shows its own dinner and chores when it is already tomorrow in UTC', async ({
  openDevice,
  family,
}) => {
  await family.owner.callApi('PUT', `/meals/${MONDAY}`, { dinner: 'Tacos' });
  await family.owner.callApi('PUT', `/meals/${addDays(MONDAY, 1)}`, { dinner: 'Curry' });
  await addChore(family, { title: 'Bins' });
  await addChore(family, { title: 'Laundry', dueDate: addDays(MONDAY, 1) });
  const page = await openDevice(family.owner, { now: getClockTime(0, '20:30'), timezoneId: 'UTC' });
  await expect(getField(page, 'Dinner tonight')).toHaveValue('Tacos');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Bins');
});

test('a household of one is led to adding its family', async ({ openDevice, server }) => {
  const page = await openDevice(await createSoleOwner(server));
  await getButton(page, 'Add your family').click();
  await getButton(page, 'Add Child').click();
  await getField(page, 'Name').fill('Mia');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('No chores today')).toBeVisible();
  await expect(getButton(page, 'Add your family')).toBeHidden();
});

test('the card for adding family stays hidden after a reload', async ({ openDevice, server }) => {
  const page = await openDevice(await createSoleOwner(server));
  await getButton(page, 'Hide').click();
  await page.reload();
  await expect(page.getByText('No chores today')).toBeVisible();
  await expect(getButton(page, 'Add your family')).toBeHidden();
});

test('an event with its day, time, repeat and member is two taps and typing', async ({
  openDevice,
  family,
}) => {
  const page = await openDevice(family.owner, { now: NOW });
  await getButton(page, 'Add event').click();
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Judo Thursdays 5pm Leo\n');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listStoredEvents(family.owner))
    .toMatchObject([
      {
        title: 'Judo',
        start: '2027-03-04T22:00:00.000Z',
        rrule: 'FREQ=WEEKLY;BYDAY=TH',
        memberIds: [family.memberIds.leo],
      },
    ]);
});

test('Return leaves a weekday in a title that has no time', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { now: NOW, path: 'event' });
  await getField(page, 'Title').fill('Sunday roast');
  await page.keyboard.press('Enter');
  await getButton(page, 'Save').click();
  await expect(getEventRow(page, 'Sunday roast')).toBeVisible();
});

test('filling in from the title keeps an event private', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { now: NOW, path: 'event' });
  await page.getByRole('radio', { name: 'Private' }).click();
  await getField(page, 'Title').fill('Interview Friday 9am');
  await getButton(page, 'Fill in').click();
  await expect(getField(page, 'Start date')).toHaveValue('2027-03-05');
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('a double tap on Save presses nothing on the screen behind', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { now: NOW });
  await getButton(page, 'Add event').click();
  await getField(page, 'Title').fill('Haircut');
  await getButton(page, 'Save').click();
  await expect(getEventRow(page, 'Haircut')).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await getButton(page, 'Calendar').click();
  await expect(page).toHaveURL(/calendar/);
});

test('moving a lesson off today says where it went', async ({ openDevice, family }) => {
  await addEvent(family.owner, WEEKLY_LESSON);
  const page = await openDevice(family.owner, { now: NOW });
  await getEventRow(page, 'Piano').click();
  await getField(page, 'Start date').fill('2027-03-03');
  await getButton(page, 'Save').click();
  await getButton(page, 'This event only').click();
  await expect(page.getByText('Moved to Wed 3 Mar')).toBeVisible();
});

test('two parents who change one lesson, one of them offline, end with one lesson', async ({
  openDevice,
  family,
}) => {
  await addEvent(family.owner, WEEKLY_LESSON);
  const offlinePage = await openDevice(family.owner, { now: NOW });
  const onlinePage = await openDevice(family.partner, { now: NOW });
  await getEventRow(offlinePage, 'Piano').click();
  await getField(offlinePage, 'Title').fill('Recital');
  await offlinePage.context().setOffline(true);
  await getEventRow(onlinePage, 'Piano').click();
  await getField(onlinePage, 'Start time').fill('5:00');
  for (const page of [offlinePage, onlinePage]) {
    await getButton(page, 'Save').click();
    await getButton(page, 'This event only').click();
  }
  await offlinePage.context().setOffline(false);
  await expect(getEventRow(onlinePage, '(Piano|Recital)')).toHaveText([/Recital5:00/]);
});

test('adding a chore for a later day says when it is due', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { now: NOW });
  await getButton(page, 'Add chore').click();
  await getField(page, 'Title').fill('Call the vet');
  await getField(page, 'Due date').fill('2027-03-05');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Added for Fri 5 Mar')).toBeVisible();
});

test('an event names a member whose initial is shared', async ({ openDevice, family }) => {
  await family.owner.callApi('POST', '/members', { name: 'Max', colour: '#26A69A' });
  await addEvent(family.owner, { ...DENTIST, memberIds: [family.memberIds.mia] });
  const page = await openDevice(family.owner, { now: NOW });
  await expect(getEventRow(page, 'Dentist')).toContainText('Mia');
});

test('a half-typed grocery item can be finished after leaving the list', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner);
  await getButton(page, 'Add grocery item').click();
  await getField(page, 'Add an item').fill('toilet pa');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add grocery item').click();
  await expect(getField(page, 'Add an item')).toBeFocused();
  await page.keyboard.type('per\n');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('toilet paper');
});

test('a half-typed quick line is still there after leaving Calendar', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner);
  await getButton(page, 'Calendar').click();
  await getField(page, 'Quick add').fill('Dentist 3p');
  await getButton(page, 'Back').click();
  await getButton(page, 'Calendar').click();
  await expect(getField(page, 'Quick add')).toHaveValue('Dentist 3p');
});
