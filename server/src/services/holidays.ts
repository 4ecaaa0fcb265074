import type { Holiday, HolidayCountry } from '@fridgeside/shared/holidays';
import pLimit from 'p-limit';
import type { HolidayRequest } from '../holidays/worker';
import { HOLIDAY_WORKER_URL } from '../paths';
import { runWorker } from './workers';

const WORKER_TIMEOUT_MS = 60_000;

const limitConcurrency = pLimit(1);
// Keyed by country and year, so it holds at most a few hundred entries.
const listsByRequest = new Map<string, Promise<unknown[]>>();

/** date-holidays takes 40 MB and blocks for 200 ms or more, so only a worker ever loads it. */
function getList<Item>(request: HolidayRequest): Promise<Item[]> {
  const key = JSON.stringify(request);
  let list = listsByRequest.get(key);
  if (!list) {
    list = limitConcurrency(() =>
      runWorker<Item[]>(HOLIDAY_WORKER_URL, { workerData: request }, WORKER_TIMEOUT_MS),
    );
    listsByRequest.set(key, list);
    list.catch(() => listsByRequest.delete(key));
  }
  return list as Promise<Item[]>;
}

/** Empty for a country that the library does not know. */
export function listHolidays(countryCode: string): Promise<Holiday[]> {
  return getList({ type: 'holidays', countryCode, currentYear: new Date().getUTCFullYear() });
}

export function listHolidayCountries(): Promise<HolidayCountry[]> {
  return getList({ type: 'countries' });
}
