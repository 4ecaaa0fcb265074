import { expect } from './fixtures';
import { openGroceries, seedGroceries } from './groceryHelpers';
import { addChore, getCheckbox, test } from './kioskFixtures';

const TITLES = ['Bins', 'Dishes', 'Laundry'];

/** Ticks a row, and resolves to the labels of the rows in which React rendered an element again. */
function listRowsRedrawnByTick(page, label) {
  return getCheckbox(page, label).evaluate(async (target) => {
    const selector = '[role="checkbox"]';
    // React keeps the props of an element's latest render on its DOM node.
    const getProps = (element) => element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
    const propsBeforeTick = [];
    for (const checkbox of document.querySelectorAll(selector)) {
      for (
        let element = checkbox;
        element.querySelectorAll(selector).length <= 1;
        element = element.parentNode
      ) {
        propsBeforeTick.push({ rowLabel: checkbox.ariaLabel, element, props: getProps(element) });
      }
    }
    target.click();
    // React renders a click's updates in a microtask.
    await Promise.resolve();
    const redrawnEntries = propsBeforeTick.filter(({ element, props }) => getProps(element) !== props);
    return [...new Set(redrawnEntries.map(({ rowLabel }) => rowLabel))];
  });
}

test('a tick in Groceries redraws only its row', async ({ family, openDevice }) => {
  await seedGroceries(family.owner, ['Milk', 'Eggs', 'Bread']);
  const page = await openGroceries(openDevice, family.owner);
  expect(await listRowsRedrawnByTick(page, 'Eggs')).toEqual(['Eggs']);
});

test('a tick on Today redraws only its row', async ({ family, openDevice }) => {
  for (const title of TITLES) await addChore(family, title);
  expect(await listRowsRedrawnByTick(await openDevice(family.owner), 'Dishes')).toEqual(['Dishes']);
});

test('a tick on the kiosk redraws only its row', async ({ family, openKiosk }) => {
  for (const title of TITLES) await addChore(family, title);
  expect(await listRowsRedrawnByTick(await openKiosk(), 'Dishes')).toEqual(['Dishes']);
});
