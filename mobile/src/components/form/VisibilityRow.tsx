import type { Visibility } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { ActionRow } from './ActionRow';
import { PillsRow } from './PillsRow';

const LABEL = 'Visibility';
const OPTIONS = [
  { value: 'family', label: 'Family' },
  { value: 'private', label: 'Private' },
] as const;

interface VisibilityRowProps {
  /** Null while nothing is chosen. */
  value: Visibility | null;
  /** Without it, the row only displays. */
  onChange?: (visibility: Visibility) => void;
}

export function VisibilityRow({ value, onChange }: VisibilityRowProps): ReactElement {
  if (onChange) return <PillsRow label={LABEL} options={OPTIONS} value={value} onChange={onChange} />;
  return <ActionRow label={LABEL} value={OPTIONS.find((option) => option.value === value)?.label} />;
}
