import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';

interface CalendarMenuProps {
  selectedDate: IsoDate;
  onClose: () => void;
}

export function CalendarMenu({ selectedDate, onClose }: CalendarMenuProps): ReactElement {
  const navigation = useNavigation();
  const items: { label: string; detail?: string; icon: IconName; openScreen: () => void }[] = [
    {
      label: 'Print the Week',
      icon: 'print-outline',
      openScreen: () => navigation.navigate('PrintWeek', { date: selectedDate }),
    },
    {
      label: 'Other Calendars',
      detail: 'Import, subscribe or share',
      icon: 'swap-horizontal-outline',
      openScreen: () => navigation.navigate('CalendarExchange'),
    },
    {
      label: 'Week and Clock',
      icon: 'time-outline',
      openScreen: () => navigation.navigate('DisplaySettings'),
    },
  ];
  return (
    <Sheet title="Calendar options" onClose={onClose}>
      <ScrollView>
        <FormGroup>
          {items.map(({ openScreen, ...item }) => (
            <ActionRow
              key={item.label}
              {...item}
              onPress={() => {
                onClose();
                openScreen();
              }}
            />
          ))}
        </FormGroup>
      </ScrollView>
    </Sheet>
  );
}
