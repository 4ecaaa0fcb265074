import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../components/EmptyNotice';

export function MissingEventNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyNotice
      icon="calendar-clear-outline"
      title="This event is no longer on the calendar"
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
