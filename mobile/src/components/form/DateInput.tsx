import type { IsoDate } from '@fridgeside/shared/records';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { convertToDeviceDate, formatDate } from '../../lib/dateFormats';
import { Pill } from '../Pill';

export interface DateInputProps {
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const { firstWeekday } = useDisplaySettings();
  const text = formatDate(value, 'shortWithYear');
  const pickerProps = {
    value: convertToDeviceDate(value),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'yyyy-MM-dd')),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...pickerProps} accessibilityLabel={label} themeVariant="dark" />;
  const openPicker = (): void =>
    DateTimePickerAndroid.open({ ...pickerProps, firstDayOfWeek: firstWeekday as 0 });
  return <Pill label={text} accessibilityLabel={`${label}, ${text}`} onPress={openPicker} />;
}
