import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Keeps the screen on. A browser releases the lock when the page is hidden, and may grant one only after
 * a touch, so a new tag takes a new lock on each return to the foreground and each change of isIdle.
 */
export function useWakeLock(isIdle: boolean): void {
  const [resumeCount, setResumeCount] = useState(0);
  useKeepAwake(`kiosk:${resumeCount}:${isIdle}`, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setResumeCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
}
