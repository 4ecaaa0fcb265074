import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { LoadingNotice } from '../components/notices/LoadingNotice';
import { RetryNotice } from '../components/notices/RetryNotice';

// Leaves the first screen the main thread until it has painted.
const PRELOAD_DELAY_MS = 300;

type ScreenChunk = typeof import('./screenChunk');

let loadedChunk: ScreenChunk | null = null;

async function loadScreenChunk(): Promise<void> {
  loadedChunk ??= await import('./screenChunk');
}

/** Downloads the lazy screens in the background, so that they open at once and without a network. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    // A download that fails here is tried again when a screen is opened.
    const timer = setTimeout(() => loadScreenChunk().catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}

/**
 * Keeps a screen's code out of the web app's first bundle. Unlike React.lazy, a preloaded screen
 * renders without suspending, and a failed download can be tried again.
 */
export function createLazyScreen<Props extends object>(
  selectScreen: (chunk: ScreenChunk) => ComponentType<Props>,
): ComponentType<Props> {
  return function LazyScreen(props: Props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(loadedChunk ? 'loaded' : 'loading');

    useEffect(() => {
      if (status !== 'loading') return;
      loadScreenChunk().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }, [status]);

    if (loadedChunk) return createElement(selectScreen(loadedChunk), props);
    if (status !== 'failed') return <LoadingNotice />;
    return <RetryNotice title="This screen could not be loaded" onRetry={() => setStatus('loading')} />;
  };
}
