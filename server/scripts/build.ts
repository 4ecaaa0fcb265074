import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json';

// @fridgeside/shared is TypeScript source, so it is bundled. Other dependencies load from node_modules.
const external = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@fridgeside/'));

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    index: 'src/index.ts',
    calendarWorker: 'src/ical/worker.ts',
    holidayWorker: 'src/holidays/worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external,
});
