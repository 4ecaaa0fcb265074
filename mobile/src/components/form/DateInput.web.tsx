import { isSupportedDate } from '@fridgeside/shared/dates/days';
import { useState, type CSSProperties, type ReactElement, type SyntheticEvent } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { formatNearDate } from '../../lib/dateFormats';
import { colours, radii, spacing, typography } from '../../theme';
import { AppText } from '../AppText';
import { DateSheet } from '../month/DateSheet';
import type { DateInputProps } from './DateInput';
import { rowStyles } from './rowStyles';

/**
 * A keyboard types into the browser's date field. A tap, Space or Return opens the app's own month,
 * because the browser's picker ignores the app's week start.
 */
export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const today = useToday();
  // Set while the field has the focus, during which the browser also reports incomplete dates.
  const [draft, setDraft] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleChange(text: string): void {
    setDraft(text);
    if (isSupportedDate(text)) onChange(text);
  }

  function showSheet(event: SyntheticEvent): void {
    event.preventDefault();
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={[rowStyles.valueBox, draft !== null && styles.focusedBox]}>
      <style href="date-input" precedence="default">
        {'input::-webkit-calendar-picker-indicator { display: none; }'}
      </style>
      <AppText variant="field" aria-hidden>
        {formatNearDate(value, today)}
      </AppText>
      <input
        type="date"
        aria-label={label}
        value={draft ?? value}
        max="9998-12-31"
        onChange={(event) => handleChange(event.target.value)}
        onFocus={() => setDraft(value)}
        onBlur={() => setDraft(null)}
        // Safari opens its picker when a tap gives the field the focus.
        onMouseDown={(event) => event.preventDefault()}
        onClick={showSheet}
        onKeyDown={(event) => [' ', 'Enter'].includes(event.key) && showSheet(event)}
        style={{ ...inputStyle, opacity: draft === null ? 0 : 1 }}
      />
      {isSheetOpen && (
        <DateSheet title={label} value={value} onSelect={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ focusedBox: { minWidth: 116 } });

const inputStyle: CSSProperties = {
  ...typography.field,
  position: 'absolute',
  top: 0,
  left: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${spacing.sm}px`,
  border: 'none',
  borderRadius: radii.segment,
  color: colours.text,
  backgroundColor: colours.border,
  cursor: 'pointer',
};
