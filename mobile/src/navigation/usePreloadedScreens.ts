import { useEffect } from 'react';
import { listGateScreens } from './screens';
import type { Gate } from './types';

// Leaves the first screen the main thread until it has painted.
const PRELOAD_DELAY_MS = 300;

/** Loads lazy screens in the background, so that they open at once and without a network. */
export function usePreloadedScreens(gate: Gate): void {
  useEffect(() => {
    // Signing out and leaving the kiosk both work offline, and both lead to Welcome.
    const screens = [...listGateScreens(gate), ...listGateScreens('signedOut')];
    let isCancelled = false;
    const timer = setTimeout(async () => {
      for (const { component } of screens) {
        // A screen that fails here tries again when it is opened.
        if (!isCancelled) await component.preload?.().catch(() => undefined);
      }
    }, PRELOAD_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [gate]);
}
