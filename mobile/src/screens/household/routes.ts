import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type HouseholdParams = {
  Household: undefined;
  HouseholdEditor: undefined;
  AddChild: undefined;
  MemberEditor: { id: string };
  InviteAdult: undefined;
  Devices: undefined;
};

export const HOUSEHOLD_SCREENS: ScreenDefinition[] = [
  {
    name: 'Household',
    path: 'household',
    gates: ['household'],
    component: createLazyScreen(async () => (await import('./HouseholdScreen')).HouseholdScreen),
    options: { title: 'Household' },
  },
  {
    name: 'AddChild',
    path: 'household/add-child',
    gates: ['household'],
    component: createLazyScreen(async () => (await import('./AddChildScreen')).AddChildScreen),
    options: { title: 'Add Child' },
  },
  {
    name: 'MemberEditor',
    path: 'household/members/:id',
    gates: ['household'],
    component: createLazyScreen(async () => (await import('./MemberEditorScreen')).MemberEditorScreen),
    options: { title: 'Edit Member' },
  },
  {
    name: 'InviteAdult',
    path: 'household/invite',
    gates: ['household'],
    component: createLazyScreen(async () => (await import('./InviteAdultScreen')).InviteAdultScreen),
    options: { title: 'Invite Adult' },
  },
  {
    name: 'HouseholdEditor',
    path: 'household/edit',
    gates: ['household'],
    component: createLazyScreen(async () => (await import('./HouseholdEditorScreen')).HouseholdEditorScreen),
    options: { title: 'Edit Household' },
  },
  {
    name: 'Devices',
    path: 'household/devices',
    gates: ['household'],
    component: createLazyScreen(async () => (await import('./DevicesScreen')).DevicesScreen),
    options: { title: 'Devices' },
  },
];
