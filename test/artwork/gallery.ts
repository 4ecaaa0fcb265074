import { fileURLToPath } from 'node:url';
import { createDeviceContext, PHONE, SMALL_PHONE, TABLET } from '../browser/fixtures';
import { WALL } from '../browser/kioskFixtures';
import { createScreenHousehold } from '../browser/screenHouseholds';
import { SCREEN_TABLE } from '../browser/screenTable';
import { createErrorHandler, isApiUrl, visitScreen } from '../browser/screenVisits';
import { getPinnedTimeMs } from './pinnedClock';
import { takeStableScreenshot } from './stableScreenshot';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots/', import.meta.url));

const SCENARIOS = [
  { name: 'empty', content: 'empty' },
  { name: 'usual', content: 'usual' },
  { name: 'crowded', content: 'crowded' },
  { name: 'offline', content: 'usual', handleRequest: (route) => route.abort() },
  {
    name: 'failing',
    content: 'usual',
    handleRequest: createErrorHandler(500, 'Something went wrong on the server. Try again soon.'),
  },
];

const SIZES = [
  { name: '320', viewport: SMALL_PHONE },
  { name: '390', viewport: PHONE },
  { name: '820', viewport: TABLET },
  { name: '1280', viewport: WALL },
  { name: 'large-text', viewport: { ...PHONE, height: 2 * PHONE.height }, fontScale: 2 },
];

function filterByName(items, pattern) {
  return items.filter(({ name }) => new RegExp(pattern).test(name));
}

/** Runs in the page. A browser has no font scale, so this applies one as a phone does, up to each text's limit. */
function setFontScale(fontScale) {
  // A phone's header title keeps its size.
  const elements = [
    ...document.querySelectorAll('[dir=auto]:not(h1), [dir=auto]:not(h1) > span, input, textarea'),
  ];
  for (const { style, dataset } of elements) style.fontSize = dataset.inlineFontSize ??= style.fontSize;
  if (fontScale === 1) return;
  const fontSizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
  for (const [index, element] of elements.entries()) {
    // react-native-web drops the limit, so it is read from the props of the components that rendered the text.
    const text = element.closest('[dir=auto], input');
    let fiber = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))].return;
    let scale = fontScale;
    for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps;
      scale = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
    }
    element.style.fontSize = `${fontSizes[index] * scale}px`;
  }
}

async function saveSizes(page, sizes, scenarioName, stateName) {
  for (const { name, viewport, fontScale } of sizes) {
    await page.setViewportSize(viewport);
    if (fontScale) await page.evaluate(setFontScale, fontScale);
    await takeStableScreenshot(page, {
      path: `${OUTPUT_DIRECTORY}${scenarioName}/${name}/${stateName.replaceAll(' ', '-')}.png`,
    });
    if (fontScale) await page.evaluate(setFontScale, 1);
  }
}

async function renderScenario(browser, server, { name, content, handleRequest }, rows, sizes) {
  const now = getPinnedTimeMs();
  const { actors, ids } = await createScreenHousehold(server, content, now);
  for (const actor of new Set(rows.map((row) => row.actor))) {
    const context = await createDeviceContext(browser, server.url, actors[actor], { now });
    const page = await context.newPage();
    if (handleRequest) {
      await page.goto('/app/');
      if (actors[actor]?.householdId) await page.getByRole('checkbox').first().waitFor();
      await context.route(isApiUrl, handleRequest);
    }
    for (const row of rows.filter((candidate) => candidate.actor === actor)) {
      if (row.needsContent && content === 'empty') continue;
      // Such a row needs a device that has never synced.
      if (row.blocksApi && handleRequest) continue;
      // Some states are reached through a request.
      const states = handleRequest ? {} : row.states;
      await visitScreen(page, { ...row, states }, ids, (stateName) =>
        saveSizes(page, sizes, name, stateName),
      );
    }
    await context.close();
  }
}

/** Writes every state of the screen table. Each filter is a regular expression that names must match. */
export async function renderGallery(browser, server, filters) {
  const rows = filterByName(SCREEN_TABLE, filters.screens);
  const sizes = filterByName(SIZES, filters.sizes);
  for (const scenario of filterByName(SCENARIOS, filters.scenarios)) {
    await renderScenario(browser, server, scenario, rows, sizes);
    console.log(`Wrote ${OUTPUT_DIRECTORY}${scenario.name}`);
  }
}
