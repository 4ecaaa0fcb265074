import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type ChoresParams = {
  Chores: undefined;
  /** memberId is the initial assignee of a new chore. */
  ChoreEditor: { choreId?: string; memberId?: string } | undefined;
};

export const CHORES_SCREENS: ScreenDefinition[] = [
  {
    name: 'Chores',
    path: 'chores',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.ChoreListScreen),
    options: { title: 'Chores' },
  },
  {
    name: 'ChoreEditor',
    path: 'chores/edit',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.ChoreEditorScreen),
    options: { title: 'Chore' },
  },
];
