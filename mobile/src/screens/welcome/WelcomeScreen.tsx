import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppServices, type WelcomeFooterProps } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { spacing } from '../../theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

const FORM_WIDTH = 440;

export function WelcomeScreen(): ReactElement {
  const { WelcomeFooter } = useAppServices();
  const [email, setEmail] = useState('');
  const [codeRequest, setCodeRequest] = useState<WelcomeFooterProps['codeRequest']>(null);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setCodeRequest({ email: recipient, sentAtMs: Date.now() });
  }

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Page maxWidth={FORM_WIDTH} contentStyle={styles.content}>
        <View style={styles.heading}>
          <AppText variant="title" headingLevel={1}>
            Fridgeside
          </AppText>
          <AppText isQuiet>The family’s fridge door, on every phone.</AppText>
        </View>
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
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.lg },
});
