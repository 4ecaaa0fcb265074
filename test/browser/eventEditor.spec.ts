import { randomUUID } from 'node:crypto';
import { getSnapshot } from '../support/accounts';
import {
  addEvent,
  DENTIST,
  getButton,
  getDay,
  getEventRow,
  getField,
  listStoredEvents,
  NOW,
} from './calendarHelpers';
import { expect, test } from './fixtures';

const NEW_EVENT = { path: 'event', now: NOW };

/** Records the address that `action` opens, without requesting it. */
async function captureOpenedUrl(page, action) {
  await page.evaluate(() => {
    window.open = (url) => void (window.openedUrl = url);
  });
  await action();
  return new URL(await (await page.waitForFunction(() => window.openedUrl)).jsonValue());
}

test('an event is two taps and typing from Today', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOW });
  await getButton(page, 'Add event').click();
  await expect(getField(page, 'Title')).toBeFocused();
  await page.keyboard.type('Vet ');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Vet, 11:00 AM – 12:00 PM')).toBeVisible();
});

test('acceptance check 10: Open in maps opens an address book place', async ({ family, openDevice }) => {
  const place = { kind: 'place', name: 'Pool', address: '8 Quay Street', lat: 40.7, lng: -74.01 };
  await family.owner.callApi('POST', '/contacts', place);
  const page = await openDevice(family.owner, NEW_EVENT);
  await getField(page, 'Title').fill('Swim');
  await getButton(page, 'Choose a place').click();
  await page.getByRole('radio', { name: 'Pool' }).click();
  await getButton(page, 'Save').click();
  await getEventRow(page, 'Swim').click();
  const url = await captureOpenedUrl(page, () => getButton(page, 'Open in maps').click());
  expect(url.searchParams.get('query')).toBe('40.7,-74.01');
  await expect.poll(() => listStoredEvents(family.owner)).toMatchObject([{ locationText: place.address }]);
});

test('one tap on Today sends a whole address of two lines to maps', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, NEW_EVENT);
  await getField(page, 'Title').fill('Coach');
  await expect(getButton(page, 'Open in maps')).toBeHidden();
  await getField(page, 'Location').fill('Park & Ride #2\n14 Example Rd');
  await getButton(page, 'Save').click();
  const url = await captureOpenedUrl(page, () => getButton(page, 'Open in maps: Coach').click());
  expect(url.searchParams.get('query')).toBe('Park & Ride #2, 14 Example Rd');
});

test('a family event’s location can be saved as a place', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, NEW_EVENT);
  await getField(page, 'Title').fill('Swim');
  await getField(page, 'Location').fill('Lido, 8 Quay Street');
  await page.getByRole('switch', { name: 'Save as a place' }).click();
  await getButton(page, 'Save').click();
  await expect.poll(() => listStoredEvents(family.partner)).toHaveLength(1);
  const { contacts, events } = await getSnapshot(family.partner);
  expect(contacts).toMatchObject([{ id: events[0].placeId, name: 'Lido', address: 'Lido, 8 Quay Street' }]);
});

test('making the event private withdraws Save as a place', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, NEW_EVENT);
  await getField(page, 'Title').fill('Check-up');
  await getField(page, 'Location').fill('Clinic');
  await page.getByRole('switch', { name: 'Save as a place' }).click();
  await page.getByRole('radio', { name: 'Private' }).click();
  await expect(page.getByText('Save as a place')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect.poll(() => listStoredEvents(family.owner)).toMatchObject([{ locationText: 'Clinic' }]);
  expect(await getSnapshot(family.partner)).toMatchObject({ events: [], contacts: [] });
});

test('11 AM to 12 PM is saved as 11:00 to 12:00', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOW, path: 'event?date=2027-03-05' });
  await getField(page, 'Title').fill('Brunch');
  await getField(page, 'Start time').fill('11 AM');
  await getField(page, 'End time').fill('12 PM');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listStoredEvents(family.owner))
    .toMatchObject([{ start: '2027-03-05T16:00:00.000Z', end: '2027-03-05T17:00:00.000Z' }]);
});

test('an all-day event added just after midnight in Tokyo keeps its date', async ({ family, openDevice }) => {
  await family.owner.callApi('PATCH', `/households/${family.householdId}`, { timeZone: 'Asia/Tokyo' });
  const page = await openDevice(family.owner, {
    path: 'event',
    now: '2027-03-10T00:30:00+09:00',
    timezoneId: 'Asia/Tokyo',
  });
  await getField(page, 'Title').fill('Outing');
  await page.getByRole('switch', { name: 'All day' }).click();
  await getField(page, 'Start date').click();
  await getDay(page, 'Friday 12 March').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listStoredEvents(family.owner))
    .toMatchObject([{ allDay: true, start: '2027-03-12', end: '2027-03-12' }]);
});

for (const [endText, message] of [
  ['9 AM', 'The end cannot be before the start.'],
  ['25:00', 'The end is not a time.'],
]) {
  test(`an end of ${endText} is refused with its reason until it is corrected`, async ({
    family,
    openDevice,
  }) => {
    const page = await openDevice(family.owner, NEW_EVENT);
    await getField(page, 'Title').fill('Vet');
    await getField(page, 'End time').fill(endText);
    await getButton(page, 'Save').click();
    await expect(page.getByText(message)).toBeVisible();
    await getField(page, 'End time').fill('1 PM');
    await expect(page.getByText(message)).toBeHidden();
    await getButton(page, 'Save').click();
    await expect
      .poll(() => listStoredEvents(family.owner))
      .toMatchObject([{ end: '2027-03-02T18:00:00.000Z' }]);
  });
}

