import { INVITE_LIFETIME_HOURS } from '@fridgeside/shared/limits';
import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { InviteReference } from '../lib/inviteLinks';
import { SerialQueue } from './serialQueue';
import { readSecret } from './session';
import type { SessionManager, SessionState } from './sessionManager';

const INVITE_KEY = 'fridgeside.v1.invite';

interface StoredInvite extends InviteReference {
  openedAtMs: number;
}

/** Joining spends the invite, also when the response was lost and a later refresh finds the household. */
function isInviteObsolete({ session }: SessionState, { session: previous }: SessionState): boolean {
  if (session.type !== 'user') return session.type === 'kiosk';
  return previous.type === 'user' && previous.householdId === null && session.householdId !== null;
}

/** The invite that the user has opened and not yet answered. It is stored, to outlast signing in and restarts. */
export class PendingInviteStore {
  readonly store: StoreApi<StoredInvite | null> = createStore<StoredInvite | null>(() => null);
  private readonly operations = new SerialQueue();

  constructor(private readonly manager: SessionManager) {
    manager.store.subscribe((state, previousState) => {
      if (isInviteObsolete(state, previousState)) this.clear();
    });
  }

  async load(): Promise<void> {
    const stored = await readSecret<StoredInvite>(this.manager.adapters.secretStorage, INVITE_KEY);
    const { code, serverUrl, openedAtMs = 0 } = stored ?? {};
    const isExpired = Date.now() - openedAtMs > INVITE_LIFETIME_HOURS * millisecondsInHour;
    if (code && serverUrl && !isExpired && !this.store.getState()) this.open({ code, serverUrl }, openedAtMs);
  }

  /** Does nothing on a kiosk. */
  open(invite: InviteReference, openedAtMs: number = Date.now()): void {
    if (this.manager.store.getState().session.type !== 'kiosk') this.setInvite({ ...invite, openedAtMs });
  }

  clear(): void {
    this.setInvite(null);
  }

  private setInvite(invite: StoredInvite | null): void {
    const storage = this.manager.adapters.secretStorage;
    this.store.setState(invite, true);
    this.operations
      .run(() =>
        invite ? storage.setItem(INVITE_KEY, JSON.stringify(invite)) : storage.removeItem(INVITE_KEY),
      )
      // If storage fails, the invite still works from memory until the app restarts.
      .catch(() => undefined);
  }
}
