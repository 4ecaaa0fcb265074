const MAX_ATTEMPT_COUNT = 12;
const REQUIRED_MATCH_COUNT = 2;

/** Layouts that measure themselves take several frames, so this repeats until the picture stops changing. */
export async function takeStableScreenshot(page, options = {}) {
  let screenshot = await page.screenshot(options);
  let matchCount = 0;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && matchCount < REQUIRED_MATCH_COUNT; attempt++) {
    const nextScreenshot = await page.screenshot(options);
    matchCount = nextScreenshot.equals(screenshot) ? matchCount + 1 : 0;
    screenshot = nextScreenshot;
  }
  return screenshot;
}
