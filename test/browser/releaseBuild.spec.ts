import { test } from '@playwright/test';
import { assertNoDevCode } from '../release/devMarkers';

test('the web app’s release build holds no dev code', () => {
  assertNoDevCode('mobile/dist/web', 'Send code');
});

test('the server’s release build holds no dev code', () => {
  assertNoDevCode('server/dist', 'server listening');
});
