import { buildTiming } from '@fridgeside/shared/calendar/repeatFields';
import type { HouseholdEvent } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FormGroup } from '../../../components/form/FormGroup';
import { MembersRow } from '../../../components/form/MembersRow';
import { VisibilityRow } from '../../../components/form/VisibilityRow';
import type { EditorValues } from '../../../events/editorValues';
import { useActiveMembers, useHousehold, useReplica } from '../../../hooks/useHousehold';
import { ConflictNote } from './ConflictNote';

const VISIBILITY_NOTES = {
  family: 'Everyone at home sees it, on the wall too.',
  private: 'Only you see it. It never shows on the wall.',
};

interface MembersGroupProps {
  control: Control<EditorValues>;
  /** Undefined for a new event. */
  event: HouseholdEvent | undefined;
}

/** Who takes part in the event, and who sees it. */
export function MembersGroup({ control, event }: MembersGroupProps): ReactElement {
  const household = useHousehold();
  const { userId } = useReplica().scope;
  const creator = useActiveMembers().find((member) => member.userId === event?.createdBy);
  const { field: memberIds } = useController({ control, name: 'details.memberIds' });
  const { field: visibility } = useController({ control, name: 'details.visibility' });
  const [times, repeat, timeZone] = useWatch({ control, name: ['times', 'repeat', 'timeZone'] });
  const isCreator = !event || event.createdBy === userId;
  const lockedNote = `Only ${creator?.name ?? 'the person who added it'} can change who sees it.`;

  return (
    <FormGroup footer={isCreator ? VISIBILITY_NOTES[visibility.value] : lockedNote}>
      <View>
        <MembersRow label="Members" memberIds={memberIds.value} onChange={memberIds.onChange} />
        <ConflictNote
          timing={buildTiming({ times, repeat, timeZone }, household.timeZone)}
          memberIds={memberIds.value}
          eventId={event?.id}
        />
      </View>
      <VisibilityRow value={visibility.value} onChange={isCreator ? visibility.onChange : undefined} />
    </FormGroup>
  );
}
