import type { User } from '@fridgeside/shared/records';
import { useStore } from 'zustand';
import type { Backend } from '../api/backend';
import { useAppServices } from '../appContext';
import type { SessionState } from '../store/sessionManager';

export function useSessionState<Selected>(select: (state: SessionState) => Selected): Selected {
  return useStore(useAppServices().sessionManager.store, select);
}

export function useBackend(): Backend {
  return useSessionState((state) => state.backend);
}

/** Null when signed out and on a kiosk. */
export function useUser(): User | null {
  return useSessionState(({ session }) => (session.type === 'user' ? session.user : null));
}
