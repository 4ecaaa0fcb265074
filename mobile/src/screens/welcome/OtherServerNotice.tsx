import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { getErrorMessage, UnreachableError } from '../../api/errors';
import { useAppServices } from '../../appContext';
import { confirmSignOut } from '../../components/account/accountRows';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/form/ErrorText';
import { useUser } from '../../hooks/useSession';
import { buildWebInviteLink, type InviteReference } from '../../lib/inviteLinks';
import { findRespondingServer, getServerHost } from '../../lib/serverAddress';
import { signOut } from '../../store/actions/sessionActions';
import { colours } from '../../theme';
import { NoticeCard } from './NoticeCard';

/** For an invite from another server than the session's. That server gets no request until the user agrees. */
export function OtherServerNotice({ invite }: { invite: InviteReference }): ReactElement {
  const { adapters, sessionManager, pendingInvite } = useAppServices();
  const user = useUser();
  const host = getServerHost(invite.serverUrl);

  async function switchServer(): Promise<void> {
    if (!(await findRespondingServer([invite.serverUrl], adapters.connectBackend))) {
      throw new UnreachableError('network');
    }
    if (!user || (await confirmSignOut(sessionManager))) await signOut(sessionManager, invite.serverUrl);
  }

  async function openOtherWebApp(): Promise<void> {
    // clear() would close this screen, and that step back in history would cancel the page change.
    await pendingInvite.removeFromStorage();
    await openURL(buildWebInviteLink(invite));
  }

  const request = useMutation({ mutationFn: adapters.canChangeServer ? switchServer : openOtherWebApp });
  return (
    <NoticeCard
      icon="warning"
      accent={colours.warning}
      message={`This invite is from another server, ${host}. You would sign in there with your email, so continue only if you trust who sent it.`}
    >
      <ErrorText message={request.error && getErrorMessage(request.error)} />
      <Button label={`Continue to ${host}`} isBusy={request.isPending} onPress={request.mutate} />
      <Button label="Ignore invite" variant="text" onPress={() => pendingInvite.clear()} />
    </NoticeCard>
  );
}
