import { buildTiming } from '@fridgeside/shared/calendar/repeatFields';
import type { HouseholdEvent } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ActionRow } from '../../../components/form/ActionRow';
import { FormGroup } from '../../../components/form/FormGroup';
import { InputsRow } from '../../../components/form/InputsRow';
import { MembersRow } from '../../../components/form/MembersRow';
import { rowStyles } from '../../../components/form/rowStyles';
import { Pill } from '../../../components/Pill';
import { useActiveMembers, useHousehold, useReplica } from '../../../hooks/useHousehold';
import { BusyNote } from './BusyNote';
import type { EditorValues } from './editorValues';

const VISIBILITY_CHOICES = [
  { value: 'family', label: 'Family', explanation: 'Everyone at home sees it, on the wall too.' },
  { value: 'private', label: 'Private', explanation: 'Only you see it. It never shows on the wall.' },
];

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
  const choice = VISIBILITY_CHOICES.find(({ value }) => value === visibility.value);
  const lockedNote = `Only ${creator?.name ?? 'the person who added it'} can change who sees it.`;

  return (
    <FormGroup footer={isCreator ? choice?.explanation : lockedNote}>
      <View>
        <MembersRow label="Members" memberIds={memberIds.value} onChange={memberIds.onChange} />
        <BusyNote
          timing={buildTiming({ times, repeat, timeZone }, household.timeZone)}
          memberIds={memberIds.value}
          eventId={event?.id}
        />
      </View>
      {isCreator ? (
        <InputsRow label="Visibility">
          <View role="radiogroup" aria-label="Visibility" style={rowStyles.wrappingContent}>
            {VISIBILITY_CHOICES.map(({ value, label }) => (
              <Pill
                key={value}
                role="radio"
                label={label}
                isSelected={value === visibility.value}
                onPress={() => visibility.onChange(value)}
              />
            ))}
          </View>
        </InputsRow>
      ) : (
        <ActionRow label="Visibility" value={choice?.label} />
      )}
    </FormGroup>
  );
}
