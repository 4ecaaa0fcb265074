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
    component: createLazyScreen((chunk) => chunk.HouseholdScreen),
    options: { title: 'Household' },
  },
  {
    name: 'AddChild',
    path: 'household/add-child',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.AddChildScreen),
    options: { title: 'Add Child' },
  },
  {
    name: 'MemberEditor',
    path: 'household/members/:id',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.MemberEditorScreen),
    options: { title: 'Edit Member' },
  },
  {
    name: 'InviteAdult',
    path: 'household/invite',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.InviteAdultScreen),
    options: { title: 'Invite Adult' },
  },
  {
    name: 'HouseholdEditor',
    path: 'household/edit',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.HouseholdEditorScreen),
    options: { title: 'Edit Household' },
  },
  {
    name: 'Devices',
    path: 'household/devices',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.DevicesScreen),
    options: { title: 'Devices' },
  },
];
