import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../api/adapters';

/** Per device. Null follows the device's own setting. */
export interface Preferences {
  /** 0 (Sunday) to 6. */
  firstWeekday: number | null;
  uses24HourClock: boolean | null;
}

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<Preferences> {
  return createStore<Preferences>()(
    persist((): Preferences => ({ firstWeekday: null, uses24HourClock: null }), {
      name: 'fridgeside.preferences',
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.multiGet([key]))[0]?.[1] ?? null,
        setItem: (key, value) => storage.multiSet([[key, value]]),
        removeItem: (key) => storage.multiRemove([key]),
      })),
    }),
  );
}
