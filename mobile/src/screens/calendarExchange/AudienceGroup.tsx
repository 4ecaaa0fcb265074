import type { Visibility } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { FormGroup } from '../../components/form/FormGroup';
import { MembersRow } from '../../components/form/MembersRow';
import { VisibilityRow } from '../../components/form/VisibilityRow';

const VISIBILITY_NOTES = {
  family: 'Everyone at home sees these events, on the wall too.',
  private: 'Only you see these events. They never show on the wall.',
  unset: 'Choose who sees these events to continue.',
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
  return (
    <FormGroup footer={VISIBILITY_NOTES[visibility.value ?? 'unset']}>
      <MembersRow label="Members" memberIds={memberIds.value} onChange={memberIds.onChange} />
      <VisibilityRow
        value={visibility.value}
        onChange={canChangeVisibility ? visibility.onChange : undefined}
      />
    </FormGroup>
  );
}
