import type { ReactElement } from 'react';
import { useAppServices } from '../../appContext';
import { useUser } from '../../hooks/useSession';
import { formatCount } from '../../lib/plurals';
import { deleteAccount } from '../../store/actions/householdActions';
import { signOut } from '../../store/actions/sessionActions';
import type { SessionManager } from '../../store/sessionManager';
import { confirmAction } from '../dialogs';
import { ActionRow } from '../form/ActionRow';
import { RequestRow } from '../form/RequestRow';

/** Asks before a sign-out, and warns of the unsent writes that it would discard. */
export function confirmSignOut(manager: SessionManager): Promise<boolean> {
  const replica = manager.store.getState().household?.replica;
  // Displaced writes, which the server lost in a restore, also exist only on this device.
  const unsentCount = replica
    ? replica.countUnsentWrites() + replica.store.getState().displacedWrites.length
    : 0;
  if (unsentCount === 0) {
    return confirmAction({
      title: 'Sign out?',
      message: 'Everything is saved. You can sign in again with a code from your email.',
      confirmLabel: 'Sign out',
    });
  }
  return confirmAction({
    title: `Sign out and lose ${formatCount(unsentCount, 'unsent change')}?`,
    message: 'Unsent changes are only on this device. To keep them, stay signed in until they have synced.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  });
}

export function SignOutRow(): ReactElement {
  const { sessionManager } = useAppServices();
  const user = useUser();

  async function handlePress(): Promise<void> {
    if (await confirmSignOut(sessionManager)) await signOut(sessionManager);
  }

  return (
    <ActionRow
      label="Sign out"
      detail={user?.email}
      icon="log-out-outline"
      trailingIcon={null}
      onPress={() => void handlePress()}
    />
  );
}

/** `householdEffect` is a sentence that says what happens to the user's household. */
export function DeleteAccountRow({ householdEffect }: { householdEffect?: string }): ReactElement {
  const { sessionManager } = useAppServices();
  const sentences = [
    'Your email address, name and private events are erased, and all your devices are signed out.',
    householdEffect,
    'This cannot be undone.',
  ];
  return (
    <RequestRow
      icon="trash-outline"
      label="Delete account"
      isDestructive
      confirmation={{
        title: 'Delete your account?',
        message: sentences.filter(Boolean).join(' '),
        confirmLabel: 'Delete account',
      }}
      sendRequest={() => deleteAccount(sessionManager)}
    />
  );
}
