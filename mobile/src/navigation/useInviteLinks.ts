import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';
import { useAppServices, type AppServices } from '../appContext';
import { findInviteLink } from '../lib/inviteLinks';

/**
 * Turns an opened invite link into the pending invite. The navigator cannot, because it is remounted
 * for each gate: it would lose a link during sign-in, and replay the launch link after its use.
 */
export function useInviteLinks({ adapters, sessionManager, pendingInvite }: AppServices): void {
  const isSessionLoaded = useStore(sessionManager.store, (state) => state.isLoaded);

  useEffect(() => {
    // Requested before the navigator mounts, because in a browser the navigator rewrites the address.
    const launchUrl = Linking.getInitialURL();
    if (!isSessionLoaded) return undefined;

    function openLink(url: string | null): void {
      const { serverUrl } = sessionManager.store.getState().session;
      const invite = findInviteLink(url ?? '', serverUrl);
      // In a browser, the link is the address of this page, so its server is the page's.
      if (invite) pendingInvite.open(adapters.canChangeServer ? invite : { ...invite, serverUrl });
    }

    void pendingInvite.load().then(async () => openLink(await launchUrl));
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [adapters, sessionManager, pendingInvite, isSessionLoaded]);
}

/** Opens Join Household over the calling screen while an invite is pending, if the gate has that screen. */
export function usePendingInviteRedirect(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isJoinScreen = useRoute().name === 'JoinHousehold';
  const hasInvite = useStore(useAppServices().pendingInvite.store, ({ invite }) => invite !== null);

  useEffect(() => {
    const hasJoinScreen = navigation.getState()?.routeNames.includes('JoinHousehold');
    if (!hasInvite || !isFocused || isJoinScreen || !hasJoinScreen) return undefined;
    // While the navigator mounts, a navigation replaces the browser's history entry, so Back would leave the app.
    const timer = setTimeout(() => navigation.navigate('JoinHousehold'));
    return () => clearTimeout(timer);
  }, [navigation, hasInvite, isFocused, isJoinScreen]);
}
