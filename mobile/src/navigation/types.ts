import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AddressBookParams } from '../screens/addressBook/routes';
import type { CalendarParams } from '../screens/calendar/routes';
import type { CalendarExchangeParams } from '../screens/calendarExchange/routes';
import type { ChoresParams } from '../screens/chores/routes';
import type { GroceriesParams } from '../screens/groceries/routes';
import type { HouseholdParams } from '../screens/household/routes';
import type { KioskParams } from '../screens/kiosk/routes';
import type { MealsParams } from '../screens/meals/routes';
import type { PrintParams } from '../screens/print/routes';
import type { TodayParams } from '../screens/today/routes';
import type { WelcomeParams } from '../screens/welcome/routes';

/** Parameters are strings, because a browser keeps them in the address. Screens validate them. */
export type StackParams = WelcomeParams &
  TodayParams &
  CalendarParams &
  CalendarExchangeParams &
  ChoresParams &
  GroceriesParams &
  MealsParams &
  AddressBookParams &
  HouseholdParams &
  KioskParams &
  PrintParams;

export type ScreenName = keyof StackParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParams, Name>;

/** The state of the session, which decides the screens that exist. */
export type Gate = 'signedOut' | 'noHousehold' | 'firstSync' | 'household' | 'kiosk';

export type ScreenDefinition = {
  [Name in ScreenName]: {
    name: Name;
    /** The address under /app/. */
    path: string;
    gates: Gate[];
    component: ComponentType<ScreenProps<Name>>;
    options: NativeStackNavigationOptions;
  };
}[ScreenName];

declare global {
  // Types useNavigation() everywhere.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
