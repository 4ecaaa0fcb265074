import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useOpenHousehold } from '../../hooks/useHousehold';
import { formatCount } from '../../lib/plurals';
import type { Replica } from '../../store/sync/replica';
import { colours } from '../../theme';
import { confirmAction, requestChoice } from '../dialogs';
import { StatusStrip } from './StatusStrip';

const MAX_LISTED_LINES = 30;

function joinLines(lines: string[]): string {
  const hiddenCount = lines.length - MAX_LISTED_LINES;
  const listedLines = lines.slice(0, MAX_LISTED_LINES).map((line) => `• ${line}`);
  return [...listedLines, ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : [])].join('\n');
}

async function reviewRefusals(replica: Replica): Promise<void> {
  const { refusedWrites, corruptWriteCount } = replica.store.getState();
  const lines = [...new Set(refusedWrites.map(({ label, refusalMessage }) => `${label}: ${refusalMessage}`))];
  if (corruptWriteCount > 0)
    lines.unshift(
      `${formatCount(corruptWriteCount, 'change')} could not be read from this device’s storage.`,
    );
  const isConfirmed = await confirmAction({
    title: 'Not saved',
    message: joinLines(lines),
    confirmLabel: 'Got it',
    cancelLabel: 'Later',
  });
  if (isConfirmed) replica.dismissRefusals(refusedWrites);
}

function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard these changes?',
    message: 'This device may have the only copy.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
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
  if (choice === 'discard' && (await confirmDiscard())) replica.discardDisplacedWrites();
}

export function SyncNotices(): ReactElement {
  const { replica, sync } = useOpenHousehold();
  const isOffline = useStore(sync.status, (status) => status.isOffline);
  const isStorageFailing = useStore(replica.store, (state) => state.isStorageFailing);
  const isStoredCopyPartial = useStore(replica.store, (state) => state.isStoredCopyPartial);
  const unsavedCount = useStore(
    replica.store,
    (state) => state.refusedWrites.length + state.corruptWriteCount,
  );
  const firstRefusedLabel = useStore(replica.store, (state) => state.refusedWrites[0]?.label);
  const displacedCount = useStore(replica.store, (state) => state.displacedWrites.length);
  const unsavedSummary =
    unsavedCount === 1 && firstRefusedLabel ? firstRefusedLabel : formatCount(unsavedCount, 'change');
  return (
    <>
      {isOffline && <StatusStrip icon="cloud-offline" message="Offline — changes will sync" />}
      {isStorageFailing && (
        <StatusStrip
          icon="warning"
          message="This device’s storage is full. Keep the app open until changes have synced."
        />
      )}
      {isStoredCopyPartial && !isStorageFailing && (
        <StatusStrip
          icon="warning"
          message="This device’s storage is full. Some things will only show online."
        />
      )}
      {unsavedCount > 0 && (
        <StatusStrip
          icon="alert-circle"
          fill={colours.error}
          message={`Not saved: ${unsavedSummary}`}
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
