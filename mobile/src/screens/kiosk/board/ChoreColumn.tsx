import { countCompleted, type ChoreOccurrence } from '@fridgeside/shared/chores/dueChores';
import type { IsoDate } from '@fridgeside/shared/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { getChoreLabelText } from '../../../components/chores/ChoreLabel';
import { MemberDisc } from '../../../components/members/MemberDisc';
import { ProgressBar } from '../../../components/ProgressBar';
import type { MemberChores } from '../../../hooks/useDueChores';
import { useReplica } from '../../../hooks/useHousehold';
import { describeLateness } from '../../../lib/choreText';
import { toggleChore } from '../../../store/actions/recordActions';
import { colours, getTint, sizes, spacing } from '../../../theme';
import { AllDoneBadge } from './AllDoneBadge';
import { KioskTickRow } from './KioskTickRow';
import { PanelScrollView } from './PanelScrollView';

/** Takes the occurrence's fields as props, because the occurrence object is new after every tick. */
const KioskChoreRow = memo(function KioskChoreRow({
  today,
  accent,
  ...occurrence
}: ChoreOccurrence & { today: IsoDate; accent: string }): ReactElement {
  const replica = useReplica();
  return (
    <KioskTickRow
      label={getChoreLabelText({ occurrence, today })}
      title={occurrence.chore.title}
      emoji={occurrence.chore.emoji}
      isLate={describeLateness(occurrence, today) !== null}
      isChecked={occurrence.completion !== null}
      accent={accent}
      onToggle={() => toggleChore(replica, occurrence)}
    />
  );
});

export function ChoreColumn({ member, occurrences, today }: MemberChores & { today: IsoDate }): ReactElement {
  const name = member?.name ?? 'Unassigned';
  const accent = member?.colour ?? colours.secondaryText;
  const dueCount = occurrences.length;
  const doneCount = countCompleted(occurrences);
  const isAllDone = dueCount > 0 && doneCount === dueCount;

  return (
    <Card
      role="group"
      aria-label={`Chores: ${name}`}
      style={[
        styles.column,
        { backgroundColor: getTint(accent), borderColor: isAllDone ? accent : 'transparent' },
      ]}
    >
      <View style={styles.header}>
        {member && <MemberDisc member={member} size={sizes.kioskDisc} />}
        <AppText variant="kioskRow" headingLevel={2} numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {dueCount > 0 && (
          <AppText variant="kioskBody" isSecondary>
            {doneCount}/{dueCount}
          </AppText>
        )}
      </View>
      <ProgressBar fraction={doneCount / Math.max(dueCount, 1)} colour={accent} style={styles.bar} />
      <PanelScrollView>
        {occurrences.map((occurrence) => (
          <KioskChoreRow key={occurrence.chore.id} {...occurrence} today={today} accent={accent} />
        ))}
        {dueCount === 0 && (
          <AppText variant="kioskBody" isSecondary style={styles.emptyText}>
            Nothing today
          </AppText>
        )}
      </PanelScrollView>
      <View aria-live="polite">{isAllDone && <AllDoneBadge accent={accent} />}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, padding: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    minHeight: sizes.kioskDisc,
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
  },
  name: { flex: 1 },
  bar: { margin: spacing.sm, marginBottom: 2 },
  emptyText: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
