import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type PrintParams = {
  PrintWeek: { date?: string } | undefined;
};

export const PRINT_SCREENS: ScreenDefinition[] = [
  {
    name: 'PrintWeek',
    path: 'print',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.PrintWeekScreen),
    options: { title: 'Print the Week' },
  },
];
