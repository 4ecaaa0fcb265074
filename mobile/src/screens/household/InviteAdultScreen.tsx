import type { Member } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/form/ErrorText';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { QueryNotice } from '../../components/notices/QueryNotice';
import { OwnerOnly } from '../../components/OwnerOnly';
import { Page } from '../../components/Page';
import { showToast } from '../../components/toasts';
import { useActiveMembers, useHousehold, useHouseholdData } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import { shareText } from '../../lib/shareText';
import { colours, sizes } from '../../theme';
import { InviteCard } from './InviteCard';

// Reopening the screen within this time shows the same code, so that a shared one can still be cancelled.
const INVITE_CACHE_MS = millisecondsInHour;

/** Changes when an adult joins, which spends the cached invite. */
function buildInviteQueryKey(members: Iterable<Member>): string[] {
  const adults = Array.from(members).filter(({ role }) => role === 'adult');
  return ['createdInvite', ...adults.map(({ id, updatedAt }) => `${id} ${updatedAt}`)];
}

function OpenInvite(): ReactElement {
  const navigation = useNavigation();
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { name } = useHousehold();
  const members = useHouseholdData((data) => data.members);
  const [queryKey] = useState(() => buildInviteQueryKey(members.values()));
  const cancellation = useMutation({
    mutationFn: (code: string) => backend.cancelInvite(code),
    onSuccess: () => {
      queryClient.removeQueries({ queryKey });
      showToast('Invite cancelled');
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const query = useQuery({
    queryKey,
    queryFn: () => backend.createInvite(),
    enabled: !cancellation.isPending && !cancellation.isSuccess,
    staleTime: INVITE_CACHE_MS,
    gcTime: INVITE_CACHE_MS,
  });
  if (!query.isSuccess) {
    return <QueryNotice query={query} errorTitle="The invite could not be made" />;
  }
  const { code, url } = query.data;

  return (
    <Page maxWidth={sizes.narrowContentWidth}>
      <InviteCard invite={query.data} />
      <Button
        label="Share"
        icon="share-outline"
        onPress={() =>
          void shareText(`Join ${name} on Fridgeside. Enter the code ${code} in the app, or open ${url}`)
        }
      />
      <ErrorText message={cancellation.error && getErrorMessage(cancellation.error)} />
      <Button
        label="Cancel invite"
        variant="text"
        accent={colours.error}
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate(code)}
      />
    </Page>
  );
}

export function InviteAdultScreen(): ReactElement {
  const navigation = useNavigation();
  const members = useActiveMembers();
  const [initialIds] = useState(() => new Set(members.map(({ id }) => id)));
  const newAdult = members.find(({ id, role }) => role === 'adult' && !initialIds.has(id));
  return (
    <OwnerOnly action="invite an adult">
      {newAdult ? (
        <EmptyNotice
          icon="checkmark-circle"
          accent={colours.success}
          title={`${newAdult.name} has joined`}
          detail="You now share the calendar, chores, meals and groceries."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <OpenInvite />
      )}
    </OwnerOnly>
  );
}
