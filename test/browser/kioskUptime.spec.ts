import { addDays } from '@fridgeside/shared/dates/days';
import { startChildProcess } from '../support/servers';
import { expect } from './fixtures';
import {
  addChore,
  addEvent,
  getCheckbox,
  getInstant,
  listServerRecords,
  test,
  TODAY,
  TOMORROW,
} from './kioskFixtures';

/** Jumps like a device that wakes from sleep: each due timer fires once. */
async function advanceClockTo(page, instant) {
  await page.clock.fastForward(Date.parse(instant) - (await page.evaluate(() => Date.now())));
}

/** Runs in the page. Headless Chromium is never hidden and has no screen, so both APIs are replaced. */
function installScreenStandIn() {
  const locks = new Set();
  let visibilityState = 'visible';
  Object.defineProperty(document, 'visibilityState', { get: () => visibilityState });
  navigator.wakeLock.request = async () => {
    const lock = { release: () => locks.delete(lock) };
    if (visibilityState === 'hidden') throw new DOMException('The page is hidden', 'NotAllowedError');
    locks.add(lock);
    return lock;
  };
  window.countWakeLocks = () => locks.size;
  window.setVisibility = (state) => {
    visibilityState = state;
    if (state === 'hidden') locks.clear();
    document.dispatchEvent(new Event('visibilitychange'));
  };
}

/** Runs in the page. */
function trackPendingTimers() {
  const { setTimeout, setInterval, clearTimeout, clearInterval } = window;
  const pendingIds = (window.pendingTimerIds = new Set());
  window.setTimeout = (callback, delayMs) => {
    const id = setTimeout(() => {
      pendingIds.delete(id);
      callback();
    }, delayMs);
    pendingIds.add(id);
    return id;
  };
  window.setInterval = (callback, delayMs) => {
    const id = setInterval(callback, delayMs);
    pendingIds.add(id);
    return id;
  };
  for (const [name, clearTimer] of Object.entries({ clearTimeout, clearInterval })) {
    window[name] = (id) => {
      pendingIds.delete(id);
      clearTimer(id);
    };
  }
}

async function measureResources(page, session) {
  await session.send('HeapProfiler.collectGarbage');
  const { nodes, jsEventListeners } = await session.send('Memory.getDOMCounters');
  const { usedSize } = await session.send('Runtime.getHeapUsage');
  const timerCount = await page.evaluate(() => window.pendingTimerIds.size);
  return { nodeCount: nodes, listenerCount: jsEventListeners, heapBytes: usedSize, timerCount };
}

test('date, events, dinner and chores turn together at each household midnight, with or without the server', async ({
  server,
  family,
  openKiosk,
}) => {
  // New York's clocks go forward on 14 March 2027.
  const days = [
    { date: '2027-03-13', heading: 'Saturday 13 March' },
    { date: '2027-03-14', heading: 'Sunday 14 March' },
    { date: '2027-03-15', heading: 'Monday 15 March' },
  ];
  for (const { date } of days) {
    await addEvent(family, `Event ${date}`, getInstant('10:00', date));
    await addChore(family, `Chore ${date}`, { dueDate: date });
    await family.owner.callApi('PUT', `/meals/${date}`, { dinner: `Stew ${date}` });
  }
  let instance = await startChildProcess({ ...server, port: 0 });
  try {
    const kioskPage = await openKiosk({
      serverUrl: instance.url,
      timezoneId: 'Asia/Tokyo',
      now: getInstant('23:55', days[0].date),
    });
    const expectDay = async (index) => {
      const { date, heading } = days[index];
      await expect(kioskPage.getByRole('heading', { level: 1 })).toHaveText(heading);
      const text = await kioskPage.locator('#root').textContent();
      expect(text.match(/(Event|Stew) [\d-]{10}/g)).toEqual([`Stew ${date}`, `Event ${date}`]);
      expect(text.match(/Chore [\d-]{10}/g)).toHaveLength(index + 1);
    };
    await kioskPage.getByRole('checkbox').waitFor();
    await expectDay(0);

    await instance.close();
    await expect(kioskPage.getByText('Offline')).toBeVisible();
    await advanceClockTo(kioskPage, getInstant('00:00', days[1].date));
    await expectDay(1);

    instance = await startChildProcess({ ...server, port: instance.port });
    await advanceClockTo(kioskPage, getInstant('23:55', days[1].date));
    await expect(kioskPage.getByText('Offline')).toHaveCount(0);
    await expectDay(1);
    await advanceClockTo(kioskPage, getInstant('00:00', days[2].date));
    await expectDay(2);
  } finally {
    await instance.close();
  }
});

