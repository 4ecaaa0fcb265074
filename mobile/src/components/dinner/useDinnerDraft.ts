import type { IsoDate } from '@fridgeside/shared/records';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useHouseholdData, useReplica } from '../../hooks/useHousehold';

const SAVE_DELAY_MS = 600;

interface DinnerDraft {
  text: string;
  editText: (text: string) => void;
  /** Saves at once, and shows the stored dinner again. */
  commitDraft: () => void;
}

/** Calls `listener` whenever the app may be about to be suspended or closed. Returns the unsubscribe function. */
function subscribeToSuspension(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  if (Platform.OS === 'web') window.addEventListener('pagehide', listener);
  return () => {
    subscription.remove();
    if (Platform.OS === 'web') window.removeEventListener('pagehide', listener);
  };
}

/**
 * The text of one day's dinner field. It follows the store until the first keystroke, and from then until
 * commitDraft it is the user's own. Only keystrokes cause writes, so focus alone overwrites nothing.
 */
export function useDinnerDraft(date: IsoDate): DinnerDraft {
  const replica = useReplica();
  const storedDinner = useHouseholdData((data) => data.meals.get(date)?.dinner ?? '');
  const [draft, setDraft] = useState<string | null>(null);
  const pendingSave = useRef<{ dinner: string; timer: ReturnType<typeof setTimeout> } | null>(null);

  const flushSave = useCallback(() => {
    if (!pendingSave.current) return;
    const { dinner, timer } = pendingSave.current;
    pendingSave.current = null;
    clearTimeout(timer);
    if (dinner !== (replica.getData().meals.get(date)?.dinner ?? ''))
      replica.enqueue({ type: 'setDinner', date, dinner });
  }, [replica, date]);

  const commitDraft = useCallback(() => {
    flushSave();
    setDraft(null);
  }, [flushSave]);

  // The cleanup runs when the screen loses the focus and when the field unmounts, as it does at midnight.
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = subscribeToSuspension(flushSave);
      return () => {
        unsubscribe();
        commitDraft();
      };
    }, [flushSave, commitDraft]),
  );

  function editText(text: string): void {
    setDraft(text);
    clearTimeout(pendingSave.current?.timer);
    pendingSave.current = { dinner: text.trim(), timer: setTimeout(flushSave, SAVE_DELAY_MS) };
  }

  return { text: draft ?? storedDinner, editText, commitDraft };
}
