import type { AppAdapters } from '@fridgeside/mobile/src/api/adapters';
import { App } from '@fridgeside/mobile/src/App';
import { registerRootComponent } from 'expo';
import { DevSignIn } from './DevSignIn';

export function registerDevApp(platformAdapters: AppAdapters, apiHostname: string): void {
  const adapters: AppAdapters = {
    ...platformAdapters,
    defaultServerUrl: `http://${apiHostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  };
  registerRootComponent(() => <App adapters={adapters} WelcomeFooter={DevSignIn} />);
}
