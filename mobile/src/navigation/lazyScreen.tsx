import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { EmptyNotice } from '../components/EmptyNotice';
import { LoadingNotice } from '../components/LoadingNotice';

/**
 * Keeps a screen's code out of the web app's first bundle. Unlike React.lazy, a preloaded screen
 * renders without suspending, and a failed download can be tried again.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & { preload: () => Promise<void> } {
  let LoadedScreen: ComponentType<Props> | null = null;

  async function preload(): Promise<void> {
    LoadedScreen ??= await importScreen();
  }

  function LazyScreen(props: Props): ReactElement {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
      LoadedScreen ? 'loaded' : 'loading',
    );

    useEffect(() => {
      if (status !== 'loading') return;
      preload().then(
        () => setStatus('loaded'),
        () => setStatus('failed'),
      );
    }, [status]);

    if (LoadedScreen) return <LoadedScreen {...props} />;
    if (status !== 'failed') return <LoadingNotice />;
    const action = { label: 'Try again', onPress: () => setStatus('loading') };
    return (
      <EmptyNotice icon="cloud-offline-outline" title="This screen could not be loaded" action={action} />
    );
  }

  return Object.assign(LazyScreen, { preload });
}
