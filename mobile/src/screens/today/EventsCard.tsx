import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ObservanceRow } from '../../components/ObservanceRow';
import { OccurrenceRow } from '../../components/OccurrenceRow';
import { useDayPlans } from '../../hooks/useDayPlans';
import { getOccurrenceKey } from '../../lib/occurrenceText';
import { formatCount } from '../../lib/plurals';
import { colours, spacing } from '../../theme';
import { TodayCard } from './TodayCard';

// The card is not virtualized, so a longer day continues in Calendar.
const MAX_ROW_COUNT = 20;

export function EventsCard({ today }: { today: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const { occurrences = [], observances = [] } = useDayPlans(today, today)[0] ?? {};
  const openCalendar = (): void => navigation.navigate('Calendar');
  const addAction = {
    label: 'Add event',
    onPress: () => navigation.navigate('EventEditor', { date: today }),
  };
  return (
    <TodayCard
      title="Calendar"
      icon="calendar"
      accent={colours.primary}
      onOpen={openCalendar}
      addAction={addAction}
    >
      {observances.map((observance, index) => (
        <ObservanceRow key={index} observance={observance} />
      ))}
      {occurrences.length === 0 && (
        <AppText isSecondary style={styles.emptyText}>
          Nothing scheduled
        </AppText>
      )}
      {occurrences.slice(0, MAX_ROW_COUNT).map((occurrence) => (
        <OccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} date={today} />
      ))}
      {occurrences.length > MAX_ROW_COUNT && (
        <Button
          variant="text"
          label={`See all ${formatCount(occurrences.length, 'event')}`}
          onPress={openCalendar}
        />
      )}
    </TodayCard>
  );
}

const styles = StyleSheet.create({ emptyText: { paddingBottom: spacing.sm } });
