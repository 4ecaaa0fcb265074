import { useEffectEvent, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

// Only the Navigation API tells the user's Back from React Navigation's own history.go.
const canInterceptBack = Platform.OS === 'web' && 'navigation' in window;

/** The last one handles Back. */
const backHandlers: (() => void)[] = [];
/** The history.go argument that undoes the traversal in progress, or 0 to let it through. */
let undoDelta = 0;
let isUndoing = false;

function getEntryIndex(): number {
  return window.navigation.currentEntry?.index ?? 0;
}

function handleNavigate({ navigationType, userInitiated, destination }: NavigateEvent): void {
  const isUserTraversal = navigationType === 'traverse' && userInitiated && destination.sameDocument;
  undoDelta = isUserTraversal && backHandlers.length > 0 ? getEntryIndex() - destination.index : 0;
}

/** Undoes the traversal unseen by React Navigation. A browser lets a page cancel only one per interaction. */
function handlePopState(event: PopStateEvent): void {
  if (undoDelta !== 0) {
    event.stopImmediatePropagation();
    isUndoing = true;
    window.history.go(undoDelta);
  } else if (isUndoing) {
    event.stopImmediatePropagation();
    isUndoing = false;
    backHandlers[backHandlers.length - 1]?.();
  } else if (event.state?.isPlaceholder) {
    window.history.back();
  }
}

/** Back from the page's first history entry unloads the page, so that entry needs a placeholder before it. */
function ensurePreviousEntry(): void {
  if (window.navigation.entries()[getEntryIndex() - 1]?.sameDocument) return;
  const { state } = window.history;
  window.history.replaceState({ ...state, isPlaceholder: true }, '');
  window.history.pushState({ ...state, isPlaceholder: false }, '');
}

// Added on import, so that handlePopState runs before React Navigation's listener.
if (canInterceptBack) {
  window.navigation.addEventListener('navigate', handleNavigate);
  window.addEventListener('popstate', handlePopState);
}

/** While isEnabled, the browser's Back calls onBack and the address stays. Does nothing on a phone. */
export function useBrowserBack(onBack: () => void, isEnabled: boolean = true): void {
  const handleBack = useEffectEvent(onBack);
  useLayoutEffect(() => {
    if (!canInterceptBack || !isEnabled) return undefined;
    const handler = (): void => handleBack();
    ensurePreviousEntry();
    backHandlers.push(handler);
    return () => void backHandlers.splice(backHandlers.indexOf(handler), 1);
  }, [isEnabled]);
}
