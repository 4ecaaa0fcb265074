import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { Page } from '../../components/Page';
import { useSessionState } from '../../hooks/useSession';
import { findRespondingServer, listCandidateOrigins } from '../../lib/serverAddress';
import type { ScreenProps } from '../../navigation/types';
import { signOut } from '../../store/actions/sessionActions';

const INVALID_ADDRESS_MESSAGE = 'Enter an address, like family.example.com or 192.168.1.20:3000.';
const NO_SERVER_MESSAGE = 'No Fridgeside server answered there. Check the address and your connection.';

export function ServerAddressScreen({ navigation }: ScreenProps<'ServerAddress'>): ReactElement {
  const { adapters, sessionManager } = useAppServices();
  const session = useSessionState((state) => state.session);
  const form = useForm({ defaultValues: { address: session.serverUrl } });
  const { isSubmitting } = form.formState;

  async function selectServer(serverUrl: string): Promise<void> {
    await signOut(sessionManager, serverUrl);
    navigation.goBack();
  }

  const submitAddress = form.handleSubmit(async ({ address }) => {
    const origins = listCandidateOrigins(address);
    const serverUrl = await findRespondingServer(origins, adapters.connectBackend);
    // The user can leave the screen while the server is being checked.
    if (!navigation.isFocused()) return;
    if (serverUrl) await selectServer(serverUrl);
    else
      form.setError('address', { message: origins.length > 0 ? NO_SERVER_MESSAGE : INVALID_ADDRESS_MESSAGE });
  });

  if (!adapters.canChangeServer || session.type === 'kiosk') {
    return <EmptyNotice icon="server-outline" title="The server cannot be changed on this device" />;
  }
  return (
    <Page>
      <FormGroup footer="If your family runs its own Fridgeside server, enter the address that opens it in a browser.">
        <TextRow
          control={form.control}
          name="address"
          label="Address"
          placeholder="family.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
          enterKeyHint="go"
          onSubmitEditing={() => void submitAddress()}
        />
      </FormGroup>
      <Button label="Use this server" isBusy={isSubmitting} onPress={submitAddress} />
      {session.serverUrl !== adapters.defaultServerUrl && (
        <Button
          label="Use the built-in server"
          variant="text"
          onPress={() => void selectServer(adapters.defaultServerUrl)}
        />
      )}
    </Page>
  );
}
