import type { ReactElement } from 'react';
import { useActiveMembers, useOwnMember } from '../../hooks/useHousehold';
import { Pill } from '../Pill';
import { PillStrip } from '../PillStrip';
import { MemberPill } from './MemberPill';

interface MemberFilterProps {
  label: string;
  accent: string;
  /** Null is "All". */
  memberId: string | null;
  onChange: (memberId: string | null) => void;
}

/** All, Mine, then each other member. */
export function MemberFilter({ label, accent, memberId, onChange }: MemberFilterProps): ReactElement {
  const ownMember = useOwnMember();
  const otherMembers = useActiveMembers().filter(({ id }) => id !== ownMember?.id);
  const getRadioProps = (id: string | null): { role: 'radio'; isSelected: boolean; onPress: () => void } => ({
    role: 'radio',
    isSelected: id === memberId,
    onPress: () => onChange(id),
  });
  return (
    <PillStrip label={label} role="radiogroup">
      <Pill label="All" accent={accent} {...getRadioProps(null)} />
      {ownMember && <Pill label="Mine" accent={accent} {...getRadioProps(ownMember.id)} />}
      {otherMembers.map((member) => (
        <MemberPill key={member.id} member={member} {...getRadioProps(member.id)} />
      ))}
    </PillStrip>
  );
}
