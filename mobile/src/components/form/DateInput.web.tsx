import { isValidDate } from '@fridgeside/shared/dates/days';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { colours, radii, sizes, spacing, typography } from '../../theme';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  // Holds the incomplete values that the browser reports while a date is being typed.
  const [draft, setDraft] = useState<string | null>(null);

  function handleChange(text: string): void {
    setDraft(isValidDate(text) ? null : text);
    if (isValidDate(text)) onChange(text);
  }

  return (
    <input
      type="date"
      aria-label={label}
      value={draft ?? value}
      max="9998-12-31"
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setDraft(null)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  ...typography.field,
  height: sizes.target,
  padding: `0 ${spacing.sm}px`,
  border: 'none',
  borderRadius: radii.segment,
  color: colours.text,
  backgroundColor: colours.border,
};
