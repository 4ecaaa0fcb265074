import { readdirSync, readFileSync } from 'node:fs';
import { expect, SMALL_PHONE, testWithMockCalendars as test } from './fixtures';
import { listAxeViolations, listHorizontalOverflows, listSmallTargets } from './screenAudits';
import { createScreenHousehold } from './screenHouseholds';
import { SCREEN_TABLE } from './screenTable';
import { visitScreen } from './screenVisits';

const SCREENS_DIRECTORY = new URL('../../mobile/src/screens/', import.meta.url);
const TIMEOUT_PER_ROW_MS = 60_000;
// Does not start the app, so that a device has not synced before its first row.
const INERT_PATH = 'icon-192.png';

function listRegisteredScreens() {
  return readdirSync(SCREENS_DIRECTORY).flatMap((feature) => {
    const source = readFileSync(new URL(`${feature}/routes.ts`, SCREENS_DIRECTORY), 'utf8');
    return Array.from(source.matchAll(/\bname: '(\w+)'/g), ([, name]) => name);
  });
}

test('the screen table has a row for every registered screen', () => {
  const listedScreens = new Set(SCREEN_TABLE.map(({ name }) => name.split(' ')[0]));
  expect([...listedScreens].sort()).toEqual(listRegisteredScreens().sort());
});

for (const actor of new Set(SCREEN_TABLE.map((row) => row.actor))) {
  test(`every screen passes axe, fits 320 points and has 44-point targets: ${actor}`, async ({
    server,
    openDevice,
  }) => {
    const rows = SCREEN_TABLE.filter((row) => row.actor === actor);
    test.setTimeout(TIMEOUT_PER_ROW_MS * (rows.length + 1));
    const { actors, ids } = await createScreenHousehold(server, 'crowded', Date.now());
    const page = await openDevice(actors[actor], { viewport: SMALL_PHONE, path: INERT_PATH });
    for (const row of rows) {
      await visitScreen(page, row, ids, async (name) => {
        expect.soft(await listAxeViolations(page), `axe on ${name}`).toEqual([]);
        expect.soft(await listHorizontalOverflows(page), `overflow on ${name}`).toEqual([]);
        expect.soft(await listSmallTargets(page), `targets on ${name}`).toEqual([]);
      });
    }
  });
}
