import { INVITE_CODE_LENGTH } from '@fridgeside/shared/limits';
import { inviteCodeSchema } from '@fridgeside/shared/schemas/households';
import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../api/errors';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { Page } from '../../components/Page';
import { useBackend, useSessionState } from '../../hooks/useSession';
import { findInviteLink, type InviteReference } from '../../lib/inviteLinks';
import { sizes } from '../../theme';
import { InviteCamera } from './InviteCamera';

export function ScanInviteScreen(): ReactElement {
  const { pendingInvite } = useAppServices();
  const backend = useBackend();
  const serverUrl = useSessionState((state) => state.session.serverUrl);
  const isFocused = useIsFocused();
  const form = useForm({ defaultValues: { codeOrLink: '' } });
  const lastScannedText = useRef('');
  const showError = (message: string | undefined): void => form.setError('codeOrLink', { message });

  /** Checks the code here, so that a typing mistake is shown at its field. */
  async function openInvite(invite: InviteReference): Promise<void> {
    try {
      if (invite.serverUrl === serverUrl) await backend.getInvite(invite.code);
      pendingInvite.open(invite);
    } catch (error) {
      showError(getErrorMessage(error));
    }
  }

  const submitCode = form.handleSubmit(async ({ codeOrLink }) => {
    const linkedInvite = findInviteLink(codeOrLink, serverUrl);
    const parsedCode = inviteCodeSchema.safeParse(codeOrLink);
    if (linkedInvite) await openInvite(linkedInvite);
    else if (parsedCode.success) await openInvite({ code: parsedCode.data, serverUrl });
    else showError(parsedCode.error.issues[0]?.message);
  });

  function handleScan(text: string): void {
    if (text === lastScannedText.current) return;
    lastScannedText.current = text;
    const invite = findInviteLink(text, serverUrl);
    if (!invite) return showError('That QR code is not a Fridgeside invite.');
    // Filling the field lets the button retry after a failed request.
    form.setValue('codeOrLink', invite.serverUrl === serverUrl ? invite.code : text);
    void submitCode();
  }

  return (
    <Page maxWidth={sizes.narrowContentWidth}>
      <InviteCamera isActive={isFocused} onScan={handleScan} />
      <FormGroup footer="The code is under the invite’s QR code. A pasted link works too.">
        <TextRow
          control={form.control}
          name="codeOrLink"
          label="Invite code"
          placeholder={`${INVITE_CODE_LENGTH} characters`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submitCode()}
        />
      </FormGroup>
      <Button label="Continue" isBusy={form.formState.isSubmitting} onPress={submitCode} />
    </Page>
  );
}
