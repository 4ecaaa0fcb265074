import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|webmanifest|svg|ttf|wasm)$/;
const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;
// Qualities 10 and 11 take many times as long.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function exportApp(): void {
  execSync(`expo export --platform web --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(OUTPUT_DIRECTORY, 'service-worker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    // Expo puts a content hash in these files' names.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: 'index.html',
    // A new worker waits for adapters/browser/releases.ts, so an open page keeps its own release's chunks.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete:\n${warnings.join('\n')}`);
}

async function writeCompressedCopies(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }));
}

async function compressOutput(): Promise<void> {
  const paths = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  const compressiblePaths = paths.filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path));
  await Promise.all(compressiblePaths.map((path) => writeCompressedCopies(join(OUTPUT_DIRECTORY, path))));
}

exportApp();
await writeServiceWorker();
await compressOutput();
