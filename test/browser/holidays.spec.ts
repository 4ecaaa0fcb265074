import { expect, test } from './fixtures';

const CHRISTMAS_MORNING = `${new Date().getFullYear()}-12-25T15:00:00Z`;

function setCountry(family, countryCode) {
  return family.owner.callApi('PATCH', `/households/${family.householdId}`, { countryCode });
}

test('choosing a country in Household shows its holidays on Today', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner, { now: CHRISTMAS_MORNING });
  await page.getByRole('button', { name: 'Household' }).click();
  await page.getByRole('button', { name: 'Holidays, None' }).click();
  await page.getByLabel('Search').fill('germ');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('1. Weihnachtstag')).toBeVisible();
});

test('cached holidays show after a restart without the server', async ({ family, openDevice }) => {
  await setCountry(family, 'GB');
  const page = await openDevice(family.partner, { now: CHRISTMAS_MORNING });
  await expect(page.getByText('Christmas Day')).toBeVisible();
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByText('Christmas Day')).toBeVisible();
});

test('removing the country hides the cached holidays', async ({ family, openDevice }) => {
  await setCountry(family, 'GB');
  const page = await openDevice(family.partner, { now: CHRISTMAS_MORNING });
  await expect(page.getByText('Christmas Day')).toBeVisible();
  await setCountry(family, null);
  await expect(page.getByText('Christmas Day')).toBeHidden();
});

test('without the list of countries, Household says that holidays are on', async ({ family, openDevice }) => {
  await setCountry(family, 'GB');
  const page = await openDevice(family.owner);
  await page.route(/\/holidays/, (route) => route.abort());
  await page.getByRole('button', { name: 'Household' }).click();
  await expect(page.getByText('On', { exact: true })).toBeVisible();
});
