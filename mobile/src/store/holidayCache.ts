import type { Holiday } from '@fridgeside/shared/holidays';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../api/adapters';
import { createPersistedStore } from './persistedStore';

/** The holidays of the country that was fetched last. */
export interface HolidayCache {
  holidays: Holiday[];
}

export function createHolidayCache(storage: KeyValueStorage): StoreApi<HolidayCache> {
  return createPersistedStore<HolidayCache>(storage, 'holidays', { holidays: [] });
}
