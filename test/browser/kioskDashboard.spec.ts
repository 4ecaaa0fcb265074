import axe from 'axe-core';
import { addSampleContent } from '../../dev/server/sampleContent';
import { expect, PHONE, TABLET } from './fixtures';
import { addItem } from './groceryHelpers';
import {
  addChore,
  addEvent,
  getCheckbox,
  getInstant,
  listServerRecords,
  openPinPad,
  readLocalStorage,
  SMALL_WALL,
  test,
  TODAY,
  TOMORROW,
  WALL,
} from './kioskFixtures';

const NOON = { now: getInstant('12:00') };

function listUndersizedElements(page) {
  return page.evaluate(() => {
    const hasOwnText = (element) => [...element.childNodes].some((node) => /\w/.test(node.nodeValue ?? ''));
    const smallTexts = [...document.querySelectorAll('#root *')].filter(
      (element) => hasOwnText(element) && parseFloat(getComputedStyle(element).fontSize) < 24,
    );
    const smallTargets = [...document.querySelectorAll('button, textarea, [role=checkbox]')].filter(
      (element) => Math.min(element.offsetWidth, element.offsetHeight) < 64,
    );
    return [...smallTexts, ...smallTargets].map((element) => element.ariaLabel ?? element.textContent);
  });
}

async function listAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the wall marks today’s finished, current and next events, and who is involved', async ({
  family,
  openKiosk,
}) => {
  await addEvent(family, 'School run', getInstant('08:00'));
  await addEvent(family, 'Lunch', getInstant('11:50'));
  await addEvent(family, 'Swimming', getInstant('16:00'), {
    memberIds: [family.memberIds.mia, family.memberIds.sam],
  });
  await addEvent(family, 'Film night', getInstant('19:00'));
  await addEvent(family, 'Dentist', getInstant('09:00', TOMORROW));

  const events = (await openKiosk()).getByRole('region', { name: 'Today' });

  await expect(events.getByRole('group')).toHaveText([
    /^School run8:00/,
    /^LunchNow/,
    /^SwimmingNext/,
    /^Film night7:00/,
  ]);
  await expect(events.getByRole('group', { name: 'School run, finished' })).toBeVisible();
  await expect(events.getByRole('group', { name: 'Swimming' }).getByRole('img')).toHaveAccessibleName(
    'Sam, Mia',
  );
});

test('the wall names today’s holiday', async ({ family, openKiosk }) => {
  await family.owner.callApi('PATCH', `/households/${family.householdId}`, { countryCode: 'US' });
  const kioskPage = await openKiosk({ now: getInstant('12:00', `${TODAY.slice(0, 4)}-12-25`) });
  await expect(kioskPage.getByText('Christmas Day')).toBeVisible();
});

test('an event that turns private leaves the other phone and the wall', async ({
  family,
  openDevice,
  openKiosk,
}) => {
  const event = await addEvent(family, 'Check-up', getInstant('15:00'));
  const pages = [await openKiosk(), await openDevice(family.partner, NOON)];
  for (const page of pages) await expect(page.getByText('Check-up')).toBeVisible();

  await family.owner.callApi('PUT', `/events/${event.id}`, { visibility: 'private' });

  for (const page of pages) {
    await expect(page.getByText('Check-up')).toHaveCount(0);
    await expect.poll(() => readLocalStorage(page)).not.toContain('Check-up');
  }
});

