import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@fridgeside/shared/limits';
import { millisecondsInMinute } from 'date-fns/constants';
import { hasUnloadWarning } from '../../src/hooks/useUnloadWarning';

// The longest pause within one task is the wait for a sign-in code.
const IDLE_TIMEOUT_MS = SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute;

interface UserActivity {
  /** True before the first interaction, and from IDLE_TIMEOUT_MS after the latest. */
  isIdle: () => boolean;
  /** True if a reload could lose something that the user entered. */
  hasUnsavedInput: () => boolean;
}

export function trackUserActivity(): UserActivity {
  const editedFields = new WeakSet<EventTarget>();
  let lastInteractionMs = -Infinity;

  function handleInteraction({ type, target }: Event): void {
    lastInteractionMs = Date.now();
    if (type === 'input' && target) editedFields.add(target);
  }

  function hasTypedText(): boolean {
    const fields = document.querySelectorAll<HTMLInputElement | HTMLTextAreaElement>('input, textarea');
    const visibleFields = Array.from(fields).filter((field) => field.offsetParent !== null);
    return visibleFields.some((field) => editedFields.has(field) && field.value !== '');
  }

  for (const type of ['pointerdown', 'keydown', 'input']) {
    window.addEventListener(type, handleInteraction, { capture: true });
  }

  return {
    isIdle: () => Date.now() - lastInteractionMs >= IDLE_TIMEOUT_MS,
    hasUnsavedInput: () => hasUnloadWarning() || hasTypedText(),
  };
}
