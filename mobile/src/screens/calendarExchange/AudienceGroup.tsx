import type { Visibility } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/form/ActionRow';
import { ChoicesRow } from '../../components/form/ChoicesRow';
import { FormGroup } from '../../components/form/FormGroup';
import { MembersRow } from '../../components/form/MembersRow';
import { Pill } from '../../components/Pill';

const VISIBILITY_TEXTS = {
  family: { label: 'Family', footer: 'Everyone sees these events, and they show on the wall.' },
  private: { label: 'Private', footer: 'Only you see these events. They never show on the wall.' },
  unset: { label: '', footer: 'Choose who sees these events to continue.' },
};

interface AudienceGroupProps {
  memberIds: { value: string[]; onChange: (memberIds: string[]) => void };
  /** A null value is not chosen yet. */
  visibility: { value: Visibility | null; onChange: (visibility: Visibility) => void };
  canChangeVisibility?: boolean;
}

/** Asks whom a calendar's events involve and who sees them. */
export function AudienceGroup({
  memberIds,
  visibility,
  canChangeVisibility = true,
}: AudienceGroupProps): ReactElement {
  const { label, footer } = VISIBILITY_TEXTS[visibility.value ?? 'unset'];
  return (
    <FormGroup footer={footer}>
      <MembersRow label="Who is it for?" memberIds={memberIds.value} onChange={memberIds.onChange} />
      {canChangeVisibility ? (
        <ChoicesRow label="Who sees it?" role="radiogroup">
          {(['family', 'private'] as const).map((choice) => (
            <Pill
              key={choice}
              role="radio"
              label={VISIBILITY_TEXTS[choice].label}
              isSelected={visibility.value === choice}
              onPress={() => visibility.onChange(choice)}
            />
          ))}
        </ChoicesRow>
      ) : (
        <ActionRow label="Who sees it?" value={label} />
      )}
    </FormGroup>
  );
}
