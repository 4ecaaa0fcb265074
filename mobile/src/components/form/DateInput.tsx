import type { IsoDate } from '@fridgeside/shared/records';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { convertToDeviceDate, formatNearDate } from '../../lib/dateFormats';
import { DateSheet } from '../month/DateSheet';
import { ValueButton } from './ValueButton';

export interface DateInputProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Android's picker takes the app's week start. The one of iOS cannot, so iOS gets the app's own month. */
export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const { firstWeekday } = useDisplaySettings();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setIsSheetOpen(true);
    DateTimePickerAndroid.open({
      value: convertToDeviceDate(value),
      firstDayOfWeek: firstWeekday as 0,
      onValueChange: (_event, date) => onChange(format(date, 'yyyy-MM-dd')),
    });
  }

  return (
    <>
      <ValueButton label={label} text={formatNearDate(value, today)} onPress={showPicker} />
      {isSheetOpen && (
        <DateSheet title={label} value={value} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
