import { useEffect } from 'react';
import { useBrowserBack } from '../../../navigation/browserBack';

function enterFullScreen(): void {
  if (!document.fullscreenEnabled || document.fullscreenElement) return;
  // Rejects without a recent touch, as after a reload. The next click tries again.
  document.documentElement.requestFullscreen({ navigationUI: 'hide' }).catch(() => undefined);
}

function blockContextMenu(event: Event): void {
  event.preventDefault();
}

/** Blocks Back and the context menu, and keeps the page in full screen. */
export function useLockdown(isEnabled: boolean): void {
  useBrowserBack(() => undefined, isEnabled);

  useEffect(() => {
    if (!isEnabled) return undefined;
    enterFullScreen();
    document.addEventListener('click', enterFullScreen, { capture: true });
    document.addEventListener('contextmenu', blockContextMenu);
    return () => {
      document.removeEventListener('click', enterFullScreen, { capture: true });
      document.removeEventListener('contextmenu', blockContextMenu);
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  }, [isEnabled]);
}
