import type { KioskChanges } from '@fridgeside/shared/schemas/households';
import type { ReactElement } from 'react';
import { OwnerOnly } from '../../components/OwnerOnly';
import { Page } from '../../components/Page';
import { showToast } from '../../components/toasts';
import { useBackend } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { PinForm } from './setup/PinForm';

export function KioskPinResetScreen({ navigation }: ScreenProps<'KioskPinReset'>): ReactElement {
  const backend = useBackend();

  async function saveSettings(settings: KioskChanges): Promise<void> {
    await backend.updateKiosk(settings);
    showToast('Kiosk PIN changed');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <OwnerOnly action="reset the kiosk PIN">
      <Page>
        <PinForm
          pinFooter="You do not need the old PIN. Every wall tablet takes the new one as soon as it is online."
          submitLabel="Save PIN"
          onSubmit={saveSettings}
        />
      </Page>
    </OwnerOnly>
  );
}
