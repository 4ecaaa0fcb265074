import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type KioskParams = {
  KioskDashboard: undefined;
  KioskSetup: undefined;
  KioskPinReset: undefined;
};

export const KIOSK_SCREENS: ScreenDefinition[] = [
  {
    name: 'KioskDashboard',
    path: '',
    gates: ['kiosk'],
    component: createLazyScreen((chunk) => chunk.KioskDashboardScreen),
    options: { title: 'Kiosk', headerShown: false, autoHideHomeIndicator: true },
  },
  {
    name: 'KioskSetup',
    path: 'kiosk/setup',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.KioskSetupScreen),
    options: { title: 'Kiosk Setup' },
  },
  {
    name: 'KioskPinReset',
    path: 'kiosk/pin',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.KioskPinResetScreen),
    options: { title: 'Reset Kiosk PIN' },
  },
];
