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
  openWall,
}) => {
  const wall = await openWall();
  await openPinPad(wall);
  const lockedAtMs = await freezeClock(wall);

  await enterWrongPins(wall, 5);

  await expect(wall.getByText('Locked for 60 seconds')).toBeVisible();
  await wall.clock.setFixedTime(lockedAtMs + 59_000);
  await expect(wall.getByText('Locked for 1 second')).toBeVisible();
  await expect(wall.getByRole('button', { name: '1', exact: true })).toBeDisabled();

  await wall.clock.setFixedTime(lockedAtMs + 60_000);
  await enterPin(wall, '1234');

  await expect(wall.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(getExitCorner(wall)).toHaveCount(0);
});

test('a locked kiosk stays locked after a restart, Back and another screen’s address', async ({
  server,
  openWall,
}) => {
  const wall = await openWall({ lockdown: true });
  await openPinPad(wall);
  await freezeClock(wall);
  await enterWrongPins(wall, 5);
  await expect(wall.getByText('Locked for 60 seconds')).toBeVisible();

  await wall.reload();
  await getExitCorner(wall).waitFor();
  await pressBlockedBack(wall);
  await wall.goto(`${server.url}/app/household`);

  await expect(wall).toHaveURL(`${server.url}/app/`);
  await openPinPad(wall);
  await expect(wall.getByText('Locked for 60 seconds')).toBeVisible();
});

test('wrong tries are still counted after a restart', async ({ openWall }) => {
  const wall = await openWall();
  await openPinPad(wall);
  await enterWrongPins(wall, 3);
  await expect(wall.getByRole('alert')).toHaveText('Wrong PIN. 2 tries left.');

  await wall.reload();
  await openPinPad(wall);
  await enterWrongPins(wall, 1);

  await expect(wall.getByRole('alert')).toHaveText('Wrong PIN. 1 try left.');
});

test('the PIN works offline without a service worker', async ({ openWall }) => {
  // The test clock hides resource timings.
  const wall = await openWall({ now: undefined });
  await openPinPad(wall);
  const listLoadedUrls = () => performance.getEntriesByType('resource').map(({ name }) => name);
  await expect
    .poll(() => wall.evaluate(listLoadedUrls))
    .toContainEqual(expect.stringContaining('/screenChunk-'));
  await wall.context().setOffline(true);
  await enterPin(wall, '1234');
  await expect(getReturnButton(wall)).toBeVisible();
});

test('“Back to the wall” returns to the kiosk', async ({ openWall }) => {
  const wall = await openWall();
  await openPinPad(wall);
  await enterPin(wall, '1234');
  await getReturnButton(wall).click();
  await expect(getExitCorner(wall)).toBeVisible();
});

test('a restart after the right PIN returns to the kiosk', async ({ openWall }) => {
  const wall = await openWall();
  await openPinPad(wall);
  await enterPin(wall, '1234');
  await getReturnButton(wall).waitFor();
  await wall.reload();
  await expect(getExitCorner(wall)).toBeVisible();
});

test('a tap on the corner only explains the long press', async ({ openWall }) => {
  const wall = await openWall({ hasTouch: true });
  await getExitCorner(wall).tap();
  await expect(wall.getByText('Hold to leave')).toBeVisible();
  await expect(wall.getByRole('dialog')).toHaveCount(0);
});

test('a finger held on the corner opens the PIN pad', async ({ openWall }) => {
  const wall = await openWall({ hasTouch: true });
  const session = await wall.context().newCDPSession(wall);
  const { x, y } = await getExitCorner(wall).boundingBox();

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 40, y: y + 40 }],
  });
  await wall.getByText('Enter PIN to leave').waitFor();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await wall.getByRole('button', { name: '7', exact: true }).tap();
  await expect(wall.getByLabel('PIN', { exact: true })).toHaveValue('7');
});

test('the kiosk can be left by keyboard alone', async ({ openWall }) => {
  const wall = await openWall();
  await getExitCorner(wall).press('Enter');
  await expect(wall.getByLabel('PIN', { exact: true })).toBeFocused();
  await wall.keyboard.type('1234\n');
  await expect(getReturnButton(wall)).toBeVisible();
});

test('an abandoned PIN pad closes by itself', async ({ openWall }) => {
  const wall = await openWall();
  await openPinPad(wall);
  await wall.clock.fastForward('02:01');
  await expect(wall.getByRole('dialog')).toHaveCount(0);
});

test('lockdown blocks Back however often it is pressed', async ({ openWall }) => {
  const wall = await openWall({ lockdown: true });
  for (let index = 0; index < 3; index++) await pressBlockedBack(wall);
  await expect(getExitCorner(wall)).toBeVisible();
});

test('lockdown is in full screen from the first touch until the right PIN', async ({ openWall }) => {
  const wall = await openWall({ lockdown: true });
  const isFullScreen = () => wall.evaluate(() => document.fullscreenElement !== null);
  await wall.getByText('Nothing scheduled').click();
  await expect.poll(isFullScreen).toBe(true);
  await openPinPad(wall);
  await enterPin(wall, '1234');
  await expect.poll(isFullScreen).toBe(false);
});

test('the locked pad names the person who can reset the PIN', async ({ openWall }) => {
  const wall = await openWall();
  await openPinPad(wall);

  await enterWrongPins(wall, 5);

  await expect(wall.getByText('Alex can reset it from a phone')).toBeVisible();
});
