// The worker's entry when the server runs from source, since a worker thread does not inherit tsx's loader.
// The build bundles ical/worker.ts under this file's name instead.
import { register } from 'tsx/esm/api';

register();
await import('./ical/worker.ts');
