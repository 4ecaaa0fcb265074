import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreAdapters } from '../api/adapters';
import type { Backend } from '../api/backend';
import { KioskStore } from './kioskState';
import { Replica } from './replica';
import { SerialQueue } from './serialQueue';
import { createSignedOutSession, getStoreScope, loadSession, saveSession, type Session } from './session';
import type { StoreScope } from './storage/scopedStorage';
import { SyncLoop } from './syncLoop';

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
}

/** Owns the current session, and opens and wipes the household data that belongs to it. */
export class SessionManager {
  readonly store: StoreApi<SessionState>;
  readonly kiosk: KioskStore;
  private readonly transitions = new SerialQueue();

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
    this.kiosk = new KioskStore(adapters.secretStorage);
  }

  /** Opens the stored session without waiting for the network. */
  async start(): Promise<void> {
    await this.transitions.run(async () => {
      await this.activateSession(
        (await loadSession(this.adapters.secretStorage)) ?? this.store.getState().session,
        null,
      );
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
    return this.transitions.run(async () => this.store.getState().household?.sync.stop());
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
      await saveSession(this.adapters.secretStorage, next);
      household?.sync.stop();
      try {
        await (options.keepsQueue
          ? household?.replica.storage.removeCopy()
          : household?.replica.storage.removeAll());
        if (previous.type === 'kiosk' && next.type !== 'kiosk') await this.kiosk.clear();
      } finally {
        await this.activateSession(next, options.endReason ?? null);
      }
    });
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
    const household = scope && (await this.openHousehold(session, scope, backend));
    this.store.setState({ isLoaded: true, session, backend, household, endReason });
    household?.sync.start();
  }

  private async openHousehold(session: Session, scope: StoreScope, backend: Backend): Promise<OpenHousehold> {
    const replica = new Replica(scope, this.adapters);
    if (session.type === 'kiosk') {
      // Runs at every start, because the app can be killed between storing the kiosk token and this wipe.
      await Promise.allSettled([replica.storage.removeOtherScopes(), this.kiosk.load()]);
    }
    await replica.load();
    const sync = new SyncLoop(replica, backend, {
      onSnapshot: ({ household: { kioskPinHash } }) => {
        if (kioskPinHash) void this.kiosk.setPinHash(kioskPinHash);
      },
      onHouseholdGone: () => void this.handleHouseholdGone(session),
    });
    return { replica, sync };
  }

  private async handleUnauthorized(session: Session): Promise<void> {
    if (session.type === 'signedOut') return;
    const keepsQueue = session.type === 'user';
    // Another browser tab may have stored a newer session, such as the kiosk's, which must survive.
    const storedSession = await loadSession(this.adapters.secretStorage);
    if (storedSession && storedSession.token !== session.token) {
      return this.replaceSession(session, storedSession, { keepsQueue });
    }
    const endReason = session.type === 'user' ? 'sessionExpired' : 'kioskRevoked';
    await this.replaceSession(session, createSignedOutSession(session.serverUrl), { keepsQueue, endReason });
  }

  private async handleHouseholdGone(session: Session): Promise<void> {
    if (session.type !== 'user') return this.handleUnauthorized(session);
    await this.replaceSession(session, { ...session, householdId: null }, { endReason: 'householdGone' });
    this.resume();
  }
}
