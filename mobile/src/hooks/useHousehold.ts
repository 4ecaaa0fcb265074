import type { Household, Member } from '@fridgeside/shared/records';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { listActiveMembers } from '../lib/members';
import type { HouseholdData } from '../store/householdData';
import type { OpenHousehold } from '../store/sessionManager';
import type { Replica } from '../store/sync/replica';

export const OpenHouseholdContext = createContext<OpenHousehold | null>(null);

export function useOpenHousehold(): OpenHousehold {
  const openHousehold = use(OpenHouseholdContext);
  if (!openHousehold) throw new Error('useOpenHousehold was called on a screen whose gate has no household');
  return openHousehold;
}

export function useReplica(): Replica {
  return useOpenHousehold().replica;
}

/** `select` must return an existing value, such as one map or record. Derive lists from it with useMemo. */
export function useHouseholdData<Selected>(select: (data: HouseholdData) => Selected): Selected {
  return useStore(useReplica().store, (state) => select(state.data));
}

export function useHousehold(): Household {
  const household = useHouseholdData((data) => data.household);
  if (!household) throw new Error('useHousehold was called before the first snapshot');
  return household;
}

export function useActiveMembers(): Member[] {
  const members = useHouseholdData((data) => data.members);
  return useMemo(() => listActiveMembers(members.values()), [members]);
}

/** The active members among memberIds, in the household's order. */
export function useMembers(memberIds: string[]): Member[] {
  return useActiveMembers().filter(({ id }) => memberIds.includes(id));
}

/** Undefined on a kiosk. */
export function useOwnMember(): Member | undefined {
  const { userId } = useReplica().scope;
  return useActiveMembers().find((member) => userId !== null && member.userId === userId);
}
