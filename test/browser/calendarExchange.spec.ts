import { readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { getSnapshot } from '../support/accounts';
import { buildCalendar, buildDailyEntries, buildSchoolCalendar } from '../support/calendarFiles';
import { chooseCalendarFile } from './calendarHelpers';
import { expect, testWithMockCalendars as test } from './fixtures';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test('a file is previewed, then imported for the chosen members', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'calendars' });
  await pressButton(page, 'Import a File');
  await chooseCalendarFile(page, buildSchoolCalendar());
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await expect(page.getByRole('button', { name: 'Import 40 events' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Family' }).click();
  await pressButton(page, 'Import 40 events');
  await page.getByText('40 events added').waitFor();
  await expect(page.getByText('Sports day')).toBeVisible();
  const { events } = await getSnapshot(family.partner);
  expect(events.filter(({ memberIds }) => memberIds[0] === family.memberIds.mia)).toHaveLength(40);
});

test('a web page is refused with its cause', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'calendars/import' });
  await chooseCalendarFile(page, '<!doctype html><h1>Sign in</h1>');
  await expect(page.getByRole('alert')).toContainText('This is a web page');
});

test('a file too large for a phone leaves out old events', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'calendars/import' });
  await chooseCalendarFile(
    page,
    buildCalendar(buildDailyEntries(500, -1000, `DESCRIPTION:${'x'.repeat(8000)}`), buildDailyEntries(2, 1)),
  );
  await page.getByRole('radio', { name: 'Private' }).click();
  await expect(page.getByText('The whole file will not fit on a phone')).toBeVisible();
  await pressButton(page, 'Import 2 events');
  await expect(page.getByText('2 events added')).toBeVisible();
});

test('a wrong address is explained, and a right one subscribes', async ({ server, family, openDevice }) => {
  const site = server.addCalendarSite(buildSchoolCalendar());
  const page = await openDevice(family.owner, { path: 'calendars' });
  await pressButton(page, 'Subscribe to a calendar');
  await page.getByLabel('Address', { exact: true }).fill(`${site.url}x`);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('There is no calendar at this address.');
  await page.getByLabel('Address', { exact: true }).fill(site.url);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Elm Street School, Private · Updated' })).toBeVisible();
});

test('a failed refresh shows the age of the last good copy', async ({ server, family, openDevice }) => {
  const site = server.addCalendarSite(buildSchoolCalendar());
  const { id } = await family.owner.callApi('POST', '/subscriptions', { url: site.url });
  await server.database.query(
    `UPDATE subscriptions SET refreshed_at = now() - interval '50 hours' WHERE id = $1`,
    [id],
  );
  site.body = '<html>Sign in</html>';
  const page = await openDevice(family.owner, { path: `calendars/subscriptions/${id}` });
  await pressButton(page, 'Update now');
  await expect(page.getByText('Showing the copy from 2 days ago')).toBeVisible();
  await expect(page.getByText('Sports day')).toBeVisible();
});

test('a subscription can be renamed and removed', async ({ server, family, openDevice }) => {
  await family.owner.callApi('POST', '/subscriptions', {
    url: server.addCalendarSite(buildSchoolCalendar()).url,
  });
  const page = await openDevice(family.owner, { path: 'calendars' });
  await pressButton(page, 'Elm Street School');
  await page.getByLabel('Name', { exact: true }).fill('Mia’s class');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mia’s class');
  await pressButton(page, 'Unsubscribe');
  await pressButton(page.getByRole('dialog'), 'Unsubscribe');
  await expect(page.getByRole('button', { name: 'Subscribe to a calendar' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mia’s class' })).toBeHidden();
});

test('the export downloads an .ics file', async ({ family, openDevice }) => {
  await family.owner.callApi('PUT', `/events/${randomUUID()}`, {
    title: 'Café',
    start: '2027-03-02',
    end: '2027-03-02',
  });
  const page = await openDevice(family.owner, { path: 'calendars' });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as a file');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Café\r\n');
});

test('a calendar link works until it is turned off', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { path: 'calendars/link' });
  await pressButton(page, 'Make a link');
  const url = await page.getByText('/family.ics').innerText();
  expect((await fetch(url)).status).toBe(200);
  await pressButton(page, 'Turn the link off');
  await pressButton(page, 'Turn off');
  await expect(page.getByRole('button', { name: 'Make a link' })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
