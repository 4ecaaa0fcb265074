import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../support/chromium';

const PAGE_COLOUR = '#121212';

// markScale keeps the mark inside each platform's mask. An icon without a background is transparent.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, markScale: 0.7, background: PAGE_COLOUR },
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.5 },
  { path: 'assets/adaptive-icon-monochrome.png', size: 1024, markScale: 0.5, source: 'mark-silhouette.svg' },
  { path: 'assets/notification-icon.png', size: 96, markScale: 0.9, source: 'mark-silhouette.svg' },
  { path: 'assets/splash.png', size: 1024, markScale: 0.75 },
  { path: 'assets/favicon.png', size: 96, markScale: 1 },
  { path: 'assets/mark.png', size: 264, markScale: 1 },
  { path: 'public/icon-192.png', size: 192, markScale: 0.66, background: PAGE_COLOUR },
  { path: 'public/icon-512.png', size: 512, markScale: 0.66, background: PAGE_COLOUR },
  { path: 'public/apple-touch-icon.png', size: 180, markScale: 0.7, background: PAGE_COLOUR },
];

function resolveMobilePath(path) {
  return fileURLToPath(new URL(`../../mobile/${path}`, import.meta.url));
}

const browser = await chromium.launch(getLaunchOptions());
for (const { path, size, markScale, background = 'transparent', source = 'mark.svg' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${100 * markScale}vw }
    </style>
    ${readFileSync(resolveMobilePath(`assets/${source}`), 'utf8')}`);
  await page.screenshot({ path: resolveMobilePath(path), omitBackground: background === 'transparent' });
}
await browser.close();
