import { useEffect } from 'react';
import { Platform } from 'react-native';

let warningCount = 0;

export function hasUnloadWarning(): boolean {
  return warningCount > 0;
}

/** While isEnabled, a browser asks before it reloads or closes the page, and a new release waits. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return undefined;
    const handleUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', handleUnload);
    warningCount++;
    return () => {
      window.removeEventListener('beforeunload', handleUnload);
      warningCount--;
    };
  }, [isEnabled]);
}
