import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecretStorage } from '../api/adapters';
import { SerialQueue } from './serialQueue';
import { readSecret } from './session';

const KIOSK_KEY = 'fridgeside.v1.kiosk';

export interface KioskState {
  pinHash: string | null;
  /** Wrong PINs since the last lock or right PIN. */
  failureCount: number;
  lockedUntilMs: number;
  /** True between a right PIN and "Back to the wall". Not stored, so a restart returns to the kiosk. */
  isExited: boolean;
}

const INITIAL_STATE: KioskState = { pinHash: null, failureCount: 0, lockedUntilMs: 0, isExited: false };

/** The kiosk's state, kept in secure storage so that the PIN lock survives a restart. */
export class KioskStore {
  readonly store: StoreApi<KioskState> = createStore<KioskState>(() => INITIAL_STATE);
  private readonly operations = new SerialQueue();

  constructor(private readonly storage: SecretStorage) {}

  async load(): Promise<void> {
    this.store.setState({ ...INITIAL_STATE, ...(await readSecret<KioskState>(this.storage, KIOSK_KEY)) });
  }

  update(changes: Partial<KioskState>): Promise<void> {
    this.store.setState(changes);
    const { isExited: _isExited, ...storedState } = this.store.getState();
    return this.operations.run(() => this.storage.setItem(KIOSK_KEY, JSON.stringify(storedState)));
  }

  /** A new PIN also lifts the lock, because the owner resets it to get back in. */
  async setPinHash(pinHash: string): Promise<void> {
    if (pinHash !== this.store.getState().pinHash)
      await this.update({ pinHash, failureCount: 0, lockedUntilMs: 0 });
  }

  clear(): Promise<void> {
    this.store.setState(INITIAL_STATE);
    return this.operations.run(() => this.storage.removeItem(KIOSK_KEY));
  }
}
