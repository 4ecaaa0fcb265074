import type { ScreenDefinition } from '../../navigation/types';

export type PrintParams = {
  PrintWeek: { date?: string } | undefined;
};

export const PRINT_SCREENS: ScreenDefinition[] = [];
