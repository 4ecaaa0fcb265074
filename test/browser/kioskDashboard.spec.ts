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
  openWall,
}) => {
  await addEvent(family, 'School run', getInstant('08:00'));
  await addEvent(family, 'Lunch', getInstant('11:50'));
  await addEvent(family, 'Swimming', getInstant('16:00'), {
    memberIds: [family.memberIds.mia, family.memberIds.sam],
  });
  await addEvent(family, 'Film night', getInstant('19:00'));
  await addEvent(family, 'Dentist', getInstant('09:00', TOMORROW));

  const events = (await openWall()).getByRole('region', { name: 'Today' });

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

test('the wall names today’s holiday', async ({ family, openWall }) => {
  await family.owner.callApi('PATCH', `/households/${family.householdId}`, { countryCode: 'US' });
  const wall = await openWall({ now: getInstant('12:00', `${TODAY.slice(0, 4)}-12-25`) });
  await expect(wall.getByText('Christmas Day')).toBeVisible();
});

test('an event that turns private leaves the other phone and the wall', async ({
  family,
  openDevice,
  openWall,
}) => {
  const event = await addEvent(family, 'Check-up', getInstant('15:00'));
  const pages = [await openWall(), await openDevice(family.partner, NOON)];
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
  openWall,
}) => {
  await addChore(family, 'Feed the cat');
  const wall = await openWall();
  await wall.context().setOffline(true);
  await expect(wall.getByText('Offline')).toBeVisible();
  await getCheckbox(await openDevice(family.partner, NOON), 'Feed the cat').click();
  await expect.poll(() => listServerRecords(family, 'completions')).toHaveLength(1);

  await getCheckbox(wall, 'Feed the cat').click();
  const wallWrite = wall.waitForResponse(/\/completions/);
  await wall.context().setOffline(false);

  expect((await wallWrite).ok()).toBe(true);
  expect(await listServerRecords(family, 'completions')).toMatchObject([
    { date: TODAY, doneBy: family.memberIds.mia },
  ]);
  await expect(getCheckbox(wall, 'Feed the cat')).toBeChecked();
});

test('a chore ticked by a sibling and unticked on the wall is open on every device', async ({
  family,
  openDevice,
  openWall,
}) => {
  await addChore(family, 'Feed the cat');
  const wall = await openWall();
  const phone = await openDevice(family.partner, NOON);
  await getCheckbox(wall, 'Feed the cat').click();
  await expect(getCheckbox(phone, 'Feed the cat')).toBeChecked();

  await getCheckbox(wall, 'Feed the cat').click();

  for (const page of [wall, phone]) await expect(getCheckbox(page, 'Feed the cat')).not.toBeChecked();
  expect(await listServerRecords(family, 'completions')).toEqual([]);
});

test('a member’s column cheers once all of their chores are done', async ({ family, openWall }) => {
  await addChore(family, 'Feed the cat');
  await addChore(family, 'Piano');
  await addChore(family, 'Tidy toys', { assigneeId: family.memberIds.leo });
  const wall = await openWall();
  const column = wall.getByRole('group', { name: 'Chores: Mia' });

  await getCheckbox(wall, 'Feed the cat').check();
  await expect(column).not.toContainText('All done!');
  await getCheckbox(wall, 'Piano').check();

  await expect(column).toContainText('All done!');
  await expect(wall.getByText('All done!')).toHaveCount(1);
});

test('a done chore moves below the open ones only once the wall is left alone', async ({
  family,
  openWall,
}) => {
  await addChore(family, 'Feed the cat');
  await addChore(family, 'Piano');
  const wall = await openWall();

  await getCheckbox(wall, 'Feed the cat').check();
  await expect(wall.getByRole('checkbox')).toHaveText([/Feed the cat/, /Piano/]);
  await wall.clock.fastForward('01:01');

  await expect(wall.getByRole('checkbox')).toHaveText([/Piano/, /Feed the cat/]);
});

