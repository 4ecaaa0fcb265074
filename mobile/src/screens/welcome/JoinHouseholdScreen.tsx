import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { hasStatus } from '../../api/errors';
import { useAppServices } from '../../appContext';
import { DepartureRow, useIsSoleAdult } from '../../components/account/departureRows';
import { AppText } from '../../components/AppText';
import { FormGroup } from '../../components/form/FormGroup';
import { Icon } from '../../components/Icon';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { QueryNotice } from '../../components/notices/QueryNotice';
import { Page } from '../../components/Page';
import { useHousehold, useOwnMember } from '../../hooks/useHousehold';
import { useBackend, useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { colours, sizes, spacing } from '../../theme';
import { JoinForm } from './JoinForm';
import { NoticeCard } from './NoticeCard';
import { OtherServerNotice } from './OtherServerNotice';

/** The invite stays pending while the user leaves, so this screen reopens with the form afterwards. */
function CurrentHouseholdNotice({ code }: { code: string }): ReactElement {
  const backend = useBackend();
  const { name } = useHousehold();
  const ownMember = useOwnMember();
  const hintText = useIsSoleAdult() ? 'If you made it by mistake, delete it to join.' : 'Leave it to join.';
  return (
    <>
      <NoticeCard
        icon="information-circle"
        accent={colours.warning}
        message={`You can be in one household at a time, and you are in ${name}. ${hintText}`}
      />
      {ownMember && (
        <FormGroup>
          <DepartureRow ownMember={ownMember} checkPrecondition={() => backend.getInvite(code)} />
        </FormGroup>
      )}
    </>
  );
}

function InviteDetails({ code }: { code: string }): ReactElement {
  const { pendingInvite } = useAppServices();
  const backend = useBackend();
  const hasHousehold = useSessionState((state) => state.household !== null);
  const query = useQuery({
    queryKey: ['invitePreview', code],
    queryFn: () => backend.getInvite(code),
    // Fetched once per visit. A refetch after a join whose response was lost would hide the retry button.
    staleTime: Infinity,
    gcTime: 0,
  });
  const closeAction = { label: 'Close', onPress: () => pendingInvite.clear() };

  if (hasStatus(query.error, 410)) {
    return (
      <EmptyNotice
        icon="time-outline"
        accent={colours.warning}
        title="Invite no longer valid"
        detail="It has been used, cancelled or has expired. Ask the household’s owner for a new one."
        action={closeAction}
      />
    );
  }
  if (!query.isSuccess) return <QueryNotice query={query} errorTitle="The invite could not be checked" />;

  const { householdName, alreadyMember } = query.data;
  if (alreadyMember) {
    return (
      <EmptyNotice
        icon="home"
        title={`You are already in ${householdName}`}
        detail="This invite still works for someone else."
        action={closeAction}
      />
    );
  }
  return (
    <>
      <View style={styles.heading}>
        <Icon name="home" size={40} colour={colours.primary} />
        <AppText isSecondary>You are invited to</AppText>
        <AppText variant="title" headingLevel={2} style={styles.name}>
          {householdName}
        </AppText>
      </View>
      {hasHousehold ? <CurrentHouseholdNotice code={code} /> : <JoinForm code={code} />}
    </>
  );
}

/** Open exactly while an invite is pending: leaving clears the invite, and clearing it closes the screen. */
export function JoinHouseholdScreen({ navigation }: ScreenProps<'JoinHousehold'>): ReactElement | null {
  const { pendingInvite } = useAppServices();
  const invite = useStore(pendingInvite.store, (state) => state.invite);
  const serverUrl = useSessionState((state) => state.session.serverUrl);

  useEffect(
    () => navigation.addListener('beforeRemove', () => pendingInvite.clear()),
    [navigation, pendingInvite],
  );
  useEffect(() => {
    if (!invite && navigation.isFocused()) navigation.goBack();
  }, [navigation, invite]);

  if (!invite) return null;
  return (
    <Page maxWidth={sizes.narrowContentWidth}>
      {invite.serverUrl === serverUrl ? (
        <InviteDetails code={invite.code} />
      ) : (
        <OtherServerNotice invite={invite} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, marginVertical: spacing.md },
  name: { textAlign: 'center', maxWidth: '100%' },
});
