import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

function isDisplayed(element: Element | null): element is HTMLElement {
  return element !== null && element !== document.body && element.getClientRects().length > 0;
}

function focusTitle(): void {
  const title = Array.from(document.querySelectorAll('h1')).find(isDisplayed);
  title?.setAttribute('tabindex', '-1');
  title?.focus({ preventScroll: true });
}

/**
 * In a browser, focuses a new screen's title unless one of its fields has autoFocus, and on return
 * focuses the control that led away. A phone's own navigator does both.
 */
export function useScreenFocus(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const lastControl = useRef<Element | null>(null);

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return undefined;
    if (isDisplayed(lastControl.current)) lastControl.current.focus({ preventScroll: true });
    else if (!isDisplayed(document.activeElement)) focusTitle();

    function recordControl({ target }: FocusEvent): void {
      // Focusing a field again would raise a touch keyboard.
      const isRestorable = target instanceof Element && !target.matches('input, textarea');
      if (isRestorable && navigation.isFocused()) lastControl.current = target;
    }

    // Sheets are outside this element, so their controls are not recorded.
    const root = document.querySelector('main');
    root?.addEventListener('focusin', recordControl);
    return () => root?.removeEventListener('focusin', recordControl);
  }, [navigation, isFocused]);
}
