import type { ScreenDefinition } from '../../navigation/types';

export type GroceriesParams = {
  Groceries: { focus?: 'quickAdd' } | undefined;
};

export const GROCERIES_SCREENS: ScreenDefinition[] = [];