test('an event needs a title', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, NEW_EVENT);
  await getField(page, 'Title').fill('  ');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Give the event a title.')).toBeVisible();
});

test('leaving with changes asks first', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, NEW_EVENT);
  await page.getByRole('switch', { name: 'All day' }).click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('switch', { name: 'All day' })).toBeChecked();
});

test('the busy note names a visible clash and never a private one', async ({ family, openDevice }) => {
  await addEvent(family.owner, { ...DENTIST, memberIds: [family.memberIds.mia] });
  await addEvent(family.partner, { ...DENTIST, memberIds: [family.memberIds.sam], visibility: 'private' });
  const page = await openDevice(family.owner, NEW_EVENT);
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await getField(page, 'Start time').fill('2:30pm');
  await expect(page.getByText(/already busy/)).toHaveText(['Mia is already busy: Dentist, 3:00 – 3:30 PM']);
  await getField(page, 'Start time').fill('3:30pm');
  await expect(page.getByText(/already busy/)).toBeHidden();
});

test('only the creator can change an event’s visibility', async ({ family, openDevice }) => {
  await addEvent(family.partner, DENTIST);
  const page = await openDevice(family.owner, { now: NOW });
  await getEventRow(page, 'Dentist').click();
  await expect(page.getByText('Only Sam can change who sees it.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Private' })).toBeHidden();
});

test('saving notes keeps a time that someone changed while the editor was open', async ({
  family,
  openDevice,
}) => {
  const { id } = await addEvent(family.owner, DENTIST);
  const page = await openDevice(family.owner, { now: NOW, path: `event?eventId=${id}` });
  await getField(page, 'Notes').fill('Bring the form');
  const range = { start: '2027-03-02T22:00:00.000Z', end: '2027-03-02T23:00:00.000Z' };
  await family.partner.callApi('PUT', `/events/${id}`, range);
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listStoredEvents(family.partner))
    .toMatchObject([{ ...range, notes: 'Bring the form' }]);
});

test('an open event leaves the screen when its creator makes it private', async ({ family, openDevice }) => {
  const { id } = await addEvent(family.partner, DENTIST);
  const page = await openDevice(family.owner, { now: NOW, path: `event?eventId=${id}` });
  await expect(getField(page, 'Title')).toHaveValue('Dentist');
  await family.partner.callApi('PUT', `/events/${id}`, { visibility: 'private' });
  await expect(page.getByText('This event is no longer here')).toBeVisible();
  await expect(getField(page, 'Title')).toBeHidden();
});

test('an edit survives a delete that happens while the editor is open', async ({ family, openDevice }) => {
  const { id } = await addEvent(family.owner, DENTIST);
  const page = await openDevice(family.owner, { path: `event?eventId=${id}` });
  await getField(page, 'Notes').fill('Bring the form');
  await family.partner.callApi('DELETE', `/events/${id}`);
  await expect(page.getByText('This event was removed on another device.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect.poll(() => listStoredEvents(family.partner)).toMatchObject([{ id, notes: 'Bring the form' }]);
});

test('an address with an unknown event says so', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: `event?eventId=${randomUUID()}&date=x` });
  await expect(page.getByText('This event is no longer here')).toBeVisible();
});

test('Undo brings a deleted event back', async ({ family, openDevice }) => {
  await addEvent(family.owner, DENTIST);
  const page = await openDevice(family.owner, { now: NOW });
  await getEventRow(page, 'Dentist').click();
  await getButton(page, 'Delete event').click();
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getEventRow(page, 'Dentist')).toBeVisible();
});

test('an event from a subscribed calendar opens read-only', async ({ server, family, openDevice }) => {
  const { id } = await addEvent(family.owner, { ...DENTIST, notes: 'Bring the form' });
  await server.database.query(
    `WITH subscription AS (
       INSERT INTO subscriptions
         (household_id, id, name, member_ids, visibility, created_by, refreshed_at, omitted_count, updated_at, revision, stamps)
       SELECT household_id, $2, 'School', '{}', 'family', created_by, now(), 0, now(), revision, '{}' FROM events WHERE id = $1)
     UPDATE events SET subscription_id = $2 WHERE id = $1`,
    [id, randomUUID()],
  );
  const page = await openDevice(family.owner, { now: NOW });
  await getEventRow(page, 'Dentist').click();
  await expect(page.getByText('Bring the form')).toBeVisible();
  await expect(page.getByText('School')).toBeVisible();
  await expect(getButton(page, /^(Save|Delete event)$/)).toHaveCount(0);
});

test('a title that says private asks who should see the event', async ({ openDevice, family }) => {
  const page = await openDevice(family.owner, { now: NOW, path: 'event' });
  await getField(page, 'Title').fill('Therapy (private)');
  await getButton(page, 'Save').click();
  await getButton(page, 'Only me').click();
  await expect.poll(() => listStoredEvents(family.owner)).toMatchObject([{ visibility: 'private' }]);
});
