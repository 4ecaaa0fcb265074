import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { useHouseholdData } from '../../hooks/useHousehold';
import { colours } from '../../theme';
import { TodayCard } from './TodayCard';

export function DinnerCard({ today }: { today: IsoDate }): ReactElement {
  const navigation = useNavigation();
  const dinner = useHouseholdData((data) => data.meals.get(today)?.dinner);
  return (
    <TodayCard
      title="Meals"
      icon="restaurant"
      accent={colours.food}
      onOpen={() => navigation.navigate('Meals')}
    >
      <AppText isQuiet={!dinner}>{dinner || 'Dinner not planned — add it'}</AppText>
    </TodayCard>
  );
}
