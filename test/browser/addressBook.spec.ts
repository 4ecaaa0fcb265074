import { listStoredRecords, pressButton } from './choreHelpers';
import { expect, test } from './fixtures';

const PERSON = { kind: 'person', name: 'Priya', phone: '+1 (202) 555-0177 ext. 4' };
const PLACE = { kind: 'place', name: 'Pool', address: '8 Quay Street & Dock #2' };
const COORDINATES = { lat: 51.5, lng: -0.12 };

/** Opens the tab of `contact`, after storing it if it has a name. */
async function openAddressBook(family, openDevice, contact) {
  if (contact.name) await family.owner.callApi('POST', '/contacts', contact);
  const page = await openDevice(family.owner, { path: 'address-book', now: '2027-02-28T09:00:00-05:00' });
  await page.context().route('https://**', (route) => route.fulfill({ body: 'Map' }));
  await page.getByRole('tab', { name: contact.kind === 'place' ? 'Places' : 'People' }).click();
  return page;
}

async function captureMapsQuery(page) {
  const [request] = await Promise.all([
    page.context().waitForEvent('request', (candidate) => candidate.url().startsWith('https:')),
    page.getByRole('button', { name: 'Open in maps' }).click(),
  ]);
  return new URL(request.url()).searchParams.get('query');
}

for (const [buttonName, expectedUrl] of [
  ['Call Priya', 'tel:+12025550177,4'],
  ['Text Priya', 'sms:+12025550177'],
]) {
  test(`"${buttonName}" opens ${expectedUrl}`, async ({ family, openDevice }) => {
    const page = await openAddressBook(family, openDevice, PERSON);
    // Records the link instead of handing it to the system.
    await page.evaluate(() => {
      window.open = (url) => void (window.openedUrl = url);
      window.navigation.addEventListener('navigate', (event) => {
        window.openedUrl = event.destination.url;
        event.preventDefault();
      });
    });

    await pressButton(page, buttonName);

    await expect.poll(() => page.evaluate(() => window.openedUrl)).toBe(expectedUrl);
  });
}

test('a tap on a place opens its address in maps', async ({ family, openDevice }) => {
  const page = await openAddressBook(family, openDevice, PLACE);

  expect(await captureMapsQuery(page)).toBe(PLACE.address);
});

test('a place without an address or coordinates offers no maps', async ({ family, openDevice }) => {
  const page = await openAddressBook(family, openDevice, { ...PLACE, address: null });

  await expect(page.getByRole('button', { name: 'Pool' })).toHaveAccessibleName('Edit Pool');
});

test('pasted coordinates take precedence over the address in maps', async ({ family, openDevice }) => {
  const page = await openAddressBook(family, openDevice, PLACE);

  await pressButton(page, 'Edit Pool');
  await page.getByLabel('Coordinates').fill('51°30′N 0°7′12″W');
  await pressButton(page, 'Save');

  expect(await captureMapsQuery(page)).toBe('51.5,-0.12');
});

test('ambiguous coordinates get a message', async ({ family, openDevice }) => {
  const page = await openAddressBook(family, openDevice, PLACE);

  await pressButton(page, 'Edit Pool');
  await page.getByLabel('Coordinates').fill('51,5');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('more than one way');
});

for (const [choice, expectedCoordinates] of [
  ['Use the new address', { lat: null, lng: null }],
  ['Keep the coordinates', COORDINATES],
]) {
  test(`a changed address asks about the saved coordinates: "${choice}"`, async ({ family, openDevice }) => {
    const page = await openAddressBook(family, openDevice, { ...PLACE, ...COORDINATES });

    await pressButton(page, 'Edit Pool');
    await page.getByRole('textbox', { name: 'Address' }).fill('1 Mill Lane');
    await pressButton(page, 'Save');
    await pressButton(page, choice);

    await expect(page.getByRole('button', { name: 'Open in maps' })).toContainText('1 Mill Lane');
    await expect
      .poll(() => listStoredRecords(family, 'contacts'))
      .toMatchObject([{ address: '1 Mill Lane', ...expectedCoordinates }]);
  });
}

test('a 29 February birthday without a year shows on Today on 28 February', async ({
  family,
  openDevice,
}) => {
  const page = await openAddressBook(family, openDevice, PERSON);

  await pressButton(page, `Edit Priya, ${PERSON.phone}`);
  await pressButton(page, 'Month, Not set');
  await page.getByRole('radio', { name: 'February' }).click();
  await page.getByRole('textbox', { name: 'Day' }).fill('29');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(page.getByText(/Priya.*birthday/)).toBeVisible();
});

test('a search with matches only in the other tab leads there', async ({ family, openDevice }) => {
  await family.owner.callApi('POST', '/contacts', PLACE);
  const page = await openAddressBook(family, openDevice, PERSON);

  await page.getByRole('textbox', { name: 'Search' }).fill('QUAY');
  await pressButton(page, 'Show 1 in Places');

  await expect(page.getByRole('button', { name: 'Edit Pool' })).toBeVisible();
});

test('deleting a contact has Undo', async ({ family, openDevice }) => {
  const page = await openAddressBook(family, openDevice, PERSON);

  await pressButton(page, `Edit Priya, ${PERSON.phone}`);
  await pressButton(page, 'Delete person');
  await expect.poll(() => listStoredRecords(family, 'contacts')).toEqual([]);

  await pressButton(page, 'Undo');
  await expect.poll(() => listStoredRecords(family, 'contacts')).toMatchObject([PERSON]);
});

test('a person added offline shows at once and is stored on reconnect', async ({ family, openDevice }) => {
  const page = await openAddressBook(family, openDevice, { kind: 'person' });
  await pressButton(page, 'Add a person');
  await page.getByLabel('Name').fill(PERSON.name);
  await page.getByLabel('Phone').fill(PERSON.phone);

  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Call Priya' })).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => listStoredRecords(family, 'contacts')).toMatchObject([PERSON]);
});
