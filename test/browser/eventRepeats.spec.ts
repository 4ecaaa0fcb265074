import {
  addEvent,
  chooseOption,
  getButton,
  getDay,
  getDaysWithEvents,
  getEventRow,
  getField,
  listStoredEvents,
  NOW,
  WEEKLY_LESSON,
} from './calendarHelpers';
import { expect, test } from './fixtures';

const CALENDAR = { path: 'calendar', now: NOW };

async function openLesson(page, dateText) {
  await getDay(page, dateText).click();
  await getEventRow(page, 'Piano').click();
}

test('acceptance check 7: a weekly event ending in 3 weeks occurs 3 times, and 2 after one is deleted', async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family.owner, CALENDAR);
  await getButton(page, 'Add event').click();
  await getField(page, 'Title').fill('Piano');
  await chooseOption(page, 'Repeat', 'Weekly');
  await chooseOption(page, 'End repeat', 'In 3 weeks');
  await expect(page.getByText('Every week on Tuesday. 3 times, last on Tue 16 Mar.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getDaysWithEvents(page)).toHaveText(['2', '9', '16']);

  await openLesson(page, 'Tuesday 9 March');
  await getButton(page, 'Delete event').click();
  await getButton(page, 'This event only').click();
  await expect(getDaysWithEvents(page)).toHaveText(['2', '16']);
  await expect(getDaysWithEvents(await openDevice(family.partner, CALENDAR))).toHaveText(['2', '16']);
});

test('a start off the chosen weekdays moves to the first day that fits', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOW, path: 'calendar?date=2027-03-05' });
  await getButton(page, 'Add event').click();
  await getField(page, 'Title').fill('Piano');
  await chooseOption(page, 'Repeat', 'Weekly');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await chooseOption(page, 'End repeat', 'In 3 weeks');
  await expect(page.getByText('From Tue 9 Mar.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getDaysWithEvents(page)).toHaveText(['9', '16', '23']);
});

test('a repeat that ends before its first day is refused with its reason', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOW, path: 'event' });
  await getField(page, 'Title').fill('Piano');
  await chooseOption(page, 'Repeat', 'Daily');
  await chooseOption(page, 'End repeat', 'On a date');
  await getField(page, 'Last day').fill('2027-03-01');
  await getButton(page, 'Save').click();
  await expect(page.getByText('The repeat cannot end before this event starts.')).toBeVisible();
});

test('a new time for this and following events leaves the earlier ones', async ({ family, openDevice }) => {
  await addEvent(family.owner, WEEKLY_LESSON);
  const page = await openDevice(family.partner, CALENDAR);
  await openLesson(page, 'Tuesday 16 March');
  await getField(page, 'Start time').fill('5');
  await getButton(page, 'Save').click();
  await getButton(page, 'This and following events').click();
  await expect.poll(() => listStoredEvents(family.owner)).toHaveLength(2);

  const otherPage = await openDevice(family.owner, CALENDAR);
  await getDay(otherPage, 'Tuesday 16 March').click();
  await expect(getEventRow(otherPage, 'Piano')).toHaveText([/5:00 – 5:45 PM/]);
  await getDay(otherPage, 'Tuesday 9 March').click();
  await expect(getEventRow(otherPage, 'Piano')).toHaveText([/4:00 – 4:45 PM/]);
});

test('deleting all from a moved occurrence removes the series, and Undo restores it', async ({
  family,
  openDevice,
}) => {
  await addEvent(family.owner, WEEKLY_LESSON);
  const page = await openDevice(family.owner, CALENDAR);
  await openLesson(page, 'Tuesday 9 March');
  await getField(page, 'Start date').fill('2027-03-10');
  await getButton(page, 'Save').click();
  await getButton(page, 'This event only').click();
  await openLesson(page, 'Wednesday 10 March');
  await getButton(page, 'Delete event').click();
  await getButton(page, 'All events').click();
  await expect(getDaysWithEvents(page)).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(getDaysWithEvents(await openDevice(family.partner, CALENDAR))).toHaveText([
    '2',
    '10',
    '16',
    '23',
    '30',
  ]);
});

test('making a moved occurrence private hides its whole series, after a warning', async ({
  family,
  openDevice,
}) => {
  const { id } = await addEvent(family.owner, WEEKLY_LESSON);
  await family.owner.callApi('POST', `/events/${id}/split`, { date: '2027-03-09', scope: 'one', event: {} });
  const page = await openDevice(family.owner, CALENDAR);
  await openLesson(page, 'Tuesday 9 March');
  await page.getByRole('radio', { name: 'Private' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Every event in this series becomes private.')).toBeVisible();
  await getButton(page, 'Save changes').click();
  await expect.poll(() => listStoredEvents(family.partner)).toEqual([]);
});

test('an imported rule and zone are described and survive a change of time', async ({
  family,
  openDevice,
}) => {
  const imported = { rrule: 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', timeZone: 'Europe/London' };
  const range = { start: '2027-02-26T14:00:00Z', end: '2027-02-26T15:00:00Z' };
  const { id } = await addEvent(family.owner, { title: 'Payroll', ...range, ...imported });
  const page = await openDevice(family.owner, { now: NOW, path: `event?eventId=${id}` });
  await expect(page.getByText('Every month on the last weekday.')).toBeVisible();
  await expect(page.getByText('Times are in London time.')).toBeVisible();
  await getField(page, 'Start time').fill('3');
  await getButton(page, 'Save').click();
  await getButton(page, 'All events').click();
  await expect
    .poll(() => listStoredEvents(family.owner))
    .toMatchObject([{ ...imported, start: '2027-02-26T15:00:00.000Z' }]);
});

test('the second half of a double tap on Delete chooses nothing', async ({ openDevice, family }) => {
  const { id } = await addEvent(family.owner, WEEKLY_LESSON);
  const page = await openDevice(family.owner, { now: NOW, path: `event?eventId=${id}` });
  await getButton(page, 'Delete event').click();
  await getButton(page, 'All events').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await getButton(page, 'Close').click();
  expect(await listStoredEvents(family.owner)).toHaveLength(1);
});
