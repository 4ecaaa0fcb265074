import type { Member } from '@fridgeside/shared/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, spacing } from '../../theme';
import { AppText } from '../AppText';
import { MemberDisc } from '../members/MemberDisc';
import { ProgressBar } from '../ProgressBar';

interface MemberProgressProps {
  /** Null is "Unassigned". */
  member: Member | null;
  doneCount: number;
  dueCount: number;
  headingLevel: 2 | 3;
}

/** A member's disc and name, with how many of today's chores are done. */
export const MemberProgress = memo(function MemberProgress({
  member,
  doneCount,
  dueCount,
  headingLevel,
}: MemberProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.member}>
        <MemberDisc member={member} size={26} />
        <AppText variant="row" headingLevel={headingLevel} numberOfLines={1} style={styles.name}>
          {member?.name ?? 'Unassigned'}
        </AppText>
      </View>
      {dueCount > 0 && (
        <View style={styles.progress}>
          <AppText variant="detail" isSecondary>
            {doneCount === dueCount ? 'All done' : `${doneCount} of ${dueCount} done`}
          </AppText>
          <ProgressBar
            fraction={doneCount / dueCount}
            colour={member?.colour ?? colours.secondaryText}
            style={styles.bar}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.row, maxWidth: '100%' },
  name: { flexShrink: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { width: 48 },
});
