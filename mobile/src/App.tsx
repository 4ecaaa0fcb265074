import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppAdapters } from './api/adapters';
import { AppContext, type AppServices, type WelcomeFooterProps } from './appContext';
import { KeyboardRoot } from './components/keyboard';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { createQueryClient } from './lib/queryClient';
import { SessionGate } from './navigation/SessionGate';
import { useInviteLinks } from './navigation/useInviteLinks';
import { createHolidayCache } from './store/holidayCache';
import { PendingInviteStore } from './store/pendingInvite';
import { createPreferencesStore } from './store/preferences';
import { SessionManager } from './store/sessionManager';
import { colours } from './theme';

const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, ...Ionicons.font };

interface AppProps {
  adapters: AppAdapters;
  /** Rendered under Welcome's form. */
  WelcomeFooter?: ComponentType<WelcomeFooterProps>;
}

export function App({ adapters, WelcomeFooter }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [services] = useState<AppServices>(() => {
    const sessionManager = new SessionManager(adapters);
    return {
      adapters,
      sessionManager,
      pendingInvite: new PendingInviteStore(sessionManager),
      preferences: createPreferencesStore(adapters.storage),
      holidayCache: createHolidayCache(adapters.storage),
      WelcomeFooter,
    };
  });
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useAppLifecycle(services, queryClient);
  useInviteLinks(services);
  // Text that is laid out earlier keeps the system font on a phone, and is laid out twice in a browser.
  const canRenderText = areFontsLoaded || fontError !== null;

  return (
    <SafeAreaProvider style={styles.root}>
      <KeyboardRoot>
        <QueryClientProvider client={queryClient}>
          <AppContext value={services}>
            <StatusBar style="light" />
            {canRenderText && <SessionGate />}
          </AppContext>
        </QueryClientProvider>
      </KeyboardRoot>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colours.page } });
