import { getDoneChoreIds, sortDoneLast } from '@fridgeside/shared/chores/dueChores';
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

  const doneIds = getDoneChoreIds(groupsWhenIdle.flatMap(({ occurrences }) => occurrences));
  return groups.map(({ member, occurrences }) => ({
    member,
    occurrences: sortDoneLast(occurrences, doneIds),
  }));
}