test('the wall says when the server refuses a tick', async ({ family, openWall }) => {
  const chore = await addChore(family, 'Feed the cat');
  const wall = await openWall();
  await wall.context().setOffline(true);
  await getCheckbox(wall, 'Feed the cat').check();
  await family.owner.callApi('DELETE', `/chores/${chore.id}`);

  await wall.context().setOffline(false);

  await expect(wall.getByText('Not saved')).toContainText('Feed the cat');
  await wall.getByRole('button', { name: 'Dismiss' }).click();
  await expect(wall.getByText('Not saved')).toHaveCount(0);
});

test('a grocery item added on the wall reaches the server', async ({ family, openWall }) => {
  const wall = await openWall();
  await addItem(wall, 'Oat milk');
  await expect(getCheckbox(wall, 'Oat milk')).toBeVisible();
  await expect
    .poll(() => listServerRecords(family, 'groceries'))
    .toMatchObject([{ text: 'Oat milk', checked: false }]);
});

test('a second tap undoes a mistaken grocery tick', async ({ family, openWall }) => {
  await family.owner.callApi('POST', '/groceries', { text: 'Milk' });
  const wall = await openWall();
  await getCheckbox(wall, 'Milk').check();
  await expect.poll(() => listServerRecords(family, 'groceries')).toMatchObject([{ checked: true }]);
  await getCheckbox(wall, 'Milk').uncheck();
  await expect.poll(() => listServerRecords(family, 'groceries')).toMatchObject([{ checked: false }]);
});

test('a ticked grocery item leaves the wall after a minute', async ({ family, openWall }) => {
  await family.owner.callApi('POST', '/groceries', { text: 'Milk' });
  const wall = await openWall();
  await getCheckbox(wall, 'Milk').check();
  await wall.clock.fastForward('01:01');
  await expect(wall.getByText('Nothing to buy')).toBeVisible();
});

test('turning the tablet keeps the text being typed', async ({ openWall }) => {
  const wall = await openWall({ viewport: SMALL_WALL });
  await wall.getByLabel('Add an item').fill('Oat mi');
  await wall.setViewportSize({ width: SMALL_WALL.height, height: SMALL_WALL.width });
  await expect(wall.getByRole('heading', { name: 'Groceries' })).toBeVisible();
  await expect(wall.getByLabel('Add an item')).toHaveValue('Oat mi');
});

test('a crowded day on a small tablet has its next event in view and everything within reach', async ({
  family,
  openWall,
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

  const wall = await openWall({ viewport: SMALL_WALL, now: getInstant('15:10') });

  const nextEvent = wall.getByRole('group', { name: longTitle });
  await expect(nextEvent).toBeInViewport({ ratio: 0.98 });
  for (const title of [...choreTitles, ...eventTitles]) {
    await wall
      .getByText(title, { exact: true })
      .evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    await expect(wall.getByText(title, { exact: true })).toBeInViewport({ ratio: 0.95 });
  }
  await wall.clock.fastForward('01:01');
  await expect(nextEvent).toBeInViewport({ ratio: 0.98 });
});

for (const viewport of [WALL, SMALL_WALL, TABLET, PHONE]) {
  test(`at ${viewport.width}×${viewport.height} text is 24 or more and targets are 64 or more`, async ({
    family,
    openWall,
  }) => {
    await addSampleContent(family, Date.parse(NOON.now));
    const wall = await openWall({ viewport });
    await getCheckbox(wall, 'Piano practice').waitFor();
    expect(await listUndersizedElements(wall)).toEqual([]);
  });
}

test('axe finds nothing on Kiosk Setup, the dashboard or the PIN pad', async ({
  family,
  openDevice,
  openWall,
}) => {
  await addSampleContent(family, Date.parse(NOON.now));
  const phone = await openDevice(family.owner, { path: 'kiosk/setup' });
  await phone.getByRole('switch', { name: 'Lockdown' }).click();
  expect(await listAxeViolations(phone)).toEqual([]);
  const wall = await openWall();
  await getCheckbox(wall, 'Take the bins out').check();
  expect(await listAxeViolations(wall)).toEqual([]);
  await openPinPad(wall);
  expect(await listAxeViolations(wall)).toEqual([]);
});
