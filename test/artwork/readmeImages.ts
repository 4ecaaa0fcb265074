import { formatInstant, getZonedDate } from '@fridgeside/shared/dates/zones';
import { fileURLToPath } from 'node:url';
import { createDeviceContext, PHONE } from '../browser/fixtures';
import { WALL } from '../browser/kioskFixtures';
import { createScreenHousehold } from '../browser/screenHouseholds';
import { SCREEN_TABLE } from '../browser/screenTable';
import { openScreen } from '../browser/screenVisits';
import { getSnapshot } from '../support/accounts';
import { getPinnedTimeMs } from './pinnedClock';
import { takeStableScreenshot } from './stableScreenshot';

const IMAGES = [
  { fileName: 'phone.png', viewport: PHONE, rowNames: ['Today', 'Calendar', 'Groceries', 'Chores'] },
  { fileName: 'wall.png', viewport: WALL, rowNames: ['KioskDashboard'] },
];

// The sample family's chores alone leave the wall's columns half empty.
const EXTRA_CHORES = [
  { title: 'Walk the dog', emoji: '🐶', memberName: 'Alex', isDone: true },
  { title: 'Water plants', emoji: '🌱', memberName: 'Sam', isDone: false },
  { title: 'Make the bed', emoji: '🛏️', memberName: 'Leo', isDone: true },
  { title: 'Homework', emoji: '✏️', memberName: 'Mia', isDone: true },
];

async function addExtraChores(owner, nowMs) {
  const { members, household } = await getSnapshot(owner);
  const date = getZonedDate(nowMs, household.timeZone);
  for (const { memberName, isDone, ...content } of EXTRA_CHORES) {
    const assigneeId = members.find(({ name }) => name === memberName).id;
    const chore = await owner.callApi('POST', '/chores', { ...content, assigneeId, dueDate: date });
    if (isDone)
      await owner.callApi('POST', `/chores/${chore.id}/completions`, { date, doneAt: formatInstant(nowMs) });
  }
}

/** Puts the screenshots side by side, each in a bezel, on a transparent background. */
async function saveFramedImage(browser, screenshots, fileName) {
  const page = await browser.newPage();
  await page.setContent(`
    <!doctype html>
    <style>
      body { display: flex; gap: 20px; width: max-content; margin: 0 }
      img { padding: 10px; border: 2px solid #48484a; border-radius: 36px; background: black }
    </style>
    ${screenshots.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}`);
  const path = fileURLToPath(new URL(`../../docs/images/${fileName}`, import.meta.url));
  await page.locator('body').screenshot({ path, omitBackground: true });
  console.log(`Wrote ${path}`);
}

export async function renderReadmeImages(browser, server) {
  const now = getPinnedTimeMs();
  const { actors, ids } = await createScreenHousehold(server, 'usual', now);
  await addExtraChores(actors.owner, now);
  for (const { fileName, viewport, rowNames } of IMAGES) {
    const rows = rowNames.map((name) => SCREEN_TABLE.find((row) => row.name === name));
    const context = await createDeviceContext(browser, server.url, actors[rows[0].actor], { viewport, now });
    const page = await context.newPage();
    const screenshots = [];
    for (const row of rows) {
      await openScreen(page, row, ids);
      screenshots.push(await takeStableScreenshot(page));
    }
    await saveFramedImage(browser, screenshots, fileName);
  }
}
