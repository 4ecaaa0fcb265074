import type { ReactElement } from 'react';
import { useActiveMembers } from '../../hooks/useHousehold';
import { toggleItem } from '../../lib/lists';
import { MemberPill } from '../members/MemberPill';
import { ChoicesRow } from './ChoicesRow';

interface MembersRowProps {
  label: string;
  /** In the order in which they were chosen. */
  memberIds: string[];
  onChange: (memberIds: string[]) => void;
  error?: string;
}

export function MembersRow({ label, memberIds, onChange, error }: MembersRowProps): ReactElement {
  const members = useActiveMembers();
  return (
    <ChoicesRow label={label} error={error}>
      {members.map((member) => (
        <MemberPill
          key={member.id}
          member={member}
          role="checkbox"
          isSelected={memberIds.includes(member.id)}
          onPress={() => onChange(toggleItem(memberIds, member.id))}
        />
      ))}
    </ChoicesRow>
  );
}
