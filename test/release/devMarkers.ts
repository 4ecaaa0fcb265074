import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// String literals of dev/, which survive minification and Hermes bytecode.
const DEV_MARKERS = [
  'alex@example.com',
  'test-login',
  'Test logins',
  'fridgeside.dev.reminders',
  'The Riveras',
  'Sign-in code for',
];

function readCode(relativeDirectory) {
  const directory = fileURLToPath(new URL(`../../${relativeDirectory}`, import.meta.url));
  return readdirSync(directory, { recursive: true })
    .filter((path) => /\.(js|hbc|html|tsx?)$/.test(path) && !path.startsWith('node_modules'))
    .map((path) => readFileSync(join(directory, path), 'latin1'))
    .join('\n');
}

/** releaseMarker is a string of the release code, and shows that the search can read the bundle. */
export function assertNoDevCode(relativeDirectory, releaseMarker) {
  const findMarkers = (code) => DEV_MARKERS.filter((marker) => code.includes(marker));
  const bundle = readCode(relativeDirectory);
  assert.deepEqual(findMarkers(readCode('dev')), DEV_MARKERS, 'DEV_MARKERS has a string that dev/ lacks');
  assert.ok(bundle.includes(releaseMarker), `${relativeDirectory} lacks "${releaseMarker}"`);
  assert.deepEqual(findMarkers(bundle), []);
}