test('after a night asleep, a tick is for the new day and the screen stays awake again', async ({
  family,
  openKiosk,
}) => {
  await addChore(family, 'Feed the cat');
  const kioskPage = await openKiosk({ now: getInstant('22:00') });
  await kioskPage.addInitScript(installScreenStandIn);
  await kioskPage.reload();
  const countWakeLocks = () => kioskPage.evaluate(() => window.countWakeLocks());
  await expect.poll(countWakeLocks).toBe(1);

  await kioskPage.evaluate(() => window.setVisibility('hidden'));
  await kioskPage.clock.setSystemTime(getInstant('07:00', TOMORROW));
  await kioskPage.evaluate(() => window.setVisibility('visible'));
  await getCheckbox(kioskPage, 'Feed the cat').check();

  await expect.poll(() => listServerRecords(family, 'completions')).toMatchObject([{ date: TOMORROW }]);
  await expect.poll(countWakeLocks).toBe(1);
});

test('the touch that brightens the wall at night ticks nothing', async ({ family, openKiosk }) => {
  await addChore(family, 'Feed the cat');
  const kioskPage = await openKiosk({ hasTouch: true });
  const overlay = kioskPage.getByRole('button', { name: 'Brighten the screen' });
  await advanceClockTo(kioskPage, getInstant('22:00'));
  await overlay.waitFor();
  const { x, y } = await getCheckbox(kioskPage, 'Feed the cat').boundingBox();

  await kioskPage.touchscreen.tap(x + 30, y + 30);

  await expect(overlay).toHaveCount(0);
  await expect(getCheckbox(kioskPage, 'Feed the cat')).not.toBeChecked();
  await kioskPage.touchscreen.tap(x + 30, y + 30);
  await expect(getCheckbox(kioskPage, 'Feed the cat')).toBeChecked();
});

test('the wall brightens by itself in the morning', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  const overlay = kioskPage.getByRole('button', { name: 'Brighten the screen' });
  await advanceClockTo(kioskPage, getInstant('05:50', TOMORROW));
  await expect(overlay).toBeVisible();
  await advanceClockTo(kioskPage, getInstant('06:00', TOMORROW));
  await expect(overlay).toHaveCount(0);
});

test('the wall says how old it is when it cannot sync', async ({ openKiosk }) => {
  const kioskPage = await openKiosk();
  await kioskPage.context().setOffline(true);
  await expect(kioskPage.getByText('Offline — changes will sync')).toBeVisible();
  await advanceClockTo(kioskPage, getInstant('15:30'));
  await expect(kioskPage.getByText('Updated 3 hours ago')).toBeVisible();
});

test('memory, timers and listeners level off over 30 days of syncs and ticks', async ({
  family,
  openKiosk,
}) => {
  await addChore(family, 'Feed the cat');
  await addEvent(family, 'School run', getInstant('08:00'), { rrule: 'FREQ=DAILY' });
  const kioskPage = await openKiosk({ reducedMotion: 'reduce' });
  const session = await kioskPage.context().newCDPSession(kioskPage);
  await kioskPage.evaluate(trackPendingTimers);
  const simulateDays = async (firstDay, lastDay) => {
    for (let day = firstDay; day <= lastDay; day++) {
      const date = addDays(TODAY, day);
      await advanceClockTo(kioskPage, getInstant('01:00', date));
      await advanceClockTo(kioskPage, getInstant('07:00', date));
      await getCheckbox(kioskPage, 'Feed the cat').check();
      await expect.poll(() => listServerRecords(family, 'completions')).toHaveLength(day);
      await family.owner.callApi('PUT', `/meals/${date}`, { dinner: `Stew ${day}` });
      await expect(kioskPage.getByText(`Stew ${day}`)).toBeVisible();
    }
    return measureResources(kioskPage, session);
  };

  const afterDay10 = await simulateDays(1, 10);
  const afterDay30 = await simulateDays(11, 30);

  // A leak of one a day would add 20. The margin covers requests in flight.
  expect(afterDay30.timerCount - afterDay10.timerCount).toBeLessThan(10);
  expect(afterDay30.listenerCount - afterDay10.listenerCount).toBeLessThan(15);
  expect(afterDay30.nodeCount - afterDay10.nodeCount).toBeLessThan(15);
  expect(afterDay30.heapBytes).toBeLessThan(afterDay10.heapBytes * 1.25);
});
