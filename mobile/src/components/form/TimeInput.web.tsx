import { padTwoDigits } from '@fridgeside/shared/dates/days';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { formatClockTime } from '../../lib/dateFormats';
import { parseTypedTime, type DayPeriod } from '../../lib/typedTime';
import { colours, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextBox } from '../TextBox';
import { Touchable } from '../Touchable';
import type { TimeInputProps } from './TimeInput';

interface TimeDraft {
  text: string;
  isValid: boolean;
  /** The period when typing began. A half-typed time must not change it for the rest. */
  period: DayPeriod;
}

/** A text field, because the browser's time field follows the system's clock setting and not the app's. */
export function TimeInput({ label, value, onChange, onValidityChange }: TimeInputProps): ReactElement {
  const { uses24HourClock } = useDisplaySettings();
  const [draft, setDraft] = useState<TimeDraft | null>(null);
  const hour = Number(value.slice(0, 2));
  const valuePeriod = hour < 12 ? 'AM' : 'PM';

  function handleChangeText(text: string): void {
    const period = draft?.period ?? valuePeriod;
    const time = parseTypedTime(text, uses24HourClock ? null : period);
    setDraft({ text, period, isValid: time !== null });
    onValidityChange(time !== null);
    if (time !== null) onChange(time);
  }

  function togglePeriod(): void {
    setDraft(null);
    onValidityChange(true);
    onChange(`${padTwoDigits((hour + 12) % 24)}${value.slice(2)}`);
  }

  return (
    <View style={styles.box}>
      <TextBox
        isBorderless
        selectTextOnFocus
        label={label}
        inputMode="decimal"
        autoComplete="off"
        aria-invalid={draft?.isValid === false}
        value={draft?.text ?? formatClockTime(value, uses24HourClock).replace(/ [AP]M$/, '')}
        onChangeText={handleChangeText}
        onBlur={() => draft?.isValid && setDraft(null)}
        style={styles.input}
      />
      {!uses24HourClock && (
        <Touchable
          aria-label={`${label} is ${valuePeriod}. Switch to ${hour < 12 ? 'PM' : 'AM'}`}
          onPress={togglePeriod}
          style={styles.period}
        >
          <AppText variant="row" colour={colours.primary}>
            {valuePeriod}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', borderRadius: radii.segment, backgroundColor: colours.border },
  // In em, so that the field grows with the browser's text size.
  input: { width: '3.5em' as DimensionValue, paddingHorizontal: spacing.xs, textAlign: 'center' },
  period: {
    minWidth: sizes.target,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: colours.surface,
  },
});
