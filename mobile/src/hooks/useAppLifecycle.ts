import type { QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppServices } from '../appContext';
import { dismissDialog } from '../components/dialogs';
import { dismissToast } from '../components/toasts';

/** Runs the session while the app is mounted, and resumes it when the network or the foreground returns. */
export function useAppLifecycle({ adapters, sessionManager }: AppServices, queryClient: QueryClient): void {
  useEffect(() => {
    void sessionManager.start();
    let previousNetwork: NetworkState = {};
    const networkSubscription = addNetworkStateListener((network) => {
      // Resuming restarts open requests, so a repeated report of the same state must not.
      if (!shallow(network, previousNetwork)) sessionManager.resume();
      previousNetwork = network;
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') sessionManager.resume();
    });
    const unsubscribeFromSession = sessionManager.store.subscribe((state, previousState) => {
      if (state.session === previousState.session) return;
      // Each of these can hold the previous session's content.
      queryClient.clear();
      dismissToast();
      dismissDialog();
      // The next start of the app tries again.
      adapters.deleteTemporaryFiles?.().catch(() => undefined);
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
      unsubscribeFromSession();
      void sessionManager.stop();
    };
  }, [adapters, sessionManager, queryClient]);
}