test('a chore ticked by an adult and on the offline wall has one completion, the child’s', async ({
  family,
  openDevice,
  openKiosk,
}) => {
  await addChore(family, 'Feed the cat');
  const kioskPage = await openKiosk();
  await kioskPage.context().setOffline(true);
  await expect(kioskPage.getByText('Offline')).toBeVisible();
  await getCheckbox(await openDevice(family.partner, NOON), 'Feed the cat').click();
  await expect.poll(() => listServerRecords(family, 'completions')).toHaveLength(1);

  await getCheckbox(kioskPage, 'Feed the cat').click();
  const kioskWrite = kioskPage.waitForResponse(/\/completions/);
  await kioskPage.context().setOffline(false);

  expect((await kioskWrite).ok()).toBe(true);
  expect(await listServerRecords(family, 'completions')).toMatchObject([
    { date: TODAY, doneBy: family.memberIds.mia },
  ]);
  await expect(getCheckbox(kioskPage, 'Feed the cat')).toBeChecked();
});

test('a chore ticked by a sibling and unticked on the wall is open on every device', async ({
  family,
  openDevice,
  openKiosk,
}) => {
  await addChore(family, 'Feed the cat');
  const kioskPage = await openKiosk();
  const phone = await openDevice(family.partner, NOON);
  await getCheckbox(kioskPage, 'Feed the cat').click();
  await expect(getCheckbox(phone, 'Feed the cat')).toBeChecked();

  await getCheckbox(kioskPage, 'Feed the cat').click();

  for (const page of [kioskPage, phone]) await expect(getCheckbox(page, 'Feed the cat')).not.toBeChecked();
  expect(await listServerRecords(family, 'completions')).toEqual([]);
});

test('a member’s column cheers once all of their chores are done', async ({ family, openKiosk }) => {
  await addChore(family, 'Feed the cat');
  await addChore(family, 'Piano');
  await addChore(family, 'Tidy toys', { assigneeId: family.memberIds.leo });
  const kioskPage = await openKiosk();
  const column = kioskPage.getByRole('group', { name: 'Chores: Mia' });

  await getCheckbox(kioskPage, 'Feed the cat').check();
  await expect(column).not.toContainText('All done!');
  await getCheckbox(kioskPage, 'Piano').check();

  await expect(column).toContainText('All done!');
  await expect(kioskPage.getByText('All done!')).toHaveCount(1);
});

test('a done chore moves below the open ones only once the wall is left alone', async ({
  family,
  openKiosk,
}) => {
  await addChore(family, 'Feed the cat');
  await addChore(family, 'Piano');
  const kioskPage = await openKiosk();

  await getCheckbox(kioskPage, 'Feed the cat').check();
  await expect(kioskPage.getByRole('checkbox')).toHaveText([/Feed the cat/, /Piano/]);
  await kioskPage.clock.fastForward('01:01');

  await expect(kioskPage.getByRole('checkbox')).toHaveText([/Piano/, /Feed the cat/]);
});

test('the wall says when the server refuses a tick', async ({ family, openKiosk }) => {
  const chore = await addChore(family, 'Feed the cat');
  const kioskPage = await openKiosk();
  await kioskPage.context().setOffline(true);
  await getCheckbox(kioskPage, 'Feed the cat').check();
  await family.owner.callApi('DELETE', `/chores/${chore.id}`);

  await kioskPage.context().setOffline(false);

  await expect(kioskPage.getByText('Not saved')).toContainText('Feed the cat');
  await kioskPage.getByRole('button', { name: 'Dismiss' }).click();
  await expect(kioskPage.getByText('Not saved')).toHaveCount(0);
});

test('a grocery item added on the wall reaches the server', async ({ family, openKiosk }) => {
  const kioskPage = await openKiosk();
  await addItem(kioskPage, 'Oat milk');
  await expect(getCheckbox(kioskPage, 'Oat milk')).toBeVisible();
  await expect
    .poll(() => listServerRecords(family, 'groceries'))
    .toMatchObject([{ text: 'Oat milk', checked: false }]);
});

test('a second tap undoes a mistaken grocery tick', async ({ family, openKiosk }) => {
  await family.owner.callApi('POST', '/groceries', { text: 'Milk' });
  const kioskPage = await openKiosk();
  await getCheckbox(kioskPage, 'Milk').check();
  await expect.poll(() => listServerRecords(family, 'groceries')).toMatchObject([{ checked: true }]);
  await getCheckbox(kioskPage, 'Milk').uncheck();
  await expect.poll(() => listServerRecords(family, 'groceries')).toMatchObject([{ checked: false }]);
});

