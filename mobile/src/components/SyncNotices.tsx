import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useOpenHousehold } from '../hooks/useHousehold';
import { formatCount } from '../lib/plurals';
import type { Replica } from '../store/replica';
import { colours } from '../theme';
import { confirmAction, requestChoice } from './dialogs';
import { StatusStrip } from './StatusStrip';

const MAX_LISTED_LINES = 30;

function joinLines(lines: string[]): string {
  const hiddenCount = lines.length - MAX_LISTED_LINES;
  return [...lines.slice(0, MAX_LISTED_LINES), ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : [])].join(
    '\n',
  );
}

async function reviewRefusals(replica: Replica): Promise<void> {
  const lines = replica.store
    .getState()
    .refusedWrites.map(({ label, refusalMessage }) => `${label}: ${refusalMessage}`);
  if (
    await confirmAction({
      title: 'Not saved',
      message: joinLines(lines),
      confirmLabel: 'Got it',
      cancelLabel: 'Later',
    })
  ) {
    replica.dismissRefusals();
  }
}

async function reviewDisplacedWrites(replica: Replica): Promise<void> {
  const labels = [...new Set(replica.store.getState().displacedWrites.map(({ label }) => label))];
  const choice = await requestChoice({
    title: 'Send these again?',
    message: `The server was restored from an older backup. This device still has:\n\n${joinLines(labels)}`,
    choices: [
      { value: 'resend', label: 'Send again' },
      { value: 'discard', label: 'Discard them', isDestructive: true },
    ],
    cancelLabel: 'Later',
  });
  if (choice === 'resend') replica.resendDisplacedWrites();
  if (choice === 'discard') replica.discardDisplacedWrites();
}

export function SyncNotices(): ReactElement {
  const { replica, sync } = useOpenHousehold();
  const isOffline = useStore(sync.status, (status) => status.isOffline);
  const isStorageFailing = useStore(replica.store, (state) => state.isStorageFailing);
  const refusedWrites = useStore(replica.store, (state) => state.refusedWrites);
  const displacedCount = useStore(replica.store, (state) => state.displacedWrites.length);
  const refusedSummary =
    refusedWrites.length === 1 ? refusedWrites[0]?.label : formatCount(refusedWrites.length, 'change');
  return (
    <>
      {isOffline && <StatusStrip icon="cloud-offline" message="Offline — changes will sync" />}
      {isStorageFailing && (
        <StatusStrip
          icon="warning"
          message="This device’s storage is full. Keep the app open until changes have synced."
        />
      )}
      {refusedWrites.length > 0 && (
        <StatusStrip
          icon="alert-circle"
          fill={colours.error}
          message={`Not saved: ${refusedSummary}`}
          action={{ label: 'See why', onPress: () => void reviewRefusals(replica) }}
        />
      )}
      {displacedCount > 0 && (
        <StatusStrip
          icon="cloud-upload"
          message={`The server has lost ${formatCount(displacedCount, 'change')} that this device has`}
          action={{ label: 'Review', onPress: () => void reviewDisplacedWrites(replica) }}
        />
      )}
    </>
  );
}
