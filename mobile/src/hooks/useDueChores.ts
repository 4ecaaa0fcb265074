import { listDueChores, type ChoreOccurrence } from '@fridgeside/shared/chores/dueChores';
import type { IsoDate, Member } from '@fridgeside/shared/records';
import { useMemo } from 'react';
import { useActiveMembers, useHousehold, useHouseholdData } from './useHousehold';

export interface MemberChores {
  /** Null is "Unassigned". */
  member: Member | null;
  occurrences: ChoreOccurrence[];
}

/** Today's chores for each active member, then the unassigned ones. A group can be empty. */
export function useDueChores(today: IsoDate): MemberChores[] {
  const { timeZone } = useHousehold();
  const members = useActiveMembers();
  const chores = useHouseholdData((data) => data.chores);
  const completions = useHouseholdData((data) => data.completions);
  return useMemo(() => {
    const unassigned: MemberChores = { member: null, occurrences: [] };
    const groups = members.map((member): MemberChores => ({ member, occurrences: [] }));
    for (const occurrence of listDueChores(
      { chores: chores.values(), completions: completions.values(), timeZone },
      today,
    )) {
      (groups.find(({ member }) => member?.id === occurrence.assigneeId) ?? unassigned).occurrences.push(
        occurrence,
      );
    }
    return [...groups, unassigned];
  }, [members, chores, completions, timeZone, today]);
}
