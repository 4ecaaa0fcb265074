import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../api/adapters';

const FORMAT_VERSION = 1;

/** A store for per-device state that holds no household content. With full storage it lasts until a restart. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: `fridgeside.${name}`,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.multiGet([key]))[0]?.[1] ?? null,
        setItem: (key, value) => storage.multiSet([[key, value]]).catch(() => undefined),
        removeItem: (key) => storage.multiRemove([key]),
      })),
    }),
  );
}
