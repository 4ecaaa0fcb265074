import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDueChores } from '../../hooks/useDueChores';
import { colours, spacing } from '../../theme';
import { MemberDueChores } from './MemberDueChores';
import { TodayCard } from './TodayCard';

// Today is not virtualized, so the members share this many rows until one is asked for more.
const INITIAL_ROW_COUNT = 32;
const MIN_ROWS_PER_MEMBER = 4;

export function ChoresCard({ today }: { today: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const groups = useDueChores(today).filter(({ occurrences }) => occurrences.length > 0);
  const dueCount = groups.reduce((count, { occurrences }) => count + occurrences.length, 0);
  const rowsPerMember =
    dueCount <= INITIAL_ROW_COUNT
      ? INITIAL_ROW_COUNT
      : Math.max(MIN_ROWS_PER_MEMBER, Math.floor(INITIAL_ROW_COUNT / groups.length));
  return (
    <TodayCard
      title="Chores"
      icon="checkmark-circle"
      accent={colours.chores}
      onOpen={() => navigation.navigate('Chores')}
      addAction={{ label: 'Add chore', onPress: () => navigation.navigate('ChoreEditor') }}
    >
      {groups.length === 0 && (
        <AppText isSecondary style={styles.emptyText}>
          No chores today
        </AppText>
      )}
      {groups.map((group) => (
        <MemberDueChores
          key={`${today}:${group.member?.id}`}
          {...group}
          today={today}
          initialRowCount={rowsPerMember}
        />
      ))}
    </TodayCard>
  );
}

const styles = StyleSheet.create({ emptyText: { paddingBottom: spacing.sm } });
