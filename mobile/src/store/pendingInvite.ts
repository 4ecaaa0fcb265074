import { INVITE_LIFETIME_HOURS } from '@fridgeside/shared/limits';
import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { InviteReference } from '../lib/inviteLinks';
import { SerialQueue } from './serialQueue';
import { readSecret, type Session } from './session';
import type { SessionManager } from './sessionManager';

const INVITE_KEY = 'fridgeside.v1.invite';
const INVITE_LIFETIME_MS = INVITE_LIFETIME_HOURS * millisecondsInHour;

interface InviteState {
  invite: (InviteReference & { openedAtMs: number }) | null;
  /** The code that this device last joined with. */
  usedCode: string | null;
}

/** Also true when the join's response was lost and a later refresh finds the household. */
function hasEnteredHousehold(previous: Session, next: Session): boolean {
  if (previous.type !== 'user' || next.type !== 'user') return false;
  return previous.householdId === null && next.householdId !== null;
}

/** The invite that the user has opened and not yet answered. It is stored, to outlast signing in and restarts. */
export class PendingInviteStore {
  readonly store: StoreApi<InviteState> = createStore<InviteState>(() => ({ invite: null, usedCode: null }));
  private readonly operations = new SerialQueue();

  constructor(private readonly manager: SessionManager) {
    manager.store.subscribe(({ session }, { session: previousSession }) => {
      const { invite } = this.store.getState();
      if (!invite) return;
      if (session.type === 'kiosk') this.clear();
      if (hasEnteredHousehold(previousSession, session)) this.update({ invite: null, usedCode: invite.code });
    });
  }

  async load(): Promise<void> {
    const { invite, usedCode = null } =
      (await readSecret<InviteState>(this.manager.adapters.secretStorage, INVITE_KEY)) ?? {};
    this.store.setState({ usedCode });
    if (!invite || Date.now() - invite.openedAtMs > INVITE_LIFETIME_MS) return;
    // A link that arrived during the read is newer.
    if (!this.store.getState().invite) this.open(invite, invite.openedAtMs);
  }

  /** Does nothing on a kiosk, or for a member who taps the link that they joined with to get to the app. */
  open(invite: InviteReference, openedAtMs: number = Date.now()): void {
    const { session, household } = this.manager.store.getState();
    if (session.type === 'kiosk' || (household && invite.code === this.store.getState().usedCode)) return;
    this.update({ invite: { ...invite, openedAtMs } });
  }

  clear(): void {
    this.update({ invite: null });
  }

  /** The invite stays pending until the app restarts. */
  removeFromStorage(): Promise<void> {
    return this.saveState({ ...this.store.getState(), invite: null });
  }

  private update(changes: Partial<InviteState>): void {
    this.store.setState(changes);
    void this.saveState(this.store.getState());
  }

  private async saveState(state: InviteState): Promise<void> {
    await this.operations
      .run(() => this.manager.adapters.secretStorage.setItem(INVITE_KEY, JSON.stringify(state)))
      // If storage fails, the invite still works from memory until the app restarts.
      .catch(() => undefined);
  }
}
