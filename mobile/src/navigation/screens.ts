import { ADDRESS_BOOK_SCREENS } from '../screens/addressBook/routes';
import { CALENDAR_SCREENS } from '../screens/calendar/routes';
import { CALENDAR_EXCHANGE_SCREENS } from '../screens/calendarExchange/routes';
import { CHORES_SCREENS } from '../screens/chores/routes';
import { GROCERIES_SCREENS } from '../screens/groceries/routes';
import { HOUSEHOLD_SCREENS } from '../screens/household/routes';
import { KIOSK_SCREENS } from '../screens/kiosk/routes';
import { MEALS_SCREENS } from '../screens/meals/routes';
import { PRINT_SCREENS } from '../screens/print/routes';
import { TODAY_SCREENS } from '../screens/today/routes';
import { WELCOME_SCREENS } from '../screens/welcome/routes';
import type { Gate, ScreenDefinition } from './types';

// A gate's first screen is its root.
const SCREENS: ScreenDefinition[] = [
  ...TODAY_SCREENS,
  ...GROCERIES_SCREENS,
  ...CALENDAR_SCREENS,
  ...CHORES_SCREENS,
  ...MEALS_SCREENS,
  ...ADDRESS_BOOK_SCREENS,
  ...WELCOME_SCREENS,
  ...HOUSEHOLD_SCREENS,
  ...KIOSK_SCREENS,
  ...CALENDAR_EXCHANGE_SCREENS,
  ...PRINT_SCREENS,
];

export function listGateScreens(gate: Gate): ScreenDefinition[] {
  return SCREENS.filter(({ gates }) => gates.includes(gate));
}
