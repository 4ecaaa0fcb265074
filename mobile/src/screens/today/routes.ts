import type { ScreenDefinition } from '../../navigation/types';
import { TodayScreen } from './TodayScreen';

export type TodayParams = { Today: undefined };

export const TODAY_SCREENS: ScreenDefinition[] = [
  { name: 'Today', path: '', gates: ['household'], component: TodayScreen, options: { title: 'Today' } },
];
