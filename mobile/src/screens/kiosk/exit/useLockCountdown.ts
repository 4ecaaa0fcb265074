import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';
import type { KioskStore } from '../../../store/kioskState';

const SAMPLE_INTERVAL_MS = 250;

/** The seconds until the PIN pad unlocks, or 0. */
export function useLockCountdown(kiosk: KioskStore): number {
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribe = kiosk.store.subscribe(listener);
      const timer = setInterval(() => {
        kiosk.clampLock();
        listener();
      }, SAMPLE_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    },
    [kiosk],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(kiosk.getRemainingLockMs() / millisecondsInSecond));
}
