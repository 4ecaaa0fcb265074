import type { ChoreOccurrence } from '@fridgeside/shared/chores/dueChores';
import type { IsoDate } from '@fridgeside/shared/records';
import { use, useState } from 'react';
import { useDueChores, type MemberChores } from '../../../hooks/useDueChores';
import { IdleContext } from './idleContext';

/** Today's chores with the open ones first. The order changes only while idle, so no row moves under a finger. */
export function useSortedChores(today: IsoDate): MemberChores[] {
  const isIdle = use(IdleContext);
  const groups = useDueChores(today);
  const [groupsWhenIdle, setGroupsWhenIdle] = useState(groups);
  if (isIdle && groupsWhenIdle !== groups) setGroupsWhenIdle(groups);

  const doneIds = new Set(
    groupsWhenIdle
      .flatMap(({ occurrences }) => occurrences)
      .filter(({ completion }) => completion !== null)
      .map(({ chore }) => chore.id),
  );
  const getRank = ({ chore }: ChoreOccurrence): number => Number(doneIds.has(chore.id));
  return groups.map(({ member, occurrences }) => ({
    member,
    occurrences: [...occurrences].sort((left, right) => getRank(left) - getRank(right)),
  }));
}
