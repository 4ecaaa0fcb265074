import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Blocks Android's Back. Only the system's single-app mode can block the home gesture. */
export function useLockdown(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isEnabled]);
}
