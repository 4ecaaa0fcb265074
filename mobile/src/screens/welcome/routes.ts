import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';
import { FirstSyncScreen } from './FirstSyncScreen';

export type WelcomeParams = {
  Welcome: undefined;
  FirstSync: undefined;
  ScanInvite: undefined;
};

export const WELCOME_SCREENS: ScreenDefinition[] = [
  {
    name: 'Welcome',
    path: '',
    gates: ['signedOut'],
    component: createLazyScreen(async () => (await import('./WelcomeScreen')).WelcomeScreen),
    options: { title: 'Welcome', headerShown: false },
  },
  {
    name: 'FirstSync',
    path: '',
    gates: ['firstSync'],
    component: FirstSyncScreen,
    options: { title: 'Opening your household' },
  },
];
