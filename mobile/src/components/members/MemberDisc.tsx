import type { Member } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getNameInitial } from '../../lib/members';
import { colours, fonts, radii } from '../../theme';
import { DecorativeText } from '../DecorativeText';

interface MemberDiscProps {
  /** Null is "Unassigned". */
  member: Pick<Member, 'name' | 'colour'> | null;
  size?: number;
}

/** Decorative: put the member's name beside it, or in the label of the control around it. */
export function MemberDisc({ member, size = 28 }: MemberDiscProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: member?.colour ?? colours.secondaryText },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: Math.round(size * 0.52) }]}>
        <DecorativeText text={member ? getNameInitial(member.name) : '?'} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fonts.bold, color: colours.onFill },
});
