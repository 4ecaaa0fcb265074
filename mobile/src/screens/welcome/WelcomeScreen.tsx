import { useState, type ReactElement } from 'react';
import { useAppServices, type WelcomeFooterProps } from '../../appContext';
import { Button } from '../../components/Button';
import { useSessionState } from '../../hooks/useSession';
import { getServerHost } from '../../lib/serverAddress';
import type { ScreenProps } from '../../navigation/types';
import { colours } from '../../theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { EntryPage } from './EntryPage';
import { NoticeCard } from './NoticeCard';
import { PendingInviteNotice } from './PendingInviteNotice';

function SignInForms(): ReactElement {
  const { WelcomeFooter } = useAppServices();
  const [email, setEmail] = useState('');
  const [codeRequest, setCodeRequest] = useState<WelcomeFooterProps['codeRequest']>(null);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setCodeRequest({ email: recipient, sentAtMs: Date.now() });
  }

  return (
    <>
      {codeRequest ? (
        <CodeForm
          email={email}
          onResent={() => handleCodeSent(email)}
          onChangeEmail={() => setCodeRequest(null)}
        />
      ) : (
        <EmailForm initialEmail={email} onSent={handleCodeSent} />
      )}
      {WelcomeFooter && <WelcomeFooter codeRequest={codeRequest} />}
    </>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { adapters, sessionManager } = useAppServices();
  const session = useSessionState((state) => state.session);
  const isKiosk = session.type === 'kiosk';
  return (
    <EntryPage subtitle="The family’s fridge door, on every phone.">
      {isKiosk && (
        <NoticeCard icon="tablet-landscape" message="This tablet stays a kiosk until someone signs in.">
          <Button
            label="Back to the wall"
            variant="outlined"
            onPress={() => void sessionManager.kiosk.update({ isExited: false })}
          />
        </NoticeCard>
      )}
      <PendingInviteNotice />
      {/* A code is valid only on the server that sent it. */}
      <SignInForms key={session.serverUrl} />
      {adapters.canChangeServer && !isKiosk && (
        <Button
          label={`Server: ${getServerHost(session.serverUrl)}`}
          icon="server-outline"
          variant="text"
          accent={colours.secondaryText}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      )}
    </EntryPage>
  );
}
