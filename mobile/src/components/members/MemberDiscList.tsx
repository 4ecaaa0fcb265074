import type { Member } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { MemberDisc } from './MemberDisc';

const MAX_ITEM_COUNT = 6;

/** Discs for a parent to lay out. When there are too many, the last item counts the rest. */
export function MemberDiscList({ members, size }: { members: Member[]; size: number }): ReactElement {
  const shownMembers = members.length > MAX_ITEM_COUNT ? members.slice(0, MAX_ITEM_COUNT - 1) : members;
  return (
    <>
      {shownMembers.map((member) => (
        <MemberDisc key={member.id} member={member} size={size} />
      ))}
      {shownMembers.length < members.length && (
        <AppText
          variant="caption"
          isSecondary
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.55) }}
        >
          +{members.length - shownMembers.length}
        </AppText>
      )}
    </>
  );
}
