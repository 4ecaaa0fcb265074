import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { Wordmark } from '../../components/Wordmark';
import { useSessionState } from '../../hooks/useSession';
import type { EndReason } from '../../store/sessionManager';
import { colours, sizes, spacing } from '../../theme';
import { NoticeCard } from './NoticeCard';

const END_MESSAGES: Record<EndReason, string> = {
  sessionExpired: 'You were signed out. Sign in with the same email, and any unsent changes will sync.',
  kioskRevoked: 'This tablet is no longer a kiosk. The owner can sign in to set it up again.',
  householdGone: 'You are no longer in your household, so its plans and lists have left this device.',
};

/** The headerless page of the screens that come before a household. It says why the last session ended. */
export function EntryPage({ subtitle, children }: PropsWithChildren<{ subtitle: string }>): ReactElement {
  const endReason = useSessionState((state) => state.endReason);
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Page maxWidth={sizes.narrowContentWidth} contentStyle={styles.content}>
        <View style={styles.heading}>
          <Wordmark />
          <AppText isSecondary style={styles.subtitle}>
            {subtitle}
          </AppText>
        </View>
        {endReason && (
          <NoticeCard icon="information-circle" accent={colours.warning} message={END_MESSAGES[endReason]} />
        )}
        {children}
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  heading: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.md },
  subtitle: { textAlign: 'center' },
});
