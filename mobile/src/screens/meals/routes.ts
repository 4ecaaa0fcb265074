import type { ScreenDefinition } from '../../navigation/types';

export type MealsParams = {
  Meals: undefined;
};

export const MEALS_SCREENS: ScreenDefinition[] = [];
