import type { Member } from '@fridgeside/shared/records';
import type { MemberContent } from '@fridgeside/shared/schemas/households';
import { useEffect, useState, type ReactElement } from 'react';
import { useAppServices } from '../../appContext';
import { transferOwnership } from '../../components/account/departureRows';
import { FormGroup } from '../../components/form/FormGroup';
import { RequestRow } from '../../components/form/RequestRow';
import { showToast } from '../../components/toasts';
import { useHouseholdData, useOwnMember, useReplica } from '../../hooks/useHousehold';
import { canEditMember } from '../../lib/members';
import type { ScreenProps } from '../../navigation/types';
import { removeMember } from '../../store/actions/householdActions';
import { updateRecord } from '../../store/actions/recordActions';
import { pickChangedFields } from '../../store/changedFields';
import { MemberForm } from './MemberForm';

function describeRemoval({ name, role }: Member): string {
  const effectsText = `${name}’s open chores become Unassigned, and ${name} is taken off events.`;
  if (role === 'child') return `${effectsText} This cannot be undone.`;
  return `${effectsText} They lose access at once, and their private events are erased unless they rejoin within 30 days.`;
}

function OwnerActions({ member }: { member: Member }): ReactElement {
  const { sessionManager } = useAppServices();

  async function sendRemoval(): Promise<void> {
    await removeMember(sessionManager, member.id);
    showToast(`${member.name} was removed`);
  }

  return (
    <FormGroup>
      {member.role === 'adult' && (
        <RequestRow
          icon="key-outline"
          label="Make owner"
          confirmation={{
            title: `Make ${member.name} the owner?`,
            message: `${member.name} will manage members, settings and the kiosk. You stay as an adult, and only ${member.name} can hand it back.`,
            confirmLabel: 'Hand over',
          }}
          sendRequest={() => transferOwnership(sessionManager, member)}
        />
      )}
      <RequestRow
        icon="person-remove-outline"
        label="Remove from household"
        isDestructive
        confirmation={{
          title: `Remove ${member.name}?`,
          message: describeRemoval(member),
          confirmLabel: 'Remove',
        }}
        sendRequest={sendRemoval}
      />
    </FormGroup>
  );
}

function MemberEditor({ member, isSelf }: { member: Member; isSelf: boolean }): ReactElement {
  const replica = useReplica();
  const [initialValues] = useState({ name: member.name, colour: member.colour });

  function saveChanges(content: MemberContent): void {
    const changes = pickChangedFields(initialValues, content);
    updateRecord(replica, 'members', member.id, changes);
  }

  return (
    <MemberForm initialValues={initialValues} onSave={saveChanges}>
      {!isSelf && <OwnerActions member={member} />}
    </MemberForm>
  );
}

/** Returns to Household when the member is removed, or is not the user's to edit. */
export function MemberEditorScreen({ navigation, route }: ScreenProps<'MemberEditor'>): ReactElement | null {
  const member = useHouseholdData((data) => data.members.get(route.params.id));
  const ownMember = useOwnMember();
  const isEditable = member !== undefined && ownMember !== undefined && canEditMember(ownMember, member);

  useEffect(() => {
    if (!isEditable) navigation.popTo('Household');
  }, [isEditable, navigation]);

  return isEditable ? (
    <MemberEditor key={member.id} member={member} isSelf={member.id === ownMember.id} />
  ) : null;
}
