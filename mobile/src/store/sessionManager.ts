import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecretStorage, StoreAdapters } from '../api/adapters';
import type { Backend } from '../api/backend';
import { KioskStore } from './kioskState';
import { SerialQueue } from './serialQueue';
import { createSignedOutSession, getStoreScope, loadSession, saveSession, type Session } from './session';
import { removeOtherScopes, type StoreScope } from './storage/scopedStorage';
import { Replica } from './sync/replica';
import { SyncLoop } from './sync/syncLoop';

export interface OpenHousehold {
  replica: Replica;
  sync: SyncLoop;
}

/** Why the previous session or membership ended without the user asking. */
export type EndReason = 'sessionExpired' | 'kioskRevoked' | 'householdGone';

export interface SessionState {
  isLoaded: boolean;
  session: Session;
  backend: Backend;
  household: OpenHousehold | null;
  endReason: EndReason | null;
}

interface TransitionOptions {
  /** Keeps the previous scope's queue, for when the same user signs in again. */
  keepsQueue?: boolean;
  endReason?: EndReason;
  /** True when another browser tab has stored the next session. */
  isStored?: boolean;
}

/** Owns the current session, and opens and wipes the household data that belongs to it. */
export class SessionManager {
  readonly store: StoreApi<SessionState>;
  readonly kiosk: KioskStore;
  private readonly transitions = new SerialQueue();
  private readonly secretStorage: SecretStorage = {
    getItem: (key) => this.adapters.secretStorage.getItem(key),
    setItem: (key, value) => this.saveSecret(key, value),
    removeItem: (key) => this.adapters.secretStorage.removeItem(key),
  };
  private unwatchStorage?: () => void;

  constructor(readonly adapters: StoreAdapters) {
    const session = createSignedOutSession(adapters.defaultServerUrl);
    const backend = this.connectBackend(session);
    this.store = createStore<SessionState>(() => ({
      isLoaded: false,
      session,
      backend,
      household: null,
      endReason: null,
    }));
    this.kiosk = new KioskStore(this.secretStorage);
  }

  /** Opens the stored session without waiting for the network. */
  async start(): Promise<void> {
    await this.transitions.run(async () => {
      await this.activateSession(
        (await loadSession(this.secretStorage)) ?? this.store.getState().session,
        null,
      );
      this.unwatchStorage = this.adapters.watchStorage?.(() => void this.handleStorageChange());
    });
    if (!this.store.getState().household) this.resume();
  }

  /** Call when the network changes or the app returns to the foreground. */
  resume(): void {
    const { household } = this.store.getState();
    if (household) household.sync.resume();
    // The user may have joined a household on another device. Offline, the next resume asks again.
    else this.refreshAccount().catch(() => undefined);
  }

  stop(): Promise<void> {
    return this.transitions.run(async () => {
      this.unwatchStorage?.();
      this.store.getState().household?.sync.stop();
    });
  }

  /** Asks the server which household the user is in, and opens it. */
  async refreshAccount(): Promise<void> {
    const { session, backend } = this.store.getState();
    if (session.type !== 'user') return;
    const account = await backend.getAccount();
    if (account.householdId !== session.householdId)
      await this.replaceSession(session, { ...session, ...account });
  }

  /** Stores `next` and wipes the data of `previous`. Does nothing if `previous` has already been replaced. */
  replaceSession(previous: Session, next: Session, options: TransitionOptions = {}): Promise<void> {
    return this.transitions.run(async () => {
      const { session, household } = this.store.getState();
      if (session !== previous) return;
      const { keepsQueue = false, endReason = null, isStored = false } = options;
      // Failing storage must not prevent signing in or out. The session then lasts until the app closes.
      if (!isStored) await saveSession(this.secretStorage, next).catch(() => undefined);
      household?.sync.stop();
      const endsKiosk = previous.type === 'kiosk' && next.type !== 'kiosk';
      await Promise.allSettled([household?.replica.wipe({ keepsQueue }), endsKiosk && this.kiosk.clear()]);
      await this.activateSession(next, endReason);
    });
  }

  /** In a browser, secrets share their quota with the stored copy. */
  private async saveSecret(key: string, value: string): Promise<void> {
    const writeSecret = (): Promise<void> => this.adapters.secretStorage.setItem(key, value);
    try {
      await writeSecret();
    } catch (error) {
      const { household } = this.store.getState();
      if (!household) throw error;
      await household.replica.runWithEviction(writeSecret);
    }
  }

  private connectBackend(session: Session): Backend {
    const { serverUrl, token } = session;
    return this.adapters.connectBackend({
      serverUrl,
      token,
      onUnauthorized: () => void this.handleUnauthorized(session),
    });
  }

  private async activateSession(session: Session, endReason: EndReason | null): Promise<void> {
    const backend = this.connectBackend(session);
    const scope = getStoreScope(session);
    // Runs at every start, because the app can be killed between storing a session and the wipe.
    await removeOtherScopes(this.adapters.storage, scope).catch(() => undefined);
    const household = scope && (await this.openHousehold(session, scope, backend));
    this.store.setState({ isLoaded: true, session, backend, household, endReason });
    household?.sync.start();
  }

  private async openHousehold(session: Session, scope: StoreScope, backend: Backend): Promise<OpenHousehold> {
    const replica = new Replica(scope, this.adapters);
    if (session.type === 'kiosk') await this.kiosk.load();
    await replica.load();
    const sync = new SyncLoop(replica, backend, {
      onSnapshot: ({ household: { kioskPinHash } }) => {
        // If the hash cannot be stored, the first snapshot after a restart brings it again.
        if (kioskPinHash) this.kiosk.setPinHash(kioskPinHash).catch(() => undefined);
      },
      onHouseholdGone: () => void this.handleHouseholdGone(session),
    });
    return { replica, sync };
  }

  /** Follows a sign-in, sign-out or kiosk start in another browser tab. Returns false if there was none. */
  private async adoptStoredSession(session: Session): Promise<boolean> {
    const storedSession = await loadSession(this.secretStorage);
    if (!storedSession || JSON.stringify(storedSession) === JSON.stringify(session)) return false;
    await this.replaceSession(session, storedSession, {
      keepsQueue: storedSession.type !== 'kiosk',
      isStored: true,
    });
    return true;
  }

  private async handleStorageChange(): Promise<void> {
    // Waits for any transition, which may have read the stored session before this change.
    const { session, household } = await this.transitions.run(async () => this.store.getState());
    if (!(await this.adoptStoredSession(session))) await household?.replica.adoptStoredWrites();
  }

  private async handleUnauthorized(session: Session): Promise<void> {
    if (session.type === 'signedOut' || (await this.adoptStoredSession(session))) return;
    const keepsQueue = session.type === 'user';
    const endReason = session.type === 'user' ? 'sessionExpired' : 'kioskRevoked';
    await this.replaceSession(session, createSignedOutSession(session.serverUrl), { keepsQueue, endReason });
  }

  private async handleHouseholdGone(session: Session): Promise<void> {
    if (session.type !== 'user') return this.handleUnauthorized(session);
    await this.replaceSession(session, { ...session, householdId: null }, { endReason: 'householdGone' });
    this.resume();
  }
}
