import {
  addEvent,
  chooseOption,
  DENTIST,
  getButton,
  getDay,
  getDaysWithEvents,
  getEventRow,
  getField,
  listStoredEvents,
  NOW,
  WEEKLY_LESSON,
} from './calendarHelpers';
import { expect, TABLET, test } from './fixtures';
import { WALL } from './kioskFixtures';

const CALENDAR = { path: 'calendar', now: NOW };

async function getCentreX(locator) {
  const { x, width } = await locator.boundingBox();
  return Math.round(x + width / 2);
}

for (const timezoneId of ['America/Los_Angeles', 'UTC', 'Pacific/Auckland']) {
  test(`an all-day event is on its own date for a device in ${timezoneId}`, async ({
    family,
    openDevice,
  }) => {
    await addEvent(family.owner, { title: 'Sports day', start: '2027-03-19', end: '2027-03-19' });
    const page = await openDevice(family.owner, { ...CALENDAR, timezoneId });
    await expect(getDaysWithEvents(page)).toHaveText(['19']);
  });
}

test('an all-day event of three days is on Today and on each day of the month', async ({
  family,
  openDevice,
}) => {
  await addEvent(family.owner, { title: 'Camp', start: '2027-03-19', end: '2027-03-21' });
  const page = await openDevice(family.owner, { now: '2027-03-21T15:00:00Z' });
  await expect(getEventRow(page, 'Camp')).toContainText('All day');
  await getButton(page, 'Calendar').click();
  await expect(getDaysWithEvents(page)).toHaveText(['19', '20', '21']);
});

test('buttons turn the month and Today comes back', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, CALENDAR);
  await getButton(page, 'Next month').click();
  await expect(page.getByText('April 2027')).toBeVisible();
  await getButton(page, 'Go to today').click();
  await expect(page.getByRole('heading', { name: 'Tuesday 2 March' })).toBeVisible();
});

test('a touch swipe turns the month', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { ...CALENDAR, hasTouch: true });
  const { x, y } = await getDay(page, 'Friday 12 March').boundingBox();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const distance of [30, 60, 120, 180]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x - distance, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByText('April 2027')).toBeVisible();
});

test('the month title reaches a distant month', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, CALENDAR);
  await getButton(page, /choose month and year/).click();
  await getButton(page, 'Next year').click();
  await page.getByRole('radio', { name: 'October' }).click();
  await expect(page.getByRole('heading', { name: 'Sunday 1 October' })).toBeVisible();
});

test('an address with an impossible date opens today', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOW, path: 'calendar?date=2027-02-30' });
  await expect(getDay(page, 'Tuesday 2 March')).toHaveAccessibleName(/selected/);
});

test('the member filter narrows the month and the day', async ({ family, openDevice }) => {
  await addEvent(family.owner, { ...WEEKLY_LESSON, memberIds: [family.memberIds.mia] });
  await addEvent(family.owner, { ...DENTIST, memberIds: [family.memberIds.leo] });
  const page = await openDevice(family.owner, CALENDAR);
  await page.getByRole('radio', { name: 'Leo' }).click();
  await expect(getDaysWithEvents(page)).toHaveText(['2']);
  await expect(getEventRow(page, 'Dentist')).toBeVisible();
  await expect(getEventRow(page, 'Piano')).toBeHidden();
});

test('the quick line shows what it understood and Return saves it, offline too', async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family.owner, CALENDAR);
  await getDay(page, 'Friday 5 March').click();
  await getField(page, 'Quick add').fill('Dentist 3pm Mia');
  await expect(page.getByRole('group', { name: 'Event to add' })).toContainText(
    'Fri 5 Mar, 3:00 – 4:00 PM · Mia',
  );
  await page.context().setOffline(true);
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Dentist, 3:00 – 4:00 PM, Mia')).toBeVisible();
  await expect(getField(page, 'Quick add')).toBeEmpty();
  await expect(getField(page, 'Quick add')).toBeFocused();
  await page.context().setOffline(false);
  await expect
    .poll(() => listStoredEvents(family.partner))
    .toMatchObject([
      { title: 'Dentist', start: '2027-03-05T20:00:00.000Z', memberIds: [family.memberIds.mia] },
    ]);
});

