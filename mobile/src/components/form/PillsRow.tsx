import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getArrowKeyProps } from '../../lib/arrowKeys';
import { Pill } from '../Pill';
import { InputsRow } from './InputsRow';
import { rowStyles } from './rowStyles';

interface PillsRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null while nothing is chosen. */
  value: Value | null;
  accent?: string;
  onChange: (value: Value) => void;
}

/** One of two or three short options, all in view. */
export function PillsRow<Value>({
  label,
  options,
  value,
  accent,
  onChange,
}: PillsRowProps<Value>): ReactElement {
  return (
    <InputsRow label={label}>
      <View role="radiogroup" aria-label={label} {...getArrowKeyProps()} style={rowStyles.wrappingContent}>
        {options.map((option) => (
          <Pill
            key={option.label}
            role="radio"
            label={option.label}
            accent={accent}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </InputsRow>
  );
}
