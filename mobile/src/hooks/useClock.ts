import { getZoneOffset } from '@fridgeside/shared/dates/zoneOffsets';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import type { IsoDate } from '@fridgeside/shared/records';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useHousehold } from './useHousehold';

// Timers pause while a device sleeps, so the clock is sampled often instead of waiting for midnight.
const SAMPLE_INTERVAL_MS = 2000;

const listeners = new Set<() => void>();
let stopSampling: (() => void) | null = null;

function notifyListeners(): void {
  for (const listener of listeners) listener();
}

function startSampling(): () => void {
  const timer = setInterval(notifyListeners, SAMPLE_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  listeners.add(listener);
  stopSampling ??= startSampling();
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopSampling?.();
    stopSampling = null;
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useCurrentMinuteMs(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute,
  );
}

/** Today's date in the household's zone. */
export function useToday(): IsoDate {
  const { timeZone } = useHousehold();
  return useSyncExternalStore(subscribeToClock, () => getZonedDate(Date.now(), timeZone));
}

/** True while the device's wall clock differs from the household's. */
export function useIsInOtherZone(): boolean {
  const { timeZone } = useHousehold();
  return useSyncExternalStore(
    subscribeToClock,
    () => getZoneOffset(timeZone, Date.now()) !== -millisecondsInMinute * new Date().getTimezoneOffset(),
  );
}
