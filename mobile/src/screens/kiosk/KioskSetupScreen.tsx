import type { ReactElement } from 'react';
import { useAppServices } from '../../appContext';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { OwnerOnly } from '../../components/OwnerOnly';
import { Page } from '../../components/Page';
import { useHousehold } from '../../hooks/useHousehold';
import { startKiosk } from '../../store/actions/sessionActions';
import { colours } from '../../theme';
import { PinForm } from './setup/PinForm';

const EXIT_HINT = 'To leave the kiosk, hold the lock in its top right corner and enter this PIN.';

export function KioskSetupScreen(): ReactElement {
  const { sessionManager } = useAppServices();
  const { kioskPinSet } = useHousehold();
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
          onSubmit={(settings) => startKiosk(sessionManager, settings)}
        />
      </Page>
    </OwnerOnly>
  );
}
