import { readdirSync, readFileSync } from 'node:fs';
import { expect, SMALL_PHONE, testWithMockCalendars as test } from './fixtures';
import { WALL } from './kioskFixtures';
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

const LAYOUTS = [
  { viewport: SMALL_PHONE, rows: SCREEN_TABLE },
  { viewport: WALL, rows: SCREEN_TABLE.filter((row) => row.hasWideLayout) },
];

for (const { viewport, rows } of LAYOUTS) {
  for (const actor of new Set(rows.map((row) => row.actor))) {
    test(`${actor} screens pass axe, fit ${viewport.width} wide and have 44-point targets`, async ({
      server,
      openDevice,
    }) => {
      const actorRows = rows.filter((row) => row.actor === actor);
      test.setTimeout(TIMEOUT_PER_ROW_MS * (actorRows.length + 1));
      const { actors, ids } = await createScreenHousehold(server, 'crowded', Date.now());
      const page = await openDevice(actors[actor], { viewport, path: INERT_PATH });
      for (const row of actorRows) {
        await visitScreen(page, row, ids, async (name) => {
          expect.soft(await listAxeViolations(page), `axe on ${name}`).toEqual([]);
          expect.soft(await listHorizontalOverflows(page), `overflow on ${name}`).toEqual([]);
          expect.soft(await listSmallTargets(page), `targets on ${name}`).toEqual([]);
        });
      }
    });
  }
}

test('each audit reports a small, unnamed button outside the window', async ({ page }) => {
  await page.setContent('<button style="position: fixed; left: -9px; width: 20px; height: 20px"></button>');
  expect(await listAxeViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
  expect(await listHorizontalOverflows(page)).toHaveLength(1);
  expect(await listSmallTargets(page)).toHaveLength(1);
});
