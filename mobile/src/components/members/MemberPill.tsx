import type { Member } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { colours } from '../../theme';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { MemberDisc } from './MemberDisc';

const LEADING_SIZE = 24;

interface MemberPillProps {
  member: Member;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function MemberPill({ member, ...props }: MemberPillProps): ReactElement {
  const leading = props.isSelected ? (
    <Icon name="checkmark-circle" size={LEADING_SIZE} colour={colours.onFill} />
  ) : (
    <MemberDisc member={member} size={LEADING_SIZE} />
  );
  return <Pill {...props} label={member.name} accent={member.colour} leading={leading} />;
}
