import type { Member } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { useAppServices } from '../../appContext';
import { useActiveMembers, useHousehold } from '../../hooks/useHousehold';
import { deleteHousehold, leaveHousehold, updateHousehold } from '../../store/actions/householdActions';
import type { SessionManager } from '../../store/sessionManager';
import { requestChoice } from '../dialogs';
import { FormGroup } from '../form/FormGroup';
import { RequestRow } from '../form/RequestRow';
import type { IconName } from '../Icon';
import { showToast } from '../toasts';
import { DeleteAccountRow } from './accountRows';

export async function transferOwnership(
  manager: SessionManager,
  { id, userId, name }: Member,
): Promise<void> {
  if (userId === null) throw new Error(`Member ${id} has no account and cannot be the owner`);
  await updateHousehold(manager, { ownerId: userId });
  showToast(`${name} is now the owner`);
}

export function useIsSoleAdult(): boolean {
  return useActiveMembers().filter(({ role }) => role !== 'child').length === 1;
}

/** Stands in for an action that the owner can take only after transferring ownership. */
function TransferFirstRow(props: { icon: IconName; label: string; detail?: string }): ReactElement {
  const { sessionManager } = useAppServices();
  const candidates = useActiveMembers().filter(({ role }) => role === 'adult');

  async function chooseNewOwner(): Promise<void> {
    const newOwner = await requestChoice({
      title: 'Hand over first',
      message: 'The household needs an owner, who manages members, settings and the kiosk. Who takes over?',
      choices: candidates.map((member) => ({ value: member, label: `Make ${member.name} the owner` })),
    });
    if (newOwner) await transferOwnership(sessionManager, newOwner);
  }

  return <RequestRow {...props} isDestructive sendRequest={chooseNewOwner} />;
}

interface DepartureRowProps {
  ownMember: Member;
  /** Runs after the confirmation. If it rejects, the user stays in the household. */
  checkPrecondition?: () => Promise<unknown>;
}

/** Ends the user's membership: an adult leaves, a sole adult deletes, and any other owner transfers first. */
export function DepartureRow({ ownMember, checkPrecondition }: DepartureRowProps): ReactElement {
  const { sessionManager } = useAppServices();
  const { name } = useHousehold();
  const isSoleAdult = useIsSoleAdult();
  const isOwner = ownMember.role === 'owner';

  async function endMembership(): Promise<void> {
    await checkPrecondition?.();
    await (isOwner ? deleteHousehold(sessionManager) : leaveHousehold(sessionManager, ownMember.id));
  }

  if (!isOwner) {
    return (
      <RequestRow
        icon="exit-outline"
        label="Leave household"
        detail={name}
        isDestructive
        confirmation={{
          title: `Leave ${name}?`,
          message:
            'Your open chores become Unassigned and you are taken off events. Your private events are erased unless you rejoin within 30 days, with a new invite.',
          confirmLabel: 'Leave',
        }}
        sendRequest={endMembership}
      />
    );
  }
  if (!isSoleAdult) return <TransferFirstRow icon="exit-outline" label="Leave household" detail={name} />;
  return (
    <RequestRow
      icon="close-circle-outline"
      label="Delete household"
      detail={name}
      isDestructive
      confirmation={{
        title: `Delete ${name}?`,
        message:
          'Its members, events, chores, meals, groceries and address book are erased, and its kiosks stop. This cannot be undone.',
        confirmLabel: 'Delete household',
      }}
      sendRequest={endMembership}
    />
  );
}

export function DepartureGroup({ ownMember }: { ownMember: Member }): ReactElement {
  const { name } = useHousehold();
  const isSoleAdult = useIsSoleAdult();
  const isOwner = ownMember.role === 'owner';
  const householdEffect = isOwner
    ? `Your household, ${name}, is deleted with everything in it.`
    : 'What you added for the family stays with them.';
  return (
    <FormGroup>
      <DepartureRow ownMember={ownMember} />
      {isOwner && !isSoleAdult ? (
        <TransferFirstRow icon="trash-outline" label="Delete account" />
      ) : (
        <DeleteAccountRow householdEffect={householdEffect} />
      )}
    </FormGroup>
  );
}
