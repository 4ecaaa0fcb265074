import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type MealsParams = {
  Meals: undefined;
};

export const MEALS_SCREENS: ScreenDefinition[] = [
  {
    name: 'Meals',
    path: 'meals',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.MealsScreen),
    options: { title: 'Meals' },
  },
];
