import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { useDayPlans } from '../../hooks/useDayPlans';
import { colours } from '../../theme';
import { TodayCard } from './TodayCard';

export function EventsCard({ today }: { today: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const occurrences = useDayPlans(today, today)[0]?.occurrences ?? [];
  const addAction = {
    label: 'Add event',
    onPress: () => navigation.navigate('EventEditor', { date: today }),
  };
  return (
    <TodayCard
      title="Calendar"
      icon="calendar"
      accent={colours.primary}
      onOpen={() => navigation.navigate('Calendar')}
      addAction={addAction}
    >
      {occurrences.length === 0 && <AppText isQuiet>Nothing scheduled</AppText>}
      {occurrences.map(({ event, seriesDay }) => (
        <AppText key={`${event.id}:${seriesDay}`}>{event.title}</AppText>
      ))}
    </TodayCard>
  );
}
