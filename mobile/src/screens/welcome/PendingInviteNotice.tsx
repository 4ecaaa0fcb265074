import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { useSessionState } from '../../hooks/useSession';
import { buildAppInviteLink } from '../../lib/inviteLinks';
import { NoticeCard } from './NoticeCard';
import { OtherServerNotice } from './OtherServerNotice';

/** Tells a signed-out user that their invite is waiting. */
export function PendingInviteNotice(): ReactElement | null {
  const invite = useStore(useAppServices().pendingInvite.store, (state) => state.invite);
  const serverUrl = useSessionState((state) => state.session.serverUrl);
  if (!invite) return null;
  if (invite.serverUrl !== serverUrl) return <OtherServerNotice invite={invite} />;
  return (
    <NoticeCard icon="mail-open" message="You have an invite to a household. Enter your email to join it.">
      {/* A phone's own camera opens the link in its browser, even when the app is installed. */}
      {Platform.OS === 'web' && (
        <Button
          label="Have the app? Open it there"
          variant="outlined"
          onPress={() => void openURL(buildAppInviteLink(invite))}
        />
      )}
    </NoticeCard>
  );
}
