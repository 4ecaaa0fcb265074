import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../support/chromium';
import { startTestServer, startWithWebApp } from '../support/servers';
import { renderGallery } from './gallery';
import { renderReadmeImages } from './readmeImages';

const { values: options } = parseArgs({
  options: {
    all: { type: 'boolean' },
    screens: { type: 'string', default: '' },
    scenarios: { type: 'string', default: '' },
    sizes: { type: 'string', default: '' },
  },
});

const server = await startTestServer(startWithWebApp);
const browser = await chromium.launch(getLaunchOptions());
try {
  await (options.all ? renderGallery(browser, server, options) : renderReadmeImages(browser, server));
} finally {
  await browser.close();
  await server.close();
}
