import type { AppAdapters } from '@fridgeside/mobile/src/api/adapters';
import { App } from '@fridgeside/mobile/src/App';
import { showToast } from '@fridgeside/mobile/src/components/toasts';
import { registerRootComponent } from 'expo';
import { DevSignIn } from './DevSignIn';
import { createLocalNotifier } from './localNotifier';

export function registerDevApp(platformAdapters: Omit<AppAdapters, 'notifier'>, apiHostname: string): void {
  const adapters: AppAdapters = {
    ...platformAdapters,
    defaultServerUrl: `http://${apiHostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
    notifier: createLocalNotifier({
      storage: platformAdapters.storage,
      hasPermission: () => globalThis.Notification?.permission !== 'denied',
      showText: showToast,
    }),
  };
  registerRootComponent(() => <App adapters={adapters} WelcomeFooter={DevSignIn} />);
}
