import { useState, type ReactElement } from 'react';
import type { IconName } from '../Icon';
import { ActionRow } from './ActionRow';
import { OptionSheet, type Option } from './OptionSheet';

interface OptionRowProps<Value> {
  label: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionRow<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ActionRow
        label={label}
        icon={icon}
        value={selectedLabel}
        trailingIcon="chevron-expand"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
