import { getSnapshot } from '../support/accounts';
import { expect, test } from './fixtures';

const TODAY = '2027-03-02';
const NOON = '2027-03-02T12:00:00-05:00';

function getField(page, day = 'Tuesday 2 March') {
  return page.getByRole('textbox', { name: `Dinner on ${day}` });
}

function openMeals(openDevice, actor) {
  return openDevice(actor, { path: 'meals', now: NOON });
}

async function expectServerDinners(actor, expectedDinnersByDate) {
  const fetchDinners = async () =>
    Object.fromEntries((await getSnapshot(actor)).meals.map(({ date, dinner }) => [date, dinner]));
  await expect.poll(fetchDinners).toEqual(expectedDinnersByDate);
}

/** Stops the device's timers, so that only a flush can save what is typed next. */
async function pauseTimers(page) {
  await getField(page).waitFor();
  await page.clock.pauseAt('2027-03-02T12:05:00-05:00');
}

test('acceptance check 11: typing 81 characters stops at 80', async ({ family, openDevice }) => {
  const page = await openMeals(openDevice, family.owner);
  await getField(page).pressSequentially(`${'a'.repeat(80)}b`);
  await expect(getField(page)).toHaveValue('a'.repeat(80));
  await expect(page.getByText('80/80')).toBeVisible();
  await expectServerDinners(family.owner, { [TODAY]: 'a'.repeat(80) });
});

test('79 letters and an emoji are kept whole on the device and the server', async ({
  family,
  openDevice,
}) => {
  const dinner = `${'a'.repeat(79)}🌮`;
  const page = await openMeals(openDevice, family.owner);
  await getField(page).fill(`${dinner}🌮`);
  await expect(getField(page)).toHaveValue(dinner);
  await expectServerDinners(family.owner, { [TODAY]: dinner });
});

test('typing in the middle of a full field keeps its end and the caret', async ({ family, openDevice }) => {
  const page = await openMeals(openDevice, family.owner);
  await getField(page).fill(`${'a'.repeat(76)}end`);
  for (let step = 0; step < 3; step++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('Xee');
  await expect(getField(page)).toHaveValue(`${'a'.repeat(76)}Xend`);
  await page.keyboard.press('Backspace');
  await page.keyboard.type('Y');
  await expect(getField(page)).toHaveValue(`${'a'.repeat(76)}Yend`);
});

test('on Today, dinner takes one tap and typing', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOON });
  await page.getByText('Dinner not planned — add it').click();
  await page.keyboard.type('Fish tacos');
  await expectServerDinners(family.owner, { [TODAY]: 'Fish tacos' });
});

test('the strip starts today and pages by week', async ({ family, openDevice }) => {
  const page = await openMeals(openDevice, family.owner);
  await expect(page.getByRole('textbox').first()).toHaveAccessibleName('Dinner on Tuesday 2 March');
  await expect(page.getByRole('textbox')).toHaveCount(7);
  await getField(page).fill('Soup');
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(getField(page, 'Tuesday 9 March')).toHaveValue('');
  await getField(page, 'Monday 15 March').fill('Curry');
  await expectServerDinners(family.owner, { [TODAY]: 'Soup', '2027-03-15': 'Curry' });
});

test('reloading straight after typing loses nothing', async ({ family, openDevice }) => {
  const page = await openMeals(openDevice, family.owner);
  await pauseTimers(page);
  await getField(page).fill('Soup');
  await page.reload();
  await page.clock.resume();
  await expect(getField(page)).toHaveValue('Soup');
  await expectServerDinners(family.owner, { [TODAY]: 'Soup' });
});

test('going back straight after typing loses nothing', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: NOON });
  await page.getByRole('button', { name: 'Meals', exact: true }).click();
  await pauseTimers(page);
  await getField(page).fill('Soup');
  await page.goBack();
  await expect(page.getByLabel('Dinner tonight')).toHaveValue('Soup');
});

test('sending the app to the background saves what was typed', async ({ family, openDevice }) => {
  const page = await openMeals(openDevice, family.owner);
  await pauseTimers(page);
  await getField(page).fill('Soup');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByLabel('Dinner tonight')).toHaveValue('Soup');
});

test('a dinner typed on Today just before midnight stays on its own day', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: '2027-03-02T23:50:00-05:00' });
  await page.getByText('Dinner not planned — add it').click();
  await page.clock.pauseAt('2027-03-02T23:59:59.900-05:00');
  await page.keyboard.type('Soup');
  await page.clock.resume();
  await expect(page.getByRole('heading', { name: 'Wednesday 3 March' })).toBeVisible();
  await expect(page.getByLabel('Dinner tonight')).toHaveValue('');
  await expectServerDinners(family.owner, { [TODAY]: 'Soup' });
});

/** Also changes Wednesday, whose field shows when the change has arrived. */
async function changeDinnerRemotely(page, actor, dinner) {
  await actor.callApi('PUT', `/meals/${TODAY}`, { dinner });
  await actor.callApi('PUT', '/meals/2027-03-03', { dinner: 'Stew' });
  await expect(getField(page, 'Wednesday 3 March')).toHaveValue('Stew');
}

test('another phone’s change does not disturb typing', async ({ family, openDevice }) => {
  const page = await openMeals(openDevice, family.owner);
  await getField(page).pressSequentially('Fish ');
  await expectServerDinners(family.owner, { [TODAY]: 'Fish' });
  await changeDinnerRemotely(page, family.partner, 'Pizza');
  await page.keyboard.type('pie\n');
  await expectServerDinners(family.owner, { [TODAY]: 'Fish pie', '2027-03-03': 'Stew' });
});

test('a field that was only focused does not overwrite another phone’s change', async ({
  family,
  openDevice,
}) => {
  await family.owner.callApi('PUT', `/meals/${TODAY}`, { dinner: 'Soup' });
  const page = await openMeals(openDevice, family.owner);
  await getField(page).focus();
  await changeDinnerRemotely(page, family.partner, 'Pizza');
  await getField(page, 'Wednesday 3 March').fill('Rice');
  await expectServerDinners(family.owner, { [TODAY]: 'Pizza', '2027-03-03': 'Rice' });
});

test('an earlier dinner is suggested, and a tap fills it in', async ({ family, openDevice }) => {
  await family.owner.callApi('PUT', '/meals/2027-02-20', { dinner: 'Fish tacos' });
  const page = await openMeals(openDevice, family.owner);
  await getField(page).fill('tac');
  await page.getByRole('button', { name: 'Fish tacos' }).click();
  await expectServerDinners(family.owner, { '2027-02-20': 'Fish tacos', [TODAY]: 'Fish tacos' });
});

test('a suggestion can be chosen by keyboard', async ({ family, openDevice }) => {
  await family.owner.callApi('PUT', '/meals/2027-02-20', { dinner: 'Fish tacos' });
  const page = await openMeals(openDevice, family.owner);
  await getField(page).focus();
  await expect(page.getByRole('button', { name: 'Fish tacos' })).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(getField(page)).toHaveValue('Fish tacos');
});
