import { listDueChores, type ChoreOccurrence } from '@fridgeside/shared/chores/dueChores';
import type { IsoDate, Member } from '@fridgeside/shared/records';
import { useMemo } from 'react';
import { useActiveMembers, useHousehold, useHouseholdData } from './useHousehold';

export interface MemberChores<Occurrence = ChoreOccurrence> {
  /** Null is "Unassigned". */
  member: Member | null;
  occurrences: Occurrence[];
}

/** A group for each of `members`, then one for all other occurrences. A group can be empty. */
export function groupByAssignee<Occurrence extends ChoreOccurrence>(
  occurrences: Occurrence[],
  members: Member[],
): MemberChores<Occurrence>[] {
  const unassignedGroup: MemberChores<Occurrence> = { member: null, occurrences: [] };
  const groups = members.map((member): MemberChores<Occurrence> => ({ member, occurrences: [] }));
  for (const occurrence of occurrences) {
    const group = groups.find(({ member }) => member?.id === occurrence.assigneeId) ?? unassignedGroup;
    group.occurrences.push(occurrence);
  }
  return [...groups, unassignedGroup];
}

/** Today's chores for each active member, then the unassigned ones. A group can be empty. */
export function useDueChores(today: IsoDate): MemberChores[] {
  const { timeZone } = useHousehold();
  const members = useActiveMembers();
  const chores = useHouseholdData((data) => data.chores);
  const completions = useHouseholdData((data) => data.completions);
  return useMemo(() => {
    const source = { chores: chores.values(), completions: completions.values(), timeZone };
    return groupByAssignee(listDueChores(source, today), members);
  }, [members, chores, completions, timeZone, today]);
}
