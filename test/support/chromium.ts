import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const pathCandidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || [...pathCandidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Resolves to loopback without being a secure context, like a server on a home network. */
export const INSECURE_HOSTNAME = 'fridgeside.test';

// Chromium reads only the last --disable-features, so this repeats the entries of Playwright's that matter here.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  // Preloading these popups for every window doubles the CPU time of opening a page.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export function getLaunchOptions(extraArguments = []) {
  const resolverRules = `MAP ${INSECURE_HOSTNAME} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`;
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${resolverRules}`,
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      ...extraArguments,
    ],
  };
}
