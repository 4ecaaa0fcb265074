import type { ScreenDefinition } from '../../navigation/types';

export type ChoresParams = {
  Chores: undefined;
  ChoreEditor: { choreId?: string } | undefined;
};

export const CHORES_SCREENS: ScreenDefinition[] = [];
