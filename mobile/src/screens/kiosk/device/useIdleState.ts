import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, type ViewProps } from 'react-native';

interface IdleState {
  isIdle: boolean;
  /** Spread on the view whose touches and key presses count as activity. */
  activityProps: ViewProps;
  reportActivity: () => void;
}

export function useIdleState(timeoutMs: number): IdleState {
  const [isIdle, setIsIdle] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimer = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsIdle(true), timeoutMs);
  }, [timeoutMs]);

  useEffect(() => {
    restartTimer();
    return () => clearTimeout(timer.current);
  }, [restartTimer]);

  function reportActivity(): void {
    setIsIdle(false);
    restartTimer();
  }

  const activityProps = {
    // Returning false leaves the touch to the control under it.
    onStartShouldSetResponderCapture: (): boolean => {
      reportActivity();
      return false;
    },
    ...(Platform.OS === 'web' && { onKeyDownCapture: reportActivity, onWheel: reportActivity }),
  };

  return { isIdle, activityProps, reportActivity };
}
