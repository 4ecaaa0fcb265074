import type { ReactElement } from 'react';
import { MemberPill } from '../../components/MemberPill';
import { Pill } from '../../components/Pill';
import { PillStrip } from '../../components/PillStrip';
import { useActiveMembers, useOwnMember } from '../../hooks/useHousehold';
import { colours } from '../../theme';

interface ChoreFilterProps {
  /** Null is "All". */
  memberId: string | null;
  onChange: (memberId: string | null) => void;
}

export function ChoreFilter({ memberId, onChange }: ChoreFilterProps): ReactElement {
  const ownMember = useOwnMember();
  const otherMembers = useActiveMembers().filter(({ id }) => id !== ownMember?.id);
  const getRadioProps = (id: string | null): { role: 'radio'; isSelected: boolean; onPress: () => void } => ({
    role: 'radio',
    isSelected: id === memberId,
    onPress: () => onChange(id),
  });
  return (
    <PillStrip label="Whose chores" role="radiogroup">
      <Pill label="All" accent={colours.chores} {...getRadioProps(null)} />
      {ownMember && <Pill label="Mine" accent={colours.chores} {...getRadioProps(ownMember.id)} />}
      {otherMembers.map((member) => (
        <MemberPill key={member.id} member={member} {...getRadioProps(member.id)} />
      ))}
    </PillStrip>
  );
}
