import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../api/adapters';
import { createPersistedStore } from './persistedStore';

/** Per device. Null follows the device's own setting. */
export interface Preferences {
  /** 0 (Sunday) to 6. */
  firstWeekday: number | null;
  uses24HourClock: boolean | null;
  isAddFamilyCardHidden: boolean;
}

export function createPreferencesStore(storage: KeyValueStorage): StoreApi<Preferences> {
  return createPersistedStore<Preferences>(storage, 'preferences', {
    firstWeekday: null,
    uses24HourClock: null,
    isAddFamilyCardHidden: false,
  });
}
