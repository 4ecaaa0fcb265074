import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createUser } from '../support/accounts';
import { getLaunchOptions } from '../support/chromium';
import { expect, test } from './fixtures';
import { getButton, submitJoinForm } from './householdSteps';

// An MJPEG video is JPEG images back to back, so one screenshot is a one-frame video, which Chromium loops.
const VIDEO_PATH = join(tmpdir(), `fridgeside-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    '--deny-permission-prompts',
  ]),
});

test.beforeEach(async ({ openDevice, family }) => {
  const ownerPage = await openDevice(family.owner, { path: 'household/invite' });
  await ownerPage.getByRole('img', { name: 'Invite QR code' }).waitFor();
  await writeFile(VIDEO_PATH, await ownerPage.screenshot({ type: 'jpeg' }));
});

test.afterEach(() => rm(VIDEO_PATH, { force: true }));

test('acceptance check 3: a scanned QR code joins one adult, and is then no longer valid', async ({
  openDevice,
  server,
  family,
}) => {
  await family.owner.callApi('POST', '/groceries', { text: 'Oat milk' });
  const secondPage = await openDevice(await createUser(server), { permissions: ['camera'] });
  await getButton(secondPage, 'Scan Invite').click();
  await expect(secondPage.getByRole('heading', { name: 'The Riveras' })).toBeVisible();
  await submitJoinForm(secondPage);
  await getButton(secondPage, 'Groceries').click();
  await expect(secondPage.getByRole('checkbox', { name: 'Oat milk' })).toBeVisible();

  const thirdPage = await openDevice(await createUser(server), { path: 'scan', permissions: ['camera'] });
  await expect(thirdPage.getByText('Invite no longer valid')).toBeVisible();
});

test('the QR decoder comes from our server, and no other host is asked', async ({ openDevice, server }) => {
  const page = await openDevice(await createUser(server), { permissions: ['camera'] });
  // On macOS, Chromium has a decoder of its own.
  await page.addInitScript(() => delete globalThis.BarcodeDetector);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.goto(`${server.url}/app/scan`);
  await expect(page.getByRole('heading', { name: 'The Riveras' })).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('.wasm'))).toHaveLength(1);
  expect(requestUrls.filter((url) => !url.startsWith(server.url))).toEqual([]);
});

test('a denied camera leads to typing the code', async ({ openDevice, server }) => {
  const page = await openDevice(await createUser(server), { path: 'scan' });
  await expect(page.getByText('The camera is not available')).toBeVisible();
  await expect(page.getByLabel('Invite code')).toBeEditable();
});
