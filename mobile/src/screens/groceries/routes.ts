import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type GroceriesParams = {
  Groceries: { focus?: 'quickAdd' } | undefined;
};

export const GROCERIES_SCREENS: ScreenDefinition[] = [
  {
    name: 'Groceries',
    path: 'groceries',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.GroceriesScreen),
    options: { title: 'Groceries' },
  },
];
