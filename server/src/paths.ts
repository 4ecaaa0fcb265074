import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so these resolve alike from the source and from the build.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
export const CALENDAR_WORKER_URL = new URL('./calendarWorker.js', import.meta.url);
export const HOLIDAY_WORKER_URL = new URL('./holidayWorker.js', import.meta.url);
