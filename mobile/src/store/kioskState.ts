import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecretStorage } from '../api/adapters';
import { verifyPin, type HashText } from '../lib/pinHash';
import { SerialQueue } from './serialQueue';
import { readSecret } from './session';

const KIOSK_KEY = 'fridgeside.v1.kiosk';
const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 60_000;

interface KioskState {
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

  /** Exits the kiosk if `pin` is right and the pad is not locked. The last allowed failure returns 'locked'. */
  async submitPin(pin: string, hashText: HashText): Promise<'accepted' | 'wrong' | 'locked'> {
    const { pinHash } = this.store.getState();
    const isMatch = pinHash !== null && (await verifyPin(pin, pinHash, hashText));
    if (this.getRemainingLockMs() > 0) return 'locked';
    if (isMatch) {
      await this.updateAttempts({ failureCount: 0, lockedUntilMs: 0, isExited: true });
      return 'accepted';
    }
    if (this.countRemainingAttempts() > 1) {
      await this.updateAttempts({ failureCount: this.store.getState().failureCount + 1 });
      return 'wrong';
    }
    await this.updateAttempts({ failureCount: 0, lockedUntilMs: Date.now() + LOCK_DURATION_MS });
    return 'locked';
  }

  countRemainingAttempts(): number {
    return MAX_FAILURE_COUNT - this.store.getState().failureCount;
  }

  getRemainingLockMs(): number {
    return Math.min(Math.max(this.store.getState().lockedUntilMs - Date.now(), 0), LOCK_DURATION_MS);
  }

  /** Keeps a lock from outlasting LOCK_DURATION_MS after the device's clock is set back. */
  clampLock(): void {
    const latestEndMs = Date.now() + LOCK_DURATION_MS;
    if (this.store.getState().lockedUntilMs > latestEndMs)
      void this.updateAttempts({ lockedUntilMs: latestEndMs });
  }

  clear(): Promise<void> {
    this.store.setState(INITIAL_STATE);
    return this.operations.run(() => this.storage.removeItem(KIOSK_KEY));
  }

  /** The pad keeps working from memory when the storage is full. */
  private updateAttempts(changes: Partial<KioskState>): Promise<void> {
    return this.update(changes).catch(() => undefined);
  }
}
