import type { ScreenDefinition } from '../../navigation/types';

export type KioskParams = {
  KioskDashboard: undefined;
  KioskSetup: undefined;
  KioskPinReset: undefined;
};

export const KIOSK_SCREENS: ScreenDefinition[] = [];
