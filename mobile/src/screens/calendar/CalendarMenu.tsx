import type { IsoDate } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { colours } from '../../theme';

interface CalendarMenuProps {
  selectedDate: IsoDate;
  onClose: () => void;
}

export function CalendarMenu({ selectedDate, onClose }: CalendarMenuProps): ReactElement {
  const navigation = useNavigation();
  const items: { label: string; icon: IconName; openScreen: () => void }[] = [
    {
      label: 'Print the week',
      icon: 'print-outline',
      openScreen: () => navigation.navigate('PrintWeek', { date: selectedDate }),
    },
    {
      label: 'Import, subscribe or export',
      icon: 'swap-vertical-outline',
      openScreen: () => navigation.navigate('CalendarExchange'),
    },
    {
      label: 'Week and clock',
      icon: 'time-outline',
      openScreen: () => navigation.navigate('DisplaySettings'),
    },
  ];
  return (
    <Sheet title="Calendar options" onClose={onClose}>
      <ScrollView>
        <FormGroup>
          {items.map(({ label, icon, openScreen }) => (
            <ActionRow
              key={label}
              label={label}
              leading={<Icon name={icon} colour={colours.primary} />}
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
