import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

const WEB_DIRECTORY_URL = new URL('../../mobile/dist/web/', import.meta.url);

export const MAX_FIRST_DOWNLOAD_KILOBYTES = 500;

/** The gzipped size of the scripts that the web build's index.html loads. */
export function getFirstDownloadKilobytes() {
  const html = readFileSync(new URL('index.html', WEB_DIRECTORY_URL), 'utf8');
  const byteCounts = [...html.matchAll(/<script src="\/app\/([^"]+)"/g)].map(
    ([, path]) => gzipSync(readFileSync(new URL(path, WEB_DIRECTORY_URL))).length,
  );
  if (byteCounts.length === 0) throw new Error('index.html has no script under /app/');
  return byteCounts.reduce((sum, byteCount) => sum + byteCount) / 1000;
}
