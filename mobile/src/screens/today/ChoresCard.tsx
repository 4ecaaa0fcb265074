import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { TickRow } from '../../components/TickRow';
import { useDueChores } from '../../hooks/useDueChores';
import { useReplica } from '../../hooks/useHousehold';
import { toggleChore } from '../../store/recordActions';
import { colours } from '../../theme';
import { TodayCard } from './TodayCard';

export function ChoresCard({ today }: { today: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const replica = useReplica();
  const occurrences = useDueChores(today).flatMap((group) => group.occurrences);
  const addAction = { label: 'Add chore', onPress: () => navigation.navigate('ChoreEditor') };
  return (
    <TodayCard
      title="Chores"
      icon="checkmark-circle"
      accent={colours.chores}
      onOpen={() => navigation.navigate('Chores')}
      addAction={addAction}
    >
      {occurrences.length === 0 && <AppText isQuiet>No chores today</AppText>}
      {occurrences.map((occurrence) => (
        <TickRow
          key={occurrence.chore.id}
          label={occurrence.chore.title}
          accent={colours.chores}
          isChecked={occurrence.completion !== null}
          onToggle={() => toggleChore(replica, occurrence)}
        >
          <AppText>{occurrence.chore.title}</AppText>
        </TickRow>
      ))}
    </TodayCard>
  );
}