test('a ticked grocery item leaves the wall after a minute', async ({ family, openKiosk }) => {
  await family.owner.callApi('POST', '/groceries', { text: 'Milk' });
  const kioskPage = await openKiosk();
  await getCheckbox(kioskPage, 'Milk').check();
  await kioskPage.clock.fastForward('01:01');
  await expect(kioskPage.getByText('Nothing to buy')).toBeVisible();
});

test('turning the tablet keeps the text being typed', async ({ openKiosk }) => {
  const kioskPage = await openKiosk({ viewport: SMALL_WALL });
  await kioskPage.getByLabel('Add an item').fill('Oat mi');
  await kioskPage.setViewportSize({ width: SMALL_WALL.height, height: SMALL_WALL.width });
  await expect(kioskPage.getByRole('heading', { name: 'Groceries' })).toBeVisible();
  await expect(kioskPage.getByLabel('Add an item')).toHaveValue('Oat mi');
});

test('a crowded day on a small tablet has its next event in view and everything within reach', async ({
  family,
  openKiosk,
}) => {
  const longTitle = 'Meeting about the school trip '.repeat(4).slice(0, 100);
  const eventTitles = Array.from({ length: 12 }, (_, index) => (index === 6 ? longTitle : `Event ${index}`));
  const choreTitles = Array.from({ length: 18 }, (_, index) => `Chore number ${index}`);
  const assigneeIds = [...Object.values(family.memberIds), null];
  for (const [index, title] of eventTitles.entries())
    await addEvent(family, title, getInstant(`${10 + index}:00`), {
      memberIds: Object.values(family.memberIds),
    });
  for (const [index, title] of choreTitles.entries())
    await addChore(family, title, { assigneeId: assigneeIds[index % 5] });

  const kioskPage = await openKiosk({ viewport: SMALL_WALL, now: getInstant('15:10') });

  const nextEvent = kioskPage.getByRole('group', { name: longTitle });
  await expect(nextEvent).toBeInViewport({ ratio: 0.98 });
  for (const title of [...choreTitles, ...eventTitles]) {
    await kioskPage
      .getByText(title, { exact: true })
      .evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    await expect(kioskPage.getByText(title, { exact: true })).toBeInViewport({ ratio: 0.95 });
  }
  await kioskPage.clock.fastForward('01:01');
  await expect(nextEvent).toBeInViewport({ ratio: 0.98 });
});

for (const viewport of [WALL, SMALL_WALL, TABLET, PHONE]) {
  test(`at ${viewport.width}×${viewport.height} text is 24 or more and targets are 64 or more`, async ({
    family,
    openKiosk,
  }) => {
    await addSampleContent(family, Date.parse(NOON.now));
    const kioskPage = await openKiosk({ viewport });
    await getCheckbox(kioskPage, 'Piano practice').waitFor();
    expect(await listUndersizedElements(kioskPage)).toEqual([]);
  });
}

test('axe finds nothing on Kiosk Setup, the dashboard or the PIN pad', async ({
  family,
  openDevice,
  openKiosk,
}) => {
  await addSampleContent(family, Date.parse(NOON.now));
  const phone = await openDevice(family.owner, { path: 'kiosk/setup' });
  await phone.getByRole('switch', { name: 'Lockdown' }).click();
  expect(await listAxeViolations(phone)).toEqual([]);
  const kioskPage = await openKiosk();
  await getCheckbox(kioskPage, 'Take the bins out').check();
  expect(await listAxeViolations(kioskPage)).toEqual([]);
  await openPinPad(kioskPage);
  expect(await listAxeViolations(kioskPage)).toEqual([]);
});
