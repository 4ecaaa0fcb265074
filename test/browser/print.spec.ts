import { randomUUID } from 'node:crypto';
import { listDates } from '@fridgeside/shared/dates/days';
import { addSampleContent } from '../../dev/server/sampleContent';
import { expect, test } from './fixtures';

const NOW = '2027-03-10T15:00:00Z';

async function printWeek(openDevice, actor) {
  const page = await openDevice(actor, { path: 'print', now: NOW });
  await page.getByRole('button', { name: 'Print', exact: true }).click();
  const printedPage = await page.context().newPage();
  await printedPage.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  return printedPage;
}

async function countPdfPages(printedPage, format) {
  return (await printedPage.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('the printed week holds family events, dinners and the chore chart', async ({ family, openDevice }) => {
  await addSampleContent(family, Date.parse(NOW));
  const printedPage = await printWeek(openDevice, family.owner);
  const wednesday = printedPage.locator('.day', { hasText: 'Wed 10 Mar' });
  await expect(wednesday).toContainText('Swimming lesson');
  await expect(wednesday).toContainText('Fish tacos');
  await expect(printedPage.locator('.chore', { hasText: 'Feed the cat' }).locator('.box')).toHaveCount(7);
});

test('the printed week omits the user’s own private events', async ({ family, openDevice }) => {
  await addSampleContent(family, Date.parse(NOW));
  const printedPage = await printWeek(openDevice, family.owner);
  expect(await printedPage.content()).toContain('Film night');
  expect(await printedPage.content()).not.toContain('present');
});

test('markup in a title prints as text', async ({ family, openDevice }) => {
  const title = '<img src=x> & </p>';
  await family.owner.callApi('PUT', `/events/${randomUUID()}`, {
    title,
    start: '2027-03-10',
    end: '2027-03-10',
  });
  const printedPage = await printWeek(openDevice, family.owner);
  await expect(printedPage.getByText(title)).toBeVisible();
});

for (const recordCount of [2, 6, 40]) {
  test(`a week with ${recordCount} daily events and chores fits one page`, async ({ family, openDevice }) => {
    const title = 'A long title that fills most of a printed line by itself';
    for (let index = 0; index < recordCount; index++) {
      await family.owner.callApi('PUT', `/events/${randomUUID()}`, {
        title,
        start: '2027-03-01T15:00:00Z',
        end: '2027-03-01T16:00:00Z',
        rrule: 'FREQ=DAILY',
      });
      await family.owner.callApi('POST', '/chores', {
        title,
        dueDate: '2027-03-01',
        repeat: 'daily',
        emoji: '🐱',
      });
    }
    for (const date of listDates('2027-03-07', 7))
      await family.owner.callApi('PUT', `/meals/${date}`, { dinner: 'W'.repeat(80) });
    const printedPage = await printWeek(openDevice, family.owner);
    expect([await countPdfPages(printedPage, 'A4'), await countPdfPages(printedPage, 'Letter')]).toEqual([
      1, 1,
    ]);
  });
}
