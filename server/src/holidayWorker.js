// The worker's entry when the server runs from source; see calendarWorker.js.
import { register } from 'tsx/esm/api';

register();
await import('./holidays/worker.ts');
