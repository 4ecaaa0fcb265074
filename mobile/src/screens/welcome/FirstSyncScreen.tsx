import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { EmptyNotice } from '../../components/EmptyNotice';
import { LoadingNotice } from '../../components/LoadingNotice';
import { Page } from '../../components/Page';
import { useOpenHousehold } from '../../hooks/useHousehold';
import { signOut } from '../../store/sessionActions';
import { colours } from '../../theme';

/** Shown until a device has its first snapshot of the household. */
export function FirstSyncScreen(): ReactElement {
  const { sessionManager } = useAppServices();
  const { replica, sync } = useOpenHousehold();
  const isOffline = useStore(sync.status, (status) => status.isOffline);
  if (!isOffline) return <LoadingNotice />;
  const canSignOut = replica.scope.userId !== null && replica.countUnsentWrites() === 0;
  return (
    <Page>
      <EmptyNotice
        icon="cloud-offline-outline"
        accent={colours.warning}
        title="Cannot reach the server"
        detail="This device needs a connection once. After that, Fridgeside works without one."
        action={{ label: 'Try again', onPress: () => sync.resume() }}
      />
      {canSignOut && <Button label="Sign out" variant="text" onPress={() => void signOut(sessionManager)} />}
    </Page>
  );
}
