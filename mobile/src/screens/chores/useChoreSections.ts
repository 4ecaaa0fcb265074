import { countCompleted } from '@fridgeside/shared/chores/dueChores';
import { listChoreEntries, listMemberEntries, type ChoreEntry } from '@fridgeside/shared/chores/entries';
import { indexWeekProgress, type DayProgress } from '@fridgeside/shared/chores/weekProgress';
import type { IsoDate, Member } from '@fridgeside/shared/records';
import { useMemo } from 'react';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { useActiveMembers, useHousehold, useHouseholdData } from '../../hooks/useHousehold';
import { groupByAssignee } from '../../hooks/useDueChores';

export interface ChoreSection {
  key: string;
  /** Null is "Unassigned". */
  member: Member | null;
  /** The entries to show. */
  data: ChoreEntry[];
  week: DayProgress[] | undefined;
  dueCount: number;
  doneCount: number;
  finishedCount: number;
}

/** A week with one such day only repeats that day's rows. */
function hasSeveralChoreDays(week: DayProgress[] = []): boolean {
  return week.filter(({ doneCount, openCount }) => doneCount + openCount > 0).length > 1;
}

/** One section per member who has chores, or only filterMember's. Finished chores show in the sections of expandedKeys. */
export function useChoreSections(
  today: IsoDate,
  filterMember: Member | undefined,
  expandedKeys: string[],
): ChoreSection[] {
  const { timeZone } = useHousehold();
  const { firstWeekday } = useDisplaySettings();
  const members = useActiveMembers();
  const chores = useHouseholdData((data) => data.chores);
  const completions = useHouseholdData((data) => data.completions);

  return useMemo(() => {
    const source = { chores: [...chores.values()], completions: [...completions.values()], timeZone };
    const entries = listChoreEntries(source, today);
    const weeksByMemberId = indexWeekProgress(source, today, firstWeekday);
    const groups = filterMember
      ? [{ member: filterMember, occurrences: listMemberEntries(entries, filterMember.id) }]
      : groupByAssignee(entries, members);
    return groups
      .filter(({ occurrences }) => occurrences.length > 0)
      .map(({ member, occurrences }): ChoreSection => {
        const key = member?.id ?? 'unassigned';
        const dueEntries = occurrences.filter(({ status }) => status === 'due');
        const unfinishedEntries = occurrences.filter(({ status }) => status !== 'finished');
        const week = weeksByMemberId.get(member?.id ?? null);
        return {
          key,
          member,
          data: expandedKeys.includes(key) ? occurrences : unfinishedEntries,
          week: filterMember || hasSeveralChoreDays(week) ? week : undefined,
          dueCount: dueEntries.length,
          doneCount: countCompleted(dueEntries),
          finishedCount: occurrences.length - unfinishedEntries.length,
        };
      });
  }, [chores, completions, members, timeZone, today, firstWeekday, filterMember, expandedKeys]);
}
