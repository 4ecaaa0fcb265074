import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../appContext';
import { DialogHost } from '../components/dialogs';
import { ToastHost } from '../components/toasts';
import { OpenHouseholdContext } from '../hooks/useHousehold';
import { useUnloadWarning } from '../hooks/useUnloadWarning';
import { useReminders } from '../reminders/useReminders';
import type { SessionState } from '../store/sessionManager';
import { CrashBoundary } from './CrashBoundary';
import { GateStack } from './GateStack';
import type { Gate } from './types';

function subscribeToNothing(): () => void {
  return () => undefined;
}

function useGate({ session, household }: SessionState): Gate {
  const isKioskExited = useStore(useAppServices().sessionManager.kiosk.store, (kiosk) => kiosk.isExited);
  const hasCopy = useSyncExternalStore(household?.replica.store.subscribe ?? subscribeToNothing, () =>
    Boolean(household?.replica.getData().household),
  );
  if (session.type === 'signedOut' || (session.type === 'kiosk' && isKioskExited)) return 'signedOut';
  if (!household) return 'noHousehold';
  if (!hasCopy) return 'firstSync';
  return session.type === 'kiosk' ? 'kiosk' : 'household';
}

/** True while queued writes may exist only in memory, because the device's storage is failing. */
function useHasUnstoredWrites({ household }: SessionState): boolean {
  return useSyncExternalStore(household?.replica.store.subscribe ?? subscribeToNothing, () => {
    const state = household?.replica.store.getState();
    return state !== undefined && state.isStorageFailing && state.pendingWrites.length > 0;
  });
}

export function SessionGate(): ReactElement | null {
  const state = useStore(useAppServices().sessionManager.store);
  const gate = useGate(state);
  useUnloadWarning(useHasUnstoredWrites(state));
  useReminders();
  if (!state.isLoaded) return null;
  // The key discards the screens' state, which can hold content of the previous session.
  const stackKey = JSON.stringify([gate, state.household?.replica.scope]);
  return (
    <OpenHouseholdContext value={state.household}>
      <CrashBoundary key={stackKey}>
        <GateStack gate={gate} />
      </CrashBoundary>
      <ToastHost />
      <DialogHost />
    </OpenHouseholdContext>
  );
}
