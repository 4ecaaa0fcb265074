import type { KioskStart } from '@fridgeside/shared/schemas/households';
import type { ReactElement } from 'react';
import { useAppServices } from '../../appContext';
import { confirmSignOut } from '../../components/account/accountRows';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { OwnerOnly } from '../../components/OwnerOnly';
import { Page } from '../../components/Page';
import { useHousehold, useReplica } from '../../hooks/useHousehold';
import { startKiosk } from '../../store/actions/sessionActions';
import { colours } from '../../theme';
import { PinForm } from './setup/PinForm';

const EXIT_HINT = 'To leave the kiosk, hold the lock in its top right corner and enter this PIN.';

export function KioskSetupScreen(): ReactElement {
  const { sessionManager } = useAppServices();
  const { kioskPinSet } = useHousehold();
  const replica = useReplica();

  async function handleStart(settings: KioskStart): Promise<void> {
    // startKiosk sends the queue, but erases displaced writes, of which this device may have the only copy.
    const hasDisplacedWrites = replica.store.getState().displacedWrites.length > 0;
    if (hasDisplacedWrites && !(await confirmSignOut(sessionManager))) return;
    await startKiosk(sessionManager, settings);
  }

  return (
    <OwnerOnly action="start the kiosk">
      <Page>
        <EmptyNotice
          icon="tablet-landscape-outline"
          title="Put this device on the wall"
          detail="It shows today’s family events, dinner, chores and groceries, and anyone at home can tick things off. For a different device, sign in on it and open Kiosk Setup there."
        />
        <FormGroup>
          <ActionRow
            icon="log-out-outline"
            iconColour={colours.warning}
            label="You will be signed out of this device"
            detail="Your private events are removed from it. They stay in your account."
          />
        </FormGroup>
        <PinForm
          pinFooter={kioskPinSet ? `${EXIT_HINT} It replaces the PIN on any other wall tablet.` : EXIT_HINT}
          submitLabel="Start Kiosk"
          onSubmit={handleStart}
        />
      </Page>
    </OwnerOnly>
  );
}
