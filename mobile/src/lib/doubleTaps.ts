import { Platform } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** In a browser, drops the next click if it is the second half of a double click or double tap. */
export function ignoreRepeatedClick(): void {
  if (Platform.OS !== 'web') return;
  const handleClick = (event: MouseEvent): void => {
    if (event.detail > 1) event.stopPropagation();
  };
  document.addEventListener('click', handleClick, { capture: true, once: true });
}

/** A phone's press has no tap count, so the time since the first tap decides. */
export function isRepeatedPhoneTap(firstTapMs: number): boolean {
  return Platform.OS !== 'web' && Math.abs(Date.now() - firstTapMs) < DOUBLE_TAP_TIMEOUT_MS;
}
