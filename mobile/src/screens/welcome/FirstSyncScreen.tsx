import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { LoadingNotice } from '../../components/notices/LoadingNotice';
import { RetryNotice } from '../../components/notices/RetryNotice';
import { Page } from '../../components/Page';
import { useOpenHousehold } from '../../hooks/useHousehold';
import { signOut } from '../../store/actions/sessionActions';

/** Shown until a device has its first snapshot of the household. */
export function FirstSyncScreen(): ReactElement {
  const { sessionManager } = useAppServices();
  const { replica, sync } = useOpenHousehold();
  const isOffline = useStore(sync.status, (status) => status.isOffline);
  if (!isOffline) return <LoadingNotice />;
  const canSignOut = replica.scope.userId !== null && replica.countUnsentWrites() === 0;
  return (
    <Page>
      <RetryNotice
        title="Cannot reach the server"
        detail="This device needs a connection once. After that, Fridgeside works without one."
        onRetry={() => sync.resume()}
      />
      {canSignOut && <Button label="Sign out" variant="text" onPress={() => void signOut(sessionManager)} />}
    </Page>
  );
}
