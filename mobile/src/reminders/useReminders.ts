import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '../appContext';
import { useDisplaySettings } from '../hooks/useDisplaySettings';
import { useSessionState } from '../hooks/useSession';
import { planReminders } from './planReminders';
import { ReminderScheduler } from './reminderScheduler';

// Keeps planning out of the frame that shows an edit, and merges bursts of changes.
const PLAN_DELAY_MS = 250;
const PLAN_INPUTS = ['household', 'members', 'events', 'exceptions', 'contacts'] as const;

/** Keeps the device's reminders up to date. Without an adult's household, as on a kiosk, it cancels them all. */
export function useReminders(): void {
  const { notifier, storage } = useAppServices().adapters;
  const [scheduler] = useState(() => notifier && new ReminderScheduler(notifier, storage));
  const isSessionLoaded = useSessionState((state) => state.isLoaded);
  const replica = useSessionState((state) => state.household?.replica);
  const { uses24HourClock } = useDisplaySettings();

  useEffect(() => {
    if (!scheduler || !isSessionLoaded) return undefined;
    const userId = replica?.scope.userId;
    let timer = setTimeout(updateReminders, userId ? PLAN_DELAY_MS : 0);

    function updateReminders(): void {
      clearTimeout(timer);
      const update =
        replica && userId
          ? scheduler?.replaceReminders(
              planReminders(replica.getData(), { userId, nowMs: Date.now(), uses24HourClock }),
            )
          : scheduler?.removeAllReminders();
      // The next change or return to the foreground tries again.
      update?.catch(() => undefined);
    }

    const unsubscribeFromData = replica?.store.subscribe(({ data }, previous) => {
      if (PLAN_INPUTS.every((name) => data[name] === previous.data[name])) return;
      clearTimeout(timer);
      timer = setTimeout(updateReminders, PLAN_DELAY_MS);
    });
    // Also on leaving the foreground, because a suspended app's timers do not fire.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduler.invalidate();
      updateReminders();
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromData?.();
      appStateSubscription.remove();
    };
  }, [scheduler, isSessionLoaded, replica, uses24HourClock]);
}
