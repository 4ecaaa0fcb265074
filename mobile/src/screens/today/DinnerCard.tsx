import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DinnerField } from '../../components/dinner/DinnerField';
import { colours, spacing } from '../../theme';
import { TodayCard } from './TodayCard';

export function DinnerCard({ today }: { today: IsoDate }): ReactElement {
  const navigation = useNavigation();
  return (
    <TodayCard
      title="Meals"
      summary="Tonight"
      icon="restaurant"
      accent={colours.food}
      onOpen={() => navigation.navigate('Meals')}
    >
      <View style={styles.field}>
        <DinnerField
          key={today}
          date={today}
          label="Dinner tonight"
          emptyText="Dinner not planned — add it"
        />
      </View>
    </TodayCard>
  );
}

// Aligns the field's text, not its padding, with the card's heading.
const styles = StyleSheet.create({ field: { marginHorizontal: -spacing.sm } });
