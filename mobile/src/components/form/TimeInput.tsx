import type { ClockTime } from '@fridgeside/shared/dates/zones';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { convertToDeviceDate, formatClockTime } from '../../lib/dateFormats';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ValueButton } from './ValueButton';

// Pickers work on a Date. No zone changed its clocks on this day, so every time exists on it.
const PICKER_DATE = '2025-01-15';

export interface TimeInputProps {
  label: string;
  value: ClockTime;
  onChange: (time: ClockTime) => void;
  /** Reports whether the typed text is a time. A phone's picker holds nothing else, so only a browser calls it. */
  onValidityChange: (isValid: boolean) => void;
}

export function TimeInput({ label, value, onChange }: TimeInputProps): ReactElement {
  const { uses24HourClock } = useDisplaySettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const pickerProps = {
    mode: 'time' as const,
    value: convertToDeviceDate(PICKER_DATE, value),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'HH:mm')),
  };

  function showPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ValueButton label={label} text={formatClockTime(value, uses24HourClock)} onPress={showPicker} />
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet}>
          {/* iOS takes the hour cycle from the locale, which only its spinner honours reliably. */}
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            locale={uses24HourClock ? 'en-GB' : 'en-US'}
            themeVariant="dark"
            style={styles.picker}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
