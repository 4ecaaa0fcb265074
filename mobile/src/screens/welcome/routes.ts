import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';
import { FirstSyncScreen } from './FirstSyncScreen';

export type WelcomeParams = {
  Welcome: undefined;
  ServerAddress: undefined;
  NoHousehold: undefined;
  CreateHousehold: undefined;
  FirstSync: undefined;
  ScanInvite: undefined;
  JoinHousehold: undefined;
};

export const WELCOME_SCREENS: ScreenDefinition[] = [
  {
    name: 'Welcome',
    path: '',
    gates: ['signedOut'],
    component: createLazyScreen((chunk) => chunk.WelcomeScreen),
    options: { title: 'Welcome', headerShown: false },
  },
  {
    name: 'ServerAddress',
    path: 'server',
    gates: ['signedOut'],
    component: createLazyScreen((chunk) => chunk.ServerAddressScreen),
    options: { title: 'Server' },
  },
  {
    name: 'NoHousehold',
    path: '',
    gates: ['noHousehold'],
    component: createLazyScreen((chunk) => chunk.NoHouseholdScreen),
    options: { title: 'Welcome', headerShown: false },
  },
  {
    name: 'CreateHousehold',
    path: 'create',
    gates: ['noHousehold'],
    component: createLazyScreen((chunk) => chunk.CreateHouseholdScreen),
    options: { title: 'Create Household' },
  },
  {
    name: 'ScanInvite',
    path: 'scan',
    gates: ['noHousehold', 'household'],
    component: createLazyScreen((chunk) => chunk.ScanInviteScreen),
    options: { title: 'Scan Invite' },
  },
  {
    name: 'JoinHousehold',
    path: 'join',
    gates: ['noHousehold', 'household'],
    component: createLazyScreen((chunk) => chunk.JoinHouseholdScreen),
    options: { title: 'Join Household' },
  },
  {
    name: 'FirstSync',
    path: '',
    gates: ['firstSync'],
    component: FirstSyncScreen,
    options: { title: 'Opening Your Household' },
  },
];
