import { expect, test } from '@playwright/test';
import { assertNoDevCode } from '../release/devMarkers';
import { getFirstDownloadKilobytes, MAX_FIRST_DOWNLOAD_KILOBYTES } from '../release/firstDownload';

test('the web app’s release build holds no dev code', () => {
  assertNoDevCode('mobile/dist/web', 'Send code');
});

test('the server’s release build holds no dev code', () => {
  assertNoDevCode('server/dist', 'server listening');
});

test('the scripts that show Today fit the download budget', () => {
  expect(getFirstDownloadKilobytes()).toBeLessThan(MAX_FIRST_DOWNLOAD_KILOBYTES);
});