test('a quick line without a title keeps its text and says what is missing', async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family.owner, CALENDAR);
  await getField(page, 'Quick add').fill('tomorrow 3pm');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Give the event a title.')).toBeVisible();
  await expect(getField(page, 'Quick add')).toHaveValue('tomorrow 3pm');
});

test('the quick line keeps its text and focus when the window widens to columns', async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family.owner, CALENDAR);
  await getField(page, 'Quick add').fill('Den');
  await page.setViewportSize(WALL);
  await expect.poll(() => getCentreX(getField(page, 'Quick add'))).toBeGreaterThan(WALL.width / 2);
  await expect(getField(page, 'Quick add')).toHaveValue('Den');
  await expect(getField(page, 'Quick add')).toBeFocused();
});

for (const [weekStart, firstDate] of [
  ['Sunday', 'Sunday 28 February'],
  ['Monday', 'Monday 1 March'],
  ['Saturday', 'Saturday 27 February'],
]) {
  test(`the month and the date picker both start their weeks on ${weekStart}`, async ({
    family,
    openDevice,
  }) => {
    async function expectWeekStart(scope) {
      await expect(getDay(scope, '\\w+day \\d+ \\w+').first()).toHaveAccessibleName(firstDate);
      const mondayX = await getCentreX(scope.getByText('Mon', { exact: true }));
      expect(await getCentreX(getDay(scope, 'Monday 1 March'))).toBe(mondayX);
    }
    const page = await openDevice(family.owner, CALENDAR);
    await getButton(page, 'Calendar options').click();
    await getButton(page, 'Week and Clock').click();
    await chooseOption(page, 'Week starts on', weekStart);
    await getButton(page, 'Back').click();
    await expectWeekStart(page);
    await getButton(page, 'Add event').click();
    await getField(page, 'Start date').click();
    await expectWeekStart(page.getByRole('dialog'));
  });
}

test('the 24-hour clock applies on Today, in Calendar and in the editor, after a restart', async ({
  family,
  openDevice,
}) => {
  await addEvent(family.owner, DENTIST);
  const page = await openDevice(family.owner, { now: NOW, path: 'display' });
  await chooseOption(page, 'Clock', '24-hour');
  await getButton(page, 'Back').click();
  await expect(getEventRow(page, 'Dentist')).toContainText('15:00 – 15:30');
  await expect(page).toHaveURL(/\/app\/$/);
  await page.reload();
  await getButton(page, 'Calendar').click();
  await getButton(page, 'Next month').waitFor();
  await getButton(page, 'Dentist, 15:00 – 15:30').click();
  await expect(getField(page, 'Start time')).toHaveValue('15:00');
  await expect(page.getByText(/\b[AP]M\b/)).toHaveCount(0);
});

test('search finds events, chores and contacts, but not another adult’s private event', async ({
  family,
  openDevice,
}) => {
  await addEvent(family.owner, WEEKLY_LESSON);
  await addEvent(family.partner, { ...DENTIST, title: 'Buy a piano', visibility: 'private' });
  await family.owner.callApi('POST', '/chores', { title: 'Dust the piano', dueDate: '2027-03-20' });
  await family.owner.callApi('POST', '/contacts', { kind: 'person', name: 'Zoë', note: 'Piano teacher' });
  const page = await openDevice(family.owner, { path: 'calendar', now: '2027-03-04T15:00:00Z' });
  await getButton(page, 'Search').click();
  await getField(page, 'Search').fill(' PIANO ');
  await expect(getButton(page, /piano|Zoë/i)).toHaveText([/Zoë/, /Dust the piano/, /Piano.*Tue 9 Mar/]);
  await getEventRow(page, 'Piano').click();
  await expect(getField(page, 'Start date')).toHaveValue('2027-03-09');
});

test('a tablet’s month names a day’s first events and counts the rest', async ({ family, openDevice }) => {
  for (const title of ['Art', 'Band', 'Chess', 'Drama']) await addEvent(family.owner, { ...DENTIST, title });
  const page = await openDevice(family.owner, { path: 'calendar', now: NOW, viewport: TABLET });
  await expect(getDay(page, 'Tuesday 2 March')).toHaveAccessibleName(/4 events/);
  const titles = await getDay(page, 'Tuesday 2 March')
    .locator('[data-decorative-text]')
    .evaluateAll((elements) => elements.map(({ dataset }) => dataset.decorativeText));
  expect(titles).toEqual(['Art', 'Band', '+2 more']);
});
