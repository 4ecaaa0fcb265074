import type { ScreenDefinition } from '../../navigation/types';

export type HouseholdParams = {
  Household: undefined;
};

export const HOUSEHOLD_SCREENS: ScreenDefinition[] = [];
