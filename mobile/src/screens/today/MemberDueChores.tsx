import {
  countCompleted,
  getDoneChoreIds,
  sortDoneLast,
  type ChoreOccurrence,
} from '@fridgeside/shared/chores/dueChores';
import type { IsoDate } from '@fridgeside/shared/records';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoreLabel, getChoreLabelText } from '../../components/chores/ChoreLabel';
import { MemberProgress } from '../../components/chores/MemberProgress';
import { TickRow } from '../../components/TickRow';
import type { MemberChores } from '../../hooks/useDueChores';
import { useReplica } from '../../hooks/useHousehold';
import { toggleChore } from '../../store/actions/recordActions';
import { colours, spacing } from '../../theme';

const PAGE_SIZE = 20;

interface DueChoreRowProps extends ChoreOccurrence {
  today: IsoDate;
  accent: string;
}

// Takes the occurrence's fields as props, because the occurrence object is new after every tick.
const DueChoreRow = memo(function DueChoreRow({
  today,
  accent,
  ...occurrence
}: DueChoreRowProps): ReactElement {
  const replica = useReplica();
  return (
    <TickRow
      label={getChoreLabelText({ occurrence, today })}
      accent={accent}
      isChecked={occurrence.completion !== null}
      onToggle={() => toggleChore(replica, occurrence)}
    >
      <ChoreLabel occurrence={occurrence} today={today} />
    </TickRow>
  );
});

interface MemberDueChoresProps extends MemberChores {
  today: IsoDate;
  initialRowCount: number;
}

export function MemberDueChores({
  member,
  occurrences,
  today,
  initialRowCount,
}: MemberDueChoresProps): ReactElement {
  const [extraRowCount, setExtraRowCount] = useState(0);
  // A truncated list puts these last. The set is fixed at mount, so that a tick never moves a row.
  const [initiallyDoneIds] = useState(() => getDoneChoreIds(occurrences));
  const orderedOccurrences =
    occurrences.length > initialRowCount ? sortDoneLast(occurrences, initiallyDoneIds) : occurrences;
  const rowCount = initialRowCount + extraRowCount;
  const hiddenCount = occurrences.length - rowCount;

  return (
    <View role="group" aria-label={member?.name ?? 'Unassigned'} style={styles.group}>
      <MemberProgress
        member={member}
        doneCount={countCompleted(occurrences)}
        dueCount={occurrences.length}
        headingLevel={3}
      />
      <View>
        {orderedOccurrences.slice(0, rowCount).map((occurrence) => (
          <DueChoreRow
            key={occurrence.chore.id}
            {...occurrence}
            today={today}
            accent={member?.colour ?? colours.chores}
          />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          variant="text"
          accent={colours.chores}
          onPress={() => setExtraRowCount(extraRowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.xs,
    paddingTop: spacing.row,
    paddingBottom: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colours.border,
  },
});
