import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useHouseholdData } from '../../hooks/useHousehold';
import { formatCount } from '../../lib/plurals';
import { colours } from '../../theme';
import { TodayCard } from './TodayCard';

export function GroceriesCard(): ReactElement {
  const navigation = useNavigation();
  const openCount = useHouseholdData(
    (data) => [...data.groceries.values()].filter((item) => !item.checked).length,
  );
  return (
    <TodayCard
      title="Groceries"
      summary={formatCount(openCount, 'item')}
      icon="cart"
      accent={colours.food}
      onOpen={() => navigation.navigate('Groceries')}
      addAction={{
        label: 'Add grocery item',
        onPress: () => navigation.navigate('Groceries', { focus: 'quickAdd' }),
      }}
    />
  );
}
