import { expect } from './fixtures';
import { listServerRecords, pressBrowserBack, test } from './kioskFixtures';

const EDITOR_URL = /\/app\/chores\/edit/;

async function openChoreEditor(openDevice, family) {
  const page = await openDevice(family.owner);
  await page.getByRole('button', { name: 'Add chore' }).click();
  await expect(page).toHaveURL(EDITOR_URL);
  return page;
}

async function expectToday(page) {
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/$/);
}

test('the root address keeps its trailing slash', async ({ family, openDevice }) => {
  const page = await openDevice(family.owner);
  await expectToday(page);
  await page.getByRole('button', { name: 'Household' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expectToday(page);
});

test('an unknown address opens Today', async ({ family, openDevice }) => {
  await expectToday(await openDevice(family.owner, { path: 'no/such/screen' }));
});

test('Back and Forward work after a reload', async ({ family, openDevice }) => {
  const page = await openChoreEditor(openDevice, family);
  await page.reload();
  await expect(page.getByLabel('Title')).toBeVisible();
  await page.goBack();
  await expectToday(page);
  await page.goForward();
  await expect(page.getByLabel('Title')).toBeVisible();
});

test('Back closes an open sheet, and the next Back leaves the screen', async ({ family, openDevice }) => {
  const page = await openChoreEditor(openDevice, family);
  await page.getByRole('button', { name: 'Picture' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await pressBrowserBack(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByLabel('Title')).toBeVisible();
  await expect(page).toHaveURL(EDITOR_URL);
  await pressBrowserBack(page);
  await expectToday(page);
});

const EDITOR_OPENERS = {
  'from Today': openChoreEditor,
  'by its address': (openDevice, family) => openDevice(family.owner, { path: 'chores/edit' }),
  'and reloaded': async (openDevice, family) => {
    const page = await openChoreEditor(openDevice, family);
    await page.reload();
    return page;
  },
};

for (const [description, openEditor] of Object.entries(EDITOR_OPENERS)) {
  test(`Back asks before discarding the changes in an editor opened ${description}`, async ({
    family,
    openDevice,
  }) => {
    const page = await openEditor(openDevice, family);
    await page.getByLabel('Title').fill('Water the plants');

    await pressBrowserBack(page);
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page.getByLabel('Title')).toHaveValue('Water the plants');
    await expect(page).toHaveURL(EDITOR_URL);

    await pressBrowserBack(page);
    await page.getByRole('button', { name: 'Discard' }).click();
    await expectToday(page);
  });
}

test('a reload asks before discarding an editor’s changes', async ({ family, openDevice }) => {
  const page = await openChoreEditor(openDevice, family);
  await page.getByLabel('Title').fill('Water the plants');
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });

  await page.evaluate(() => location.reload());

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  await expect(page.getByLabel('Title')).toHaveValue('Water the plants');
});

test('saving an editor returns to the previous address without asking', async ({ family, openDevice }) => {
  const page = await openChoreEditor(openDevice, family);
  await page.getByLabel('Title').fill('Water the plants');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectToday(page);
  await expect.poll(() => listServerRecords(family, 'chores')).toHaveLength(1);
});
