import { expect } from './fixtures';
import {
  enterPin,
  getExitCorner,
  getReturnButton,
  openPinPad,
  pressBrowserBack,
  test,
} from './kioskFixtures';

/** Stops Date.now, while timers keep running. Returns the time at which it stopped. */
async function freezeClock(page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(nowMs);
  return nowMs;
}

async function enterWrongPins(page, attemptCount) {
  for (let index = 0; index < attemptCount; index++) await enterPin(page, '0000');
}

/** Resolves once the page has seen Back and has returned to its history entry. */
async function pressBlockedBack(page) {
  await page.evaluate(() => {
    window.traversalCount = 0;
    navigation.oncurrententrychange = () => window.traversalCount++;
  });
  await pressBrowserBack(page);
  await expect.poll(() => page.evaluate(() => window.traversalCount)).toBe(2);
}

test('acceptance check 9: five wrong PINs lock the pad for 60 seconds, then the right PIN exits', async ({
  openKiosk,
}) => {
  const kioskPage = await openKiosk();
  await openPinPad(kioskPage);
  const lockedAtMs = await freezeClock(kioskPage);

  await enterWrongPins(kioskPage, 5);

  await expect(kioskPage.getByText('Locked for 60 seconds')).toBeVisible();
  await kioskPage.clock.setFixedTime(lockedAtMs + 59_000);
  await expect(kioskPage.getByText('Locked for 1 second')).toBeVisible();
  await expect(kioskPage.getByRole('button', { name: '1', exact: true })).toBeDisabled();

  await kioskPage.clock.setFixedTime(lockedAtMs + 60_000);
  await enterPin(kioskPage, '1234');

  await expect(kioskPage.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(getExitCorner(kioskPage)).toHaveCount(0);
});

test('a locked kiosk stays locked after a restart, Back and another screen’s address', async ({
  server,
  openKiosk,
}) => {
  const kioskPage = await openKiosk({ lockdown: true });
  await openPinPad(kioskPage);
  await freezeClock(kioskPage);
  await enterWrongPins(kioskPage, 5);
  await expect(kioskPage.getByText('Locked for 60 seconds')).toBeVisible();

  await kioskPage.reload();
  await getExitCorner(kioskPage).waitFor();
  await pressBlockedBack(kioskPage);
  await kioskPage.goto(`${server.url}/app/household`);

  await expect(kioskPage).toHaveURL(`${server.url}/app/`);
  await openPinPad(kioskPage);
  await expect(kioskPage.getByText('Locked for 60 seconds')).toBeVisible();
});

test('wrong tries are still counted after a restart', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  await openPinPad(kioskPage);
  await enterWrongPins(kioskPage, 3);
  await expect(kioskPage.getByRole('alert')).toHaveText('Wrong PIN. 2 tries left.');

  await kioskPage.reload();
  await openPinPad(kioskPage);
  await enterWrongPins(kioskPage, 1);

  await expect(kioskPage.getByRole('alert')).toHaveText('Wrong PIN. 1 try left.');
});

test('the PIN works offline without a service worker', async ({ openKiosk }) => {
  // The test clock hides resource timings.
  const kioskPage = await openKiosk({ now: undefined });
  await openPinPad(kioskPage);
  const listLoadedUrls = () => performance.getEntriesByType('resource').map(({ name }) => name);
  await expect
    .poll(() => kioskPage.evaluate(listLoadedUrls))
    .toContainEqual(expect.stringContaining('/screenChunk-'));
  await kioskPage.context().setOffline(true);
  await enterPin(kioskPage, '1234');
  await expect(getReturnButton(kioskPage)).toBeVisible();
});

test('“Back to the wall” returns to the kiosk', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  await openPinPad(kioskPage);
  await enterPin(kioskPage, '1234');
  await getReturnButton(kioskPage).click();
  await expect(getExitCorner(kioskPage)).toBeVisible();
});

test('a restart after the right PIN returns to the kiosk', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  await openPinPad(kioskPage);
  await enterPin(kioskPage, '1234');
  await getReturnButton(kioskPage).waitFor();
  await kioskPage.reload();
  await expect(getExitCorner(kioskPage)).toBeVisible();
});

test('a tap on the corner only explains the long press', async ({ openKiosk }) => {
  const kioskPage = await openKiosk({ hasTouch: true });
  await getExitCorner(kioskPage).tap();
  await expect(kioskPage.getByText('Hold to leave')).toBeVisible();
  await expect(kioskPage.getByRole('dialog')).toHaveCount(0);
});

test('a finger held on the corner opens the PIN pad', async ({ openKiosk }) => {
  const kioskPage = await openKiosk({ hasTouch: true });
  const session = await kioskPage.context().newCDPSession(kioskPage);
  const { x, y } = await getExitCorner(kioskPage).boundingBox();

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 40, y: y + 40 }],
  });
  await kioskPage.getByText('Enter PIN to leave').waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await kioskPage.getByRole('button', { name: '7', exact: true }).tap();
  await expect(kioskPage.getByLabel('PIN', { exact: true })).toHaveValue('7');
});

test('the kiosk can be left by keyboard alone', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  await getExitCorner(kioskPage).press('Enter');
  await expect(kioskPage.getByLabel('PIN', { exact: true })).toBeFocused();
  await kioskPage.keyboard.type('1234\n');
  await expect(getReturnButton(kioskPage)).toBeVisible();
});

test('an abandoned PIN pad closes by itself', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  await openPinPad(kioskPage);
  await kioskPage.clock.fastForward('02:01');
  await expect(kioskPage.getByRole('dialog')).toHaveCount(0);
});

test('lockdown blocks Back however often it is pressed', async ({ openKiosk }) => {
  const kioskPage = await openKiosk({ lockdown: true });
  for (let index = 0; index < 3; index++) await pressBlockedBack(kioskPage);
  await expect(getExitCorner(kioskPage)).toBeVisible();
});

test('lockdown is in full screen from the first touch until the right PIN', async ({ openKiosk }) => {
  const kioskPage = await openKiosk({ lockdown: true });
  const isFullScreen = () => kioskPage.evaluate(() => document.fullscreenElement !== null);
  await kioskPage.getByText('Nothing scheduled').click();
  await expect.poll(isFullScreen).toBe(true);
  await openPinPad(kioskPage);
  await enterPin(kioskPage, '1234');
  await expect.poll(isFullScreen).toBe(false);
});

test('the locked pad names the person who can reset the PIN', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  await openPinPad(kioskPage);

  await enterWrongPins(kioskPage, 5);

  await expect(kioskPage.getByText('Alex can reset it from a phone')).toBeVisible();
});
